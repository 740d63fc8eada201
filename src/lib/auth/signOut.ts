import pLimit from "p-limit";

import { discardCache } from "../cache/database";
import { queryClient } from "../cache/queryClient";
import { discardSharedFiles } from "../files/share";
import { clearDeliveredPushes } from "../push/device";
import { saveFlags } from "../storage/flags";
import { resetSyncStatus } from "../sync/syncStatus";
import { keepDeparture, reportDepartures } from "./departures";
import { savedAccountId, savedSession, useSignInState } from "./signInState";

const inTurn = pLimit(1);

async function retireSession(): Promise<void> {
  const session = await savedSession.read();
  try {
    if (session) await keepDeparture(session);
  } finally {
    await savedSession.remove();
  }
}

/**
 * Removes all that the phone holds of the last holder. It also runs before a sign-in and at a
 * signed-out start, which finishes a sign-out that was cut short.
 */
export function forgetHolder(): Promise<void> {
  return inTurn(async () => {
    await Promise.allSettled([
      savedAccountId.remove(),
      retireSession(),
      discardCache(),
      saveFlags({ lastUpdated: null, unconfirmed: null }),
      discardSharedFiles(),
      clearDeliveredPushes(),
    ]);
    queryClient.clear();
    resetSyncStatus();
    void reportDepartures();
  });
}

/** Signs this device out, with or without a signal. */
export function signOut({ ended = false } = {}): Promise<void> {
  useSignInState.getState().signIn?.over.abort();
  useSignInState.setState({ signIn: null, ended });
  return forgetHolder();
}
