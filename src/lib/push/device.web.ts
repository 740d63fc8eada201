import type { PushHandlers, PushPermission } from "@/types/push";

// A browser has a permission but receives no pushes. Its inbox carries every notice.

export async function readPushPermission(): Promise<PushPermission> {
  return Notification.permission === "default" ? "askable" : Notification.permission;
}

export async function askPushPermission(): Promise<void> {
  await Notification.requestPermission();
}

export async function readPushToken(): Promise<string | null> {
  return null;
}

export async function clearDeliveredPushes(): Promise<void> {}

export function listenForPushes(_handlers: PushHandlers): () => void {
  return () => {};
}
