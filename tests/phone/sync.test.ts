import { z } from "zod";

import { changesSchema } from "@/types/sync";

import { startBackend } from "../../dev/backend/start";
import { supabaseCli } from "../../dev/backend/instance";
import { entry, newHolder, pool, sql } from "../support/backend";
import { interfere, launch, launchAs } from "./launch";

const credits = (count) => Array.from({ length: count }, () => entry("credit", 100));
const count = (table) => device.database.prepare(`select count(*) as n from ${table}`).get().n;
const total = () =>
  device.database.prepare("select sum(amount_minor) as n from transactions").get().n;

test("a first sync brings old open requests, and the rest of every list follows", async () => {
  const holder = await newHolder({ balance: 100_000 });
  await holder.withdraw(5000);
  await sql(
    `select holder_cancel_withdrawal($1, (holder_create_withdrawal($1, gen_random_uuid(), 1000, 200, $2) ->> 'id')::uuid)
     from generate_series(1, 70)`,
    holder.id,
    holder.destinationId,
  );
  const app = await launchAs(holder);
  interfere((url, proceed) =>
    url.includes("rpc/sync") ? proceed() : Promise.reject(new TypeError("No signal")),
  );
  await Promise.allSettled([app.catchUp()]);
  expect([count("withdrawals where status = 'requested'"), count("transactions")]).toEqual([
    1, 200,
  ]);
  expect((await app.overview()).partial).toMatchObject({ seq: 84 });

  interfere((_, proceed) => proceed());
  await app.catchUp();
  expect(["transactions", "withdrawals", "notifications", "gaps"].map(count)).toEqual([
    283, 71, 72, 0,
  ]);
});

test("a refresh with nothing new is one request under 2 KB", async () => {
  const app = await launchAs(await newHolder({ history: credits(300) }));
  await app.catchUp();
  const sizes = [];
  interfere(async (_, proceed) => {
    const reply = await proceed();
    sizes.push((await reply.clone().text()).length);
    return reply;
  });
  await app.catchUp();
  expect(sizes).toHaveLength(1);
  expect(sizes[0]).toBeLessThan(2048);
});

test("a posting that commits after a later sync is not skipped", async () => {
  const holder = await newHolder({ balance: 100 });
  const app = await launchAs(holder);
  const slow = await pool.connect();
  await slow.query("begin");
  await slow.query("select office_post($1)", [
    JSON.stringify([entry("credit", 50, { account_id: holder.id })]),
  ]);
  await app.syncNow();
  await slow.query("commit");
  slow.release();
  await app.syncNow();
  expect(total()).toBe(150);
});

test("an answer that arrives late does not turn the balance back", async () => {
  const holder = await newHolder({ balance: 100 });
  const app = await launchAs(holder);
  await app.syncNow();
  const { cursor } = await app.overview();
  await holder.post(entry("credit", 1));
  const { data: late } = await holder.client.rpc("sync", {
    p_revision: cursor.revision,
    p_seq: cursor.seq,
  });
  await holder.post(entry("credit", 2));
  await app.syncNow();
  await app.applyChanges(changesSchema.parse(late), cursor);
  expect((await app.overview()).wallet.available_minor).toBe(103);
});

test.each([
  "delete from transactions where seq = 7",
  "delete from transactions where seq = 300",
  "update transactions set amount_minor = 1 where seq = 1",
  "update transactions set amount_minor = 1 where seq = 150",
  "update facts set json = '{'",
  "update facts set json = json_set(json, '$.cursor.revision', 999)",
  "drop table transactions",
])("a cache damaged by “%s” is rebuilt", async (damage) => {
  await (await launchAs(await newHolder({ history: credits(300) }))).catchUp();
  device.database.exec(damage);
  const app = await launch();
  await app.recheckHistory();
  await app.catchUp();
  expect(total()).toBe(30_000);
  expect(await app.overview()).toMatchObject({ partial: null, damaged: false });
  expect(app.useSyncStatus.getState().failure).toBeNull();
});

test("a wallet that disagrees with its own rows is reported, and never shown", async () => {
  const holder = await newHolder({ balance: 100 });
  const app = await launchAs(holder);
  await app.syncNow();
  const setBalance = (minor) =>
    sql("update wallets set available_minor = $2 where account_id = $1", holder.id, minor);
  await setBalance(999);
  await app.syncNow().finally(() => setBalance(100));
  expect(app.useSyncStatus.getState().failure.message).toMatch("does not add up");
  expect((await app.overview()).wallet.available_minor).toBe(100);
});

test("several cache writes at once are all there after an offline restart", async () => {
  const first = await launchAs(await newHolder({ balance: 100 }));
  const names = ["a", "b", "c", "d"];
  await Promise.all([
    first.syncNow(),
    ...names.map((name) => first.writeCache((db) => first.saveFact(db, name, name))),
  ]);
  device.connected = false;
  const app = await launch();
  expect(
    await Promise.all(
      names.map((name) => app.readCache((db) => app.readFact(db, name, z.string()))),
    ),
  ).toEqual(names);
  expect((await app.overview()).wallet.available_minor).toBe(100);
});

test("a backend restart loses neither the cache nor the sign-in", async () => {
  const holder = await newHolder({ balance: 100 });
  const app = await launchAs(holder);
  await app.syncNow();
  await supabaseCli("test", "stop");
  try {
    while (!app.useSyncStatus.getState().failure) await app.syncNow();
    expect([app.signedIn(), total()]).toEqual([true, 100]);
  } finally {
    await startBackend("test");
  }
  await holder.post(entry("credit", 50));
  await app.syncNow();
  expect(total()).toBe(150);
});
