import type { Direction, TransactionType } from "@/types/ledger";

import { ALL_TIME, type Period } from "../time/period";
import { DIRECTION_NAMES, TYPE_NAMES } from "./words";

export type Filter = {
  period: Period;
  /** Empty means every type. */
  types: TransactionType[];
  direction: Direction | "all";
  search: string;
};

export const NO_FILTER: Filter = { period: ALL_TIME, types: [], direction: "all", search: "" };

/** In words, each way that a filter leaves out rows of its period. With any, the balances no longer add up. */
export function narrowings({ types, direction, search }: Filter): string[] {
  return [
    ...(direction === "all" ? [] : [DIRECTION_NAMES[direction]]),
    ...types.map((type) => TYPE_NAMES[type]),
    ...(search.trim() ? [`“${search.trim()}”`] : []),
  ];
}

export function toggleType(filter: Filter, type: TransactionType): Filter {
  const others = filter.types.filter((each) => each !== type);
  return { ...filter, types: others.length < filter.types.length ? others : [...others, type] };
}
