import { FakeGateway } from "../../dev/push/fakeGateway";
import { backend, invoke, move, newHolder, office, service } from "../support/backend";

let gateway;
const sentTo = (holder) => gateway.sent.filter((push) => push.accountId === holder.id);
const notify = (holder, title, marketing = false) =>
  office("office_notify", {
    p_account_id: holder.id,
    p_title: title,
    p_body: "Text",
    p_marketing: marketing,
  });

async function holderWithPhone(token = crypto.randomUUID()) {
  const holder = await newHolder({ balance: 10000 });
  await invoke(service, "send-push");
  await holder.call("register-device", { deviceName: "Pixel", platform: "android", token });
  return holder;
}

beforeEach(() => {
  gateway = new FakeGateway(backend);
});

test("a shortcut pushes only its last step, once, and names no amount", async () => {
  const holder = await holderWithPhone();
  const id = await holder.withdraw(5000);
  await move(id, "under_review");
  await move(id, "paid");
  await Promise.all([gateway.deliver(), gateway.deliver()]);
  const [{ reference }] = await holder.rows("withdrawals");
  expect(
    sentTo(holder)
      .map((push) => push.body)
      .sort(),
  ).toEqual([`The club has paid ${reference}.`, `The club is reviewing ${reference}.`]);
});

test("a failed send stays to be retried", async () => {
  const holder = await holderWithPhone();
  await notify(holder, "News");
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  jest.spyOn(gateway, "send").mockRejectedValueOnce(new Error("The vendor is down"));
  expect(await gateway.deliver()).toMatchObject({ sent: 0, failed: 1 });
  expect(await gateway.deliver()).toMatchObject({ sent: 1, failed: 0 });
});

test("preferences govern push and never the inbox, and security always goes", async () => {
  const holder = await holderWithPhone();
  const prefer = (prefs) =>
    holder.client.from("notification_prefs").update(prefs).eq("account_id", holder.id);
  await notify(holder, "Offer 1", true);
  await gateway.deliver();
  await prefer({ marketing: true });
  await notify(holder, "Offer 2", true);
  await gateway.deliver();
  await prefer({ push_enabled: false });
  await notify(holder, "News");
  await holder.call("save-destination", {
    holderName: "Ana",
    keyType: "email",
    keyValue: "b@example.com",
  });
  await gateway.deliver();
  expect(sentTo(holder).map((push) => push.title)).toEqual(["Offer 2", "Payout destination added"]);
  expect((await holder.rows("notifications")).map((row) => row.title)).toEqual(
    expect.arrayContaining(["Offer 1", "Offer 2", "News"]),
  );
});

test("a phone that another holder signed in on gets none of the first one's pushes", async () => {
  const first = await holderWithPhone("one-phone");
  const id = await first.withdraw(5000);
  await holderWithPhone("one-phone");
  await move(id, "under_review");
  await move(id, "paid");
  await gateway.deliver();
  expect(gateway.sent).toEqual([]);
});

test("with no vendor, send-push marks the outbox skipped", async () => {
  await notify(await holderWithPhone(), "News");
  expect(await invoke(service, "send-push")).toEqual({
    status: 200,
    sent: 0,
    skipped: 1,
    failed: 0,
  });
});
