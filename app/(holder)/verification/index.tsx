import type { ReactNode } from "react";
import { View } from "react-native";

import { Screen } from "@/components/shell/Screen";
import { Banner } from "@/components/ui/Banner";
import { layout } from "@/components/ui/layout";
import { Page } from "@/components/ui/Page";
import { usePull } from "@/components/ui/usePull";
import { STEP_ORDER, StepRow } from "@/components/verification/StepRow";
import { VERDICTS } from "@/components/verification/verdicts";
import { useOverview } from "@/lib/cache/useOverview";

const NOT_NEEDED = {
  tone: "info",
  text: "The club does not need to verify your account.",
} as const;

export default function Verification(): ReactNode {
  const { account, steps } = useOverview().holder;
  const ordered = STEP_ORDER.flatMap((kind) => steps.filter((step) => step.kind === kind));
  return (
    <Screen title="Verification">
      <Page refreshControl={usePull()}>
        <Banner
          icon="shield-checkmark-outline"
          {...(account.verification_required ? VERDICTS[account.verification_state] : NOT_NEEDED)}
        />
        <View style={layout.bleed}>
          {ordered.map((step) => (
            <StepRow key={step.kind} step={step} />
          ))}
        </View>
      </Page>
    </Screen>
  );
}
