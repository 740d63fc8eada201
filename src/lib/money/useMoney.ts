import { createContext, use } from "react";

import type { Money } from "./money";

export const MoneyContext = createContext<Money | null>(null);

/** The wallet's currency, as this phone writes it. */
export function useMoney(): Money {
  const money = use(MoneyContext);
  if (!money) throw new Error("useMoney needs a signed-in screen");
  return money;
}
