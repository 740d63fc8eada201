import type { ReactNode } from "react";
import { View } from "react-native";

import { useOverview } from "@/lib/cache/useOverview";
import { useMoney } from "@/lib/money/useMoney";
import { describePace } from "@/lib/withdrawals/expectedTime";
import { colors } from "@/theme";

import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Line } from "../ui/Line";
import { Txt } from "../ui/Txt";

type Props = { figures: { amountMinor: number; feeMinor: number } | null; note?: string };

/** Amount, fee and net. Dashes until there is an amount to quote. */
export function Quote({ figures, note }: Props): ReactNode {
  const money = useMoney();
  return (
    <Card ground="faint">
      <Line label="From your balance" value={figures ? money.format(figures.amountMinor) : "–"} />
      <Line label="Fee" value={figures ? money.signed(-figures.feeMinor) : "–"} />
      <Line
        total
        label="Net amount"
        value={figures ? money.format(figures.amountMinor - figures.feeMinor) : "–"}
      />
      {note ? (
        <Txt kind="small" color="muted">
          {note}
        </Txt>
      ) : null}
    </Card>
  );
}

export function PaceNote(): ReactNode {
  const median = useOverview().club.median_payout_seconds;
  if (median === null) return null;
  return (
    <View style={layout.inline}>
      <Icon name="time-outline" size={18} color={colors.muted} />
      <Txt color="muted" style={layout.fill}>
        {describePace(median)}
      </Txt>
    </View>
  );
}
