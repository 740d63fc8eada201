import { Failure } from "../backend/failure";
import { type Database, readCache, writeCache } from "../cache/database";
import { readOverview, readStanding, saveStanding, type Standing } from "../cache/overview";

export const BROKEN_LEDGER = "Your statement does not add up. Contact the club";

export class BrokenLedger extends Failure {
  constructor() {
    super("broken", { message: BROKEN_LEDGER });
  }
}

/** Throws unless every row from `low` to `high` is here, each following from the one before. */
export async function checkRows(db: Database, low: number, high: number): Promise<void> {
  const found = await db.getFirstAsync<{ sound: number }>(
    `select count(*) as sound from transactions t left join transactions p on p.seq = t.seq - 1
     where t.seq between ? and ? and coalesce(
       t.balance_after_minor = iif(t.seq = 1, 0, p.balance_after_minor)
         + iif(t.direction = 'in', t.amount_minor, -t.amount_minor), true)`,
    low,
    high,
  );
  if (found?.sound !== high - low + 1) throw new BrokenLedger();
}

export async function checkNewest(db: Database, { cursor, wallet }: Standing): Promise<void> {
  const newest = await db.getFirstAsync<{ seq: number; balance: number }>(
    "select seq, balance_after_minor as balance from transactions order by seq desc limit 1",
  );
  const { seq, balance } = newest ?? { seq: 0, balance: 0 };
  if (seq !== cursor.seq || balance !== wallet.available_minor) throw new BrokenLedger();
}

const SLICE = 2_000;
const REST_MS = 100;

/** Checks all that is stored, resting between slices so that screens seldom wait behind one. */
export async function checkStoredLedger(): Promise<void> {
  let next: number | null = Infinity;
  while (next !== null) {
    const upTo: number = next;
    next = await readCache(async (db) => {
      const overview = await readOverview(db);
      const first = overview?.partial?.seq ?? 1;
      const high = Math.min(upTo, overview?.cursor.seq ?? 0);
      if (high < first) return null;
      const low = Math.max(first, high - SLICE);
      await checkRows(db, low, high);
      return low - 1;
    });
    await new Promise((resolve) => setTimeout(resolve, REST_MS));
  }
}

/** Drops the cached transactions for the next sync to fetch again. The balance stays on screen. */
export function distrustLedger(): Promise<void> {
  return writeCache(async (db) => {
    const standing = await readStanding(db);
    if (!standing) return;
    await db.execAsync("delete from transactions; delete from gaps");
    if (standing.cursor.seq > 0) {
      await db.runAsync("insert into gaps values ('transactions', 0, ?)", standing.cursor.seq + 1);
    }
    await saveStanding(db, { ...standing, damaged: true });
  });
}
