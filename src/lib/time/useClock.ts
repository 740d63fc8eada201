import { useSyncExternalStore } from "react";

import { dayOf } from "./format";

function everySecond(tick: () => void): () => void {
  const timer = setInterval(tick, 1_000);
  return () => clearInterval(timer);
}

/** A value read off the clock. The screen draws again only when that value changes. */
export function useClock<Value extends string | number | boolean>(
  read: (now: number) => Value,
): Value {
  return useSyncExternalStore(everySecond, () => read(Date.now()));
}

export const useToday = (): string => useClock(dayOf);
