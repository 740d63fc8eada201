import type { ReactNode } from "react";

import { MAX_PDF_ROWS } from "@/lib/export/exportStatement";
import { useExport } from "@/lib/export/useExport";
import { type Filter, narrowings } from "@/lib/statement/filter";
import { useSummary } from "@/lib/statement/useSummary";
import { countOfTransactions } from "@/lib/statement/words";
import { periodName } from "@/lib/time/period";

import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ProgressBar } from "../ui/ProgressBar";
import { Sheet } from "../ui/Sheet";
import { Txt } from "../ui/Txt";
import { HistoryProgress } from "./HistoryProgress";

export function ExportSheet({
  filter,
  onClose,
}: {
  filter: Filter;
  onClose: () => void;
}): ReactNode {
  const summary = useSummary(filter);
  const { run, busy, refusal, progress } = useExport(filter, onClose);
  const count = summary?.totals.count;
  const tooLong = (count ?? 0) > MAX_PDF_ROWS;
  const disabled = busy || !summary;
  const scope = [
    periodName(filter.period),
    ...narrowings(filter),
    ...(count === undefined ? [] : [countOfTransactions(count)]),
  ];
  return (
    <Sheet title="Export" onClose={onClose}>
      <Txt color="muted">{scope.join(" · ")}</Txt>
      {summary === null && <HistoryProgress />}
      {busy && <ProgressBar label="Export progress" fraction={progress} />}
      <Banner text={refusal?.message} />
      <Button
        label={tooLong ? "PDF, summary only" : "PDF statement"}
        icon="document-text-outline"
        hint={
          tooLong
            ? `A PDF lists up to ${countOfTransactions(MAX_PDF_ROWS)}. For all of them, use CSV or a shorter period.`
            : "To print, or to send to a landlord or an accountant"
        }
        disabled={disabled}
        onPress={() => run("pdf")}
      />
      <Button
        label="CSV spreadsheet"
        look="outlined"
        icon="grid-outline"
        hint="Opens in Excel, Numbers or Sheets"
        disabled={disabled}
        onPress={() => run("csv")}
      />
    </Sheet>
  );
}
