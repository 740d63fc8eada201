import { newEmail, newHolder, PASSWORD, sql } from "../support/backend";
import { interfere, launch } from "./launch";

let app;
let registration;

beforeEach(async () => {
  app = await launch();
  registration = { email: newEmail(), password: PASSWORD, fullName: "Ana Ribeiro", role: "user" };
});

const getAwaitedCode = () => app.useFlags.getState().awaitedCode;

function updateAwaitedCode(fields) {
  return app.saveFlags({ awaitedCode: { ...getAwaitedCode(), ...fields } });
}

/** Postdates the last e-mail, so that the tests do not depend on the length of Auth's cooldown. */
function extendServerCooldown(email) {
  return sql(
    `update auth.users set confirmation_sent_at = now() + interval '5 minutes',
       recovery_sent_at = now() + interval '5 minutes' where email = $1`,
    email,
  );
}

test("a code request within Auth's cooldown waits for the code already sent", async () => {
  const { email } = await newHolder();
  await extendServerCooldown(email);

  await app.requestCode("recovery", email);

  expect(getAwaitedCode()).toMatchObject({ purpose: "recovery", email });
});

test("an exhausted e-mail quota is an error, because no code was sent", async () => {
  const body = { error_code: "over_email_send_rate_limit", msg: "email rate limit exceeded" };
  interfere(async () => Response.json(body, { status: 429 }));

  await expect(app.registerAccount(registration)).rejects.toThrow("Too many requests");
  expect(getAwaitedCode()).toBeNull();
});

test("registering again within the cooldown does not unlock a locked code", async () => {
  await app.registerAccount(registration);
  await extendServerCooldown(registration.email);
  await updateAwaitedCode({ wrongTries: app.MAX_WRONG_CODES });

  await app.registerAccount(registration);

  expect(getAwaitedCode().wrongTries).toBe(app.MAX_WRONG_CODES);
});

test("a server cooldown after the local one has ended means a newer code, which is unlocked", async () => {
  await app.registerAccount(registration);
  await extendServerCooldown(registration.email);
  await updateAwaitedCode({ wrongTries: app.MAX_WRONG_CODES, resendAt: Date.now() - 1 });

  await app.sendCode(getAwaitedCode());

  expect(getAwaitedCode().wrongTries).toBe(0);
});
