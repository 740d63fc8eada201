import { connect } from "../../dev/backend/connect";
import { readCode } from "../../dev/backend/mail";
import { submitSignIn } from "../../dev/browser";
import { backend, newEmail, newHolder, PASSWORD, sql } from "../support/backend";
import { expect, test } from "./phone";
import { register, signOut } from "./steps";

const canSignIn = async (email, password) =>
  !(await connect(backend).auth.signInWithPassword({ email, password })).error;

test("a taken address is named as taken", async ({ phone }) => {
  await register(phone, { email: (await newHolder()).email });
  await phone.sees("An account with this e-mail exists");
});

test("an address and a code are taken as people type them, and an earlier registrant keeps nothing", async ({
  phone,
  page,
}) => {
  const email = newEmail();
  await connect(backend).auth.signUp({
    email,
    password: "Squatter-1",
    options: { data: { full_name: "Someone Else" } },
  });
  await sql(
    "update auth.users set confirmation_sent_at = now() - interval '2 minutes' where email = $1",
    email,
  );
  await register(phone, { email: ` ${email.toUpperCase()} `, role: /^Consultant/ });
  await phone.sees("We sent a 6-digit code");

  await page.goto("/");
  await phone.field("Code").fill((await readCode(backend, email)).replace(/^.../, "$& "));
  await phone.field("Password").fill(PASSWORD);
  await phone.tap("Verify");
  await phone.sees("Consultant · Bronze");
  expect(
    await sql(
      "select full_name from accounts a join device_sessions on account_id = a.id where email = $1",
      email,
    ),
  ).toEqual([{ full_name: "Noor Lindqvist" }]);
  expect([await canSignIn(email, "Squatter-1"), await canSignIn(email, PASSWORD)]).toEqual([
    false,
    true,
  ]);
});

test("an unverified sign-in goes to Verify e-mail", async ({ phone, page }) => {
  const email = newEmail();
  await connect(backend).auth.signUp({ email, password: PASSWORD });
  await page.goto("/sign-in");
  await submitSignIn(page, email);
  await expect(phone.heading("Verify e-mail")).toBeVisible();
  await phone.field("Code").fill(await readCode(backend, email));
  await phone.tap("Verify");
  await phone.sees("No transactions yet");
});

test("a forgotten password is reset by code, which ends the other sign-ins", async ({
  phone,
  page,
}) => {
  const holder = await newHolder();
  await page.goto("/sign-in");
  await submitSignIn(page, holder.email, "not-it-1");
  await phone.sees("Wrong e-mail or password");
  await phone.tap("Forgot password");
  await phone.tap("Send code");
  await phone.field("New password").fill("Lighthouse-9");
  await phone.field("Code").fill(await readCode(backend, holder.email));
  await phone.tap("Set new password");
  await phone.sees("Available ·");
  expect((await holder.client.rpc("sync")).status).toBe(401);
  expect(await canSignIn(holder.email, "Lighthouse-9")).toBe(true);
});

test("with a token two hours stale and no signal, Home opens, and no password is asked later", async ({
  phone,
  page,
}) => {
  await phone.signIn(await newHolder({ balance: 12345 }));
  await phone.setOffline(true);
  await page.clock.setSystemTime(Date.now() + 3 * 3_600_000);
  await page.reload();
  await expect(phone.part("figure")).toHaveText("$123.45");
  await phone.sees("You’re offline");
  const synced = page.waitForResponse((reply) => reply.url().endsWith("/rpc/sync") && reply.ok());
  await Promise.all([page.waitForRequest(/refresh_token/), synced, phone.setOffline(false)]);
  await expect(phone.button("Withdraw")).toBeEnabled();
});

test("an offline sign-out holds after a restart, and reaches the server later for this device alone", async ({
  phone,
  page,
}) => {
  const holder = await newHolder({ balance: 12345 });
  await phone.signIn(holder);
  await phone.setOffline(true);
  await signOut(phone);
  await page.goto("/home");
  await phone.sees("Create account");
  expect(await holder.rows("device_sessions")).toHaveLength(2);
  await phone.setOffline(false);
  await expect.poll(() => holder.rows("device_sessions")).toHaveLength(1);
  expect((await holder.client.rpc("sync")).status).toBe(200);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(holder.id);
});

test("the next holder on a phone sees nothing of the last", async ({ phone, page }) => {
  await phone.signIn(await newHolder({ balance: 12345 }));
  await signOut(phone);
  await phone.tap("Sign in");
  await submitSignIn(page, (await newHolder()).email);
  await phone.sees("No transactions yet");
  expect(await page.content()).not.toContain("123.45");
});

test("a sign-in ended on Selfie goes to Sign in, with nothing private behind it", async ({
  phone,
  page,
  context,
}) => {
  const holder = await newHolder({ balance: 12345 });
  await holder.update({ p_verification_required: true });
  await context.grantPermissions(["camera"]);
  await phone.signIn(holder);
  await phone.tap("Open verification");
  await phone.part("step selfie").click();
  await phone.tap("Take photo");
  await holder.call("end-sessions", { allOthers: true });
  await phone.revisit();
  await phone.sees("Your session ended");
  await page.goBack();
  await expect(phone.button("Sign in")).toBeVisible();
  expect(await page.content()).not.toMatch(/123\.45|Your selfie|Accept terms/);
});

test("a tapped push waits for the sign-in, and an unknown target opens the inbox", async ({
  phone,
  page,
}) => {
  const holder = await newHolder({ balance: 10000 });
  await page.goto(`/open?target=withdrawal:${await holder.withdraw(5000)}`);
  await phone.tap("Sign in");
  await submitSignIn(page, holder.email);
  await expect(phone.part("withdrawal status")).toContainText("$48.00");
  await phone.tap("Back");
  await phone.sees("Available ·");

  await page.goto("/open?target=constructor");
  await phone.tap("Mark all as read");
  await expect(page.getByRole("img", { name: "Unread" })).toHaveCount(0);
  await phone.tap(/Money added/);
  await phone.sees("Closing balance");
  await page.goto("/no-such-screen");
  await phone.sees("Available ·");
});

test.describe("west of UTC", () => {
  test.use({ timezoneId: "America/Los_Angeles" });

  test("the profile is saved, and a birth date keeps its day", async ({ phone, page }) => {
    const holder = await newHolder();
    await phone.signIn(holder);
    await phone.tab("Profile");
    await phone.field("Phone").fill("555");
    await phone.field("Birth date").fill("1990-05-01");
    await phone.tap("Save changes");
    await phone.sees("Enter a valid phone number");
    await phone.field("Phone").fill("212.555.0142");
    await phone.tap("Save changes");
    await phone.sees("Profile saved");
    await expect(phone.button("Save changes")).toBeHidden();
    await page.reload();
    await expect(phone.field("Birth date")).toHaveValue("1990-05-01");
    expect(
      await sql("select phone, birth_date::text from accounts where id = $1", holder.id),
    ).toEqual([{ phone: "+12125550142", birth_date: "1990-05-01" }]);
  });
});

test("a refused push permission shows as off in system settings", async ({ phone, page }) => {
  await page.context().clearPermissions();
  await phone.signIn(await newHolder());
  await phone.tab("Profile");
  await page.getByRole("switch", { name: "Push notifications" }).click();
  await phone.sees("Off in system settings");
  await expect(page.getByRole("switch", { name: "Security alerts" })).toBeChecked();
  await expect(page.getByRole("switch", { name: "Marketing" })).not.toBeChecked();
});

for (const [state, hint] of [
  ["suspended", "Account suspended, contact support"],
  ["offline", "Not available offline"],
]) {
  test(`while ${state}, each action is disabled and says why`, async ({ phone, page }) => {
    const holder = await newHolder({ balance: 10000 });
    const id = await holder.withdraw(5000);
    if (state === "suspended") await holder.update({ p_state: state });
    await phone.signIn(holder);
    await phone.setOffline(state === "offline");
    for (const [path, button] of Object.entries({
      home: "Withdraw",
      [`withdrawals/${id}`]: "Cancel request",
      destinations: "Add a destination",
      "security/password": "Change password",
      "security/sessions": "End all others",
      "security/close": "Ask to close my account",
      "verification/terms": "Accept",
      "verification/signature": "Confirm",
    })) {
      await page.goto(`/${path}`);
      await expect(phone.button(button)).toBeDisabled();
      await expect(phone.button(button).locator("..")).toContainText(hint);
    }
  });
}
