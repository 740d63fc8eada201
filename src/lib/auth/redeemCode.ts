import type { SupabaseClient } from "@supabase/supabase-js";
import { z } from "zod";

import { authFailure, callAuth } from "../backend/callAuth";
import { Failure, ignoring } from "../backend/failure";
import { invoke, readReply } from "../backend/reply";
import { saveFlags } from "../storage/flags";
import { noteRegistration } from "../verification/useFirstVerification";
import { type AwaitedCode, MAX_WRONG_CODES, RESEND_AFTER_MS } from "./awaitedCode";
import { signIn } from "./signIn";

type Typed = { code: string; password: string };

async function verify(client: SupabaseClient, awaited: AwaitedCode, typed: Typed): Promise<void> {
  const { email, purpose } = awaited;
  const { error } = await client.auth.verifyOtp({ email, token: typed.code, type: purpose });
  if (!error) return;
  const failure = authFailure(error);
  if (failure.code !== "otp_expired") throw failure;

  // A try whose reply was lost has spent the code and verified the address. Then the password works.
  if (purpose === "signup") {
    const { data } = await client.auth.signInWithPassword({ email, password: typed.password });
    if (data.session) return;
  }

  // Auth has no limit for each code, so the app counts.
  const wrongTries = awaited.wrongTries + 1;
  const left = MAX_WRONG_CODES - wrongTries;
  const resendAt = left > 0 ? awaited.resendAt : Date.now() + RESEND_AFTER_MS;
  await saveFlags({ awaitedCode: { ...awaited, wrongTries, resendAt } });
  const message = `${failure.message}. ${left} ${left === 1 ? "try" : "tries"} left`;
  throw new Failure("refused", { code: failure.code, message });
}

/**
 * Turns an e-mailed code into a password sign-in. A code works once, so pass the same throwaway
 * client to try again: it picks up after the step that failed.
 */
export async function redeemCode(
  client: SupabaseClient,
  awaited: AwaitedCode,
  typed: Typed,
): Promise<void> {
  const { auth } = client;
  const { password } = typed;
  if (!(await callAuth(auth.getSession())).session) await verify(client, awaited, typed);

  // For an address that someone else tried first, Auth kept their password, name and role.
  await callAuth(auth.updateUser({ password })).catch(ignoring("same_password"));
  if (awaited.registrant) {
    await invoke(client, "finish-registration", awaited.registrant)
      .then((reply) => readReply(reply, z.unknown()))
      .catch(ignoring("already_registered"));
  }

  const { error } = await auth.signOut({ scope: "others" });
  if (error) throw authFailure(error);
  await signIn(awaited.email, password);
  if (awaited.purpose === "signup") noteRegistration();
  await auth.signOut({ scope: "local" });
}
