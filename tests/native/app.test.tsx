import { act, fireEvent, renderRouter, screen, waitFor } from "expo-router/testing-library";
import { Platform } from "react-native";

import { appSettings } from "../../dev/backend/instance";
import { backend, move, newHolder, PASSWORD } from "../support/backend";

const { system, getDevicePushTokenAsync, requestPermissionsAsync } =
  jest.requireMock("expo-notifications");
const WAIT_OPTIONS = { timeout: 30_000, interval: 200 };
const sees = (text) => screen.findAllByText(text, {}, WAIT_OPTIONS);
const press = async (role, name) =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }, WAIT_OPTIONS));
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, WAIT_OPTIONS), text);
const tapOn = (targetRef) => ({ notification: { request: { content: { data: { targetRef } } } } });

async function expectRegisteredTokens(holder, expectedTokens) {
  const expectedRows = expectedTokens.map((token) => ({ token, platform: Platform.OS }));
  await waitFor(
    async () => expect(await holder.rows("device_tokens")).toMatchObject(expectedRows),
    WAIT_OPTIONS,
  );
}

test("a holder signs in, reads the statement, withdraws and follows pushes", async () => {
  Object.assign(globalThis, nodeNetwork);
  Object.assign(process.env, appSettings(backend));
  const holder = await newHolder({ balance: 10000 });

  // A token belongs to one session, and the iOS and Android runs share a database.
  getDevicePushTokenAsync.mockResolvedValue({ data: `first-${holder.id}` });
  // The app is started by a tap on a push, while signed out.
  system.lastTap = tapOn("recognition");
  await renderRouter("./app");
  // The app runs on the real clock against the real backend, so its updates come outside `act`.
  jest.useRealTimers();
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await press("button", "Sign in");
  await type("E-mail", holder.email);
  await type("Password", PASSWORD);
  await press("button", "Sign in");
  await sees("Your tier");
  await press("button", "Back");

  await sees("$100.00");
  await press("tab", "Statement");
  await sees("Closing balance");
  await press("button", /Opening commission/);
  await sees("Resulting balance");
  await press("button", "Back");

  await press("tab", "Withdrawals");
  await press("button", "New withdrawal");
  await type("Amount", "50");
  await press("button", "Continue");
  await type("Password", PASSWORD);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  await press("button", "Confirm withdrawal");
  await sees("Cancel request");

  await waitFor(() => expect(requestPermissionsAsync).toHaveBeenCalledTimes(1), WAIT_OPTIONS);
  await expectRegisteredTokens(holder, [`first-${holder.id}`]);
  await act(() => system.listeners.token({ data: `second-${holder.id}` }));
  await expectRegisteredTokens(holder, [`second-${holder.id}`]);

  const [{ id }] = await holder.rows("withdrawals");
  await move(id, "rejected");
  for (let round = 0; round < 2; round++) {
    await press("button", "Back");
    await sees("Finished");
    await act(() => system.listeners.tap(tapOn(`withdrawal:${id}`)));
    await sees("The club’s reason");
  }

  await press("button", "Back");
  await press("tab", "Profile");
  await press("button", "Sign out");
  await press("button", "Yes, sign out");
  await sees("Create account");
  await expectRegisteredTokens(holder, []);
}, 300_000);
