import type { SupabaseClient } from "@supabase/supabase-js";
import pTimeout from "p-timeout";
import type { z } from "zod";

import { currentSignIn, savedSession, type SignIn } from "../auth/signInState";
import { signOut } from "../auth/signOut";
import { authFailure, saysSignInIsOver } from "./callAuth";
import { openClient, TIMEOUT_MS } from "./client";
import { useConnection } from "./connection";
import { Failure, toFailure } from "./failure";
import { readReply, type Reply } from "./reply";

type Request = (client: SupabaseClient, accountId: string) => PromiseLike<Reply>;

/** A client with a usable token. Calls that were refused the same token share one refresh. */
async function authorise(
  signIn: SignIn,
  refusedToken?: string,
): Promise<{ client: SupabaseClient; token: string }> {
  const client = (signIn.client ??= openClient(savedSession));
  const current = await client.auth.getSession();
  const mustRefresh = refusedToken && current.data.session?.access_token === refusedToken;
  const { data, error } = mustRefresh ? await client.auth.refreshSession() : current;
  if (data.session) return { client, token: data.session.access_token };
  if (!error || saysSignInIsOver(error)) throw new Failure("ended");
  // A client repeats a failed refresh's error for a minute, even once the signal is back.
  signIn.client = undefined;
  throw authFailure(error);
}

async function send(signIn: SignIn, request: Request): Promise<Reply> {
  const deadline = Date.now() + TIMEOUT_MS;
  let refusedToken: string | undefined;
  for (let round = 0; round < 2; round += 1) {
    const { client, token } = await authorise(signIn, refusedToken);
    // A call that the holder was told had failed must not set out later.
    if (signIn.over.signal.aborted || Date.now() >= deadline) throw new Failure("unreachable");
    const reply = await request(client, signIn.accountId);
    if (reply.status !== 401) return reply;
    refusedToken = token;
  }
  throw new Failure("ended");
}

/**
 * The one path for a signed-in call: 15 s in all, one refresh on a 401, the reply parsed, and
 * nothing delivered once its sign-in is over. Throws a `Failure`.
 */
export async function callServer<Data>(request: Request, schema: z.ZodType<Data>): Promise<Data> {
  const signIn = currentSignIn();
  const { signal } = signIn.over;
  try {
    if (!useConnection.getState().connected) throw new Failure("unreachable");
    const options = { milliseconds: TIMEOUT_MS, message: new Failure("unreachable"), signal };
    return readReply(await pTimeout(send(signIn, request), options), schema);
  } catch (error) {
    if (signal.aborted) throw new Failure("ended");
    const failure = toFailure(error);
    if (failure.kind === "ended") await signOut({ ended: true });
    throw failure;
  }
}
