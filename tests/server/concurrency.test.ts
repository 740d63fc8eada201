import { randomUUID } from "node:crypto";

import * as fc from "fast-check";
import pLimit from "p-limit";

import { entry, newHolder, sql } from "../support/backend";

const KINDS = [
  "credit",
  "credit",
  "debit",
  "request",
  "request",
  "replay",
  "cancel",
  "move",
  "move",
  "move",
  "suspend",
  "notify",
];
const OPEN = ["requested", "under_review", "approved"];

test("6,000 random operations at once leave every wallet equal to an independent count", async () => {
  const holders = await Promise.all(
    Array.from({ length: 6 }, () => newHolder({ balance: 50_000 })),
  );
  const operations = await fc.sample(
    fc.record({
      kind: fc.constantFrom(...KINDS),
      group: fc.shuffledSubarray(holders, { minLength: 1, maxLength: 4 }),
      amount: fc.integer({ min: 1000, max: 30_000 }),
      pick: fc.nat(12),
      status: fc.constantFrom("under_review", "under_review", "approved", "paid", "rejected"),
    }),
    { seed: 20270107, numRuns: 6000, unbiased: true },
  );

  // The count is made from what each call answered, never from the tables.
  const posted = new Map(holders.map((holder) => [holder.id, 50_000]));
  const requests = new Map();
  const sent = [];
  const pickOpen = (pick) => {
    const open = [...requests.values()].filter((request) => !request.end);
    return open[pick % open.length] ?? { id: randomUUID() };
  };
  const send = async (args) => {
    const [{ reply }] = await sql(
      "select holder_create_withdrawal($1, $2, $3, 200, $4) as reply",
      ...args,
    );
    const [accountId, requestId, amount] = args;
    if (!requests.has(requestId)) requests.set(requestId, { id: reply.id, accountId, amount });
    expect(reply.id).toBe(requests.get(requestId).id);
  };
  const post = async ({ kind, group, amount }) => {
    const entries = JSON.stringify(
      group.map((holder) => entry(kind, amount, { account_id: holder.id })),
    );
    await sql("select office_post($1)", entries);
    for (const { id } of group)
      posted.set(id, posted.get(id) + (kind === "credit" ? amount : -amount));
    if (amount % 4 === 0) await sql("select office_post($1)", entries);
  };
  const finish = (request, end) => {
    expect([undefined, "cancelled" === end ? end : undefined]).toContain(request.end);
    request.end = end;
  };
  const act = {
    credit: post,
    debit: post,
    request: ({ group: [holder], amount }) => {
      sent.push([holder.id, randomUUID(), amount, holder.destinationId]);
      return send(sent.at(-1));
    },
    replay: ({ pick }) => sent.length > pick && send(sent.at(-1 - pick)),
    cancel: async ({ pick }) => {
      const request = pickOpen(pick);
      await sql("select holder_cancel_withdrawal($1, $2)", request.accountId, request.id);
      finish(request, "cancelled");
    },
    move: async ({ pick, status }) => {
      const request = pickOpen(pick);
      await sql("select office_move_withdrawal($1, $2, 'Because')", request.id, status);
      if (!OPEN.includes(status)) finish(request, status);
    },
    suspend: ({ group: [holder], pick }) =>
      sql("select office_update_account($1, $2)", holder.id, pick < 3 ? "suspended" : "active"),
    notify: ({ group: [holder] }) => sql("select office_notify($1, 'Hello', 'News')", holder.id),
  };

  const succeeded = {};
  const faults = [];
  await pLimit(10).map(operations, async (operation) => {
    try {
      await act[operation.kind](operation);
      succeeded[operation.kind] = (succeeded[operation.kind] ?? 0) + 1;
    } catch (error) {
      if (!error.code?.startsWith("PT4")) faults.push(error.message);
    }
  });

  expect(faults).toEqual([]);
  for (const kind of KINDS) expect(succeeded[kind]).toBeGreaterThan(50);
  expect(await sql("select * from office_audit()")).toEqual([]);
  for (const holder of holders) {
    const own = [...requests.values()].filter((request) => request.accountId === holder.id);
    const total = (end) =>
      own.filter((request) => request.end === end).reduce((sum, { amount }) => sum + amount, 0);
    expect(await holder.balances()).toEqual([
      posted.get(holder.id) - total("paid") - total(undefined),
      total(undefined),
    ]);
    expect(await holder.rows("withdrawals")).toHaveLength(own.length);
  }
});
