import { Platform } from "react-native";

import {
  askPushPermission,
  listenForPushes,
  readPushPermission,
  readPushToken,
} from "@/lib/push/device";

const native = jest.requireMock("expo-notifications");

test("the tap that started the app is reported once, so a later plain start opens Home", () => {
  native.system.lastTap = {
    notification: { request: { content: {}, trigger: { payload: { targetRef: "sessions" } } } },
  };
  const onTap = jest.fn();
  listenForPushes({ onTap })();
  listenForPushes({ onTap })();
  expect(onTap.mock.calls).toEqual([["sessions"]]);
  expect(native.system.listeners).toEqual({});
});

test("the permission is read in its three states, and Android gets its channel first", async () => {
  expect(await readPushPermission()).toBe("askable");
  await askPushPermission();
  expect(await readPushPermission()).toBe("granted");
  expect(native.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === "android" ? 1 : 0,
  );
  native.system.permission = { granted: false, canAskAgain: false };
  expect(await readPushPermission()).toBe("denied");
});

test("a build with no push credentials has no token, and does not fail", async () => {
  native.getDevicePushTokenAsync.mockRejectedValueOnce(new Error("No credentials"));
  expect([await readPushToken(), await readPushToken()]).toEqual([null, "first-token"]);
});
