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

/** Totals, with the filter that they answer. Null while part of the period is still arriving. */
export function useSummary(filter: Filter): { filter: Filter; totals: Totals } | null | undefined {
  const money = useMoney();
  const whole = useIsWhole(filter.period);
  const summary = useCache(
    ["summary", filter, whole, money.decimal],
    async (db) => (whole ? { filter, totals: await readTotals(db, filter, money) } : null),
    { keep: true },
  );
  return whole ? summary : null;
}

export function useBreakdown(filter: Filter): Breakdown | undefined {
  const money = useMoney();
  return useCache(["breakdown", filter, money.decimal], (db) => readBreakdown(db, filter, money), {
    keep: true,
  });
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
