import { submitSignIn } from "../../dev/browser";
import { newEmail, newHolder, PASSWORD } from "../support/backend";
import { expect, faults, test } from "./phone";
import { enterCode, register } from "./steps";

const stepState = (kind) => async (holder) =>
  (await holder.rows("verification_steps")).find((step) => step.kind === kind).state;

// For each action: where it starts, how it is done, the call it makes, and what is true once it is done.
const ACTIONS = {
  withdraw: {
    path: (holder) => `/withdrawals/confirm?amountMinor=2000&destinationId=${holder.destinationId}`,
    prepare: (phone) => phone.field("Password").fill(PASSWORD),
    button: /Confirm withdrawal|Send again/,
    call: "**/create-withdrawal",
    shown: "The club will review it next",
    stored: [(holder) => holder.balances(), [3000, 7000]],
  },
  cancel: {
    path: (_, withdrawalId) => `/withdrawals/${withdrawalId}`,
    prepare: (phone) => phone.tap("Cancel request"),
    button: "Yes, cancel it",
    call: "**/cancel-withdrawal",
    shown: "You cancelled it",
    stored: [(holder) => holder.balances(), [10000, 0]],
  },
  "add a destination": {
    path: () => "/destinations",
    prepare: (phone) =>
      phone.tap("Add a destination").then(() => phone.field("Bank key").fill("zoe@example.com")),
    button: "Save destination",
    call: "**/save-destination",
    shown: "z•••@example.com",
    stored: [async (holder) => (await holder.rows("payout_destinations")).length, 2],
  },
  "delete a destination": {
    path: () => "/destinations",
    prepare: (phone) => phone.tap(/^Delete/),
    button: "Yes, delete it",
    call: "**/delete-destination",
    shown: "No destinations yet",
    stored: [(holder) => holder.rows("payout_destinations"), []],
  },
  "save the profile": {
    path: () => "/profile",
    prepare: (phone) => phone.field("Full name").fill("Quinn Xu"),
    button: "Save changes",
    call: "**/accounts?*",
    shown: /^QX$/,
    stored: [async (holder) => (await holder.account()).full_name, "Quinn Xu"],
  },
  "accept terms": {
    path: () => "/verification",
    prepare: (phone) =>
      phone
        .part("step terms")
        .click()
        .then(() => phone.scroll("terms text", 1e6)),
    button: "Accept",
    call: "**/accept-terms",
    shown: "Waiting for the club",
    stored: [stepState("terms"), "submitted"],
  },
  sign: {
    path: () => "/verification",
    prepare: (phone) =>
      phone
        .part("step signature")
        .click()
        .then(() => phone.sign(25)),
    button: "Confirm",
    call: "**/submit-verification",
    shown: "Waiting for the club",
    stored: [stepState("signature"), "submitted"],
  },
  "end sessions": {
    path: () => "/security/sessions",
    prepare: (phone) => phone.tap("End all others"),
    button: "Yes, end them",
    call: "**/end-sessions",
    shown: "No other device is signed in",
    stored: [async (holder) => (await holder.rows("device_sessions")).length, 1],
  },
  "change the password": {
    path: () => "/security/password",
    prepare: (phone) =>
      phone
        .field("Current password")
        .fill(PASSWORD)
        .then(() => phone.field("New password").fill("Lighthouse-9")),
    button: "Change password",
    call: "**/change-password",
    shown: "Password changed",
    shownAfterRestartAt: "/notifications",
    stored: [async (holder) => Boolean(await holder.otherDevice("Lighthouse-9")), true],
  },
  "ask to close": {
    path: () => "/security/close",
    prepare: (phone) => phone.field("Password").fill(PASSWORD),
    button: "Ask to close my account",
    call: "**/request-closure",
    shown: "Closure requested",
    stored: [async (holder) => (await holder.rows("office_closure_requests")).length, 1],
  },
};

const retry = (page) => page.getByRole("alert").getByRole("button", { name: "Retry" });

/** Gives a URL's next calls one fault each, and lets the later ones through. */
async function failInTurn(page, url, queue) {
  await page.route(url, (route) => (queue.shift() ?? (() => route.fallback()))(route));
}

for (const [name, action] of Object.entries(ACTIONS)) {
  async function begin(phone) {
    const holder = await newHolder({ balance: 10000 });
    const path = action.path(holder, await holder.withdraw(5000));
    await phone.signIn(holder);
    await phone.page.goto(path);
    await action.prepare(phone);
    return { holder, path };
  }
  async function expectDoneOnce(phone, holder) {
    await phone.sees(action.shown);
    expect(await action.stored[0](holder)).toEqual(action.stored[1]);
    await expect(phone.page.locator("[aria-busy=true]:visible")).toHaveCount(0);
  }

  test(`${name}: a 5xx, a hang, a lost signal, a 401 and a lost reply`, async ({ phone, page }) => {
    await page.clock.install();
    const { holder } = await begin(phone);
    const queue = [
      faults.status(500),
      () => page.clock.fastForward(15_100),
      (route) => phone.setOffline(true).then(() => route.abort()),
      faults.status(401),
      faults.lostReply,
    ];
    await failInTurn(page, action.call, queue);

    await phone.tap(action.button);
    await phone.sees("Something went wrong");
    await retry(page).click();
    await phone.sees("Couldn’t reach the club");
    await retry(page).click();
    await phone.sees("You’re offline");
    await expect(retry(page)).toBeVisible();
    await phone.setOffline(false);
    await Promise.all([page.waitForRequest(/refresh_token/), retry(page).click()]);
    await expect.poll(() => queue.length).toBe(0);

    // After a lost reply, the app either finds the result itself or offers one more retry.
    await expect(async () => {
      if (await retry(page).isVisible()) await retry(page).click({ timeout: 1000 });
      await phone.sees(action.shown, { timeout: 2000 });
    }).toPass({ intervals: [0], timeout: 30_000 });
    await expectDoneOnce(phone, holder);
  });

  test(`${name}: a restart midway`, async ({ phone, page }) => {
    const { holder, path } = await begin(phone);
    const committed = Promise.withResolvers();
    await failInTurn(page, action.call, [(route) => route.fetch().then(committed.resolve)]);
    await phone.tap(action.button);
    await committed.promise;
    await page.goto(action.shownAfterRestartAt ?? path);
    await expectDoneOnce(phone, holder);
  });
}

test("signing in survives a 5xx and a lost reply", async ({ phone, page }) => {
  await failInTurn(page, /grant_type=password/, [faults.status(502), faults.lostReply]);
  await page.goto("/sign-in");
  await submitSignIn(page, (await newHolder()).email);
  await retry(page).click();
  await phone.sees("Couldn’t reach the club");
  await retry(page).click();
  await phone.sees("Available ·");
});

test("registration picks up after a fault, though its code works only once", async ({
  phone,
  page,
}) => {
  const email = newEmail();
  await failInTurn(page, /\/signup/, [faults.status(500)]);
  await failInTurn(page, "**/finish-registration", [faults.lostReply]);
  await register(phone, { email });
  await retry(page).click();
  await enterCode(phone, email);
  await retry(page).click();
  await phone.sees("No transactions yet");
});

test("a code whose reply was lost still ends in a sign-in", async ({ phone, page }) => {
  const email = newEmail();
  await failInTurn(page, /\/verify/, [faults.lostReply]);
  await register(phone, { email });
  await enterCode(phone, email);
  await retry(page).click();
  await phone.sees("No transactions yet");
});

test("an unreadable cache is rebuilt", async ({ phone, page }) => {
  await phone.signIn(await newHolder({ balance: 12345 }));
  await page.goto("/metadata.json");
  const spoil = async () => {
    let spoiled = 0;
    for await (const folder of (await navigator.storage.getDirectory()).values()) {
      for await (const handle of folder.values()) {
        const { size } = await handle.getFile();
        if (size <= 4096) continue;
        // The first 4,096 bytes are the browser file system's own header.
        const file = await handle.createWritable({ keepExistingData: true });
        await file.write({ type: "write", position: 4096, data: "x".repeat(size - 4096) });
        await file.close();
        spoiled++;
      }
    }
    return spoiled;
  };
  await expect(async () => expect(await page.evaluate(spoil)).toBeGreaterThan(0)).toPass({
    timeout: 20_000,
  });
  await page.goto("/statement");
  await phone.reads("Closing balance", "$123.45");
});
