import type { Transaction } from "@/types/ledger";

import { Failure } from "../backend/failure";
import { readCache } from "../cache/database";
import { isWholeFrom, type Overview, readOverview } from "../cache/overview";
import { shareCsv, sharePdf } from "../files/share";
import type { Money } from "../money/money";
import type { Filter } from "../statement/filter";
import { readBreakdown, readRows, readTotals } from "../statement/queries";
import { boundsOf, isWhole, periodName, wholeOf } from "../time/period";
import { csvHeading, csvRows } from "./csv";
import { type Figures, statementHtml } from "./statementHtml";

export const MAX_PDF_ROWS = 5_000;

export type ExportFormat = "csv" | "pdf";
type Job = {
  filter: Filter;
  money: Money;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
};
type Snapshot = Figures & { overview: Overview; months: Figures[] };

const notWhole = (): Failure =>
  new Failure("refused", {
    message: "Older history is still arriving. Export once it is all here",
  });

/** One job on the cache, so that every figure is of the same moment. */
function takeSnapshot({ filter, money }: Job, format: ExportFormat): Promise<Snapshot> {
  return readCache(async (db) => {
    const figuresOf = async (part: Filter): Promise<Figures> => ({
      filter: part,
      totals: await readTotals(db, part, money),
      breakdown: await readBreakdown(db, part, money),
    });
    const { period } = filter;
    const overview = await readOverview(db);
    if (!overview || !isWholeFrom(overview, boundsOf(period).start)) throw notWhole();
    const months: Figures[] = [];
    if (format === "pdf" && period.from && isWhole("year", period)) {
      for (let index = 0; index < 12; index += 1) {
        const month = { ...filter, period: wholeOf("month", period.from, index) };
        if (boundsOf(month.period).start > Date.now()) break;
        months.push(await figuresOf(month));
      }
    }
    return { overview, months, ...(await figuresOf(filter)) };
  });
}

/** Converts the snapshot's rows a chunk at a time, oldest first. */
async function mapRows<Part>(
  job: Job,
  { overview, totals }: Snapshot,
  convert: (rows: Transaction[]) => Part,
): Promise<Part[]> {
  const parts: Part[] = [];
  const slice = { low: 1, high: overview.cursor.seq, limit: 2_000, order: "asc" as const };
  for (let done = 0; done < totals.count;) {
    const rows = await readCache((db) => readRows(db, job.filter, job.money, slice));
    job.signal.throwIfAborted();
    const last = rows.at(-1);
    // The cache was rebuilt under the export.
    if (!last) throw notWhole();
    parts.push(convert(rows));
    slice.low = last.seq + 1;
    done += rows.length;
    job.onProgress(done / totals.count);
  }
  return parts;
}

/** Shares what a filter shows. Past `MAX_PDF_ROWS`, a PDF holds the summary alone. */
export async function exportStatement(format: ExportFormat, job: Job): Promise<void> {
  const { filter, money } = job;
  const snapshot = await takeSnapshot(job, format);
  const name = `Purser statement ${periodName(filter.period)}`.replace(/\W+/g, "-");
  if (format === "csv") {
    const parts = await mapRows(job, snapshot, (rows) => csvRows(rows, money));
    return shareCsv(`${name}.csv`, csvHeading(money) + parts.join(""));
  }
  const rows =
    snapshot.totals.count > MAX_PDF_ROWS
      ? null
      : (await mapRows(job, snapshot, (chunk) => chunk)).flat();
  return sharePdf(`${name}.pdf`, statementHtml({ ...snapshot, rows }, snapshot.overview, money));
}
