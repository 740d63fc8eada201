import { newEmail, newHolder, PASSWORD } from "../support/backend";
import { expect, faults, test } from "./phone";
import { fillRegistration, openSecurityScreen, tapToastRetry } from "./steps";

const DISCARD_PROMPT = "Discard what you entered?";

test("Retry submits the current field values, not those of the failed request", async ({
  phone,
  page,
}) => {
  const holder = await newHolder();
  await phone.signIn(holder);
  await page.goto("/destinations");
  await page.route("**/save-destination", faults.status(500), { times: 1 });
  await phone.tap("Add a destination");
  await phone.field("Bank key").fill("mistyped@example.com");
  await phone.tap("Save destination");
  await phone.sees("Something went wrong");

  await phone.field("Bank key").fill("corrected@example.com");
  await tapToastRetry(phone, "Something went wrong");

  await expect(phone.field("Bank key")).toBeHidden();
  expect(await holder.rows("payout_destinations")).toMatchObject([
    { key_value: "corrected@example.com" },
  ]);
});

test.describe("leaving New withdrawal", () => {
  let holder;

  test.beforeEach(async ({ phone }) => {
    holder = await newHolder({ balance: 10000 });
    await phone.signIn(holder);
    await phone.tap("Withdraw");
  });

  test("an unchanged form closes without a prompt", async ({ phone }) => {
    await phone.tap("Back");
    await phone.sees("Available ·");
  });

  test("Keep editing preserves the amount", async ({ phone }) => {
    await phone.field("Amount").fill("42");
    await phone.tap("Back");
    await phone.tap("Keep editing");
    await expect(phone.text(DISCARD_PROMPT)).toBeHidden();
    await expect(phone.field("Amount")).toHaveValue("42");
  });

  test("Discard closes the form", async ({ phone }) => {
    await phone.field("Amount").fill("42");
    await phone.tap("Back");
    await phone.tap("Discard");
    await phone.sees("Available ·");
    await expect(phone.text(DISCARD_PROMPT)).toBeHidden();
  });

  test("a revoked session closes a changed form without a prompt", async ({ phone }) => {
    await phone.field("Amount").fill("42");
    await holder.call("end-sessions", { allOthers: true });
    await phone.revisit();
    await phone.sees("Your session ended");
    await expect(phone.text(DISCARD_PROMPT)).toBeHidden();
  });
});

test("Register prompts before it discards input", async ({ phone }) => {
  await fillRegistration(phone, { email: newEmail() });
  await phone.tap("Back");
  await phone.sees(DISCARD_PROMPT);
});

test("Change password prompts before it discards input", async ({ phone }) => {
  await phone.signIn(await newHolder());
  await openSecurityScreen(phone, /Change password/);
  await phone.field("Current password").fill(PASSWORD);
  await phone.tap("Back");
  await phone.sees(DISCARD_PROMPT);
});
