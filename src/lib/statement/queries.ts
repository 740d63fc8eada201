import type { Transaction } from "@/types/ledger";

import type { Database } from "../cache/database";
import type { Money } from "../money/money";
import { boundsOf, type Period } from "../time/period";
import type { Filter } from "./filter";
import { searchCondition } from "./search";
import { balanceBefore, selectTransactions } from "./transactions";
import { KIND_NAMES } from "./words";

export type Flow = { in: number; out: number };
export type Totals = Flow & { count: number; opening: number; closing: number };

/** Each kind is signed and net of its reversals, so together they equal in minus out. */
export type Breakdown = Record<keyof typeof KIND_NAMES, number>;

/** Rows from `low` to `high` in posting order, both included. */
export type Slice = { low: number; high: number; limit: number; order: "asc" | "desc" };

type Condition = { sql: string; values: (string | number)[] };

const LAST_SEQ_BEFORE = `coalesce((select seq from transactions
  where occurred_at < ? order by occurred_at desc, seq desc limit 1), 0)`;

// Rows beyond a stretch that is still arriving wait for it, so a list never has a hole.
const OLDEST_UNBROKEN = "(select coalesce(max(high), 1) from gaps where stream = 'transactions')";

/** Times never fall as seq rises, so a period is one run of the table, found in two index steps. */
function runOf(period: Period, low = 1, high = Number.MAX_SAFE_INTEGER): Condition {
  const { start, end } = boundsOf(period);
  return {
    sql: `seq between max(?, ${LAST_SEQ_BEFORE} + 1, ${OLDEST_UNBROKEN}) and min(?, ${LAST_SEQ_BEFORE})`,
    values: [low, start, high, end],
  };
}

function matching(
  { types, direction, search }: Filter,
  money: Money,
  within: Condition,
): Condition {
  const parts = [within];
  if (direction !== "all") parts.push({ sql: "direction = ?", values: [direction] });
  if (types.length > 0) parts.push({ sql: `type in (${types.map(() => "?")})`, values: types });
  if (search.trim()) parts.push(searchCondition(search, money));
  return {
    sql: parts.map((part) => part.sql).join(" and "),
    values: parts.flatMap((part) => part.values),
  };
}

export function readRows(
  db: Database,
  filter: Filter,
  money: Money,
  { low, high, order, limit }: Slice,
): Promise<Transaction[]> {
  const { sql, values } = matching(filter, money, runOf(filter.period, low, high));
  return selectTransactions(db, `where ${sql} order by seq ${order} limit ${limit}`, values);
}

/** Sums read the time index alone, except under a search, whose text is only in the table. */
async function readSums<Sums>(
  db: Database,
  filter: Filter,
  money: Money,
  columns: string[],
): Promise<Sums> {
  const { start, end } = boundsOf(filter.period);
  const byTime = { sql: "occurred_at >= ? and occurred_at < ?", values: [start, end] };
  const { sql, values } = matching(
    filter,
    money,
    filter.search.trim() ? runOf(filter.period) : byTime,
  );
  return (await db.getFirstAsync(
    `select ${columns} from transactions where ${sql}`,
    values,
  )) as Sums;
}

const FLOWS = ["in", "out"].map(
  (direction) =>
    `coalesce(sum(amount_minor) filter (where direction = '${direction}'), 0) as "${direction}"`,
);

export function readTotals(db: Database, filter: Filter, money: Money): Promise<Totals> {
  const { start, end } = boundsOf(filter.period);
  const balances = [`${balanceBefore(start)} as opening`, `${balanceBefore(end)} as closing`];
  return readSums(db, filter, money, ["count(*) as count", ...FLOWS, ...balances]);
}

export function readBreakdown(db: Database, filter: Filter, money: Money): Promise<Breakdown> {
  const nets = Object.keys(KIND_NAMES).map(
    (kind) => `coalesce(sum(iif(direction = 'in', amount_minor, -amount_minor))
      filter (where coalesce(reverses_type, type) = '${kind}'), 0) as ${kind}`,
  );
  return readSums(db, filter, money, nets);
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
