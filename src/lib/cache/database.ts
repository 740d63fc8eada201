import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import pLimit from "p-limit";
import { ZodError } from "zod";

import { currentSignIn } from "../auth/signInState";
import { Failure } from "../backend/failure";
import { rereadCache } from "./queryClient";
import { migrate } from "./schema";

export type Database = SQLiteDatabase;
type Job<Result> = (db: Database) => Promise<Result>;

const FILE = "purser.db";

// One connection takes one job at a time, so no read sees half of a write.
const inTurn = pLimit(1);
let connection: Database | undefined;

async function open(): Promise<Database> {
  const db = await openDatabaseAsync(FILE);
  try {
    // Large pages halve the time of a first search, which reads the whole table from disk.
    await db.execAsync(
      "pragma page_size = 32768; pragma journal_mode = wal; pragma cache_size = -16000",
    );
    await migrate(db);
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
  return db;
}

async function deleteFile(): Promise<void> {
  // Opening first makes sure that there is a file, since deleting a missing one throws.
  const db = connection ?? (await openDatabaseAsync(FILE));
  connection = undefined;
  await db.closeAsync();
  await deleteDatabaseAsync(FILE);
}

function isUnreadable(error: unknown): boolean {
  return (
    error instanceof ZodError ||
    error instanceof SyntaxError ||
    /malformed|not a database|no such table/i.test(String(error))
  );
}

/** Runs a job on the cache. A cache that cannot be read is started afresh, for sync to fill. */
export function readCache<Result>(job: Job<Result>): Promise<Result> {
  return inTurn(async () => {
    try {
      return await job((connection ??= await open()));
    } catch (error) {
      if (!isUnreadable(error)) throw error;
      await deleteFile();
      void rereadCache();
      return job((connection = await open()));
    }
  });
}

/** Runs a job in one transaction, then refreshes the screens unless it returns "unchanged". */
export async function writeCache(job: Job<"unchanged" | void>): Promise<void> {
  const { signal } = currentSignIn().over;
  let changed = false;
  await readCache((db) =>
    db.withTransactionAsync(async () => {
      changed = !signal.aborted && (await job(db)) !== "unchanged";
    }),
  );
  if (changed) await rereadCache();
  if (signal.aborted) throw new Failure("ended");
}

export function discardCache(): Promise<void> {
  return inTurn(deleteFile);
}
