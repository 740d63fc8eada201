export type FeeTerms = { fixed_fee_minor: number; fee_rate_bps: number };

/** The greater of the fixed fee and the rate's share, rounded half-up to the minor unit. */
export function feeFor(amountMinor: number, terms: FeeTerms): number {
  // The product passes 2^53 on large amounts, so it is taken in BigInt.
  const share = (BigInt(amountMinor) * BigInt(terms.fee_rate_bps) + 5_000n) / 10_000n;
  return Math.max(terms.fixed_fee_minor, Number(share));
}
