import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useMoney } from "@/lib/money/useMoney";
import type { Breakdown } from "@/lib/statement/queries";
import { breakdownLines } from "@/lib/statement/summary";
import { colors, space } from "@/theme";

import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { Line } from "../ui/Line";
import { Txt } from "../ui/Txt";

type Props = { breakdown: Breakdown | null; onExpandedChange: (isExpanded: boolean) => void };

/** Totals by transaction type. The section is collapsed while `breakdown` is null. */
export const BreakdownSection = memo(function BreakdownSection({
  breakdown,
  onExpandedChange,
}: Props): ReactNode {
  const money = useMoney();
  const isExpanded = breakdown !== null;
  return (
    <View style={styles.section}>
      {isExpanded && (
        <View style={[layout.stack, styles.lines]}>
          {breakdownLines(breakdown, money).map(({ key, ...line }) => (
            <Line key={key} {...line} />
          ))}
          <Txt kind="small" color="muted">
            Each is net of its reversals.
          </Txt>
        </View>
      )}
      <Button
        label={isExpanded ? "Hide breakdown" : "Show breakdown"}
        look="plain"
        icon={isExpanded ? "chevron-up" : "chevron-down"}
        onPress={() => onExpandedChange(!isExpanded)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  section: {
    marginBottom: -space.lg,
    marginTop: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  lines: { paddingTop: space.md },
});
