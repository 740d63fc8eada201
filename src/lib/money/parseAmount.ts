import { MAX_AMOUNT_MINOR } from "@rules/limits";
import { REFUSALS } from "@rules/refusals";

import { decimalsOf } from "./currency";
import { latinDigits } from "./digits";
import type { Money } from "./money";

/** An empty field has neither an amount nor a problem. */
export type ParsedAmount = { minor?: number; typedDecimals?: number; problem?: string };

/** Thousands, or India's lakhs and crores, with one kind of separator throughout. */
const GROUPED = /^[1-9]\d{0,2}([., ])(?:\d{3}\1)*\d{3}$|^[1-9]\d?,(?:\d{2},)+\d{3}$/;

function withoutCurrency(typed: string, { currency, prefix, suffix }: Money): string {
  const symbol = (prefix + suffix).trim().toUpperCase();
  return [currency, symbol, symbol.replace(/[A-Z., ]/g, "")]
    .reduce((text, mark) => text.replace(mark, ""), latinDigits(typed).toUpperCase())
    .replace(/[\u200b-\u200f\u202a-\u202e\u061c]/g, "")
    .replace(/[\s'’]+/g, " ")
    .replace(/^[ +]+| $/g, "");
}

/** Reads an amount as people type or paste it. Where it could mean two amounts, it says so. */
export function parseAmount(typed: string, money: Money): ParsedAmount {
  const text = withoutCurrency(typed, money);
  if (/^[.,]?$/.test(text)) return {};
  if (/^[-−]/.test(text)) return { problem: "Amount cannot be negative" };

  const decimals = decimalsOf(money.currency);
  const example = money.plain(123_456);
  if (/[^\d., ]/.test(text))
    return { problem: `Enter an amount in ${money.currency}, like ${example}` };

  // The last mark is the decimal one, unless it can be this region's grouping.
  const grouping = GROUPED.test(text) && text.split(money.decimal).length !== 2;
  const [, whole = text, mark, fraction = ""] =
    (!grouping && text.match(/^(.*)([.,])(\d*)$/)) || [];
  const twoReadings = grouping && decimals === 3 && /^\d+[.,]\d+$/.test(text);
  if (
    twoReadings ||
    (mark && whole.includes(mark)) ||
    !(/^\d*$/.test(whole) || GROUPED.test(whole))
  ) {
    return { problem: `The separators are unclear. Write it like ${example}` };
  }
  if (fraction.length > decimals) {
    return {
      problem: `${money.currency} has ${decimals || "no"} decimal places. Write it like ${example}`,
    };
  }

  const minor = Number(whole.replace(/\D/g, "") + fraction.padEnd(decimals, "0"));
  if (minor > MAX_AMOUNT_MINOR) return { problem: REFUSALS.amount_too_large.message };
  return { minor, typedDecimals: fraction.length };
}
