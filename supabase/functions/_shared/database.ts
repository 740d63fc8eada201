import { createClient, type SupabaseClient, z } from "./deps.ts";
import { Refusal } from "./refusal.ts";
import { isRefusalCode } from "./rules/refusals.ts";

const setting = (name: string): string => z.string(`${name} is not set`).parse(Deno.env.get(name));

function connect(keyName: string, headers: Record<string, string>): SupabaseClient {
  return createClient(setting("SUPABASE_URL"), setting(keyName), {
    auth: { persistSession: false, autoRefreshToken: false },
    global: { headers },
  });
}

/** A throwaway client with the public key, and so with no more rights than its token gives. */
export function publicClient(token?: string): SupabaseClient {
  return connect("SUPABASE_ANON_KEY", token ? { Authorization: `Bearer ${token}` } : {});
}

const service = connect("SUPABASE_SERVICE_ROLE_KEY", {});

/** Runs one SQL function, which is one transaction, with the secret key. */
export async function runSql(name: string, args: Record<string, unknown> = {}): Promise<unknown> {
  const { data, error } = await service.rpc(name, args);
  if (!error) return data;
  const code = error.message;
  if (!isRefusalCode(code)) throw new Error(`${name}: ${error.code} ${error.message}`);
  throw new Refusal(code, code === "request_conflict" ? { withdrawalId: error.details } : {});
}
