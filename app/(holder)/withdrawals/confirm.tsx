import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { Screen } from "@/components/shell/Screen";
import { ConfirmForm } from "@/components/withdrawals/ConfirmForm";
import { useOverview } from "@/lib/cache/useOverview";
import { draftHref, useDraftParams } from "@/lib/withdrawals/draftParams";

export default function ConfirmWithdrawal(): ReactNode {
  const { amountMinor, destinationId } = useDraftParams();
  const destination = useOverview().holder.destinations.find(({ id }) => id === destinationId);
  if (!amountMinor || !destination) return <Redirect href={draftHref("new", { amountMinor })} />;
  return (
    <Screen title="Confirm">
      <ConfirmForm amountMinor={amountMinor} destination={destination} />
    </Screen>
  );
}
