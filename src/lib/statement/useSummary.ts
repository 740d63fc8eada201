import type { Database } from "../cache/database";
import { isWholeFrom } from "../cache/overview";
import { useCache } from "../cache/useCache";
import { useOverview } from "../cache/useOverview";
import { useMoney } from "../money/useMoney";
import { boundsOf, type Period } from "../time/period";
import type { Filter } from "./filter";
import {
  type Breakdown,
  type Flow,
  readBreakdown,
  readFlows,
  readTotals,
  type Totals,
} from "./queries";

export function useIsWhole(period: Period): boolean {
  return isWholeFrom(useOverview(), boundsOf(period).start);
}

/** One cache read, so `totals` and `breakdown` always belong to the same `filter` and rows. */
export type Summary = { filter: Filter; totals: Totals; breakdown: Breakdown | null };

/**
 * Returns null while part of `filter.period` is not synced yet. The breakdown costs a second scan,
 * so it is null unless `includeBreakdown` is true.
 */
export function useSummary(
  filter: Filter,
  { includeBreakdown = false } = {},
): Summary | null | undefined {
  const money = useMoney();
  const isPeriodSynced = useIsWhole(filter.period);

  async function readSummary(db: Database): Promise<Summary | null> {
    if (!isPeriodSynced) return null;
    const totals = await readTotals(db, filter, money);
    const breakdown = includeBreakdown ? await readBreakdown(db, filter, money) : null;
    return { filter, totals, breakdown };
  }

  const queryKey = ["summary", filter, includeBreakdown, isPeriodSynced, money.decimal];
  const summary = useCache(queryKey, readSummary, { keep: true });
  return isPeriodSynced ? summary : null;
}

/** `flow` is null for a month that is still arriving. */
export type Month = { period: { from: string; to: string }; flow: Flow | null };

export function useMonths(periods: Month["period"][]): Month[] {
  const overview = useOverview();
  const whole = periods.map((period) => isWholeFrom(overview, boundsOf(period).start));
  const pair = (flows: Flow[]): Month[] =>
    periods.map((period, i) => ({ period, flow: (whole[i] && flows[i]) || null }));
  return (
    useCache(["months", periods, whole], (db) => readFlows(db, periods).then(pair), {
      keep: true,
    }) ?? pair([])
  );
}

/** When the oldest transaction on the phone was posted. */
export function useFirstPostedAt(): number | null | undefined {
  return useCache(["firstPosted"], (db) =>
    db.getFirstAsync<{ at: number | null }>("select min(occurred_at) as at from transactions"),
  )?.at;
}
