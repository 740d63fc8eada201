import * as fc from "fast-check";

import { parseAmount } from "@/lib/money/parseAmount";

import { money } from "../support/money";

const usd = money("USD");

test.each([
  ["19.99", usd, 1999],
  ["2,345.60", usd, 234560],
  [" $2,345.6 ", usd, 234560],
  ["usd 50", usd, 5000],
  ["2,000", usd, 200000],
  [".5", usd, 50],
  ["12,50", usd, 1250],
  ["2.345,60", usd, 234560],
  ["12,", money("BRL", "en-US", "pt-BR"), 1200],
  ["12,50", money("BRL", "en-US", "pt-BR"), 1250],
  ["R$ 2.345,60", money("BRL", "pt-BR"), 234560],
  ...[" ", "\u00a0", "\u202f", "\u2009"].map((space) => [
    `2${space}345,60`,
    money("EUR", "fr-FR"),
    234560,
  ]),
  ["2.000", money("EUR", "de-DE"), 200000],
  ["2’345.60", money("CHF", "de-CH"), 234560],
  ["1,23,456", money("INR", "en-IN"), 12345600],
  ["١٢٣٫٤٥", usd, 12345],
  ["１５００", money("JPY", "ja-JP"), 1500],
  ["1500", money("JPY"), 1500],
  ["12.345", money("KWD"), 12345],
])("%s is read", (typed, written, minor) => {
  expect(parseAmount(typed, written).minor).toBe(minor);
});

test.each([
  ["2.000", usd, "USD has 2 decimal places"],
  ["150.5", money("JPY"), "JPY has no decimal places"],
  ["12.345", money("KWD", "de-DE"), "separators are unclear"],
  ["1.2.3", usd, "separators are unclear"],
  ["12 50", usd, "separators are unclear"],
  ["1,234,56", usd, "separators are unclear"],
  ["€50", usd, "in USD"],
  ["1e3", usd, "in USD"],
  ["-5", usd, "negative"],
  ["100000000000.01", usd, "too large"],
])("%s gets a message and no guess", (typed, written, message) => {
  expect(parseAmount(typed, written)).toEqual({ problem: expect.stringContaining(message) });
});

test.each([
  [123456, money("HUF"), "HUF\u00a01,234.56"],
  [1500, money("JPY"), "¥1,500"],
  [-5, usd, "−$0.05"],
  [234560, money("BRL", "en-US", "pt-BR"), "R$2.345,60"],
  [234560, money("EUR", "de-DE"), "2.345,60\u00a0€"],
  [Number.MAX_SAFE_INTEGER, usd, "$90,071,992,547,409.91"],
])("%d is written", (minor, written, text) => {
  expect(written.format(minor)).toBe(text);
});

test("whatever Purser writes, it reads back", async () => {
  const locales = fc.constantFrom(
    "en-US",
    "pt-BR",
    "de-DE",
    "de-CH",
    "fr-FR",
    "es-ES",
    "en-IN",
    "ar-EG",
    "fa-IR",
    "he-IL",
    "ja-JP",
  );
  const currencies = fc.constantFrom("USD", "BRL", "EUR", "JPY", "KWD", "HUF");
  await fc.assert(
    fc.property(
      currencies,
      locales,
      fc.integer({ min: 0, max: 1e13 }),
      fc.nat(12),
      (currency, locale, big, cut) => {
        const [written, minor] = [money(currency, locale), Math.floor(big / 10 ** cut)];
        expect(parseAmount(written.format(minor), written).minor).toBe(minor);
        expect(parseAmount(written.plain(minor), written).minor).toBe(minor);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
