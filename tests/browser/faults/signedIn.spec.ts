import { expect, faults, test } from "../phone";
import { prepareFaultInjection, restartDuringRequest, RETRY_SCENARIOS } from "./retryScenarios";
import { SIGNED_IN_ACTIONS } from "./signedInActions";

for (const action of SIGNED_IN_ACTIONS) {
  test.describe(action.name, () => {
    let holder;

    test.beforeEach(async ({ phone, page }) => {
      await prepareFaultInjection(page);
      holder = await action.signIn(phone);
      await action.openScreen(phone);
      await action.fillForm?.(phone);
    });

    async function expectCompleted(phone) {
      await action.expectScreenResult(phone);
      await expect(phone.page.locator("[aria-busy=true]:visible")).toHaveCount(0);
      await action.expectServerResult(holder);
    }

    for (const [faultName, runScenario] of Object.entries(RETRY_SCENARIOS)) {
      test(`completes once on Retry after ${faultName}`, async ({ phone }) => {
        await runScenario(phone, action);
        await expectCompleted(phone);
      });
    }

    test("refreshes the token and completes after HTTP 401", async ({ phone, page }) => {
      await page.route(action.urlPattern, faults.status(401), { times: 1 });
      await Promise.all([page.waitForRequest(/refresh_token/), action.submit(phone)]);
      await expectCompleted(phone);
    });

    test("shows its result after a restart during the request", async ({ phone }) => {
      await restartDuringRequest(phone, action);
      if (action.expectResultAfterRestart) {
        await action.expectResultAfterRestart(phone);
      } else {
        await action.openScreen(phone);
        await action.expectScreenResult(phone);
      }
      await action.expectServerResult(holder);
    });
  });
}
