import { expect, faults } from "../phone";
import { tapToastRetry } from "../steps";

export const SERVER_ERROR_MESSAGE = "Something went wrong";
export const NETWORK_ERROR_MESSAGE = "Couldn’t reach the club";

const REQUEST_TIMEOUT_MS = 15_000;

/** Route handlers for the faults that need no clock or connectivity change. */
export const RESPONSE_FAULTS = {
  "HTTP 500": faults.status(500),
  "HTTP 401": faults.status(401),
  "a dropped response": faults.lostReply,
};

/** Call before the first navigation of a fault test. */
export async function prepareFaultInjection(page) {
  await page.clock.install();
  // Playwright disables interception when its last route expires, and can then drop the events of a
  // request in flight. This route matches no request, and keeps interception enabled.
  await page.route("**/unused-route", (route) => route.fallback());
}

/** Makes the next request that matches `urlPattern` time out. Requires `prepareFaultInjection`. */
export function injectTimeout(page, urlPattern) {
  return page.route(urlPattern, () => page.clock.fastForward(REQUEST_TIMEOUT_MS + 100), {
    times: 1,
  });
}

/** Takes the device offline during the next request that matches `urlPattern`. */
export function injectDisconnect(phone, urlPattern) {
  async function abortOffline(route) {
    await phone.setOffline(true);
    await route.abort();
  }
  return phone.page.route(urlPattern, abortOffline, { times: 1 });
}

/** Submits `action`, and restarts the app once the server has committed but not yet responded. */
export async function restartDuringRequest(phone, action) {
  const serverResponse = Promise.withResolvers();
  await phone.page.route(action.urlPattern, (route) => serverResponse.resolve(route.fetch()), {
    times: 1,
  });
  await action.submit(phone);
  await serverResponse.promise;
  await phone.page.goto("/");
}

async function retryAfterServerError(phone, action) {
  await phone.page.route(action.urlPattern, faults.status(500), { times: 1 });
  await action.submit(phone);
  await tapToastRetry(phone, SERVER_ERROR_MESSAGE);
}

async function retryAfterTimeout(phone, action) {
  await injectTimeout(phone.page, action.urlPattern);
  await action.submit(phone);
  await tapToastRetry(phone, NETWORK_ERROR_MESSAGE);
}

async function retryAfterDisconnect(phone, action) {
  await injectDisconnect(phone, action.urlPattern);
  await action.submit(phone);
  await phone.sees(NETWORK_ERROR_MESSAGE);
  // Only signed-in screens have the offline banner.
  if (action.signIn) await phone.sees("You’re offline");
  await phone.setOffline(false);
  await expect.poll(() => phone.page.evaluate(() => navigator.onLine)).toBe(true);
  await tapToastRetry(phone, NETWORK_ERROR_MESSAGE);
}

export async function retryAfterDroppedResponse(phone, action) {
  // Sync is blocked until the retry, so that the request is always sent twice.
  const retry = Promise.withResolvers();
  await phone.page.route("**/rpc/sync", async (route) => {
    await retry.promise;
    await route.fallback();
  });
  await phone.page.route(action.urlPattern, faults.lostReply, { times: 1 });
  await action.submit(phone);
  await tapToastRetry(phone, NETWORK_ERROR_MESSAGE);
  retry.resolve();
}

/** Each function injects one fault into the first request of `action`, submits it and taps Retry. */
export const RETRY_SCENARIOS = {
  "HTTP 500": retryAfterServerError,
  "a 15 s timeout": retryAfterTimeout,
  "a disconnect during the request": retryAfterDisconnect,
  "a dropped response": retryAfterDroppedResponse,
};
