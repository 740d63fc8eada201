import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { PushHandlers, PushPermission } from "@/types/push";

export async function readPushPermission(): Promise<PushPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return "granted";
  return canAskAgain ? "askable" : "denied";
}

export async function askPushPermission(): Promise<void> {
  await prepareChannel();
  await Notifications.requestPermissionsAsync();
}

/** Android shows neither the permission prompt nor a push until a channel exists. */
async function prepareChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync("default", {
    name: "Account alerts",
    // eslint-disable-next-line import/namespace -- the rule misses this re-exported enum
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** The phone's own APNs or FCM token. Null in a build with no push credentials. */
export async function readPushToken(): Promise<string | null> {
  try {
    await prepareChannel();
    return String((await Notifications.getDevicePushTokenAsync()).data);
  } catch {
    return null;
  }
}

export function clearDeliveredPushes(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}

function targetOf({ content, trigger }: Notifications.NotificationRequest): string {
  // A push sent straight through APNs has its own fields in the trigger's payload.
  const payload = trigger && "payload" in trigger ? trigger.payload : undefined;
  return String(content.data?.targetRef ?? payload?.targetRef ?? "");
}

/** Also reports the tap that started the app. Returns the way to stop listening. */
export function listenForPushes({ onTap, onArrival, onToken }: PushHandlers): () => void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  function tapped(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    // Left in place, it would open the same screen at the next plain start.
    Notifications.clearLastNotificationResponse();
    onTap(targetOf(response.notification.request));
  }
  tapped(Notifications.getLastNotificationResponse());

  const subscriptions = [
    Notifications.addNotificationResponseReceivedListener(tapped),
    Notifications.addNotificationReceivedListener(onArrival),
    Notifications.addPushTokenListener(({ data }) => onToken(String(data))),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
