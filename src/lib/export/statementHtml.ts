import type { Transaction } from "@/types/ledger";

import type { Overview } from "../cache/overview";
import type { Money } from "../money/money";
import { type Filter, narrowings } from "../statement/filter";
import type { Breakdown, Totals } from "../statement/queries";
import { breakdownLines, summaryLines } from "../statement/summary";
import { signedAmount } from "../statement/transactions";
import { countOfTransactions, TYPE_NAMES } from "../statement/words";
import { fullDate } from "../time/format";
import { periodName } from "../time/period";
import { type Column, columns, linesBlock, note, paper, tableBlock } from "./paper";

export type Figures = { filter: Filter; totals: Totals; breakdown: Breakdown };
export type StatementPaper = Figures & {
  /** A year's figures by month; otherwise empty. */
  months: Figures[];
  /** Null for the summary alone. */
  rows: Transaction[] | null;
};

const ROW_COLUMNS: Column[] = [
  { name: "Date", kind: "word" },
  { name: "Description", kind: "wide" },
  { name: "Reference", kind: "narrow" },
  { name: "Type", kind: "word" },
  { name: "Amount", kind: "figure" },
  { name: "Balance", kind: "figure" },
];

// In one-line rows: what a sheet holds, and what the blocks above the first table take.
const SHEET = 40;
const HEADING_AND_SUMMARY = 18;
const MONTHS = 15;

/** iOS does not repeat a table's headings on each page, so each sheet gets a table of its own. */
function intoSheets(rows: Transaction[], roomOnFirst: number): Transaction[][] {
  const sheets: Transaction[][] = [[]];
  let room = roomOnFirst;
  for (const row of rows) {
    const lineCount = Math.ceil(Math.max(row.description.length / 36, row.reference.length / 18));
    const height = 1 + (lineCount - 1) * 0.7;
    if (height > room) {
      sheets.push([]);
      room = SHEET;
    }
    sheets.at(-1)?.push(row);
    room -= height;
  }
  return sheets;
}

function rowTables(rows: Transaction[], roomOnFirst: number, money: Money): string[] {
  const sheets = intoSheets(rows, roomOnFirst);
  const cells = (row: Transaction): string[] => [
    fullDate(row.occurred_at),
    row.description,
    row.reference,
    TYPE_NAMES[row.type],
    money.signed(signedAmount(row)),
    money.format(row.balance_after_minor),
  ];
  return sheets.flatMap((sheet, index) => {
    const title = `Transactions, page ${index + 1} of ${sheets.length}`;
    return sheet.length > 0
      ? tableBlock(title, ROW_COLUMNS, sheet.map(cells), { newSheet: index > 0 })
      : [];
  });
}

function monthTable(months: Figures[], money: Money): string[] {
  const lines = months.map(({ filter, totals, breakdown }) => [
    { label: "Month", value: periodName(filter.period) },
    ...breakdownLines(breakdown, money),
    ...summaryLines(filter, totals, money).slice(-1),
  ]);
  const heads = lines[0]?.map(({ label }, i): Column => ({
    name: label,
    kind: i > 0 ? "figure" : "word",
  }));
  return heads
    ? [
        tableBlock(
          "Totals by month",
          heads,
          lines.map((line) => line.map(({ value }) => value)),
        ),
      ]
    : [];
}

export function statementHtml(
  { filter, totals, breakdown, months, rows }: StatementPaper,
  overview: Overview,
  money: Money,
): string {
  const only = narrowings(filter).join(", ");
  const count = countOfTransactions(totals.count);
  const room = SHEET - HEADING_AND_SUMMARY - (months.length > 0 ? MONTHS : 0);
  return paper(
    only ? "Selected transactions" : "Account statement",
    overview,
    [
      { label: "Period", value: periodName(filter.period) },
      ...(only ? [{ label: "Only", value: only }] : []),
    ],
    [
      columns(
        linesBlock("Summary", summaryLines(filter, totals, money)),
        linesBlock("By kind, net of reversals", breakdownLines(breakdown, money)),
      ),
      ...monthTable(months, money),
      note(
        rows
          ? `${count}. Balance is the available balance after each.`
          : `A summary of ${count}, which are not listed.`,
      ),
      ...rowTables(rows ?? [], room, money),
    ],
  );
}
