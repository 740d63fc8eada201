import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useMoney } from "@/lib/money/useMoney";
import { type Filter, narrowings } from "@/lib/statement/filter";
import type { Totals } from "@/lib/statement/queries";
import { summaryLines } from "@/lib/statement/summary";
import type { useSummary } from "@/lib/statement/useSummary";
import { countOfTransactions } from "@/lib/statement/words";
import { type Period, periodName } from "@/lib/time/period";
import type { Color } from "@/theme";

import { Card } from "../ui/Card";
import { layout } from "../ui/layout";
import { Line } from "../ui/Line";
import { Txt } from "../ui/Txt";
import { BreakdownFold } from "./BreakdownFold";
import { HistoryProgress } from "./HistoryProgress";
import { MonthChart } from "./MonthChart";

const SWATCHES: Partial<Record<string, Color>> = { in: "brand", out: "soft" };

function Sums({ filter, totals }: { filter: Filter; totals: Totals }): ReactNode {
  const money = useMoney();
  const narrowed = narrowings(filter).length > 0;
  return (
    <>
      <View style={layout.spread}>
        <Txt kind="strong" role="heading">
          {periodName(filter.period)}
        </Txt>
        <Txt kind="small" color="muted" aria-live="polite">
          {countOfTransactions(totals.count) + (narrowed ? " found" : "")}
        </Txt>
      </View>
      {summaryLines(filter, totals, money).map(({ key, ...line }, index, lines) => (
        <Line
          key={key}
          {...line}
          total={index === lines.length - 1}
          swatch={narrowed ? undefined : SWATCHES[key]}
        />
      ))}
      {!narrowed && <BreakdownFold filter={filter} />}
    </>
  );
}

type Props = {
  filter: Filter;
  summary: ReturnType<typeof useSummary>;
  onPeriod: (period: Period) => void;
};

export function SummaryCard({ filter, summary, onPeriod }: Props): ReactNode {
  // The chart counts every row, so it would contradict the totals of a narrowed list.
  const narrowed = narrowings(summary?.filter ?? filter).length > 0;
  return (
    <Card testID="summary">
      <View style={narrowed && styles.hidden}>
        <MonthChart period={filter.period} onChange={onPeriod} />
      </View>
      {summary ? (
        <Sums {...summary} />
      ) : summary === null ? (
        <HistoryProgress />
      ) : (
        <View style={styles.room} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  hidden: { display: "none" },
  /** Holds the totals' place while they are added up, so that the rows below do not jump. */
  room: { height: 175 },
});
