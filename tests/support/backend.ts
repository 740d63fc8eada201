import { randomInt, randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import pg from "pg";

import { connect, must, officeOf } from "../../dev/backend/connect";
import {
  addOwnDestination,
  enrol,
  PASSWORD,
  postEntries,
  withdraw,
} from "../../dev/backend/holders";

export { PASSWORD };

/** The test instance, as `npm test` started it. */
export const backend = JSON.parse(readFileSync(".cache/test-backend.json", "utf8"));
export const office = officeOf(backend);
export const service = connect(backend, backend.secretKey);

pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
export const pool = new pg.Pool({
  connectionString: backend.databaseUrl,
  allowExitOnIdle: true,
  idleTimeoutMillis: 500,
});
export const sql = async (text, ...values) => (await pool.query(text, values)).rows;

export const newEmail = () => `holder-${randomUUID().slice(0, 8)}@example.com`;

export const entry = (type, amount_minor, more = {}) => ({
  type,
  amount_minor,
  description: `A ${type}`,
  reference: `R-${randomUUID().slice(0, 13)}`,
  ...more,
});

/** Calls an Edge Function and returns its body with the HTTP status. */
export async function invoke(client, name, body = {}) {
  const { data, error } = await client.functions.invoke(name, { body });
  return error
    ? { status: error.context.status, ...(await error.context.json()) }
    : { status: 200, ...data };
}

export const move = (id, status, more = {}) =>
  office("office_move_withdrawal", {
    p_withdrawal_id: id,
    p_status: status,
    ...(status === "rejected" && { p_reason: "The key belongs to someone else" }),
    ...more,
  });

export async function publishTerms(body = readFileSync("dev/demo/terms.txt", "utf8")) {
  // Like a real version, it can be mistaken for a number.
  const version = `${randomInt(1e9)}.0`;
  await office("office_publish_terms", { p_version: version, p_body: body });
  return version;
}

/** Runs a test under other club settings, and puts the old ones back. */
export async function withClub(settings, body) {
  const before = await must(service.from("club_settings").select().single());
  await must(service.from("club_settings").update(settings).eq("id", true));
  try {
    await body();
  } finally {
    await must(service.from("club_settings").update(before).eq("id", true));
  }
}

/** A newly registered holder. One with a balance also has a payout destination. */
export async function newHolder({
  balance = 0,
  role = "user",
  fullName = "Ana Ribeiro",
  history = [],
} = {}) {
  const holder = await enrol(backend, { email: newEmail(), fullName, role });
  const post = (...entries) => postEntries(backend, holder.id, entries);
  await postEntries(backend, holder.id, history);
  if (balance) await post(entry("credit", balance, { description: "Opening commission" }));
  const destinationId = balance ? await addOwnDestination(holder) : undefined;
  return {
    ...holder,
    destinationId,
    post,
    call: (name, body) => invoke(holder.client, name, body),
    withdraw: (amountMinor) => withdraw(holder, destinationId, amountMinor),
    rows: (table, order = "1") =>
      sql(`select * from ${table} where account_id = $1 order by ${order}`, holder.id),
    account: async () => (await sql("select * from accounts where id = $1", holder.id))[0],
    balances: async () => {
      const [wallet] = await sql("select * from wallets where account_id = $1", holder.id);
      return [wallet.available_minor, wallet.pending_minor];
    },
    update: (args) => office("office_update_account", { p_account_id: holder.id, ...args }),
    otherDevice: async (password = PASSWORD) => {
      const client = connect(backend);
      await must(client.auth.signInWithPassword({ email: holder.email, password }));
      return client;
    },
  };
}
