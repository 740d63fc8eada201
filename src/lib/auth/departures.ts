import pLimit from "p-limit";
import { z } from "zod";

import { saysSignInIsOver } from "../backend/callAuth";
import { memorySlot, openClient } from "../backend/client";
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

export function reportDepartures(): Promise<void> {
  return reportInTurn(async () => {
    if (!useConnection.getState().connected) return;
    for (const session of await list()) {
      const slot = memorySlot(session);
      const { error } = await openClient(slot).auth.signOut({ scope: "local" });
      // The attempt may have refreshed the session, which retires its old tokens.
      const kept = error && !saysSignInIsOver(error) ? await slot.read() : null;
      await edit((sessions) =>
        sessions.flatMap((each) => (each === session ? (kept ?? []) : each)),
      );
    }
  });
}
