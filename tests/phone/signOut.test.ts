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

describe.each(Object.entries(LOGOUT_FAULTS))("a sign-out that meets %s", (_, injectFault) => {
  let holder;
  let restartedApp;

  beforeEach(async () => {
    holder = await newHolder();
    await holder.client.auth.signOut();
    const app = await launchAs(holder);
    interfere((url, sendRequest) =>
      url.includes("/logout") ? injectFault(sendRequest) : sendRequest(),
    );
    await app.signOut();
    await app.reportDepartures();

    interfere((_url, sendRequest) => sendRequest());
    restartedApp = await launch();
    await restartedApp.reportDepartures();
  });

  test("stays signed out after a restart", () => {
    expect(restartedApp.signedIn()).toBe(false);
  });

  test("revokes the session on the server after a restart", async () => {
    expect(await holder.rows("device_sessions")).toEqual([]);
  });
});

test("a sign-out revokes the session when the server rejects its access token", async () => {
  const holder = await newHolder();
  await holder.client.auth.signOut();
  const app = await launchAs(holder);
  // Equivalent to an expired token on a phone whose clock is behind.
  const session = JSON.parse(await app.savedSession.read());
  await app.savedSession.write(
    JSON.stringify({ ...session, access_token: `${session.access_token}invalid` }),
  );

  await app.signOut();
  await app.reportDepartures();

  expect(await holder.rows("device_sessions")).toEqual([]);
});
