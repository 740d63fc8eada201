import { createHash } from "node:crypto";

import { runSql } from "../_shared/database.ts";
import { dispatchPushes } from "../_shared/push/dispatch.ts";
import { clubGateway } from "../_shared/push/gateway.ts";
import { Refusal } from "../_shared/refusal.ts";
import { serve } from "../_shared/serve.ts";

// Keys are compared as digests, so that timing says nothing about them.
const digest = (key: string): string => createHash("sha256").update(key).digest("hex");

const namedKeys: Record<string, string> = JSON.parse(Deno.env.get("SUPABASE_SECRET_KEYS") ?? "{}");
const secretKeys = [...Object.values(namedKeys), Deno.env.get("SUPABASE_SERVICE_ROLE_KEY")];
const accepted = new Set(secretKeys.flatMap((key) => (key ? [digest(key)] : [])));

serve(({ headers }) => {
  const offered = [headers.get("apikey"), headers.get("Authorization")?.replace(/^Bearer /i, "")];
  if (!offered.some((key) => key && accepted.has(digest(key)))) throw new Refusal("office_only");
  return dispatchPushes(runSql, clubGateway());
});
