import { newHolder } from "../../support/backend";
import { expect, test } from "../phone";
import {
  injectDisconnect,
  injectTimeout,
  prepareFaultInjection,
  RESPONSE_FAULTS,
  restartDuringRequest,
} from "./retryScenarios";

const URL_PATTERN = "**/register-device";

let holder;

test.beforeEach(async ({ page }) => {
  await prepareFaultInjection(page);
  holder = await newHolder();
  // An account's first device raises no notification.
  await holder.call("register-device", { deviceName: "Pixel", platform: "android" });
});

/** Runs `trigger`, and expects a successful registration with exactly one notification. */
async function expectRegistrationAfter(page, trigger) {
  await Promise.all([
    page.waitForResponse(
      (response) => response.url().endsWith("/register-device") && response.ok(),
    ),
    trigger(),
  ]);
  expect(await holder.rows("notifications")).toMatchObject([{ title: "New device signed in" }]);
}

for (const [faultName, routeHandler] of Object.entries(RESPONSE_FAULTS)) {
  test(`device registration retries automatically after ${faultName}`, async ({ phone, page }) => {
    await page.route(URL_PATTERN, routeHandler, { times: 1 });
    await expectRegistrationAfter(page, () => phone.signIn(holder));
  });
}

test("device registration retries automatically after a 15 s timeout", async ({ phone, page }) => {
  await injectTimeout(page, URL_PATTERN);
  await expectRegistrationAfter(page, () => phone.signIn(holder));
});

test("device registration retries automatically after a disconnect", async ({ phone, page }) => {
  await injectDisconnect(phone, URL_PATTERN);
  await phone.signIn(holder);
  await phone.sees("You’re offline");
  await expectRegistrationAfter(page, () => phone.setOffline(false));
});

test("device registration completes after a restart during the request", async ({ phone }) => {
  await restartDuringRequest(phone, {
    urlPattern: URL_PATTERN,
    submit: () => phone.signIn(holder),
  });
  await expect(phone.button("Notifications, 1 unread")).toBeVisible();
});
