import { curveStepAfter, line } from "d3-shape";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useMoney } from "@/lib/money/useMoney";
import { LINE_DAYS, useBalanceLine } from "@/lib/statement/useBalanceLine";
import { colors, space } from "@/theme";

import { Txt } from "../ui/Txt";

const WIDTH = 324;
const HEIGHT = 44;
const STROKE = 2;

function pathOf(balances: number[], low: number, high: number): string {
  const draw = line<number>()
    .x((_, day) => (day / LINE_DAYS) * (WIDTH - 2 * STROKE))
    .y((balance) => HEIGHT - STROKE - ((balance - low) / (high - low || 1)) * (HEIGHT - 2 * STROKE))
    .curve(curveStepAfter);
  return `${draw(balances)}H${WIDTH}`;
}

export function BalanceLine(): ReactNode {
  const balances = useBalanceLine();
  const money = useMoney();
  const caption = `Balance, last ${LINE_DAYS} days`;
  const low = Math.min(...(balances ?? [0]));
  const high = Math.max(...(balances ?? [0]));
  const spoken = balances
    ? `lowest ${money.format(low)}, highest ${money.format(high)}`
    : "still arriving";
  return (
    <View accessible role="img" aria-label={`${caption}: ${spoken}`} style={{ gap: space.xs }}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        {balances && (
          <Path
            d={pathOf(balances, low, high)}
            fill="none"
            stroke={colors.brand}
            strokeWidth={STROKE}
            strokeLinejoin="round"
          />
        )}
      </Svg>
      <Txt kind="small" color="muted">
        {balances === null ? `${caption}: still arriving` : caption}
      </Txt>
    </View>
  );
}
