import { type AuthError, isAuthApiError, isAuthSessionMissingError } from "@supabase/supabase-js";

import { REFUSALS } from "@rules/refusals";

import { Failure, refusal } from "./failure";

export const EMAIL_TAKEN = {
  code: "user_already_exists",
  message: "An account with this e-mail exists",
};

const WORDS: Record<string, string> = {
  [EMAIL_TAKEN.code]: EMAIL_TAKEN.message,
  invalid_credentials: "Wrong e-mail or password",
  email_not_confirmed: "Verify your e-mail first",
  email_address_invalid: "Enter a valid e-mail address",
  otp_expired: "That code is wrong or has expired",
  signup_disabled: "The club is not taking new accounts",
  user_banned: REFUSALS.suspended.message,
  same_password: REFUSALS.same_password.message,
  weak_password: "That password is too easy to guess. Choose another",
};

export function authFailure(error: AuthError): Failure {
  if (error.status === 0) return new Failure("unreachable");
  if (error.status === 429) return refusal("busy");
  const message = WORDS[error.code ?? ""];
  return message ? new Failure("refused", { code: error.code, message }) : new Failure("broken");
}

/** True only when Auth itself said that a sign-in is over. A failed network says no such thing. */
export function saysSignInIsOver(error: AuthError): boolean {
  return (
    (isAuthApiError(error) && [400, 401, 403].includes(error.status)) ||
    isAuthSessionMissingError(error)
  );
}

/** The data of an Auth call that needs no sign-in, or its failure in Purser's words. */
export async function callAuth<Reply extends { data: unknown; error: AuthError | null }>(
  request: Promise<Reply>,
): Promise<Extract<Reply, { error: null }>["data"]> {
  const { data, error } = await request;
  if (error) throw authFailure(error);
  return data;
}
