import { entry, move, newHolder, office, PASSWORD, publishTerms, sql } from "../support/backend";

const FILES = { selfie: ["selfie.jpg", "image/jpeg"], signature: ["signature.png", "image/png"] };
const upload = (holder, kind, size = 64) =>
  holder.client.storage
    .from("verification")
    .upload(`${holder.id}/${FILES[kind][0]}`, new Uint8Array(size), {
      contentType: FILES[kind][1],
      upsert: true,
    });
const submit = async (holder, kind, size) => {
  await upload(holder, kind, size);
  return holder.call("submit-verification", { kind });
};
const accept = (holder, version) => holder.call("accept-terms", { version, deviceId: "device-1" });
const review = (holder, kind, state, note) =>
  office("office_review_step", {
    p_account_id: holder.id,
    p_kind: kind,
    p_state: state,
    p_note: note,
  });
const stateOf = async (holder) => (await holder.account()).verification_state;

test("the account's state follows its steps, and new terms reset only their own step", async () => {
  const version = await publishTerms();
  const holder = await newHolder({ balance: 10000 });
  await holder.update({ p_verification_required: true });
  expect(await stateOf(holder)).toBe("not_started");
  await accept(holder, version);
  expect(await stateOf(holder)).toBe("in_progress");
  await submit(holder, "selfie");
  await submit(holder, "signature");
  expect(await stateOf(holder)).toBe("submitted");
  expect(await holder.rows("office_submitted_steps")).toHaveLength(3);

  await review(holder, "selfie", "rejected", "Too dark");
  expect(await holder.account()).toMatchObject({
    verification_state: "rejected",
    rejection_reason: "Too dark",
  });
  await submit(holder, "selfie");
  expect(await holder.account()).toMatchObject({
    verification_state: "submitted",
    rejection_reason: null,
  });
  for (const kind of ["terms", "selfie", "signature"]) await review(holder, kind, "approved");
  await holder.withdraw(1000);

  const newer = await publishTerms();
  expect(await stateOf(holder)).toBe("in_progress");
  expect((await accept(holder, version)).code).toBe("terms_outdated");
  await accept(holder, newer);
  expect(await stateOf(holder)).toBe("approved");
});

test("a missing or empty file leaves the step pending", async () => {
  const holder = await newHolder();
  expect((await holder.call("submit-verification", { kind: "selfie" })).code).toBe("upload_failed");
  expect((await submit(holder, "selfie", 0)).message).toBe("Upload failed, try again");
  expect(await stateOf(holder)).toBe("not_started");
});

test("a submitted or approved file cannot be overwritten", async () => {
  const holder = await newHolder();
  await submit(holder, "selfie", 64);
  expect((await upload(holder, "selfie", 99)).error).not.toBeNull();
  await review(holder, "selfie", "approved");
  expect((await submit(holder, "selfie", 99)).code).toBe("step_approved");
  const { data } = await holder.client.storage
    .from("verification")
    .download(`${holder.id}/selfie.jpg`);
  expect(data.size).toBe(64);
});

test("closing an account erases the person, keeps the ledger and names the files", async () => {
  const holder = await newHolder({ balance: 10000, fullName: "Zuleika Unmistakable" });
  await submit(holder, "selfie");
  const id = await holder.withdraw(9000);
  await holder.call("request-closure", { password: PASSWORD });
  expect(await holder.rows("office_closure_requests")).toHaveLength(1);

  const close = () => office("office_close_account", { p_account_id: holder.id });
  await expect(close()).rejects.toThrow("remaining balance");
  await move(id, "under_review");
  await move(id, "paid");
  await holder.post(entry("debit", 1000));
  expect(await close()).toEqual([`${holder.id}/selfie.jpg`]);

  const tables = await sql(
    "select schemaname || '.' || tablename as name from pg_tables where schemaname in ('public', 'private')",
  );
  for (const name of [...tables.map((table) => table.name), "auth.users", "auth.identities"]) {
    expect(
      await sql(`select t::text from ${name} t where t::text ~ $1`, `${holder.email}|Zuleika`),
    ).toEqual([]);
  }
  expect(await holder.rows("transactions")).toHaveLength(4);
  expect((await holder.client.rpc("sync")).status).toBe(401);
  await expect(holder.post(entry("credit", 100))).rejects.toThrow("No open account");
});
