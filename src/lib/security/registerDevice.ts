import { modelName, osName } from "expo-device";
import pLimit from "p-limit";
import { Platform } from "react-native";

import { actThrough } from "../backend/act";
import { refreshFact } from "../cache/useFetchedFact";
import { activeSessions } from "./sessions";

// The server keeps the last token that it receives, so a slow request must not be overtaken.
const runSerially = pLimit(1);

/** Sends this device's name and push `token` to the server. A null `token` keeps the stored one. */
export async function registerDevice(token: string | null): Promise<void> {
  const deviceName = modelName ?? `${osName ?? "Unknown"} device`;
  const body = { deviceName, platform: Platform.OS, token };
  await runSerially(() => actThrough("register-device", body));
  await refreshFact(activeSessions);
}
