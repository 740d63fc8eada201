import { useIsFocused, usePreventRemove } from "expo-router";
import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";

import { ConfirmSheet } from "./ConfirmSheet";

type BlockedNavigation = { repeat: () => void };

/** While `hasUnsavedInput` is true, asks before the Back button or a system gesture closes the screen. */
export function DiscardPrompt({ hasUnsavedInput }: { hasUnsavedInput: boolean }): ReactNode {
  const [blockedNavigation, setBlockedNavigation] = useState<BlockedNavigation | null>(null);
  const [isDiscarded, setIsDiscarded] = useState(false);
  // An unfocused form must stay removable, so that a later step of its flow can dismiss it.
  const isFocused = useIsFocused();
  const shouldBlock = hasUnsavedInput && isFocused && !isDiscarded;

  usePreventRemove(shouldBlock, (navigation) => {
    Keyboard.dismiss();
    setBlockedNavigation(navigation);
  });

  async function discardInput(): Promise<void> {
    setIsDiscarded(true);
    blockedNavigation?.repeat();
  }

  if (!shouldBlock || !blockedNavigation) return null;
  return (
    <ConfirmSheet
      title="Discard what you entered?"
      text="It will be lost if you leave this screen."
      confirmLabel="Discard"
      keepLabel="Keep editing"
      worksOffline
      action={discardInput}
      onClose={() => setBlockedNavigation(null)}
    />
  );
}
