import { move, newEmail, newHolder, publishTerms, sql, withClub } from "../support/backend";
import { expect, test } from "./phone";
import { createScreenChecker } from "./screenChecker";
import { enterCode, register } from "./steps";

test("where the club verifies new accounts, the code leads to Verification", ({ phone }) =>
  withClub({ verification_required: true }, async () => {
    const email = newEmail();
    await register(phone, { email });
    await enterCode(phone, email);
    await expect(phone.part("step selfie")).toContainText("Pending");
    await phone.tap("Back");
    await phone.sees("No transactions yet");
  }));

test("a fee that changed before Confirm is shown, and asked about again", async ({ phone }) => {
  const holder = await newHolder({ balance: 10000 });
  await phone.signIn(holder);
  await phone.draft("50");
  await withClub({ fixed_fee_minor: 350 }, async () => {
    await phone.tap("Confirm withdrawal");
    await phone.sees("The fee has changed");
    await phone.reads("Net amount", "$46.50");
    expect(await holder.rows("withdrawals")).toEqual([]);
    await phone.tap("Confirm withdrawal");
    await expect(phone.part("figure")).toHaveText("$46.50");
  });
});

test("new terms come before Home, but not offline, and short ones need no scrolling", async ({
  phone,
  page,
}) => {
  await phone.signIn(await newHolder());
  const version = await publishTerms("Be kind.");
  await page.reload();
  const checkScreen = createScreenChecker(phone);
  await checkScreen("new-terms", `Version ${version}`);
  await expect(phone.button("Sign out")).toBeVisible();
  await phone.setOffline(true);
  await phone.sees("Available ·");
  await phone.setOffline(false);
  await phone.tap("Accept");
  await phone.sees("Available ·");
});

test("terms of a fractional height can be read to the end, and stay read", async ({
  phone,
  page,
}) => {
  await phone.signIn(await newHolder());
  await publishTerms();
  await page.reload();
  await phone
    .part("terms text")
    .evaluate((text) => (text.firstElementChild.style.height = "2000.4px"));
  await phone.scroll("terms text", 900);
  await expect(phone.button("Accept")).toBeDisabled();
  await phone.scroll("terms text", 1e6);
  await expect(phone.button("Accept")).toBeEnabled();
  await phone.scroll("terms text", 0);
  await phone.tap("Accept");
  await phone.sees("Available ·");
});

test("the club's own pace sets the expected time, and a request well past it says so", ({
  phone,
  page,
}) =>
  withClub({ support_contact: "help@example.com" }, async () => {
    const holder = await newHolder({ balance: 100_000 });
    for (let i = 0; i < 6; i++) {
      await sql(
        "update withdrawals set created_at = paid_at - interval '2 days' where paid_at is not null",
      );
      const paid = await holder.withdraw(1000);
      await move(paid, "under_review");
      await move(paid, "paid");
    }
    const [fresh, late] = [await holder.withdraw(1000), await holder.withdraw(1000)];
    await sql("update withdrawals set created_at = now() - interval '6 days' where id = $1", late);

    await phone.signIn(holder);
    await phone.tap("Withdraw");
    await phone.sees("Recent requests were paid in about 2 days");
    await page.goto(`/withdrawals/${fresh}`);
    await phone.sees("Usually by");
    await page.goto(`/withdrawals/${late}`);
    const checkScreen = createScreenChecker(phone);
    await checkScreen("withdrawal-overdue", "Contact help@example.com and quote W-");
  }));
