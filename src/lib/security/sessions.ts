import { z } from "zod";

import { type DeviceSession, deviceSessionSchema } from "@/types/account";

import { actThrough } from "../backend/act";
import { type FetchedFact, refreshFact } from "../cache/useFetchedFact";

export const activeSessions: FetchedFact<DeviceSession[]> = {
  name: "sessions",
  schema: z.array(deviceSessionSchema),
  request: (client) =>
    client
      .from("active_sessions")
      .select()
      .order("current", { ascending: false })
      .order("last_active_at", { ascending: false }),
};

export async function endSessions(
  which: { sessionId: string } | { allOthers: true },
): Promise<void> {
  await actThrough("end-sessions", which);
  await refreshFact(activeSessions);
}
