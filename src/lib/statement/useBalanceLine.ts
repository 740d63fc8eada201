import dayjs from "dayjs";

import { isWholeFrom } from "../cache/overview";
import { useCache } from "../cache/useCache";
import { useOverview } from "../cache/useOverview";
import { useToday } from "../time/useClock";
import { balanceBefore } from "./transactions";

export const LINE_DAYS = 90;

/** The balance as each of the last 90 days began, then the balance now. Null while they are arriving. */
export function useBalanceLine(): number[] | null | undefined {
  const today = useToday();
  const startOfDay = (index: number): number =>
    dayjs(today)
      .add(index + 1 - LINE_DAYS, "day")
      .startOf("day")
      .valueOf();
  const whole = isWholeFrom(useOverview(), startOfDay(0));
  return useCache(["balanceLine", today, whole], async (db) => {
    if (!whole) return null;
    const rows = await db.getAllAsync<{ balance: number }>(
      `select ${balanceBefore("day.value")} as balance from json_each(?) day`,
      JSON.stringify(Array.from({ length: LINE_DAYS + 1 }, (_, index) => startOfDay(index))),
    );
    return rows.map((row) => row.balance);
  });
}
