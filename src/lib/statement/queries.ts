import type { Transaction } from "@/types/ledger";

import type { Database } from "../cache/database";
import type { Money } from "../money/money";
import { boundsOf, type Period } from "../time/period";
import type { Filter } from "./filter";
import { searchCondition } from "./search";
import { balanceBefore, selectTransactions } from "./transactions";

/** The five kinds are signed and net of their reversals, so together they equal in minus out. */
export type Totals = Record<
  | "count"
  | "opening"
  | "closing"
  | "in"
  | "out"
  | "credit"
  | "bonus"
  | "debit"
  | "fee"
  | "withdrawal",
  number
>;
export type Flow = { in: number; out: number };

/** Rows from `low` to `high` in posting order, both included. */
export type Slice = { low: number; high: number; limit: number; order: "asc" | "desc" };

function conditions(
  { types, direction, search }: Filter,
  money: Money,
): { sql: string; values: string[] } {
  const parts = [{ sql: "true", values: [] as string[] }];
  if (direction !== "all") parts.push({ sql: "direction = ?", values: [direction] });
  if (types.length > 0) parts.push({ sql: `type in (${types.map(() => "?")})`, values: types });
  if (search.trim()) parts.push(searchCondition(search, money));
  return {
    sql: parts.map((part) => part.sql).join(" and "),
    values: parts.flatMap((part) => part.values),
  };
}

// Times never fall as seq rises, so a period is one run of seq, found in two index steps.
const LAST_SEQ_BEFORE = `coalesce((select seq from transactions
  where occurred_at < ? order by occurred_at desc, seq desc limit 1), 0)`;

// Rows beyond a stretch that is still arriving wait for it, so a list never has a hole.
const OLDEST_UNBROKEN = "(select coalesce(max(high), 1) from gaps where stream = 'transactions')";

export function readRows(
  db: Database,
  filter: Filter,
  money: Money,
  slice: Slice,
): Promise<Transaction[]> {
  const { start, end } = boundsOf(filter.period);
  const { sql, values } = conditions(filter, money);
  return selectTransactions(
    db,
    `where seq between max(?, ${LAST_SEQ_BEFORE} + 1, ${OLDEST_UNBROKEN})
       and min(?, ${LAST_SEQ_BEFORE}) and ${sql}
     order by seq ${slice.order} limit ${slice.limit}`,
    [slice.low, start, slice.high, end, ...values],
  );
}

const FLOWS = ["in", "out"].map(
  (direction) =>
    `coalesce(sum(amount_minor) filter (where direction = '${direction}'), 0) as "${direction}"`,
);
const NETS = ["credit", "bonus", "debit", "fee", "withdrawal"].map(
  (type) => `coalesce(sum(iif(direction = 'in', amount_minor, -amount_minor))
    filter (where coalesce(reverses_type, type) = '${type}'), 0) as ${type}`,
);

export async function readTotals(db: Database, filter: Filter, money: Money): Promise<Totals> {
  const { start, end } = boundsOf(filter.period);
  const { sql, values } = conditions(filter, money);
  const totals = await db.getFirstAsync<Totals>(
    `select ${balanceBefore("?")} as opening, ${balanceBefore("?")} as closing, count(*) as count, ${FLOWS}, ${NETS}
     from transactions where occurred_at >= ? and occurred_at < ? and ${sql}`,
    [start, end, start, end, ...values],
  );
  return totals as Totals;
}

/** Money in and out for each period. */
export function readFlows(db: Database, periods: Period[]): Promise<Flow[]> {
  return db.getAllAsync<Flow>(
    `with bounds as materialized (select key, value ->> 'start' as low, value ->> 'end' as high from json_each(?))
     select ${FLOWS} from bounds left join transactions on occurred_at >= low and occurred_at < high
     group by key order by key`,
    JSON.stringify(periods.map(boundsOf)),
  );
}
