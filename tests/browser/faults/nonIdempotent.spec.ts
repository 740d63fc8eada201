import { expect, test } from "../phone";
import { retryAfterDroppedResponse } from "./retryScenarios";
import { ADD_DESTINATION } from "./signedInActions";
import { RESET_PASSWORD } from "./signedOutActions";

// The server refuses these requests the second time, so Retry ends in a message.

test("a destination saved by a dropped request is reported as saved", async ({ phone }) => {
  await ADD_DESTINATION.signIn(phone);
  await ADD_DESTINATION.openScreen(phone);
  await ADD_DESTINATION.fillForm(phone);
  await retryAfterDroppedResponse(phone, ADD_DESTINATION);
  await phone.sees("You already saved this key");
});

test("a reset code consumed by a dropped request is reported as expired", async ({ phone }) => {
  await RESET_PASSWORD.fillForm(phone);
  await retryAfterDroppedResponse(phone, { ...RESET_PASSWORD, urlPattern: /auth\/v1\/verify/ });
  await phone.sees("That code is wrong or has expired");
  await expect(phone.button(/^Resend/)).toBeVisible();
});
