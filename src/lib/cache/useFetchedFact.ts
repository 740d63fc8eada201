import { useQuery } from "@tanstack/react-query";
import type { z } from "zod";

import { callServer } from "../backend/callServer";
import { useConnection } from "../backend/connection";
import { writeCache } from "./database";
import { readFact, saveFact } from "./facts";
import { useCache } from "./useCache";

/** Something too bulky or too restless to ride on every sync. */
export type FetchedFact<Fact> = {
  name: string;
  schema: z.ZodType<Fact>;
  request: Parameters<typeof callServer>[0];
};

export async function refreshFact<Fact>({
  name,
  schema,
  request,
}: FetchedFact<Fact>): Promise<void> {
  const fact = await callServer(request, schema);
  await writeCache((db) => saveFact(db, name, fact));
}

/** Shows the cached copy at once, and fetches a new one behind it. */
export function useFetchedFact<Fact>(source: FetchedFact<Fact>): {
  fact: Fact | null | undefined;
  error: Error | null;
  refresh: () => Promise<unknown>;
} {
  const { name, schema } = source;
  const connected = useConnection((state) => state.connected);
  const fact = useCache(["fact", name], (db) => readFact(db, name, schema));
  const { error, refetch } = useQuery({
    queryKey: ["fetch", name, connected],
    queryFn: () => refreshFact(source).then(() => null),
    staleTime: 0,
  });
  return { fact, error, refresh: () => refetch() };
}
