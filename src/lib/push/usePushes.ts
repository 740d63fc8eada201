import { useEffect } from "react";
import { create } from "zustand";

import { keepTarget } from "../inbox/targets";
import { syncNow } from "../sync/syncNow";
import { listenForPushes, readPushToken } from "./device";
import { usePushPermission } from "./usePushPermission";

export const usePushToken = create<string | null>(() => null);

const noteToken = (token: string | null): void => usePushToken.setState(token);

/** Listens for the life of the app, signed in or not. */
export function usePushes(): void {
  useEffect(
    () => listenForPushes({ onTap: keepTarget, onArrival: syncNow, onToken: noteToken }),
    [],
  );

  const granted = usePushPermission() === "granted";
  useEffect(() => {
    if (granted) void readPushToken().then(noteToken);
  }, [granted]);
}
