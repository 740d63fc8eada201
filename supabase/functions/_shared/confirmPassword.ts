import { publicClient, runSql } from "./database.ts";
import { z } from "./deps.ts";
import { Refusal } from "./refusal.ts";
import type { Caller } from "./serveHolder.ts";

export const typedPassword = z.string().min(1, "is required");

const verdict = z.object({ refusal: z.enum(["wrong_password", "too_many_attempts"]).nullable() });

/** Proves the caller's password by a sign-in that is ended at once. Throttled in SQL. */
export async function confirmPassword(caller: Caller, password: string): Promise<void> {
  if (caller.locked_out) throw new Refusal("too_many_attempts");

  const { auth } = publicClient();
  const { error } = await auth.signInWithPassword({ email: caller.email, password });
  if (error?.status === 429) throw new Refusal("busy");
  if (error && error.code !== "invalid_credentials") throw error;

  const [settled] = await Promise.all([
    runSql("holder_settle_password_check", { p_account_id: caller.account_id, p_correct: !error }),
    auth.signOut({ scope: "local" }),
  ]);
  const { refusal } = verdict.parse(settled);
  if (refusal) throw new Refusal(refusal);
}
