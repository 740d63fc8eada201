import { entry, move, newHolder, PASSWORD } from "../support/backend";
import { expect, faults, test } from "./phone";
import { printedPage } from "./steps";

const CREATE = "**/create-withdrawal";

let holder;
test.beforeEach(async ({ phone }) => {
  holder = await newHolder({ balance: 100_000 });
  await phone.signIn(holder);
});

const status = (phone) => phone.part("withdrawal status");
async function expectOneRequest(phone, amount = 5000) {
  await expect(status(phone)).toContainText("Requested");
  expect(await holder.balances()).toEqual([100_000 - amount, amount]);
}

test("one call makes the request, and it goes to paid untouched", async ({ phone, page }) => {
  await phone.draft("50");
  await page.route("**/rpc/sync", faults.status(503));
  await phone.button("Confirm withdrawal").dblclick();
  await expectOneRequest(phone);
  await page.unrouteAll();

  const [{ id }] = await holder.rows("withdrawals");
  await move(id, "under_review");
  await expect(status(phone)).toContainText("Under review");
  await move(id, "paid", { p_payout_reference: "BANK-<77>" });
  await expect(status(phone)).toContainText("Paid");
  await phone.tap("Share receipt");
  const receipt = await printedPage(phone, "receipt");
  await expect(receipt.getByRole("row", { name: "Net amount paid $48.00" })).toBeVisible();
  await expect(receipt.getByText("BANK-<77>")).toBeVisible();

  const row = (await holder.rows("transactions")).find(({ type }) => type === "withdrawal");
  await holder.post(entry("reversal", 4800, { reverses_id: row.id }));
  await phone.revisit();
  await expect(status(phone)).toContainText("The bank returned it, and $48.00 is back");
  await expect(phone.button("Share receipt")).toBeHidden();

  await phone.tap("Request again");
  await expect(phone.field("Amount")).toHaveValue("50.00");
  await phone.tap("Continue");
  await phone.field("Password").fill(PASSWORD);
  await phone.tap("Confirm withdrawal");
  await expect(status(phone)).toContainText("Requested");
  expect(await holder.rows("withdrawals")).toHaveLength(2);
});

test("the form quotes both ways, states its limits, and takes a new destination", async ({
  phone,
}) => {
  await phone.tap("Withdraw");
  await phone.field("Amount").fill("9.99");
  await phone.sees("Amount is below the minimum of $10.00");
  await expect(phone.button("Continue")).toBeDisabled();
  await phone.tap("Max");
  await phone.reads("Net amount", "$990.00");
  await phone.radio("I receive").click();
  await phone.field("Amount").fill("297");
  await phone.reads("From your balance", "$300.00");

  await phone.tap(/E-mail ·/);
  await phone.tap("Add a destination");
  await phone.radio("Phone").click();
  await phone.field("Bank key").fill("555");
  await phone.tap("Save destination");
  await phone.sees("Enter a valid phone number");
  await phone.field("Bank key").fill("(212) 555-0142");
  await phone.tap("Save destination");
  await phone.sees("Phone · •••• 0142");
  await phone.tap("Continue");
  await phone.reads("Phone", "+12125550142");

  await phone.field("Password").fill("not-it-1");
  await phone.tap("Confirm withdrawal");
  await phone.sees("Wrong password");
  await phone.field("Password").fill(PASSWORD);
  await phone.tap("Confirm withdrawal");
  await expectOneRequest(phone, 30000);
  await phone.tap("Back");
  await phone.tap("Withdraw");
  await phone.sees("Phone · •••• 0142");
});

test.describe("with a decimal comma", () => {
  test.use({ locale: "pt-BR" });

  test("a half-typed amount stays as typed", async ({ phone }) => {
    await phone.tap("Withdraw");
    await phone.field("Amount").pressSequentially("12,");
    await expect(phone.field("Amount")).toHaveValue("12,");
    await phone.field("Amount").pressSequentially("50");
    await phone.reads("From your balance", "US$ 12,50");
  });
});

test.describe("an unknown outcome", () => {
  test("a lost reply is found by its request id", async ({ phone, page }) => {
    await phone.draft("50");
    await page.route(CREATE, faults.lostReply);
    await phone.tap("Confirm withdrawal");
    await expectOneRequest(phone);
    await expect(phone.button("Retry")).toBeHidden();
  });

  test("a retry before the app could check makes no second request", async ({ phone, page }) => {
    await phone.draft("50");
    await page.route("**/rpc/sync", faults.status(503));
    await page.route(CREATE, faults.lostReply, { times: 1 });
    await phone.tap("Confirm withdrawal");
    await phone.sees("Checking your request");
    await phone.tap("Send again");
    await expectOneRequest(phone);
  });

  test("a signal lost midway, then a restart, ends on the request", async ({ phone, page }) => {
    await phone.draft("50");
    await page.route(CREATE, async (route) => {
      await route.fetch();
      await phone.setOffline(true);
      await route.abort();
    });
    await phone.tap("Confirm withdrawal");
    await phone.sees("Checking your request");
    await page.goto("/");
    await phone.sees("Checking your request");
    await phone.setOffline(false);
    await expectOneRequest(phone);
  });

  test("a call that hangs gives up after 15 s, and is safe to send again after a restart", async ({
    phone,
    page,
  }) => {
    await phone.draft("50");
    await page.route(CREATE, faults.hang, { times: 1 });
    await phone.tap("Confirm withdrawal");
    await phone.sees("safe to send again", { timeout: 40_000 });
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(PASSWORD);
    await page.goto("/");
    await phone.tap("Send again");
    await phone.field("Password").fill(PASSWORD);
    await phone.tap("Send again");
    await expectOneRequest(phone);
  });

  test("a call that lands after the app was killed and the holder moved on still counts once", async ({
    phone,
    page,
  }) => {
    await phone.draft("50");
    await page.route(CREATE, faults.hang, { times: 1 });
    const [slow] = await Promise.all([
      page.waitForRequest(CREATE),
      phone.tap("Confirm withdrawal"),
    ]);
    await page.goto("/");
    await phone.tap("Dismiss");
    await phone.draft("70");
    await page.route(CREATE, async (route) => {
      await holder.call("create-withdrawal", slow.postDataJSON());
      await route.continue();
    });
    await phone.tap("Confirm withdrawal");
    await expectOneRequest(phone, 5000);
  });
});

test("a cancel that comes after review began says so", async ({ phone, page }) => {
  const id = await holder.withdraw(5000);
  await page.goto(`/withdrawals/${id}`);
  await phone.tap("Cancel request");
  await move(id, "under_review");
  await phone.tap("Yes, cancel it");
  await phone.sees("can no longer be cancelled");
  await phone.tap("OK");
  await expect(status(phone)).toContainText("Under review");
});

test("a 403 shows its own message, and no retry toast", async ({ phone, page }) => {
  await phone.draft("50");
  await page.route("**/rpc/sync", faults.status(503));
  await holder.update({ p_state: "suspended" });
  await phone.tap("Confirm withdrawal");
  await expect(page.getByRole("alert")).toHaveText([/Account suspended, contact support$/]);
});

test("the list splits open from finished, and three open stop a fourth", async ({ phone }) => {
  await move(await holder.withdraw(1000), "rejected");
  for (const amount of [2000, 3000, 4000]) await holder.withdraw(amount);
  await phone.tab("Withdrawals");
  await phone.revisit();
  await phone.sees("You already have 3 open requests");
  for (const [group, count] of [
    ["Open", 3],
    ["Finished", 1],
    ["All", 4],
  ]) {
    await phone.radio(group).click();
    await expect(phone.part("withdrawal row")).toHaveCount(count);
  }
});
