import { createClient, type SupabaseClient } from "@supabase/supabase-js";
import { randomUUID } from "expo-crypto";

import { SUPABASE_KEY, SUPABASE_URL } from "./settings";

export const TIMEOUT_MS = 15_000;

/** Where a client keeps its auth session, as the SDK's own text. */
export type SessionSlot = { read(): Promise<string | null>; write(session: string): Promise<void> };

export function memorySlot(session: string | null = null): SessionSlot {
  return {
    read: async () => session,
    write: async (next) => {
      session = next;
    },
  };
}

export function openClient(slot: SessionSlot = memorySlot()): SupabaseClient {
  const storageKey = randomUUID();
  return createClient(SUPABASE_URL, SUPABASE_KEY, {
    auth: {
      storageKey,
      storage: {
        getItem: (key) => (key === storageKey ? slot.read() : null),
        setItem: (key, session) => (key === storageKey ? slot.write(session) : undefined),
        // Only Purser's sign-out removes a session. The SDK would also drop it after a 429
        // or a hotel's login page.
        removeItem: () => undefined,
      },
      // Each call refreshes an expired token as it needs one, so nothing runs in the background.
      autoRefreshToken: false,
      detectSessionInUrl: false,
    },
    db: { retry: false },
    global: {
      fetch: (input, init) => fetch(input, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) }),
    },
  });
}
