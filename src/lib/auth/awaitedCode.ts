import type { AuthError } from "@supabase/supabase-js";

import { authFailure, EMAIL_TAKEN } from "../backend/callAuth";
import { openClient } from "../backend/client";
import { Failure } from "../backend/failure";
import { type Flags, saveFlags, useFlags } from "../storage/flags";
import type { Registration } from "./forms";
import { typedPassword } from "./typedPassword";

export type AwaitedCode = NonNullable<Flags["awaitedCode"]>;
type CodeRequest = Pick<AwaitedCode, "purpose" | "email" | "registrant">;

export const MAX_WRONG_CODES = 5;
export const RESEND_AFTER_MS = 60_000;

/**
 * True if Auth refused because it has just e-mailed a code to the same address. The project-wide
 * e-mail quota has the same error code and sends nothing, so only the message distinguishes them.
 */
function isAddressCooldown({ code, message }: AuthError): boolean {
  return code === "over_email_send_rate_limit" && message.includes("you can only request this");
}

function findAwaitedCode({ purpose, email }: CodeRequest): AwaitedCode | null {
  const { awaitedCode } = useFlags.getState();
  return awaitedCode?.purpose === purpose && awaitedCode.email === email ? awaitedCode : null;
}

function isInCooldown({ resendAt }: AwaitedCode): boolean {
  return resendAt > Date.now();
}

/**
 * Stores `request` as the awaited code, or throws if `sendError` means that no code was sent.
 * A retry after a dropped response gets the cooldown error, and the first code is still valid.
 */
async function handleSendResult(request: CodeRequest, sendError: AuthError | null): Promise<void> {
  if (sendError && !isAddressCooldown(sendError)) throw authFailure(sendError);
  const previousCode = findAwaitedCode(request);
  const isSameCode = sendError !== null && previousCode !== null && isInCooldown(previousCode);
  const wrongTries = isSameCode ? previousCode.wrongTries : 0;
  await saveFlags({
    awaitedCode: { ...request, wrongTries, resendAt: Date.now() + RESEND_AFTER_MS },
  });
}

export async function registerAccount({
  email,
  password,
  fullName,
  role,
}: Registration): Promise<void> {
  const options = { data: { full_name: fullName, role } };
  const { data, error } = await openClient().auth.signUp({ email, password, options });
  // For a registered address, Auth returns a placeholder user whose `identities` is empty.
  if (data.user?.identities?.length === 0) throw new Failure("refused", EMAIL_TAKEN);
  await handleSendResult({ purpose: "signup", email, registrant: { fullName, role } }, error);
  typedPassword.current = password;
}

export async function sendCode(request: CodeRequest): Promise<void> {
  const { auth } = openClient();
  const { purpose, email } = request;
  const { error } =
    purpose === "signup"
      ? await auth.resend({ type: "signup", email })
      : await auth.resetPasswordForEmail(email);
  await handleSendResult(request, error);
}

/** Sends a code, unless the awaited code for `purpose` and `email` is still in its cooldown. */
export async function requestCode(purpose: AwaitedCode["purpose"], email: string): Promise<void> {
  const awaitedCode = findAwaitedCode({ purpose, email });
  if (awaitedCode && isInCooldown(awaitedCode)) return;
  await sendCode(awaitedCode ?? { purpose, email });
}
