import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { FullScreenMessage } from "@/components/shell/FullScreenMessage";
import { STACK_OPTIONS } from "@/components/shell/stackOptions";
import { useStartup } from "@/components/shell/useStartup";
import { layout } from "@/components/ui/layout";
import { Toasts } from "@/components/ui/Toasts";
import { useSignInState } from "@/lib/auth/signInState";
import { missingSettings } from "@/lib/backend/settings";
import { queryClient } from "@/lib/cache/queryClient";
import { usePushes } from "@/lib/push/usePushes";

export { FaultScreen as ErrorBoundary } from "@/components/shell/FaultScreen";

void preventAutoHideAsync();

export default function AppLayout(): ReactNode {
  const started = useStartup();
  const signedIn = useSignInState((state) => state.signIn !== null);
  usePushes();

  if (!started) return null;
  if (missingSettings.length > 0) {
    const text = `Set ${missingSettings.join(" and ")} as .env.example shows, then build again.`;
    return <FullScreenMessage icon="construct-outline" title="Purser is not set up" text={text} />;
  }
  return (
    <GestureHandlerRootView style={layout.page}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="dark" />
          <Stack screenOptions={STACK_OPTIONS}>
            <Stack.Screen name="index" />
            <Stack.Protected guard={signedIn}>
              <Stack.Screen name="(holder)" />
            </Stack.Protected>
            <Stack.Protected guard={!signedIn}>
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
          </Stack>
          <Toasts />
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
