import { Stack, useIsFocused } from "expo-router";
import type { ReactNode } from "react";

import { HolderGate } from "@/components/shell/HolderGate";
import { STACK_OPTIONS } from "@/components/shell/stackOptions";
import { useOpenKeptTarget } from "@/lib/inbox/targets";
import { useDeviceRegistration } from "@/lib/security/useDeviceRegistration";
import { useFirstVerification } from "@/lib/verification/useFirstVerification";
import { useLateConfirmation } from "@/lib/withdrawals/useUnconfirmed";

export const unstable_settings = { anchor: "(tabs)" };

/** The work that goes on whichever screen is open. */
function Errands(): null {
  useDeviceRegistration();
  useFirstVerification();
  useLateConfirmation();
  useOpenKeptTarget(useIsFocused());
  return null;
}

export default function HolderLayout(): ReactNode {
  return (
    <HolderGate>
      <Stack screenOptions={STACK_OPTIONS} />
      <Errands />
    </HolderGate>
  );
}
