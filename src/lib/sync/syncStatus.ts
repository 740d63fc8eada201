import { create } from "zustand";

import { useConnection } from "../backend/connection";
import type { Failure } from "../backend/failure";

type SyncStatus = {
  /** When the last sync that has finished began. */
  startedAt: number;
  failure: Failure | null;
  failuresInARow: number;
  /** How often older history failed its check. The first time blames the cache, the second the server. */
  brokenHistories: number;
};

export const useSyncStatus = create<SyncStatus>(() => ({
  startedAt: 0,
  failure: null,
  failuresInARow: 0,
  brokenHistories: 0,
}));

export const isHistoryBroken = (status: SyncStatus): boolean => status.brokenHistories > 1;

export function resetSyncStatus(): void {
  useSyncStatus.setState(useSyncStatus.getInitialState());
}

/** True without a network, and on a network that does not reach the club. */
export function useOffline(): boolean {
  const connected = useConnection((state) => state.connected);
  return useSyncStatus((status) => status.failure?.kind === "unreachable") || !connected;
}
