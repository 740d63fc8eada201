import { z } from "zod";

import { newHolder, PASSWORD } from "../support/backend";
import { interfere, launch, launchAs } from "./launch";

const readWallet = (app) =>
  app.callServer((client) => client.from("wallets").select(), z.unknown());
const answer = (status, body = "{}") => Promise.resolve(new Response(body, { status }));

test("three calls refused together share one refresh, and each is repeated once", async () => {
  const app = await launchAs(await newHolder());
  const seen = { wallets: 0, refreshes: 0 };
  interfere((url, proceed) => {
    if (url.includes("refresh_token")) seen.refreshes++;
    return url.includes("wallets") && ++seen.wallets <= 3 ? answer(401) : proceed();
  });
  await Promise.all([readWallet(app), readWallet(app), readWallet(app)]);
  expect(seen).toEqual({ wallets: 6, refreshes: 1 });
});

test("a second 401 ends the sign-in", async () => {
  const app = await launchAs(await newHolder());
  interfere((url, proceed) => (url.includes("wallets") ? answer(401) : proceed()));
  await expect(readWallet(app)).rejects.toThrow("Your session ended");
  expect(app.useSignInState.getState()).toEqual({ signIn: null, ended: true });
});

test.each([
  [429, '{"msg": "Slow down"}'],
  [403, "<html>Hotel Wi-Fi</html>"],
])("a refresh answered by a %d on the way signs no one out", async (status, body) => {
  // The SDK logs each failed refresh.
  jest.spyOn(console, "error").mockImplementation(() => {});
  const first = await launchAs(await newHolder());
  await first.savedSession.write(
    JSON.stringify({ ...JSON.parse(await first.savedSession.read()), expires_at: 1 }),
  );
  interfere((url, proceed) => (url.includes("refresh_token") ? answer(status, body) : proceed()));
  const app = await launch();
  await expect(readWallet(app)).rejects.toThrow();
  interfere((_, proceed) => proceed());
  expect(await readWallet(app)).toHaveLength(1);
});

test("one holder's late reply is dropped once another has signed in", async () => {
  const [first, second] = [await newHolder({ balance: 77777 }), await newHolder({ balance: 100 })];
  const app = await launchAs(first);
  const [fetched, release] = [Promise.withResolvers(), Promise.withResolvers()];
  interfere(async (url, proceed) => {
    const reply = await proceed();
    if (!url.includes("rpc/sync") || !(await reply.clone().text()).includes(first.id)) return reply;
    fetched.resolve();
    return release.promise.then(() => reply);
  });
  const late = app.syncNow();
  await fetched.promise;
  await app.signOut();
  await app.signIn(second.email, PASSWORD);
  await app.syncNow();
  release.resolve();
  await Promise.all([late, app.reportDepartures()]);
  await readWallet(app);

  expect(await app.overview()).toMatchObject({
    wallet: { available_minor: 100 },
    holder: { account: { id: second.id } },
  });
  expect(JSON.stringify([...device.keychain, ...device.flags])).not.toContain(first.id);
});

test("a 5 KB secret survives a store of 2,048 bytes a value, a restart, and a write cut short", async () => {
  const text = "ü😀x".repeat(750);
  await (await launch()).secret("big").write(text);
  const set = device.keychain.set.bind(device.keychain);
  device.keychain.set = (key, value) => (key === "big" ? JSON.parse("killed") : set(key, value));
  await expect((await launch()).secret("big").write("other")).rejects.toThrow();
  expect(await (await launch()).secret("big").read()).toBe(text);
});

test("a secure store that throws leads to Sign in, with a clear message there", async () => {
  const holder = await newHolder();
  await launchAs(holder);
  device.keychainBroken = true;
  const app = await launch();
  expect(app.signedIn()).toBe(false);
  await expect(app.signIn(holder.email, PASSWORD)).rejects.toThrow("secure storage");
});
