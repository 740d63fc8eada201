import { type Href, router } from "expo-router";
import { useEffect } from "react";
import { create } from "zustand";

import { syncNow } from "../sync/syncNow";

const SCREENS = new Map<string, Href>([
  ["statement", "/statement"],
  ["verification", "/verification"],
  ["recognition", "/recognition"],
  ["sessions", "/security/sessions"],
  ["destinations", "/destinations"],
]);

/** The screen that an inbox item or a push opens. An unknown target opens the inbox. */
function screenFor(targetRef: string | null): Href {
  const withdrawalId = targetRef?.match(/^withdrawal:([\da-f-]{36})$/)?.[1];
  if (withdrawalId) return `/withdrawals/${withdrawalId}`;
  return SCREENS.get(targetRef ?? "") ?? "/notifications";
}

export function openTarget(targetRef: string | null): void {
  const screen = screenFor(targetRef);
  // A tab lies under the screens that are open, and the others go on top.
  if (screen === "/statement" && router.canDismiss()) router.dismissAll();
  router.navigate(screen);
}

const useKeptTarget = create<string | null>(() => null);

/** Remembers a tapped push until someone is signed in to see it. */
export function keepTarget(targetRef: string): void {
  useKeptTarget.setState(targetRef);
}

export function useOpenKeptTarget(ready: boolean): void {
  const targetRef = useKeptTarget();
  useEffect(() => {
    if (targetRef === null || !ready) return;
    useKeptTarget.setState(null);
    void syncNow();
    openTarget(targetRef);
  }, [targetRef, ready]);
}
