import { readFileSync } from "node:fs";

import { connect, must, officeOf } from "../backend/connect";
import {
  addOwnDestination,
  enrol,
  type Person,
  postEntries,
  type SignedInHolder,
  withdraw,
} from "../backend/holders";
import type { Backend } from "../backend/instance";
import { consultantHistory } from "./history";
import { PEOPLE } from "./people";

const CLUB = {
  name: "Harbour Club",
  support_contact: "support@example.com",
  privacy_url: "https://example.com/privacy",
};

const REQUESTS: [amountMinor: number, moves: string[]][] = [
  [45_000, ["under_review", "paid"]],
  [8_000, ["cancelled"]],
  [25_000, ["rejected"]],
  [12_000, ["under_review", "approved"]],
  [30_000, ["under_review"]],
  [7_500, []],
];

async function addConsultant(
  backend: Backend,
  person: Person,
  requests: typeof REQUESTS,
): Promise<SignedInHolder> {
  const office = officeOf(backend);
  const holder = await enrol(backend, person);
  await postEntries(backend, holder.id, consultantHistory());
  await office("office_set_recognition", { p_account_id: holder.id, p_tier: "silver" });
  await office("office_set_recognition", {
    p_account_id: holder.id,
    p_tier: "gold",
    p_points: 3_420,
    p_next_tier_points: 5_000,
    p_role_status: "Senior consultant",
  });

  const destinationId = await addOwnDestination(holder);
  for (const [amountMinor, moves] of requests) {
    await must(holder.client.from("notifications").update({ read: true }).eq("read", false));
    const withdrawalId = await withdraw(holder, destinationId, amountMinor);
    for (const status of moves) {
      if (status === "cancelled") {
        await must(holder.client.functions.invoke("cancel-withdrawal", { body: { withdrawalId } }));
        continue;
      }
      await office("office_move_withdrawal", {
        p_withdrawal_id: withdrawalId,
        p_status: status,
        p_reason: status === "rejected" ? "The name at the bank does not match yours." : null,
        p_payout_reference: status === "paid" ? "E2E-48271903" : null,
      });
    }
  }
  return holder;
}

/** Fills an empty local club, through the same calls that holders and the back office use. */
export async function loadDemo(backend: Backend): Promise<void> {
  const service = connect(backend, backend.secretKey);
  if ((await must(service.from("accounts").select("id").limit(1))).length > 0) return;

  const office = officeOf(backend);
  await must(service.from("club_settings").update(CLUB).eq("id", true));
  await office("office_publish_terms", {
    p_version: "1.0",
    p_body: readFileSync("dev/demo/terms.txt", "utf8"),
  });

  const holders = [
    await addConsultant(backend, PEOPLE.consultant, REQUESTS.slice(0, -1)),
    await addConsultant(backend, PEOPLE.busy, REQUESTS),
    await enrol(backend, PEOPLE.member),
  ];
  const restricted = [
    [PEOPLE.unverified, { p_verification_required: true }],
    [PEOPLE.suspended, { p_state: "suspended" }],
  ] as const;
  for (const [person, restriction] of restricted) {
    const holder = await enrol(backend, person);
    await postEntries(backend, holder.id, [
      { type: "bonus", amount_minor: 15_000, description: "Welcome bonus", reference: "WELCOME" },
    ]);
    await office("office_update_account", { p_account_id: holder.id, ...restriction });
    holders.push(holder);
  }
  await Promise.all(holders.map(({ client }) => client.auth.signOut()));
}
