import type { ErrorBoundaryProps } from "expo-router";
import { hide } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";

import { queryClient } from "@/lib/cache/queryClient";

import { Button } from "../ui/Button";
import { FullScreenMessage } from "./FullScreenMessage";

export function FaultScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => hide(), []);
  function tryAgain(): void {
    queryClient.clear();
    void retry();
  }
  return (
    <FullScreenMessage
      icon="warning-outline"
      title="Purser couldn’t show this screen"
      text="Your money and your requests are not affected."
    >
      <Button label="Try again" onPress={tryAgain} />
    </FullScreenMessage>
  );
}
