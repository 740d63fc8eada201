import * as fc from "fast-check";

import { feeFor } from "@rules/fee";

import { maskKey } from "@/lib/destinations/keys";
import { amountForNet, amountProblem, explainFee } from "@/lib/withdrawals/quote";

import { money } from "../support/money";

const club = { minimum_minor: 1000, fixed_fee_minor: 200, fee_rate_bps: 100 };
const usd = money("USD");

test.each([
  [5000, 200],
  [20049, 200],
  [20050, 201],
  [21950, 220],
])("the fee on %d is %d", (amount, fee) => {
  expect(feeFor(amount, club)).toBe(fee);
});

test("the fee is exact where a float is not", () => {
  expect(feeFor(9_999_999_995_001, { fixed_fee_minor: 0, fee_rate_bps: 9999 })).toBe(
    9_998_999_995_001,
  );
});

test("“I receive” finds the smallest amount that gives exactly that net", async () => {
  const anyTerms = fc.record({ fixed_fee_minor: fc.nat(5000), fee_rate_bps: fc.nat(9999) });
  await fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e8 }), anyTerms, (net, terms) => {
      const amount = amountForNet(net, terms);
      expect(amount - feeFor(amount, terms)).toBe(net);
      expect(amount - 1 - feeFor(amount - 1, terms)).toBeLessThan(net);
    }),
    { seed: 2, numRuns: 1000 },
  );
});

test("an amount that the fee would swallow names the fee", () => {
  expect(amountProblem(200, 9000, { ...club, minimum_minor: 100 }, usd)).toBe(
    "Amount must be more than the fee of $2.00",
  );
});

test.each([
  [200, 100, "The fee is $2.00 on any amount up to $200.00, then 1%."],
  [200, 0, "The fee is $2.00 on any amount."],
  [0, 125, "The fee is 1.25% of the amount."],
  [0, 0, "The club charges no fee."],
])("a fixed fee of %d and a rate of %d are explained", (fixed_fee_minor, fee_rate_bps, text) => {
  expect(explainFee({ fixed_fee_minor, fee_rate_bps }, usd)).toBe(text);
});

test.each([
  ["email", "ana@example.com", "a•••@example.com"],
  ["tax_id", "52998224725", "•••• 725"],
  ["tax_id", "12345", "•••• 5"],
])("the %s key %s is masked", (key_type, key_value, masked) => {
  expect(maskKey({ key_type, key_value })).toBe(masked);
});
