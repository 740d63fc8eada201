import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useMoney } from "@/lib/money/useMoney";
import type { Filter } from "@/lib/statement/filter";
import { breakdownLines } from "@/lib/statement/summary";
import { useBreakdown } from "@/lib/statement/useSummary";
import { colors, space } from "@/theme";

import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { Line } from "../ui/Line";
import { Txt } from "../ui/Txt";

function Kinds({ filter }: { filter: Filter }): ReactNode {
  const money = useMoney();
  const breakdown = useBreakdown(filter);
  if (!breakdown) return null;
  return (
    <View style={[layout.stack, styles.kinds]}>
      {breakdownLines(breakdown, money).map(({ key, ...line }) => (
        <Line key={key} {...line} />
      ))}
      <Txt kind="small" color="muted">
        Each is net of its reversals.
      </Txt>
    </View>
  );
}

/** A period's totals by kind, which are added up only once they are asked for. */
export function BreakdownFold({ filter }: { filter: Filter }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.fold}>
      {open && <Kinds filter={filter} />}
      <Button
        label={open ? "Hide breakdown" : "Show breakdown"}
        look="plain"
        icon={open ? "chevron-up" : "chevron-down"}
        onPress={() => setOpen(!open)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fold: {
    marginBottom: -space.lg,
    marginTop: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  kinds: { paddingTop: space.md },
});
