import { callAuth, EMAIL_TAKEN } from "../backend/callAuth";
import { openClient } from "../backend/client";
import { Failure, toFailure } from "../backend/failure";
import { type Flags, saveFlags, useFlags } from "../storage/flags";
import type { Registration } from "./forms";
import { typedPassword } from "./typedPassword";

export type AwaitedCode = NonNullable<Flags["awaitedCode"]>;
type Asking = Pick<AwaitedCode, "purpose" | "email" | "registrant">;

export const MAX_WRONG_CODES = 5;
export const RESEND_AFTER_MS = 60_000;

function startWaiting(asking: Asking): Promise<void> {
  return saveFlags({
    awaitedCode: { ...asking, wrongTries: 0, resendAt: Date.now() + RESEND_AFTER_MS },
  });
}

export async function register({ email, password, fullName, role }: Registration): Promise<void> {
  const options = { data: { full_name: fullName, role } };
  const { user } = await callAuth(openClient().auth.signUp({ email, password, options }));
  // Auth answers a taken address with a made-up user who has no identities.
  if (user?.identities?.length === 0) throw new Failure("refused", EMAIL_TAKEN);
  typedPassword.current = password;
  await startWaiting({ purpose: "signup", email, registrant: { fullName, role } });
}

export async function sendCode(asking: Asking): Promise<void> {
  const { auth } = openClient();
  const { purpose, email } = asking;
  if (purpose === "signup") await callAuth(auth.resend({ type: "signup", email }));
  else await callAuth(auth.resetPasswordForEmail(email));
  await startWaiting(asking);
}

/** Sends a code, unless the same one is still in its cooldown. */
export async function askForCode(purpose: AwaitedCode["purpose"], email: string): Promise<void> {
  const { awaitedCode } = useFlags.getState();
  const same = awaitedCode?.purpose === purpose && awaitedCode.email === email ? awaitedCode : null;
  if (same && same.resendAt > Date.now()) return;
  const asking = same ?? { purpose, email };
  try {
    await sendCode(asking);
  } catch (error) {
    // An unverified account was just sent a code, perhaps from another phone. That one will do.
    if (purpose !== "signup" || toFailure(error).code !== "busy") throw error;
    await startWaiting(asking);
  }
}
