import dayjs from "dayjs";

import { dayOf, fullDate } from "./format";

/** Calendar days in the device's zone, as YYYY-MM-DD, both included. Null leaves that end open. */
export type Period = { from: string | null; to: string | null };

export const ALL_TIME: Period = { from: null, to: null };

/** The instants that a period covers: from `start` up to, but not including, `end`. */
export function boundsOf({ from, to }: Period): { start: number; end: number } {
  return {
    start: from ? dayjs(from).valueOf() : Number.MIN_SAFE_INTEGER,
    // A day is not always 24 hours, and does not always begin at 00:00.
    end: to ? dayjs(to).add(1, "day").startOf("day").valueOf() : Number.MAX_SAFE_INTEGER,
  };
}

/** The whole month or year around a day, `shift` of them later. */
export function wholeOf(
  unit: "month" | "year",
  day: string,
  shift = 0,
): { from: string; to: string } {
  const first = dayjs(day).startOf(unit).add(shift, unit);
  return { from: dayOf(first), to: dayOf(first.endOf(unit)) };
}

export const samePeriod = (a: Period, b: Period): boolean => a.from === b.from && a.to === b.to;

export function isWhole(unit: "month" | "year", period: Period): boolean {
  return period.from !== null && samePeriod(period, wholeOf(unit, period.from));
}

export function presetPeriods(today: string): Record<string, Period> {
  return {
    "This month": wholeOf("month", today),
    "Last month": wholeOf("month", today, -1),
    "This year": wholeOf("year", today),
    "Last year": wholeOf("year", today, -1),
  };
}

export function periodName(period: Period): string {
  const { from, to } = period;
  if (!from) return to ? `Until ${fullDate(to)}` : "All time";
  if (!to) return `From ${fullDate(from)}`;
  if (isWhole("year", period)) return dayjs(from).format("YYYY");
  if (isWhole("month", period)) return dayjs(from).format("MMMM YYYY");
  return from === to ? fullDate(from) : `${fullDate(from)} – ${fullDate(to)}`;
}
