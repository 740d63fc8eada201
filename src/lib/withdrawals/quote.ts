import { amountFault, type AmountTerms } from "@rules/amount";
import { feeFor, type FeeTerms } from "@rules/fee";
import { MAX_AMOUNT_MINOR } from "@rules/limits";
import { REFUSALS } from "@rules/refusals";

import type { Money } from "../money/money";

/** The smallest amount that leaves `netMinor` after its fee. The net rises by 0 or 1 a step, so it is exact. */
export function amountForNet(netMinor: number, terms: FeeTerms): number {
  let low = netMinor;
  let high = MAX_AMOUNT_MINOR + 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (middle - feeFor(middle, terms) >= netMinor) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** What is wrong with an amount, in words for its field. */
export function amountProblem(
  amountMinor: number,
  availableMinor: number,
  terms: AmountTerms,
  money: Money,
): string | undefined {
  if (amountMinor > availableMinor) return REFUSALS.insufficient_funds.message;
  const fault = amountFault(amountMinor, terms);
  if (!fault) return undefined;
  const limit = fault === "below_minimum" ? terms.minimum_minor : feeFor(amountMinor, terms);
  return `${REFUSALS[fault].message} of ${money.format(limit)}`;
}

export function explainFee(
  { fixed_fee_minor: fixed, fee_rate_bps: rate }: FeeTerms,
  money: Money,
): string {
  const percent = `${String(rate / 100).replace(".", money.decimal)}%`;
  if (rate === 0)
    return fixed === 0
      ? "The club charges no fee."
      : `The fee is ${money.format(fixed)} on any amount.`;
  if (fixed === 0) return `The fee is ${percent} of the amount.`;
  const crossover = Number((BigInt(fixed) * 10_000n) / BigInt(rate));
  return `The fee is ${money.format(fixed)} on any amount up to ${money.format(crossover)}, then ${percent}.`;
}
