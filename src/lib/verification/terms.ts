import { z } from "zod";

import { actThrough } from "../backend/act";
import type { FetchedFact } from "../cache/useFetchedFact";
import { useFlags } from "../storage/flags";

export function termsText(version: string): FetchedFact<{ body: string }> {
  return {
    name: `terms ${version}`,
    schema: z.object({ body: z.string() }),
    request: (client) =>
      client.from("terms_versions").select("body").eq("version", version).single(),
  };
}

export async function acceptTerms(version: string): Promise<void> {
  await actThrough("accept-terms", { version, deviceId: useFlags.getState().deviceId });
}
