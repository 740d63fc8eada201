import { z } from "zod";

import { syncNow } from "../sync/syncNow";
import { callServer } from "./callServer";
import { invoke } from "./reply";

/** Changes something on the server, then syncs, so that the screens show it when this returns. */
export async function act(request: Parameters<typeof callServer>[0]): Promise<unknown> {
  try {
    const reply = await callServer(request, z.unknown());
    await syncNow();
    return reply;
  } catch (error) {
    // A refusal often means that the cache is behind, and a lost reply that it may be.
    void syncNow();
    throw error;
  }
}

export function actThrough(functionName: string, body: object): Promise<unknown> {
  return act((client) => invoke(client, functionName, body));
}
