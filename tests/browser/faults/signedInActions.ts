import { newHolder, office, PASSWORD } from "../../support/backend";
import { expect } from "../phone";
import { openSecurityScreen, signInUnverifiedHolder } from "../steps";

const NEW_PASSWORD = "Lighthouse-9";
const NOTIFICATION_TITLE = "Holiday hours";

/** Signs in with 50.00 available, one open withdrawal of 50.00 and one payout destination. */
async function signInFundedHolder(phone) {
  const holder = await newHolder({ balance: 10000 });
  await holder.withdraw(5000);
  await phone.signIn(holder);
  return holder;
}

async function signInWithOneNotification(phone) {
  const holder = await newHolder();
  await office("office_notify", {
    p_account_id: holder.id,
    p_title: NOTIFICATION_TITLE,
    p_body: "No payouts on Monday.",
  });
  await phone.signIn(holder);
  return holder;
}

async function openDestinations(phone) {
  await phone.tab("Profile");
  await phone.tap("Payout destinations");
}

async function openInbox(phone) {
  await phone.tap(/^Notifications/);
}

async function expectNoUnreadMarker(phone) {
  await phone.sees(NOTIFICATION_TITLE);
  await expect(phone.page.getByRole("img", { name: "Unread" })).toHaveCount(0);
}

async function expectNotificationRead(holder) {
  expect(await holder.rows("notifications")).toMatchObject([{ read: true }]);
}

async function expectStepSubmitted(holder, kind) {
  expect(await holder.rows("verification_steps")).toContainEqual(
    expect.objectContaining({ kind, state: "submitted" }),
  );
}

export const ADD_DESTINATION = {
  name: "add a destination",
  urlPattern: "**/save-destination",
  signIn: signInFundedHolder,
  openScreen: openDestinations,
  fillForm: async (phone) => {
    await phone.tap("Add a destination");
    await phone.field("Bank key").fill("zoe@example.com");
  },
  submit: (phone) => phone.tap("Save destination"),
  expectScreenResult: (phone) => phone.sees("z•••@example.com"),
  expectServerResult: async (holder) =>
    expect(await holder.rows("payout_destinations")).toHaveLength(2),
};

export const SUBMIT_SIGNATURE = {
  name: "submit a signature",
  urlPattern: "**/submit-verification",
  signIn: signInUnverifiedHolder,
  openScreen: (phone) => phone.tap("Open verification"),
  fillForm: async (phone) => {
    await phone.part("step signature").click();
    await phone.sign(20);
  },
  submit: (phone) => phone.tap("Confirm"),
  expectScreenResult: (phone) => expect(phone.part("step signature")).toContainText("Submitted"),
  expectServerResult: (holder) => expectStepSubmitted(holder, "signature"),
};

/**
 * Each write that a signed-in holder can make. `urlPattern` matches its request. `openScreen` starts
 * from Home. `fillForm` and `expectResultAfterRestart` are optional.
 */
export const SIGNED_IN_ACTIONS = [
  {
    name: "request a withdrawal",
    urlPattern: "**/create-withdrawal",
    signIn: signInFundedHolder,
    openScreen: (phone) => phone.draft("20"),
    submit: (phone) => phone.tap("Confirm withdrawal"),
    expectScreenResult: (phone) => phone.sees("The club will review it next"),
    expectResultAfterRestart: (phone) => phone.sees("The club will review it next"),
    expectServerResult: async (holder) => expect(await holder.balances()).toEqual([3000, 7000]),
  },
  {
    name: "cancel a withdrawal",
    urlPattern: "**/cancel-withdrawal",
    signIn: signInFundedHolder,
    openScreen: async (phone) => {
      await phone.tab("Withdrawals");
      await phone.part("withdrawal row").click();
    },
    fillForm: (phone) => phone.tap("Cancel request"),
    submit: (phone) => phone.tap("Yes, cancel it"),
    expectScreenResult: (phone) => phone.sees("You cancelled it"),
    expectServerResult: async (holder) => expect(await holder.balances()).toEqual([10000, 0]),
  },
  ADD_DESTINATION,
  {
    name: "delete a destination",
    urlPattern: "**/delete-destination",
    signIn: signInFundedHolder,
    openScreen: openDestinations,
    fillForm: (phone) => phone.tap(/^Delete/),
    submit: (phone) => phone.tap("Yes, delete it"),
    expectScreenResult: (phone) => phone.sees("No destinations yet"),
    expectServerResult: async (holder) =>
      expect(await holder.rows("payout_destinations")).toEqual([]),
  },
  {
    name: "save the profile",
    urlPattern: "**/accounts?*",
    signIn: signInFundedHolder,
    openScreen: (phone) => phone.tab("Profile"),
    fillForm: (phone) => phone.field("Full name").fill("Quinn Xu"),
    submit: (phone) => phone.tap("Save changes"),
    expectScreenResult: (phone) => phone.sees(/^QX$/),
    expectServerResult: async (holder) =>
      expect(await holder.account()).toMatchObject({ full_name: "Quinn Xu" }),
  },
  {
    name: "save a notification preference",
    urlPattern: "**/notification_prefs?*",
    signIn: signInFundedHolder,
    openScreen: (phone) => phone.tab("Profile"),
    submit: (phone) => phone.page.getByRole("switch", { name: "Marketing" }).click(),
    expectScreenResult: (phone) =>
      expect(phone.page.getByRole("switch", { name: "Marketing", disabled: false })).toBeChecked(),
    expectServerResult: async (holder) =>
      expect(await holder.rows("notification_prefs")).toMatchObject([{ marketing: true }]),
  },
  {
    name: "mark a notification as read",
    urlPattern: "**/rest/v1/notifications?*",
    signIn: signInWithOneNotification,
    openScreen: openInbox,
    submit: (phone) => phone.text(NOTIFICATION_TITLE).click(),
    expectScreenResult: expectNoUnreadMarker,
    expectServerResult: expectNotificationRead,
  },
  {
    name: "mark all notifications as read",
    urlPattern: "**/rest/v1/notifications?*",
    signIn: signInWithOneNotification,
    openScreen: openInbox,
    submit: (phone) => phone.tap("Mark all as read"),
    expectScreenResult: expectNoUnreadMarker,
    expectServerResult: expectNotificationRead,
  },
  {
    name: "accept the terms",
    urlPattern: "**/accept-terms",
    signIn: signInUnverifiedHolder,
    openScreen: (phone) => phone.tap("Open verification"),
    fillForm: async (phone) => {
      await phone.part("step terms").click();
      await phone.scroll("terms text", 1e6);
    },
    submit: (phone) => phone.tap("Accept"),
    expectScreenResult: (phone) => expect(phone.part("step terms")).toContainText("Submitted"),
    expectServerResult: (holder) => expectStepSubmitted(holder, "terms"),
  },
  SUBMIT_SIGNATURE,
  {
    name: "end the other sessions",
    urlPattern: "**/end-sessions",
    signIn: signInFundedHolder,
    openScreen: (phone) => openSecurityScreen(phone, /Active sessions/),
    fillForm: (phone) => phone.tap("End all others"),
    submit: (phone) => phone.tap("Yes, end them"),
    expectScreenResult: (phone) => phone.sees("No other device is signed in"),
    expectServerResult: async (holder) =>
      expect(await holder.rows("device_sessions")).toHaveLength(1),
  },
  {
    name: "change the password",
    urlPattern: "**/change-password",
    signIn: signInFundedHolder,
    openScreen: (phone) => openSecurityScreen(phone, /Change password/),
    fillForm: async (phone) => {
      await phone.field("Current password").fill(PASSWORD);
      await phone.field("New password").fill(NEW_PASSWORD);
    },
    submit: (phone) => phone.tap("Change password"),
    expectScreenResult: (phone) => expect(phone.heading("Security")).toBeVisible(),
    expectResultAfterRestart: async (phone) => {
      await openInbox(phone);
      await phone.sees("Password changed");
    },
    expectServerResult: (holder) => expect(holder.otherDevice(NEW_PASSWORD)).resolves.toBeDefined(),
  },
  {
    name: "request account closure",
    urlPattern: "**/request-closure",
    signIn: signInFundedHolder,
    openScreen: (phone) => openSecurityScreen(phone, /Close account/),
    fillForm: (phone) => phone.field("Password").fill(PASSWORD),
    submit: (phone) => phone.tap("Ask to close my account"),
    expectScreenResult: (phone) => phone.sees("Closure requested"),
    expectServerResult: async (holder) =>
      expect(await holder.rows("office_closure_requests")).toHaveLength(1),
  },
];
