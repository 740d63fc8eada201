import type { AuthError } from "@supabase/supabase-js";
import pLimit from "p-limit";
import { z } from "zod";

import { saysSignInIsOver } from "../backend/callAuth";
import { memorySlot, openClient, type SessionSlot } from "../backend/client";
import { useConnection } from "../backend/connection";
import { secret } from "../storage/secret";

/** The sessions that signed out on this phone and that the server has yet to hear of. */
const departures = secret("departures");
const editInTurn = pLimit(1);
const reportInTurn = pLimit(1);

async function list(): Promise<string[]> {
  return z.array(z.string()).parse(JSON.parse((await departures.read()) ?? "[]"));
}

function edit(change: (sessions: string[]) => string[]): Promise<void> {
  return editInTurn(async () => {
    const sessions = change(await list());
    await (sessions.length > 0 ? departures.write(JSON.stringify(sessions)) : departures.remove());
  });
}

export function keepDeparture(session: string): Promise<void> {
  return edit((sessions) => [...sessions, session]);
}

/**
 * Refreshes the session first, because `signOut` returns no error when the server rejects the
 * access token, although the session and its push token then stay active.
 */
async function revokeSession(slot: SessionSlot): Promise<AuthError | null> {
  const { auth } = openClient(slot);
  const { error: refreshError } = await auth.refreshSession();
  if (refreshError) return refreshError;
  return (await auth.signOut({ scope: "local" })).error;
}

export function reportDepartures(): Promise<void> {
  return reportInTurn(async () => {
    if (!useConnection.getState().connected) return;
    for (const session of await list()) {
      const slot = memorySlot(session);
      const error = await revokeSession(slot);
      // The attempt may have refreshed the session, which retires its old tokens.
      const kept = error && !saysSignInIsOver(error) ? await slot.read() : null;
      await edit((sessions) =>
        sessions.flatMap((each) => (each === session ? (kept ?? []) : each)),
      );
    }
  });
}
