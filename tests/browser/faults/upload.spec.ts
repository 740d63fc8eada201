import { expect, test } from "../phone";
import {
  injectDisconnect,
  injectTimeout,
  prepareFaultInjection,
  RESPONSE_FAULTS,
  restartDuringRequest,
} from "./retryScenarios";
import { SUBMIT_SIGNATURE } from "./signedInActions";

const upload = { ...SUBMIT_SIGNATURE, urlPattern: "**/signature.png" };

let holder;

test.beforeEach(async ({ phone, page }) => {
  await prepareFaultInjection(page);
  holder = await upload.signIn(phone);
  await upload.openScreen(phone);
  await upload.fillForm(phone);
});

async function expectSubmitToSucceed(phone) {
  await upload.submit(phone);
  await upload.expectScreenResult(phone);
  await upload.expectServerResult(holder);
}

for (const [faultName, routeHandler] of Object.entries(RESPONSE_FAULTS)) {
  test(`an upload retries automatically after ${faultName}`, async ({ phone, page }) => {
    await page.route(upload.urlPattern, routeHandler, { times: 1 });
    await expectSubmitToSucceed(phone);
  });
}

test("an upload retries automatically after a 15 s timeout", async ({ phone, page }) => {
  await injectTimeout(page, upload.urlPattern);
  await expectSubmitToSucceed(phone);
});

test("a disconnect during an upload keeps the signature for another attempt", async ({ phone }) => {
  await injectDisconnect(phone, upload.urlPattern);
  await upload.submit(phone);
  await phone.sees("Upload failed, try again");
  await phone.setOffline(false);
  await expectSubmitToSucceed(phone);
});

test("a restart during an upload leaves the step open for another attempt", async ({ phone }) => {
  await restartDuringRequest(phone, upload);
  await upload.openScreen(phone);
  await expect(phone.part("step signature")).toContainText("Pending");
  await upload.fillForm(phone);
  await expectSubmitToSucceed(phone);
});
