import type { Money } from "../money/money";
import { type Filter, narrowings } from "./filter";
import type { Breakdown, Totals } from "./queries";
import { DIRECTION_NAMES, KIND_NAMES } from "./words";

export type SummaryLine = {
  key: keyof Totals | keyof Breakdown | "net";
  label: string;
  value: string;
};

/** The lines that add up, the last being their result. The screen and the PDF show the same ones. */
export function summaryLines(filter: Filter, totals: Totals, money: Money): SummaryLine[] {
  const flows: SummaryLine[] = [
    { key: "in", label: DIRECTION_NAMES.in, value: money.signed(totals.in) },
    { key: "out", label: DIRECTION_NAMES.out, value: money.signed(-totals.out) },
  ];
  if (narrowings(filter).length > 0) {
    return [...flows, { key: "net", label: "Net", value: money.signed(totals.in - totals.out) }];
  }
  return [
    { key: "opening", label: "Opening balance", value: money.format(totals.opening) },
    ...flows,
    { key: "closing", label: "Closing balance", value: money.format(totals.closing) },
  ];
}

export function breakdownLines(breakdown: Breakdown, money: Money): SummaryLine[] {
  const keys = Object.keys(KIND_NAMES) as (keyof Breakdown)[];
  return keys.map((key) => ({ key, label: KIND_NAMES[key], value: money.signed(breakdown[key]) }));
}
