import dayjs from "dayjs";
import Papa from "papaparse";

import type { Transaction } from "@/types/ledger";

import type { Money } from "../money/money";
import { signedAmount } from "../statement/transactions";
import { TYPE_NAMES } from "../statement/words";
import { timeZoneName } from "../time/format";

/** What a spreadsheet would run as a formula, or turn into a number, a date or a truth value. */
const NOT_READ_AS_TEXT = [
  /^\s*[=+\-@＝＋－＠]/,
  /^[\d\s.,/:%$€£()e+-]*\d[\s.%)]*$/i,
  /^(true|false)$/i,
  /^(\d+[ /-])?(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(r?uary|ch|il|e|y|ust|t?ember|ober)?[ /-]?\d{1,4}$/i,
];

function asText(text: string): string {
  return NOT_READ_AS_TEXT.some((pattern) => pattern.test(text)) ? `'${text}` : text;
}

function lines(rows: string[][], money: Money): string {
  // Where the comma is the decimal mark, Excel expects semicolons between cells.
  return `${Papa.unparse(rows, { delimiter: money.decimal === "," ? ";" : ",", quotes: true })}\r\n`;
}

/** Begins with the byte order mark that tells Excel the file is UTF-8. */
export function csvHeading(money: Money): string {
  const { currency } = money;
  const names = [
    `Date (${timeZoneName()})`,
    "Type",
    "Description",
    "Reference",
    `Amount (${currency})`,
    `Balance (${currency})`,
  ];
  return `\ufeff${lines([names], money)}`;
}

export function csvRows(rows: Transaction[], money: Money): string {
  return lines(
    rows.map((row) => [
      dayjs(row.occurred_at).format("YYYY-MM-DD HH:mm:ss"),
      TYPE_NAMES[row.type],
      asText(row.description),
      asText(row.reference),
      money.plain(signedAmount(row)),
      money.plain(row.balance_after_minor),
    ]),
    money,
  );
}
