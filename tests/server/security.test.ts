import { invoke, newHolder, PASSWORD } from "../support/backend";

const titles = async (holder) =>
  (await holder.rows("notifications", "revision")).map((notice) => notice.title);
const sessionOf = async (client) =>
  (await client.from("active_sessions").select().eq("current", true).single()).data;
const register = (client, deviceName, token) =>
  invoke(client, "register-device", { deviceName, platform: "ios", token });

describe("sign-ins", () => {
  test("each is listed at once, and each new device after the first raises one notice", async () => {
    const holder = await newHolder();
    await register(holder.client, "iPhone 17");
    const other = await holder.otherDevice();
    expect(await sessionOf(other)).toMatchObject({ device_name: "Unknown device", ip_city: null });
    expect(await titles(holder)).toEqual([]);
    await register(other, "iPad");
    await register(other, "iPad", "a-later-token");
    expect(await titles(holder)).toEqual(["New device signed in"]);
  });

  test("an ended one loses its access, its refresh token and its push token", async () => {
    const holder = await newHolder();
    const other = await holder.otherDevice();
    await register(other, "iPad", `token-${holder.id}`);
    await holder.call("end-sessions", { sessionId: (await sessionOf(other)).id });
    expect((await other.rpc("sync")).status).toBe(401);
    expect((await other.auth.refreshSession()).error).not.toBeNull();
    expect(await holder.rows("device_tokens")).toEqual([]);
  });

  test("ending all others keeps the caller's, and no one ends another holder's", async () => {
    const [holder, stranger] = [await newHolder(), await newHolder()];
    await holder.otherDevice();
    const own = await sessionOf(holder.client);
    await stranger.call("end-sessions", { sessionId: own.id });
    expect((await holder.call("end-sessions", {})).code).toBe("invalid_request");
    await holder.call("end-sessions", { allOthers: true });
    expect(await holder.rows("device_sessions")).toMatchObject([{ id: own.id }]);
  });
});

describe("the password check", () => {
  test("leaves no sign-in behind", async () => {
    const holder = await newHolder({ balance: 10000 });
    await holder.withdraw(5000);
    expect(await holder.rows("device_sessions")).toHaveLength(1);
  });

  test("answers five wrong guesses, even sent together, and then refuses the right one too", async () => {
    const holder = await newHolder();
    const guess = (password) => holder.call("request-closure", { password });
    const replies = await Promise.all(Array.from({ length: 9 }, (_, i) => guess(`guess-${i}`)));
    expect(
      replies.filter((reply) => reply.code === "wrong_password" && reply.status === 403),
    ).toHaveLength(5);
    expect(await guess(PASSWORD)).toMatchObject({ status: 429, code: "too_many_attempts" });
  });
});

describe("changing the password", () => {
  test("ends the other sign-ins and raises a notice", async () => {
    const holder = await newHolder();
    const other = await holder.otherDevice();
    const reply = await holder.call("change-password", {
      currentPassword: PASSWORD,
      newPassword: "Lighthouse-9",
    });
    expect(reply.status).toBe(200);
    expect((await other.rpc("sync")).status).toBe(401);
    expect((await holder.client.rpc("sync")).status).toBe(200);
    expect(await titles(holder)).toEqual(["Password changed"]);
    await expect(holder.otherDevice()).rejects.toThrow("Invalid login");
    await holder.otherDevice("Lighthouse-9");
  });

  test.each([
    ["not-it-1", "Lighthouse-9", "wrong_password"],
    [PASSWORD, "no-digits-here", "weak_password"],
    [PASSWORD, PASSWORD, "same_password"],
  ])("case %#: is refused", async (currentPassword, newPassword, code) => {
    const holder = await newHolder();
    expect((await holder.call("change-password", { currentPassword, newPassword })).code).toBe(
      code,
    );
  });
});

test("registration is finished once, so a holder cannot change role later", async () => {
  const holder = await newHolder();
  await holder.call("finish-registration", { fullName: "Real Owner", role: "consultant" });
  expect((await holder.call("finish-registration", { fullName: "X", role: "user" })).code).toBe(
    "already_registered",
  );
  expect(await holder.account()).toMatchObject({
    full_name: "Real Owner",
    role: "consultant",
    state: "active",
  });
});
