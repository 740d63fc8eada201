import { newHolder } from "../support/backend";
import { interfere, launch, launchAs } from "./launch";

const LOGOUT_FAULTS = {
  "HTTP 500": async () => new Response("{}", { status: 500 }),
  "a timeout": () => Promise.reject(new DOMException("Request timed out", "TimeoutError")),
  "a disconnect": () => Promise.reject(new TypeError("Network request failed")),
  "a dropped response": async (sendRequest) => {
    await sendRequest();
    throw new TypeError("Network request failed");
  },
};

let holder;
let app;

beforeEach(async () => {
  holder = await newHolder();
  await holder.client.auth.signOut();
  app = await launchAs(holder);
});

/** Signs out while `injectFault` handles the requests to `urlPart`, and returns the restarted app. */
async function signOutAndRestart(urlPart, injectFault) {
  interfere((url, sendRequest) =>
    url.includes(urlPart) ? injectFault(sendRequest) : sendRequest(),
  );
  await app.signOut();
  await app.reportDepartures();

  interfere((_url, sendRequest) => sendRequest());
  const restartedApp = await launch();
  await restartedApp.reportDepartures();
  return restartedApp;
}

describe.each(Object.entries(LOGOUT_FAULTS))("a sign-out that meets %s", (_, injectFault) => {
  let restartedApp;

  beforeEach(async () => {
    restartedApp = await signOutAndRestart("/logout", injectFault);
  });

  test("stays signed out after a restart", () => {
    expect(restartedApp.signedIn()).toBe(false);
  });

  test("revokes the session on the server after a restart", async () => {
    expect(await holder.rows("device_sessions")).toEqual([]);
  });
});

test("a sign-out revokes the session when the server rejects its access token", async () => {
  // Equivalent to an expired token on a phone whose clock is behind.
  const session = JSON.parse(await app.savedSession.read());
  await app.savedSession.write(
    JSON.stringify({ ...session, access_token: `${session.access_token}invalid` }),
  );

  await app.signOut();
  await app.reportDepartures();

  expect(await holder.rows("device_sessions")).toEqual([]);
});

test("a sign-out whose token refresh fails revokes the session after a restart", async () => {
  await signOutAndRestart("refresh_token", async () => Response.json({}, { status: 429 }));

  expect(await holder.rows("device_sessions")).toEqual([]);
});
