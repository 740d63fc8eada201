import pLimit from "p-limit";
import { z } from "zod";

import { noticeSchema } from "@/types/inbox";
import { transactionSchema } from "@/types/ledger";
import { withdrawalSchema } from "@/types/withdrawal";

import { callServer } from "../backend/callServer";
import { useConnection } from "../backend/connection";
import { type Database, readCache, writeCache } from "../cache/database";
import { saveDocuments } from "../cache/documents";
import { readStanding } from "../cache/overview";
import { type Stream, STREAM_KEYS } from "./applyChanges";
import { checkRows } from "./checkLedger";
import { saveTransactions } from "./saveTransactions";

type Gap = { stream: Stream; low: number; high: number };

const FULL_PAGE = 1_000;
const SMALL_PAGE = 100;
/** Falls after a failure and climbs back, so that a slow signal still makes headway. */
let pageSize = FULL_PAGE;

async function fetchPage<Row>({ stream, low, high }: Gap, schema: z.ZodType<Row>): Promise<Row[]> {
  const key = STREAM_KEYS[stream];
  const size = pageSize;
  pageSize = SMALL_PAGE;
  const rows = await callServer(
    (client) =>
      client
        .from(stream)
        .select()
        .gt(key, low)
        .lt(key, high)
        .order(key, { ascending: false })
        .limit(size),
    z.array(schema),
  );
  pageSize = Math.min(FULL_PAGE, size * 2);
  return rows;
}

/** Saves a page and narrows its gap together, unless the cache was rebuilt meanwhile. */
function narrow(gap: Gap, oldestKey: number, save: (db: Database) => Promise<void>): Promise<void> {
  const { stream, low, high } = gap;
  return writeCache(async (db) => {
    const { changes } = await db.runAsync(
      "delete from gaps where (stream, low, high) = (?, ?, ?)",
      stream,
      low,
      high,
    );
    if (changes === 0) return "unchanged";
    if (oldestKey > low + 1)
      await db.runAsync("insert into gaps values (?, ?, ?)", stream, low, oldestKey);
    return save(db);
  });
}

async function fillPage(gap: Gap): Promise<void> {
  const { stream, low, high } = gap;
  if (stream !== "transactions") {
    const schema = stream === "withdrawals" ? withdrawalSchema : noticeSchema;
    const rows = await fetchPage<{ id: string; revision: number }>(gap, schema);
    return narrow(gap, rows.at(-1)?.revision ?? low, (db) => saveDocuments(db, stream, rows));
  }
  const rows = await fetchPage(
    { ...gap, low: Math.max(low, high - FULL_PAGE - 1) },
    transactionSchema,
  );
  const oldestSeq = rows.at(-1)?.seq ?? low + 1;
  return narrow(gap, oldestSeq, async (db) => {
    const standing = await readStanding(db);
    if (standing) await saveTransactions(db, rows, standing.wallet.currency);
    await checkRows(db, oldestSeq, high);
  });
}

const inTurn = pLimit(1);

/** Fetches the older rows that sync left out, newest first. It can stop anywhere and resume. */
export function backfill(): Promise<void> {
  return inTurn(async () => {
    while (useConnection.getState().foreground) {
      const gap = await readCache((db) =>
        db.getFirstAsync<Gap>("select * from gaps order by stream desc, high desc"),
      );
      if (!gap) return;
      await fillPage(gap);
    }
  });
}
