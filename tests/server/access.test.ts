import { readdirSync } from "node:fs";

import { connect } from "../../dev/backend/connect";
import { backend, invoke, newHolder, publishTerms, service, sql } from "../support/backend";

// Everything is listed from the catalogue. An object that is not named here must be closed to holders.
const OWN_ROWS = [
  "accounts",
  "wallets",
  "transactions",
  "withdrawals",
  "payout_destinations",
  "recognitions",
  "verification_steps",
  "terms_acceptances",
  "device_sessions",
  "active_sessions",
  "device_tokens",
  "notifications",
  "notification_prefs",
];
const CLUB_ROWS = ["club_settings", "terms_versions"];
const WRITES = {
  accounts: { full_name: "New Name", phone: "+12125550142", birth_date: "1990-05-01" },
  notification_prefs: { push_enabled: false, marketing: true },
  notifications: { read: true },
};
const HOLDER_FUNCTIONS = [
  "private.changes",
  "private.holder_facts",
  "private.holder_id",
  "private.is_open",
  "private.is_signed_in",
  "private.may_upload",
  "private.note_activity",
  "private.page",
  "private.refresh_payout_pace",
  "private.session_id",
  "public.describe_caller",
  "public.sync",
];

const nobody = connect(backend);
let owner, stranger, suspended, ended;
const ownerColumn = (table) => (table === "accounts" ? "id" : "account_id");
const selfie = (holder) => `${holder.id}/selfie.jpg`;
const upload = (client, path) =>
  client.storage
    .from("verification")
    .upload(path, new Uint8Array(8), { contentType: "image/jpeg", upsert: true });

beforeAll(async () => {
  const version = await publishTerms();
  [owner, stranger, suspended] = await Promise.all(
    [1, 2, 3].map(async () => {
      const holder = await newHolder({ balance: 10000 });
      await holder.withdraw(1000);
      await holder.call("accept-terms", { version, deviceId: "d" });
      await holder.call("register-device", {
        deviceName: "Pixel",
        platform: "android",
        token: holder.id,
      });
      await upload(holder.client, selfie(holder));
      return holder;
    }),
  );
  await suspended.update({ p_state: "suspended" });
  ended = await owner.otherDevice();
  await owner.call("end-sessions", { allOthers: true });
});

const relations = () =>
  sql(`select c.oid, n.nspname as schema, relname as name, relkind, relrowsecurity, reloptions
       from pg_class c join pg_namespace n on n.oid = relnamespace
       where nspname in ('public', 'private') and relkind in ('r', 'p', 'v', 'm')`);

test("every table has row-level security, and every view runs as its caller", async () => {
  const open = (await relations()).filter(
    (r) => !r.relrowsecurity && !r.reloptions?.includes("security_invoker=true"),
  );
  expect(open).toEqual([]);
});

test("who reads each table and view", async () => {
  for (const { name } of (await relations()).filter((relation) => relation.schema === "public")) {
    const sees = async (client) => {
      const { data, error } = await client.from(name).select();
      return error
        ? "refused"
        : [...new Set(data.map((row) => row[ownerColumn(name)] ?? "club"))].join();
    };
    const allowed = (holder) =>
      OWN_ROWS.includes(name) ? holder.id : CLUB_ROWS.includes(name) ? "club" : "refused";
    const clients = [nobody, ended, owner.client, stranger.client, suspended.client];
    expect([name, ...(await Promise.all(clients.map(sees)))]).toEqual([
      name,
      "refused",
      "refused",
      allowed(owner),
      allowed(stranger),
      allowed(suspended),
    ]);
  }
});

test("a holder is granted no write but profile fields, preferences and read marks", async () => {
  const granted = await sql(
    `select role || ' ' || action || ' ' || c.relname || '.' || attname as grant
     from pg_class c join pg_attribute on attrelid = c.oid and attnum > 0,
       unnest('{anon,authenticated}'::text[]) role, unnest('{insert,update,delete,truncate}'::text[]) action
     where c.oid = any ($1) and case when action in ('insert', 'update')
       then has_column_privilege(role, c.oid, attnum, action) else has_table_privilege(role, c.oid, action) end`,
    (await relations()).map((relation) => relation.oid),
  );
  const expected = Object.entries(WRITES).flatMap(([table, values]) =>
    Object.keys(values).map((column) => `authenticated update ${table}.${column}`),
  );
  expect(granted.map((row) => row.grant).sort()).toEqual(expected.sort());
});

test.each(Object.entries(WRITES))("who writes %s", async (table, values) => {
  const write = async (client, target) => {
    const { data, error, status } = await client
      .from(table)
      .update(values)
      .eq(ownerColumn(table), target.id)
      .select();
    return error ? status : data.length > 0;
  };
  expect(await write(nobody, owner)).toBe(401);
  expect(await write(ended, owner)).toBe(401);
  expect(await write(suspended.client, suspended)).toBe(403);
  expect(await write(stranger.client, owner)).toBe(false);
  expect(await write(owner.client, owner)).toBe(true);
});

test.each([
  ["accounts", { state: "active" }],
  ["accounts", { role: "consultant" }],
  ["accounts", { verification_state: "approved" }],
  ["recognitions", { tier: "gold" }],
  ["wallets", { available_minor: 1e9 }],
])("a holder cannot set their own %s to %j", async (table, values) => {
  expect(
    (await owner.client.from(table).update(values).eq(ownerColumn(table), owner.id)).status,
  ).toBe(403);
});

test("who calls each SQL function", async () => {
  const functions = await sql(
    `select nspname || '.' || proname as name, prosecdef, proconfig,
       has_function_privilege('anon', p.oid, 'execute') as anon,
       has_function_privilege('authenticated', p.oid, 'execute') as holder
     from pg_proc p join pg_namespace n on n.oid = pronamespace where nspname in ('public', 'private') order by 1`,
  );
  const named = (test) => functions.filter(test).map((f) => f.name);
  expect(named((f) => f.anon)).toEqual([]);
  expect(named((f) => f.holder)).toEqual(HOLDER_FUNCTIONS);
  expect(named((f) => f.prosecdef && !f.proconfig?.includes('search_path=""'))).toEqual([]);

  for (const name of named((f) => f.holder && f.name.startsWith("public.")).map((full) =>
    full.slice(7),
  )) {
    for (const client of [nobody, ended]) expect((await client.rpc(name)).status).toBe(401);
    for (const holder of [owner, stranger, suspended]) {
      expect((await holder.client.rpc(name)).data.account_id).toBe(holder.id);
    }
  }
  expect((await owner.client.rpc("office_audit")).status).toBe(403);
});

const edgeFunctions = readdirSync("supabase/functions").filter((name) => /^[a-z-]+$/.test(name));

test.each(edgeFunctions)("who calls the function %s", async (name) => {
  const clients = [nobody, ended, suspended.client, stranger.client, owner.client, service];
  const codes = await Promise.all(clients.map(async (client) => (await invoke(client, name)).code));
  // An empty body is the first thing that a live, active holder is refused for.
  expect(codes).toEqual(
    name === "send-push"
      ? [...Array(5).fill("office_only"), undefined]
      : [
          "session_ended",
          "session_ended",
          "suspended",
          "invalid_request",
          "invalid_request",
          "session_ended",
        ],
  );
});

test("who reads and writes the bucket", async () => {
  expect(await sql("select id, public from storage.buckets")).toEqual([
    { id: "verification", public: false },
  ]);
  const can = async (client, path) => ({
    read: !(await client.storage.from("verification").download(path)).error,
    write: !(await upload(client, path)).error,
  });
  for (const client of [nobody, ended, stranger.client]) {
    expect(await can(client, selfie(owner))).toEqual({ read: false, write: false });
  }
  expect(await can(suspended.client, selfie(suspended))).toEqual({ read: true, write: false });
  expect(await can(owner.client, `${owner.id}/other.jpg`)).toEqual({ read: false, write: false });
  await owner.client.storage.from("verification").remove([selfie(owner)]);
  expect(await can(owner.client, selfie(owner))).toEqual({ read: true, write: true });
});
