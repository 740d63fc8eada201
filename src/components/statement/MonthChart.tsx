import dayjs from "dayjs";
import { memo, type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useMoney } from "@/lib/money/useMoney";
import { useFirstPostedAt, useMonths } from "@/lib/statement/useSummary";
import { ALL_TIME, type Period, periodName, samePeriod, wholeOf } from "@/lib/time/period";
import { useToday } from "@/lib/time/useClock";
import { colors, radius, sizes, space } from "@/theme";

import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { Tap } from "../ui/Tap";
import { Txt } from "../ui/Txt";

const HEIGHT = 48;

type Props = { period: Period; onChange: (period: Period) => void };

/** Money in and out by month. It turns to the chosen period, and a tap chooses a month. */
export const MonthChart = memo(function MonthChart({ period, onChange }: Props): ReactNode {
  const money = useMoney();
  const today = useToday();
  const firstPostedAt = useFirstPostedAt();
  const count = Math.min(
    6,
    Math.floor((useWindowDimensions().width - 2 * space.lg) / sizes.target) - 2,
  );
  const pageOf = (when: string | number): number =>
    Math.max(
      0,
      Math.floor(dayjs(today).startOf("month").diff(dayjs(when).startOf("month"), "month") / count),
    );

  const [turned, setTurned] = useState<{ period: Period; page: number }>();
  const page = turned?.period === period ? turned.page : pageOf(period.to ?? today);
  const months = useMonths(
    Array.from({ length: count }, (_, i) => wholeOf("month", today, i + 1 - (page + 1) * count)),
  );
  const tallest = Math.max(1, ...months.flatMap(({ flow }) => (flow ? [flow.in, flow.out] : [])));
  const heightOf = (minor = 0): number =>
    minor > 0 ? Math.max(radius.bar, (minor / tallest) * HEIGHT) : 1;

  return (
    <View style={styles.chart}>
      <IconButton
        icon="chevron-back"
        label="Earlier months"
        disabled={page >= pageOf(firstPostedAt ?? today)}
        onPress={() => setTurned({ period, page: page + 1 })}
      />
      {months.map(({ period: month, flow }, index) => {
        const chosen = samePeriod(month, period);
        const outside = month.to < (period.from ?? "") || month.from > (period.to ?? today);
        const spoken = flow
          ? `in ${money.format(flow.in)}, out ${money.format(flow.out)}`
          : "still arriving";
        const start = dayjs(month.from);
        return (
          <Tap
            key={index}
            role="checkbox"
            aria-checked={chosen}
            aria-label={`${periodName(month)}: ${spoken}`}
            onPress={() => onChange(chosen ? ALL_TIME : month)}
            style={styles.month}
          >
            <View style={[styles.bars, outside && layout.dimmed]}>
              {flow && (
                <View
                  style={[styles.bar, { height: heightOf(flow.in), backgroundColor: colors.brand }]}
                />
              )}
              {flow && (
                <View
                  style={[styles.bar, { height: heightOf(flow.out), backgroundColor: colors.soft }]}
                />
              )}
            </View>
            <Txt
              kind={chosen ? "label" : "small"}
              color={chosen ? "brand" : "muted"}
              centred
              maxFontSizeMultiplier={1.3}
            >
              {start.format(index === 0 || start.month() === 0 ? "MMM[\n]YYYY" : "MMM")}
            </Txt>
          </Tap>
        );
      })}
      <IconButton
        icon="chevron-forward"
        label="Later months"
        disabled={page === 0}
        onPress={() => setTurned({ period, page: page - 1 })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { flexDirection: "row", marginHorizontal: -space.lg },
  month: { flex: 1, justifyContent: "flex-start", gap: space.hair },
  bars: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "center",
    gap: space.hair,
    height: HEIGHT,
  },
  bar: { width: space.md, borderRadius: radius.bar },
});
