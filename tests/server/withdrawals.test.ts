import { randomUUID } from "node:crypto";

import {
  publishTerms,
  entry,
  move,
  newHolder,
  office,
  PASSWORD,
  sql,
  withClub,
} from "../support/backend";

const body = (holder, amountMinor, more = {}) => ({
  requestId: randomUUID(),
  amountMinor,
  expectedFeeMinor: 200,
  destinationId: holder.destinationId,
  password: PASSWORD,
  ...more,
});
const request = (holder, ...args) => holder.call("create-withdrawal", body(holder, ...args));
const ledger = async (holder) =>
  (await holder.rows("transactions", "seq")).map((row) => [
    row.type,
    row.amount_minor,
    row.balance_after_minor,
  ]);

afterAll(async () => expect(await office("office_audit")).toEqual([]));

describe("a request", () => {
  test("posts the net and the fee, holds the amount, and brings the changes", async () => {
    const holder = await newHolder({ balance: 10000 });
    const { cursor } = (await holder.client.rpc("sync")).data;
    const reply = await request(holder, 5000, { cursor });
    expect(await ledger(holder)).toEqual([
      ["credit", 10000, 10000],
      ["withdrawal", 4800, 5200],
      ["fee", 200, 5000],
    ]);
    expect(reply.changes.wallet).toMatchObject({ available_minor: 5000, pending_minor: 5000 });
    expect(reply.changes.transactions.rows).toHaveLength(2);
    expect(reply.changes.withdrawals.rows).toMatchObject([
      { id: reply.id, status: "requested", history: [] },
    ]);
  });

  test("posts no fee row when the fee is zero", () =>
    withClub({ fixed_fee_minor: 0, fee_rate_bps: 0 }, async () => {
      const holder = await newHolder({ balance: 10000 });
      const id = await holder.withdraw(5000);
      await holder.post(entry("fee", 100));
      await holder.call("cancel-withdrawal", { withdrawalId: id });
      expect((await ledger(holder)).slice(1)).toEqual([
        ["withdrawal", 5000, 5000],
        ["fee", 100, 4900],
        ["reversal", 5000, 9900],
      ]);
    }));

  test.each([
    [999, {}, "below_minimum"],
    [10001, {}, "insufficient_funds"],
    [1e13 + 1, {}, "amount_too_large"],
    [5000, { expectedFeeMinor: 0 }, "fee_changed"],
    [5000, { destinationId: randomUUID() }, "destination_not_found"],
    [5000, { password: "not-it-1" }, "wrong_password"],
    [50.5, {}, "invalid_request"],
    [-5000, {}, "invalid_request"],
    [5000, { padding: "x".repeat(17000) }, "body_too_large"],
  ])("case %#: %d is refused and moves nothing", async (amount, more, code) => {
    const holder = await newHolder({ balance: 10000 });
    const reply = await request(holder, amount, more);
    expect(reply).toMatchObject({ code, message: expect.any(String) });
    expect([400, 403, 404, 409, 413, 422]).toContain(reply.status);
    expect(await holder.balances()).toEqual([10000, 0]);
  });

  test("needs a net above zero", () =>
    withClub({ minimum_minor: 100 }, async () => {
      const holder = await newHolder({ balance: 10000 });
      expect((await request(holder, 200)).code).toBe("net_not_positive");
      expect((await request(holder, 201)).status).toBe(200);
    }));

  test("cannot go to another holder's destination, nor be cancelled by one", async () => {
    const [holder, other] = [
      await newHolder({ balance: 10000 }),
      await newHolder({ balance: 10000 }),
    ];
    expect((await request(holder, 5000, { destinationId: other.destinationId })).code).toBe(
      "destination_not_found",
    );
    const withdrawalId = await holder.withdraw(5000);
    expect((await other.call("cancel-withdrawal", { withdrawalId })).code).toBe("not_found");
  });

  test("waits for verification where it is required", async () => {
    await publishTerms();
    const holder = await newHolder({ balance: 10000 });
    await holder.update({ p_verification_required: true });
    expect(await request(holder, 5000)).toMatchObject({
      status: 403,
      code: "verification_required",
    });
  });
});

describe("nothing is paid twice", () => {
  test("ten replays at once make one withdrawal", async () => {
    const holder = await newHolder({ balance: 10000 });
    const same = body(holder, 5000);
    const replies = await Promise.all(
      Array.from({ length: 10 }, () => holder.call("create-withdrawal", same)),
    );
    const [only, ...others] = await holder.rows("withdrawals");
    expect(others).toEqual([]);
    expect(replies.map((reply) => reply.id)).toEqual(Array(10).fill(only.id));
  });

  test("a replay gets its first result, though the balance is gone and the rules changed", async () => {
    const holder = await newHolder({ balance: 5000 });
    const same = body(holder, 5000);
    const { id } = await holder.call("create-withdrawal", same);
    await withClub({ fixed_fee_minor: 900, minimum_minor: 9000 }, async () => {
      expect(await holder.call("create-withdrawal", same)).toEqual({ status: 200, id });
    });
  });

  test("the same id with other details names the first withdrawal", async () => {
    const holder = await newHolder({ balance: 10000 });
    const first = body(holder, 3000);
    const { id } = await holder.call("create-withdrawal", first);
    expect(await holder.call("create-withdrawal", { ...first, amountMinor: 4000 })).toMatchObject({
      status: 409,
      code: "request_conflict",
      withdrawalId: id,
    });
  });

  test("of 80.00 and 79.00 at once from 100.00, one succeeds", async () => {
    const holder = await newHolder({ balance: 10000 });
    const replies = await Promise.all([request(holder, 8000), request(holder, 7900)]);
    expect(replies.map((reply) => reply.code).sort()).toEqual(["insufficient_funds", undefined]);
  });

  test("with 2 open, 50 more at once leave 3 open", async () => {
    const holder = await newHolder({ balance: 1_000_000 });
    await Promise.all([holder.withdraw(1000), holder.withdraw(1000)]);
    const replies = await Promise.all(Array.from({ length: 50 }, () => request(holder, 1000)));
    expect(replies.filter((reply) => reply.code === "too_many_open")).toHaveLength(49);
    expect(await holder.balances()).toEqual([997_000, 3000]);
  });

  test("of a cancel and a review at once, one wins and the money moves at most once", async () => {
    const holder = await newHolder({ balance: 10000 });
    for (let round = 0; round < 8; round++) {
      const id = await holder.withdraw(5000);
      const [cancel, review] = await Promise.allSettled([
        sql("select holder_cancel_withdrawal($1, $2)", holder.id, id),
        sql("select office_move_withdrawal($1, 'under_review')", id),
      ]);
      expect([cancel.status, review.status].sort()).toEqual(["fulfilled", "rejected"]);
      if (review.status === "fulfilled") await move(id, "rejected");
      expect(await holder.balances()).toEqual([10000, 0]);
    }
  });
});

describe("every pair of statuses", () => {
  const ROUTES = {
    requested: [],
    under_review: ["under_review"],
    approved: ["under_review", "approved"],
    paid: ["under_review", "approved", "paid"],
    rejected: ["under_review", "rejected"],
    cancelled: ["cancelled"],
  };
  const OFFICE_STEPS = {
    "requested under_review": ["under_review"],
    "requested rejected": ["under_review", "rejected"],
    "under_review approved": ["approved"],
    "under_review rejected": ["rejected"],
    "under_review paid": ["approved", "paid"],
    "approved paid": ["paid"],
    "approved rejected": ["rejected"],
  };
  const balancesAt = (status) =>
    ({ paid: [5000, 0], rejected: [10000, 0], cancelled: [10000, 0] })[status] ?? [5000, 5000];
  const statuses = Object.keys(ROUTES);

  async function reach(status) {
    const holder = await newHolder({ balance: 10000 });
    const id = await holder.withdraw(5000);
    for (const step of ROUTES[status]) {
      await (step === "cancelled"
        ? holder.call("cancel-withdrawal", { withdrawalId: id })
        : move(id, step));
    }
    return { holder, id };
  }

  test.each(statuses.flatMap((from) => statuses.map((to) => [from, to])))(
    "the office: %s to %s",
    async (from, to) => {
      const { holder, id } = await reach(from);
      const steps = OFFICE_STEPS[`${from} ${to}`];
      const [outcome] = await Promise.allSettled([move(id, to)]);
      expect(outcome.status).toBe(steps ? "fulfilled" : "rejected");

      const history = [...ROUTES[from], ...(steps ?? [])];
      const [row] = await holder.rows("withdrawals");
      const notices = (await holder.rows("notifications")).filter(
        (item) => item.target_ref === `withdrawal:${id}`,
      );
      expect(row.history.map((change) => change.status)).toEqual(history);
      expect(notices).toHaveLength(history.length);
      expect(await holder.balances()).toEqual(balancesAt(steps ? to : from));
    },
  );

  test.each(statuses)("the holder: %s to cancelled", async (from) => {
    const { holder, id } = await reach(from);
    const allowed = from === "requested" || from === "cancelled";
    const reply = await holder.call("cancel-withdrawal", { withdrawalId: id });
    expect(reply.code).toBe(allowed ? undefined : "not_cancellable");
    expect(await holder.balances()).toEqual(balancesAt(allowed ? "cancelled" : from));
  });

  test("a rejection needs a reason", async () => {
    const { id } = await reach("under_review");
    await expect(move(id, "rejected", { p_reason: "  " })).rejects.toThrow("A reason is required");
  });

  test("a suspended holder's request is flagged and not approved, but an approved one is paid", async () => {
    const { holder, id: approved } = await reach("approved");
    const waiting = await holder.withdraw(1000);
    await move(waiting, " Under review ");
    await holder.update({ p_state: "suspended" });
    await expect(move(waiting, "approved")).rejects.toThrow("suspended");
    await expect(move(waiting, "paid")).rejects.toThrow("suspended");
    await move(approved, "paid");
    expect(await holder.rows("office_open_withdrawals")).toMatchObject([
      { id: waiting, account_suspended: true },
    ]);
  });
});
