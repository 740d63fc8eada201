import type { Transaction } from "@/types/ledger";

import { plainAmount, splitAmount } from "../money/currency";
import type { Money } from "../money/money";
import { parseAmount } from "../money/parseAmount";

/** Letters that Unicode does not split from their accent, and the keyboard's smart punctuation. */
const PLAIN: Record<string, string> = {
  ß: "ss",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  æ: "ae",
  œ: "oe",
  ς: "σ",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  "–": "-",
  "—": "-",
  "−": "-",
};

function fold(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[^ -~]/g, (char) => PLAIN[char] ?? char)
    .replace(/\s+/g, " ");
}

/** Folded text holds no tab, so one marks where the amount begins. */
export function searchTextOf(row: Transaction, currency: string): string {
  return `${fold(`${row.description} ${row.reference}`)}\t${plainAmount(row.amount_minor, currency)}`;
}

/** Needles for one term, any of which will do: its text, and the start of the amount it spells. */
function needlesFor(term: string, money: Money): string[] {
  const { minor, typedDecimals } = parseAmount(term.replace(/^[-−]/, ""), money);
  if (minor === undefined) return [fold(term)];
  const [whole, fraction] = splitAmount(minor, money.currency);
  return [fold(term), `\t${whole}${typedDecimals ? `.${fraction.slice(0, typedDecimals)}` : ""}`];
}

/** SQL that finds the search as one amount or phrase, or else every word of it in any order. */
export function searchCondition(search: string, money: Money): { sql: string; values: string[] } {
  const words = search.trim().split(/\s+/);
  const readings = (words.length > 1 ? [words, [words.join(" ")]] : [words]).map((terms) =>
    terms.map((term) => needlesFor(term, money)),
  );
  const anyOf = (needles: string[]): string =>
    `(${needles.map(() => "instr(search_text, ?)").join(" or ")})`;
  return {
    sql: `(${readings.map((terms) => terms.map(anyOf).join(" and ")).join(" or ")})`,
    values: readings.flat(2),
  };
}
