import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useOverview } from "@/lib/cache/useOverview";
import { dayOf, shortDate, shortDateTime } from "@/lib/time/format";
import { useToday } from "@/lib/time/useClock";
import { expectedAt } from "@/lib/withdrawals/expectedTime";
import { type Stage, STATUS_NAMES, timelineOf } from "@/lib/withdrawals/progress";
import { colors, space } from "@/theme";
import type { Withdrawal } from "@/types/withdrawal";

import { Card } from "../ui/Card";
import { Icon, type IconName } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Txt } from "../ui/Txt";

type Mark = { name: IconName; color: string };

const DONE: Mark = { name: "checkmark-circle", color: colors.brand };
const TO_COME: Mark = { name: "ellipse-outline", color: colors.outline };
const ENDINGS: Partial<Record<Stage, Mark>> = {
  rejected: { name: "close-circle", color: colors.danger },
  cancelled: { name: "close-circle", color: colors.muted },
  returned: { name: "arrow-undo-circle", color: colors.danger },
};

export function Timeline({ withdrawal }: { withdrawal: Withdrawal }): ReactNode {
  const median = useOverview().club.median_payout_seconds;
  const today = useToday();
  const due = median === null ? null : dayOf(expectedAt(withdrawal.created_at, median));
  const outlook =
    due && (due < today ? "Taking longer than usual" : `Usually by ${shortDate(due)}`);
  const steps = timelineOf(withdrawal);
  return (
    <Card>
      <Txt kind="title" role="heading">
        Requested {shortDateTime(withdrawal.created_at)}
      </Txt>
      <View role="list">
        {steps.map(({ stage, at }, index) => {
          const next = steps[index + 1];
          return (
            <View
              key={stage}
              accessible
              role="listitem"
              testID={at ? "timeline entry" : "step to come"}
              style={styles.step}
            >
              <View style={styles.rail}>
                <Icon {...(at ? (ENDINGS[stage] ?? DONE) : TO_COME)} />
                {next && <View style={[styles.link, next.at !== null && styles.travelled]} />}
              </View>
              <View style={[layout.fill, next && styles.spaced]}>
                <Txt kind="strong" color={at ? "text" : "muted"}>
                  {STATUS_NAMES[stage]}
                </Txt>
                <Txt kind="small" color="muted">
                  {at ? shortDateTime(at) : (stage === "paid" && outlook) || "Still to come"}
                </Txt>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: space.md },
  rail: { alignItems: "center" },
  link: { flex: 1, width: space.hair, backgroundColor: colors.line },
  travelled: { backgroundColor: colors.brand },
  spaced: { paddingBottom: space.lg },
});
