import type { ReactNode } from "react";
import { View } from "react-native";

import { Screen } from "@/components/shell/Screen";
import { Card } from "@/components/ui/Card";
import { Figure } from "@/components/ui/Figure";
import { layout } from "@/components/ui/layout";
import { Line } from "@/components/ui/Line";
import { Page } from "@/components/ui/Page";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Row } from "@/components/ui/Row";
import { Txt } from "@/components/ui/Txt";
import { usePull } from "@/components/ui/usePull";
import { useOverview } from "@/lib/cache/useOverview";
import { ROLE_NAMES, TIER_NAMES } from "@/lib/profile/words";
import { fullDate } from "@/lib/time/format";

export default function Recognition(): ReactNode {
  const { account, recognition } = useOverview().holder;
  const { tier, points, next_tier_points: target, history } = recognition;
  const next = Object.values(TIER_NAMES)[Object.keys(TIER_NAMES).indexOf(tier) + 1];
  return (
    <Screen title="Recognition">
      <Page refreshControl={usePull()}>
        <Card ground="tint">
          <Txt color="muted">Your tier</Txt>
          <Figure text={TIER_NAMES[tier]} />
          <Line label={`${ROLE_NAMES[account.role]} status`} value={recognition.role_status} />
          <Line label="Points" value={points.toLocaleString()} />
          {next && target ? (
            <>
              <ProgressBar label={`Progress to ${next}`} fraction={points / target} />
              <Txt kind="small" color="muted">
                {points.toLocaleString()} of the {target.toLocaleString()} points for {next}
              </Txt>
            </>
          ) : (
            <Txt kind="small" color="muted">
              {next
                ? `The club has not set your target for ${next} yet.`
                : "This is the club’s highest tier."}
            </Txt>
          )}
        </Card>
        <Txt kind="title" role="heading">
          History
        </Txt>
        {history.length === 0 && <Txt color="muted">Your tier has not changed yet.</Txt>}
        <View style={layout.bleed}>
          {[...history].reverse().map((change, index) => (
            <Row
              key={index}
              testID="tier change"
              icon="ribbon-outline"
              title={TIER_NAMES[change.tier]}
              detail={fullDate(change.at)}
            />
          ))}
        </View>
      </Page>
    </Screen>
  );
}
