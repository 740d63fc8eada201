import { notifyManager, QueryClient } from "@tanstack/react-query";

// SQLite answers within a frame, so results are not held back for a timer.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

/** Queries read the phone's cache: they need no network, and are stale only after a write. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", staleTime: Infinity, gcTime: 60_000, retry: false },
  },
});

export const CACHE_KEY = "cache";

export async function rereadCache(): Promise<void> {
  // Invalidating alone would let a first read that began before the write stand as fresh.
  await queryClient.cancelQueries({ queryKey: [CACHE_KEY] });
  await queryClient.invalidateQueries({ queryKey: [CACHE_KEY] });
}
