import { readCode } from "../../dev/backend/mail";
import { FakeGateway } from "../../dev/push/fakeGateway";
import { backend, move, newEmail, newHolder, office, service, sql } from "../support/backend";
import { expect, test } from "./phone";
import {
  approveSteps,
  openSecurityScreen,
  register,
  signInUnverifiedHolder,
  wrongCode,
} from "./steps";

test("check 1, registration", async ({ phone }) => {
  const email = newEmail();
  await register(phone, { email });
  await phone.sees(email);
  await phone.field("Code").fill(await readCode(backend, email));
  await phone.tap("Verify");
  await expect(phone.part("figure")).toHaveText("$0.00");
  await phone.sees("No transactions yet");
  expect(await sql("select state from accounts where email = $1", email)).toEqual([
    { state: "active" },
  ]);

  await phone.tab("Withdrawals");
  await phone.sees("No withdrawals yet");
  await phone.sees("No available balance");
  await expect(phone.button("New withdrawal")).toBeDisabled();
  await phone.tap("Notifications");
  await phone.sees("Nothing here");
});

test("check 2, wrong codes", async ({ phone, page }) => {
  const email = newEmail();
  await register(phone, { email });
  await phone.sees(email);
  await phone.field("Code").fill(await wrongCode(email));
  for (const left of ["4 tries", "3 tries", "2 tries", "1 try"]) {
    await phone.tap("Verify");
    await phone.sees(`${left} left`);
  }
  const lockedAt = Date.now() + 30_000;
  await page.clock.setFixedTime(lockedAt);
  await phone.tap("Verify");
  await phone.sees("Too many wrong codes. Tap Resend");

  await page.reload();
  await expect(phone.button("Resend in 60 s")).toBeDisabled();
  await expect(phone.field("Code")).toBeHidden();
  await page.clock.setFixedTime(lockedAt + 59_000);
  await expect(phone.button("Resend in 1 s")).toBeDisabled();
  await page.clock.setFixedTime(lockedAt + 60_000);
  await phone.tap("Resend");
  await expect(phone.field("Code")).toBeVisible();
});

test("check 3, verification gate", async ({ phone, page }) => {
  const holder = await newHolder({ balance: 10000 });
  await holder.update({ p_verification_required: true });
  await phone.signIn(holder);
  await phone.sees("Verify your account");
  await phone.tab("Withdrawals");
  await phone.tap("New withdrawal");
  await expect(phone.heading("Verification")).toBeVisible();
  await page.goto("/withdrawals/new");
  await expect(phone.heading("Verification")).toBeVisible();
});

test("check 4, verification submission", async ({ phone, context }) => {
  await context.grantPermissions(["camera"]);
  const holder = await signInUnverifiedHolder(phone);
  await phone.tap("Open verification");

  await phone.part("step terms").click();
  await phone.sees("Version ");
  await expect(phone.button("Accept")).toBeDisabled();
  await phone.scroll("terms text", 1e6);
  await phone.tap("Accept");
  await phone.part("step selfie").click();
  await phone.tap("Take photo");
  await phone.tap("Retake");
  await phone.tap("Take photo");
  await phone.tap("Confirm");
  await phone.part("step signature").click();
  await phone.sign(40);
  await phone.tap("Confirm");

  for (const kind of ["terms", "selfie", "signature"])
    await expect(phone.part(`step ${kind}`)).toContainText("Submitted");
  for (const [name, magic] of [
    ["selfie.jpg", "ffd8ff"],
    ["signature.png", "89504e"],
  ]) {
    const { data } = await service.storage.from("verification").download(`${holder.id}/${name}`);
    expect(Buffer.from(await data.arrayBuffer()).toString("hex", 0, 3)).toBe(magic);
  }
});

test("check 5, withdrawal request", async ({ phone }) => {
  const holder = await newHolder({ balance: 10000 });
  await approveSteps(holder);
  await phone.signIn(holder);
  await phone.draft("50.00");
  await phone.reads("Fee", "−$2.00");
  await phone.reads("Net amount", "$48.00");
  await phone.reads("E-mail", holder.email);
  await phone.tap("Confirm withdrawal");
  await expect(phone.part("withdrawal status")).toContainText("Requested");
  await phone.tap("Back");
  await expect(phone.part("figure")).toHaveText("$50.00");
  await phone.reads("Pending, being withdrawn", "$50.00");
});

test("check 6, amount limit", async ({ phone }) => {
  await phone.signIn(await newHolder({ balance: 3000 }));
  await phone.tap("Withdraw");
  await phone.field("Amount").fill("40.00");
  await phone.sees("Amount exceeds available balance");
  await expect(phone.button("Continue")).toBeDisabled();
});

test("check 7, cancellation", async ({ phone }) => {
  const holder = await newHolder({ balance: 10000 });
  await holder.withdraw(5000);
  await phone.signIn(holder);
  await expect(phone.part("figure")).toHaveText("$50.00");
  await phone.tap(/on its way/);
  await phone.tap("Cancel request");
  await phone.tap("Yes, cancel it");
  await expect(phone.part("withdrawal status")).toContainText("Cancelled");
  await phone.tap("Back");
  await expect(phone.part("figure")).toHaveText("$100.00");
});

test("check 8, status notification", async ({ phone, page }) => {
  const holder = await newHolder({ balance: 10000 });
  await holder.call("register-device", {
    deviceName: "Pixel",
    platform: "android",
    token: holder.id,
  });
  const id = await holder.withdraw(5000);
  await move(id, "under_review");
  await phone.signIn(holder);

  await move(id, "paid");
  const gateway = new FakeGateway(backend);
  await gateway.deliver();
  const push = gateway.sent.find(
    ({ tokens, title }) => tokens.includes(holder.id) && title === "Withdrawal paid",
  );
  await page.goto(push.tapPath);
  await expect(phone.part("timeline entry")).toContainText(["Under review", "Approved", "Paid"]);
  await expect(phone.part("timeline entry")).toHaveCount(3);
});

test("check 9, ending a session", async ({ phone, secondPhone }) => {
  const holder = await newHolder({ balance: 10000 });
  await holder.client.auth.signOut();
  await secondPhone.signIn(holder);
  await phone.signIn(holder);
  await openSecurityScreen(phone, /Active sessions/);
  await expect(phone.part("session row")).toHaveCount(2);

  // The second phone's timer is held, so that it is the action that finds out.
  await secondPhone.draft("50");
  await secondPhone.page.route("**/rpc/sync", () => {});
  await phone.part("session row").filter({ hasNotText: "This device" }).getByRole("button").click();
  await phone.tap("Yes, end it");
  await expect(phone.part("session row")).toHaveCount(1);

  await secondPhone.tap("Confirm withdrawal");
  await secondPhone.sees("Your session ended");
  await expect(secondPhone.heading("Sign in")).toBeVisible();
  expect(await holder.rows("withdrawals")).toEqual([]);
});

test("check 10, offline", async ({ phone, page }) => {
  const holder = await newHolder({ balance: 10000 });
  await holder.withdraw(5000);
  await phone.signIn(holder);
  await phone.setOffline(true);
  await page.reload();
  await phone.tab("Statement");
  await expect(phone.part("statement row")).toHaveCount(3);
  await phone.sees("Last updated");
  await phone.tab("Withdrawals");
  await expect(phone.part("withdrawal row")).toContainText("$50.00");
  await expect(phone.button("New withdrawal")).toBeDisabled();
});

test("check 11, camera denied", async ({ phone, page }) => {
  await phone.signIn(await newHolder());
  await page.goto("/verification/selfie");
  await phone.sees("The club uses one selfie");
  await phone.tap("Open settings");
  await phone.sees("site’s settings");
});

test("check 12, recognition", async ({ phone }) => {
  const holder = await newHolder({ role: "consultant" });
  const raise = (tier) =>
    office("office_set_recognition", { p_account_id: holder.id, p_tier: tier });
  await raise("silver");
  await phone.signIn(holder);
  await phone.tap("Recognition: Consultant · Silver");
  await raise("gold");
  await phone.revisit();
  await expect(phone.part("figure")).toHaveText("Gold");
  await expect(phone.part("tier change")).toContainText(["Gold", "Silver"]);

  await phone.tap("Back");
  await phone.tap("Notifications, 2 unread");
  await phone.tap(/Your tier is now Gold/);
  await expect(phone.heading("Recognition")).toBeVisible();
  await phone.tap("Back");
  await phone.tap("Back");
  await expect(phone.button("Notifications, 1 unread")).toBeVisible();
});
