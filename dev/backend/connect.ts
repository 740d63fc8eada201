import { createClient, type SupabaseClient } from "@supabase/supabase-js";

import type { Backend } from "./instance";

export function connect(backend: Backend, key = backend.publicKey): SupabaseClient {
  return createClient(backend.url, key, {
    auth: { persistSession: false, autoRefreshToken: false },
  });
}

/** The data of an SDK reply, or its error thrown. */
export async function must<Reply extends { data: unknown; error: { message: string } | null }>(
  request: PromiseLike<Reply>,
): Promise<Extract<Reply, { error: null }>["data"]> {
  const { data, error } = await request;
  if (error) throw new Error(error.message);
  return data;
}

export type Office = (name: string, args?: Record<string, unknown>) => Promise<unknown>;

/** Calls SQL functions as the back office does: by `rpc`, with the secret key. */
export function officeOf(backend: Backend): Office {
  const client = connect(backend, backend.secretKey);
  return (name, args = {}) => must(client.rpc(name, args));
}
