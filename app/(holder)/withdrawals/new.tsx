import { Redirect, router } from "expo-router";
import type { ReactNode } from "react";

import { feeFor } from "@rules/fee";

import { DestinationPicker } from "@/components/destinations/DestinationPicker";
import { Screen } from "@/components/shell/Screen";
import { Button } from "@/components/ui/Button";
import { DiscardPrompt } from "@/components/ui/DiscardPrompt";
import { Page } from "@/components/ui/Page";
import { Segments } from "@/components/ui/Segments";
import { AmountField } from "@/components/withdrawals/AmountField";
import { PaceNote, Quote } from "@/components/withdrawals/Quote";
import { useOverview } from "@/lib/cache/useOverview";
import { useMoney } from "@/lib/money/useMoney";
import { draftHref, useDraftParams } from "@/lib/withdrawals/draftParams";
import { explainFee } from "@/lib/withdrawals/quote";
import { useDraft } from "@/lib/withdrawals/useDraft";
import { useObstacle } from "@/lib/withdrawals/useObstacle";

const SIDES = { gross: "I withdraw", net: "I receive" };

export default function NewWithdrawal(): ReactNode {
  const { club } = useOverview();
  const money = useMoney();
  const obstacle = useObstacle();
  const draft = useDraft(useDraftParams());
  if (obstacle?.verify) return <Redirect href="/verification" />;

  const { amountMinor, problem, destination } = draft;
  const figures =
    amountMinor && !problem ? { amountMinor, feeMinor: feeFor(amountMinor, club) } : null;
  return (
    <Screen title="New withdrawal">
      <Page
        footer={
          <Button
            label="Continue"
            disabled={!figures || !destination || obstacle !== null}
            hint={
              obstacle?.reason ?? (figures && !destination ? "Choose where the money goes" : null)
            }
            onPress={() =>
              router.navigate(draftHref("confirm", { amountMinor, destinationId: destination?.id }))
            }
          />
        }
      >
        <Segments
          label="The amount is what"
          names={SIDES}
          value={draft.side}
          onChange={draft.setSide}
        />
        <AmountField
          typed={draft.typed}
          error={problem}
          onChange={draft.setTyped}
          onMax={draft.takeMax}
        />
        <DestinationPicker chosen={destination} onChoose={draft.chooseDestination} />
        <Quote figures={figures} note={explainFee(club, money)} />
        <PaceNote />
      </Page>
      <DiscardPrompt hasUnsavedInput={draft.hasUnsavedInput} />
    </Screen>
  );
}
