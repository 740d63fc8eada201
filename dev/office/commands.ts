import { readFileSync } from "node:fs";

import { z } from "zod";

import { moneyFor } from "@/lib/money/money";
import { parseAmount } from "@/lib/money/parseAmount";

import { connect, must, officeOf } from "../backend/connect";
import type { Backend } from "../backend/instance";
import { readCode } from "../backend/mail";
import { FakeGateway } from "../push/fakeGateway";

const pointsSchema = z
  .string()
  .regex(/^\d+([,. ]\d{3})*$/, "Points are a whole number, such as 1200")
  .transform((typed) => Number(typed.replace(/\D/g, "")))
  .optional();

/** Each key is the command's usage: its name, then <required> and [optional] words. */
export function officeCommands(
  backend: Backend,
): Record<string, (...words: string[]) => Promise<unknown>> {
  const office = officeOf(backend);
  const service = connect(backend, backend.secretKey);

  async function idOf(table: string, column: string, value: string): Promise<string> {
    const row = await must(service.from(table).select("id").eq(column, value).maybeSingle());
    if (!row) throw new Error(`Nothing in ${table} has the ${column} ${value}`);
    return row.id;
  }
  const accountId = (email: string): Promise<string> =>
    idOf("accounts", "email", email.toLowerCase());
  const about = async (email: string, name: string, args = {}): Promise<unknown> =>
    office(name, { p_account_id: await accountId(email), ...args });

  return {
    "code <email>": (email) => readCode(backend, email),
    accounts: () =>
      must(service.from("accounts").select("email, full_name, role, state, verification_state")),
    withdrawals: () =>
      must(
        service
          .from("office_open_withdrawals")
          .select("reference, status, email, net_minor, key_value, account_suspended"),
      ),
    steps: () => must(service.from("office_submitted_steps").select("email, kind, file_key")),
    closures: () =>
      must(service.from("office_closure_requests").select("email, available_minor, pending_minor")),

    "move <reference> <under_review|approved|paid|rejected> [reason-or-bank-reference]": async (
      reference,
      status,
      text,
    ) =>
      office("office_move_withdrawal", {
        p_withdrawal_id: await idOf("withdrawals", "reference", reference.toUpperCase()),
        p_status: status,
        [status.toLowerCase() === "paid" ? "p_payout_reference" : "p_reason"]: text,
      }),

    "post <email> <credit|bonus|debit|fee> <amount> <description> <reference>": async (
      email,
      type,
      amount,
      description,
      reference,
    ) => {
      const { currency } = await must(service.from("club_settings").select("currency").single());
      const money = moneyFor(currency, {
        languageTag: "en-US",
        decimalSeparator: ".",
        digitGroupingSeparator: ",",
      });
      const { minor, problem } = parseAmount(amount, money);
      if (problem) throw new Error(problem);
      return office("office_post", {
        p_entries: [
          { account_id: await accountId(email), type, amount_minor: minor, description, reference },
        ],
      });
    },
    "batch <entries.json>": (file) =>
      office("office_post", { p_entries: JSON.parse(readFileSync(file, "utf8").trim()) }),

    "state <email> <active|suspended>": (email, state) =>
      about(email, "office_update_account", { p_state: state }),
    "role <email> <user|consultant>": (email, role) =>
      about(email, "office_update_account", { p_role: role }),
    "require-verification <email> <yes|no>": (email, answer) =>
      about(email, "office_update_account", {
        p_verification_required: z.stringbool().parse(answer),
      }),
    "review <email> <terms|selfie|signature> <approved|rejected> [note]": (
      email,
      kind,
      state,
      note,
    ) => about(email, "office_review_step", { p_kind: kind, p_state: state, p_note: note }),
    "terms <version> <text-file>": (version, file) =>
      office("office_publish_terms", { p_version: version, p_body: readFileSync(file, "utf8") }),
    "tier <email> <bronze|silver|gold|platinum> [points] [next-tier-points] [role-status]": (
      email,
      tier,
      points,
      next,
      status,
    ) =>
      about(email, "office_set_recognition", {
        p_tier: tier,
        p_points: pointsSchema.parse(points),
        p_next_tier_points: pointsSchema.parse(next),
        p_role_status: status,
      }),
    "notify <email|everyone> <title> <body> [marketing]": async (email, title, body, marketing) =>
      office("office_notify", {
        p_account_id: email === "everyone" ? null : await accountId(email),
        p_title: title,
        p_body: body,
        p_marketing: Boolean(z.literal("marketing").optional().parse(marketing)),
      }),
    "close <email>": async (email) => {
      const files = z.array(z.string()).parse(await about(email, "office_close_account"));
      if (files.length > 0) await must(service.storage.from("verification").remove(files));
    },
    audit: () => office("office_audit"),
    push: async () => {
      const gateway = new FakeGateway(backend);
      await gateway.deliver();
      return gateway.sent.map(({ title, body, tapPath }) => ({ title, body, tapPath }));
    },
  };
}
