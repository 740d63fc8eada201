import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useMoney } from "@/lib/money/useMoney";
import { type Filter, narrowings } from "@/lib/statement/filter";
import { summaryLines } from "@/lib/statement/summary";
import type { Summary } from "@/lib/statement/useSummary";
import { countOfTransactions } from "@/lib/statement/words";
import { type Period, periodName } from "@/lib/time/period";
import type { Color } from "@/theme";

import { Card } from "../ui/Card";
import { layout } from "../ui/layout";
import { Line } from "../ui/Line";
import { Txt } from "../ui/Txt";
import { BreakdownSection } from "./BreakdownSection";
import { HistoryProgress } from "./HistoryProgress";
import { MonthChart } from "./MonthChart";

const SWATCHES: Partial<Record<string, Color>> = { in: "brand", out: "soft" };

const SummaryTotals = memo(function SummaryTotals({ filter, totals }: Summary): ReactNode {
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
    </>
  );
});

type Props = {
  filter: Filter;
  summary: Summary | null | undefined;
  onPeriod: (period: Period) => void;
  onBreakdownExpandedChange: (isExpanded: boolean) => void;
};

export const SummaryCard = memo(function SummaryCard({
  filter,
  summary,
  onPeriod,
  onBreakdownExpandedChange,
}: Props): ReactNode {
  // The chart counts every row, so it would contradict the totals of a narrowed list.
  const narrowed = narrowings(summary?.filter ?? filter).length > 0;
  return (
    <Card testID="summary">
      <View style={narrowed && styles.hidden}>
        <MonthChart period={filter.period} onChange={onPeriod} />
      </View>
      {summary === undefined && <View style={styles.placeholder} />}
      {summary === null && <HistoryProgress />}
      {summary && <SummaryTotals {...summary} />}
      {summary && !narrowed && (
        <BreakdownSection
          breakdown={summary.breakdown}
          onExpandedChange={onBreakdownExpandedChange}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  hidden: { display: "none" },
  /** Reserves the height of the totals while they load, to prevent a layout shift. */
  placeholder: { height: 175 },
});
