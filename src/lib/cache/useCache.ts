import { keepPreviousData, type UseQueryOptions, useQuery } from "@tanstack/react-query";

import { type Database, readCache } from "./database";
import { CACHE_KEY } from "./queryClient";

type Read<Data> = (db: Database) => Promise<Data>;

/** `key` must name everything that `read` depends on. */
export function cacheQuery<Data>(key: unknown[], read: Read<Data>): UseQueryOptions<Data> {
  return {
    queryKey: [CACHE_KEY, ...key],
    // A read that lost its screen while it queued, as a search does at the next key, is skipped.
    queryFn: ({ signal }) =>
      readCache((db) => {
        signal.throwIfAborted();
        return read(db);
      }),
  };
}

/**
 * Reads the cache, and again after each write. Undefined only for the moment before the first
 * answer. With `keep`, the last answer stays on screen while the one for a new key is read.
 */
export function useCache<Data>(
  key: unknown[],
  read: Read<Data>,
  { keep = false } = {},
): Data | undefined {
  const placeholderData = (
    keep ? keepPreviousData : undefined
  ) as UseQueryOptions<Data>["placeholderData"];
  return useQuery({ ...cacheQuery(key, read), placeholderData, throwOnError: true }).data;
}
