import { faults, test } from "../phone";
import { tapToastRetry } from "../steps";
import {
  prepareFaultInjection,
  restartDuringRequest,
  RETRY_SCENARIOS,
  SERVER_ERROR_MESSAGE,
} from "./retryScenarios";
import { SIGNED_OUT_ACTIONS } from "./signedOutActions";

for (const action of SIGNED_OUT_ACTIONS) {
  test.describe(action.name, () => {
    let email;

    test.beforeEach(async ({ phone, page }) => {
      await prepareFaultInjection(page);
      email = await action.fillForm(phone);
    });

    for (const [faultName, runScenario] of Object.entries(RETRY_SCENARIOS)) {
      test(`completes on Retry after ${faultName}`, async ({ phone }) => {
        await runScenario(phone, action);
        await action.expectResult(phone, email);
      });
    }

    test("completes on Retry after HTTP 401", async ({ phone, page }) => {
      await page.route(action.urlPattern, faults.status(401), { times: 1 });
      await action.submit(phone);
      await tapToastRetry(phone, SERVER_ERROR_MESSAGE);
      await action.expectResult(phone, email);
    });

    test("can be completed after a restart during the request", async ({ phone }) => {
      await restartDuringRequest(phone, action);
      await action.expectRecoveryAfterRestart(phone, email);
    });
  });
}
