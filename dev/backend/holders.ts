import { randomUUID } from "node:crypto";

import type { SupabaseClient } from "@supabase/supabase-js";

import { feeFor } from "@rules/fee";
import type { Role } from "@rules/vocabulary";

import { connect, must, officeOf } from "./connect";
import type { Backend } from "./instance";
import { readCode } from "./mail";

/** The password of every demo and test holder. */
export const PASSWORD = "Harbour-2027";

export type Person = { email: string; fullName: string; role: Role };
export type SignedInHolder = Person & { id: string; client: SupabaseClient };
export type Entry = {
  type: string;
  amount_minor: number;
  description: string;
  reference: string;
  occurred_at?: string;
  reverses_id?: string;
};

/** Registers as a person would: sign up, then enter the e-mailed code. */
export async function enrol(backend: Backend, person: Person): Promise<SignedInHolder> {
  const client = connect(backend);
  const { email, fullName, role } = person;
  await must(
    client.auth.signUp({
      email,
      password: PASSWORD,
      options: { data: { full_name: fullName, role } },
    }),
  );
  const token = await readCode(backend, email);
  const { user } = await must(client.auth.verifyOtp({ email, token, type: "signup" }));
  if (!user) throw new Error(`${email} could not be verified`);
  return { ...person, id: user.id, client };
}

export async function postEntries(
  backend: Backend,
  accountId: string,
  entries: Entry[],
): Promise<void> {
  const office = officeOf(backend);
  for (let start = 0; start < entries.length; start += 1000) {
    const batch = entries.slice(start, start + 1000);
    await office("office_post", {
      p_entries: batch.map((entry) => ({ ...entry, account_id: accountId })),
    });
  }
}

/** Saves the holder's own e-mail address as a payout destination, and returns its id. */
export async function addOwnDestination(holder: SignedInHolder): Promise<string> {
  const body = { holderName: holder.fullName, keyType: "email", keyValue: holder.email };
  return (await must(holder.client.functions.invoke("save-destination", { body }))).id;
}

/** Requests a withdrawal at the club's current fee, and returns its id. */
export async function withdraw(
  { client }: SignedInHolder,
  destinationId: string,
  amountMinor: number,
): Promise<string> {
  const club = await must(client.from("club_settings").select().single());
  const body = {
    requestId: randomUUID(),
    amountMinor,
    expectedFeeMinor: feeFor(amountMinor, club),
    destinationId,
    password: PASSWORD,
  };
  return (await must(client.functions.invoke("create-withdrawal", { body }))).id;
}
