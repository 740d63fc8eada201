import pLimit from "p-limit";

import { changesSchema } from "@/types/sync";

import { callServer } from "../backend/callServer";
import { toFailure } from "../backend/failure";
import { readCache } from "../cache/database";
import { readStanding } from "../cache/overview";
import { saveFlags } from "../storage/flags";
import { applyChanges, START } from "./applyChanges";
import { backfill } from "./backfill";
import { BrokenLedger, checkStoredLedger, distrustLedger } from "./checkLedger";
import { isHistoryBroken, useSyncStatus } from "./syncStatus";

async function fetchChanges(): Promise<void> {
  const known = await readCache(readStanding);
  const since = known && !known.damaged ? known.cursor : START;
  const changes = await callServer(
    (client) => client.rpc("sync", { p_revision: since.revision, p_seq: since.seq }),
    changesSchema,
  );
  try {
    await applyChanges(changes, since);
  } catch (error) {
    if (!(error instanceof BrokenLedger) || since === START) throw error;
    await distrustLedger();
    await fetchChanges();
  }
}

/** Runs work on older history behind the screens. Damage rebuilds it; other failures wait for the next sync. */
async function tendHistory(work: () => Promise<void>): Promise<void> {
  const status = useSyncStatus.getState();
  if (isHistoryBroken(status)) return;
  const error: unknown = await work().catch((thrown: unknown) => thrown);
  const handledMeanwhile = useSyncStatus.getState().brokenHistories !== status.brokenHistories;
  if (!(error instanceof BrokenLedger) || handledMeanwhile) return;
  useSyncStatus.setState({ brokenHistories: status.brokenHistories + 1 });
  await Promise.allSettled([distrustLedger()]);
  await syncNow();
}

async function syncOnce(): Promise<void> {
  const startedAt = Date.now();
  try {
    await fetchChanges();
    await saveFlags({ lastUpdated: startedAt });
    useSyncStatus.setState({ startedAt, failure: null, failuresInARow: 0 });
    void tendHistory(backfill);
  } catch (error) {
    const failure = toFailure(error);
    if (failure.kind === "ended") return;
    useSyncStatus.setState(({ failuresInARow }) => ({
      startedAt,
      failure,
      failuresInARow: failuresInARow + 1,
    }));
  }
}

const inTurn = pLimit(1);
let queued: Promise<void> | null = null;

/**
 * Brings the cache up to date as of now or later: calls made during a sync share the next one.
 * It never throws; `useSyncStatus` has the outcome.
 */
export function syncNow(): Promise<void> {
  return (queued ??= inTurn(() => {
    queued = null;
    return syncOnce();
  }));
}

export const recheckHistory = (): Promise<void> => tendHistory(checkStoredLedger);
