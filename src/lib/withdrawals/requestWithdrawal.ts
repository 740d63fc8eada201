import { randomUUID } from "expo-crypto";
import { z } from "zod";

import { changesSchema, type Cursor } from "@/types/sync";

import { callServer } from "../backend/callServer";
import { toFailure } from "../backend/failure";
import { invoke } from "../backend/reply";
import { saveFlags, useFlags } from "../storage/flags";
import { applyChanges } from "../sync/applyChanges";
import { syncNow } from "../sync/syncNow";

type Order = {
  requestId: string;
  amountMinor: number;
  expectedFeeMinor: number;
  destinationId: string;
  password: string;
  cursor: Cursor;
};

const replySchema = z.object({ id: z.string(), changes: changesSchema });

/** Returns the withdrawal's id, with the withdrawal in the cache. Safe to repeat with the same `requestId`. */
export async function requestWithdrawal(order: Order): Promise<string> {
  const { requestId, amountMinor, destinationId } = order;
  const earlier = useFlags.getState().unconfirmed;
  const unconfirmed = { amountMinor, destinationId, since: Date.now() };
  await saveFlags({ requestId, unconfirmed });

  try {
    const { id, changes } = await callServer(
      (client) => invoke(client, "create-withdrawal", order),
      replySchema,
    );
    await applyChanges(changes, order.cursor).catch(syncNow);
    return id;
  } catch (error) {
    const failure = toFailure(error);
    if (failure.kind === "ended") throw failure;
    // A refusal settles this call, but says nothing of an earlier one that may still be running.
    if (useFlags.getState().requestId === requestId) {
      await saveFlags({
        unconfirmed: failure.worthRetrying ? { ...unconfirmed, since: Date.now() } : earlier,
      });
    }
    if (failure.worthRetrying) void syncNow();
    else if (failure.code !== "wrong_password") await syncNow();
    throw failure;
  }
}

/** Call once a withdrawal that bears the id has been seen. Only then does the next request get a new one. */
export async function retireRequestId(requestId: string): Promise<void> {
  if (useFlags.getState().requestId === requestId)
    await saveFlags({ requestId: randomUUID(), unconfirmed: null });
}
