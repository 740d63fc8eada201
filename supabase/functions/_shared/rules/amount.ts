import { feeFor, type FeeTerms } from "./fee.ts";
import { MAX_AMOUNT_MINOR } from "./limits.ts";

export type AmountTerms = FeeTerms & { minimum_minor: number };
export type AmountFault = "amount_too_large" | "below_minimum" | "net_not_positive";

/** Why the club's terms rule an amount out. The balance is checked in SQL, under the wallet lock. */
export function amountFault(amountMinor: number, terms: AmountTerms): AmountFault | null {
  if (amountMinor > MAX_AMOUNT_MINOR) return "amount_too_large";
  if (amountMinor < terms.minimum_minor) return "below_minimum";
  if (amountMinor <= feeFor(amountMinor, terms)) return "net_not_positive";
  return null;
}
