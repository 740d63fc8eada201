import type { SupabaseClient } from "@supabase/supabase-js";
import { create } from "zustand";

import { Failure } from "../backend/failure";
import { secret } from "../storage/secret";

export type SignIn = {
  accountId: string;
  /** Aborted at sign-out, which drops whatever this sign-in still has under way. */
  over: AbortController;
  client?: SupabaseClient;
};

type SignInState = {
  signIn: SignIn | null;
  /** The last sign-in was ended from elsewhere. */
  ended: boolean;
};

export const useSignInState = create<SignInState>(() => ({ signIn: null, ended: false }));

export const savedSession = secret("session");
/** Kept beside the session, because the SDK needs the network to vouch for an expired one. */
export const savedAccountId = secret("account");

export function beginSignIn(accountId: string): void {
  useSignInState.setState({ signIn: { accountId, over: new AbortController() }, ended: false });
}

export function currentSignIn(): SignIn {
  const { signIn } = useSignInState.getState();
  if (!signIn) throw new Failure("ended");
  return signIn;
}
