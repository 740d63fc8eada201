import { z } from "zod";

import { actThrough } from "../backend/act";
import type { FetchedFact } from "../cache/useFetchedFact";
import { useFlags } from "../storage/flags";

/** The text of the newest terms, provided that they are still this version. */
export function termsText(version: string): FetchedFact<{ body: string }> {
  return {
    name: `terms ${version}`,
    schema: z.object({ version: z.literal(version), body: z.string() }),
    request: (client) =>
      client
        .from("terms_versions")
        .select("version, body")
        .order("published_at", { ascending: false })
        .limit(1)
        .single(),
  };
}

export async function acceptTerms(version: string): Promise<void> {
  await actThrough("accept-terms", { version, deviceId: useFlags.getState().deviceId });
}
