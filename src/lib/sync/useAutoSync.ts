import { useFocusEffect } from "expo-router";
import { useCallback, useEffect } from "react";
import { create } from "zustand";

import { useConnection } from "../backend/connection";
import { recheckHistory, syncNow } from "./syncNow";
import { useSyncStatus } from "./syncStatus";

const FOLLOWING_MS = 5_000;
const IDLE_MS = 15_000;
const LONGEST_BACKOFF_MS = 60_000;
const RECHECK_AFTER_MS = 3_000;

const useFollowers = create(() => 0);

/** Syncs at the quicker pace while this screen is in front and shows an open request. */
export function useFollowing(showsOpenRequest: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (!showsOpenRequest) return;
      useFollowers.setState((count) => count + 1);
      return () => useFollowers.setState((count) => count - 1);
    }, [showsOpenRequest]),
  );
}

/** Syncs at start, on foreground, on reconnect and on a timer, and never in the background. */
export function useAutoSync(): void {
  const awake = useConnection((state) => state.connected && state.foreground);
  const following = useFollowers((count) => count > 0);
  const { startedAt, failuresInARow } = useSyncStatus();

  useEffect(() => {
    if (awake) void syncNow();
  }, [awake]);

  useEffect(() => {
    if (!awake || startedAt === 0) return;
    const pace = following ? FOLLOWING_MS : IDLE_MS;
    const wait =
      failuresInARow > 0
        ? Math.min(LONGEST_BACKOFF_MS, FOLLOWING_MS * 2 ** (failuresInARow - 1))
        : Math.min(pace, Math.max(1_000, startedAt + pace - Date.now()));
    const timer = setTimeout(syncNow, wait);
    return () => clearTimeout(timer);
  }, [awake, following, startedAt, failuresInARow]);

  useEffect(() => {
    const timer = setTimeout(recheckHistory, RECHECK_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
}
