import { useQuery } from "@tanstack/react-query";
import { modelName, osName } from "expo-device";
import { Platform } from "react-native";

import { useBlocker } from "../actions/useBlocker";
import { actThrough } from "../backend/act";
import { toFailure } from "../backend/failure";
import { refreshFact } from "../cache/useFetchedFact";
import { usePushToken } from "../push/usePushes";
import { activeSessions } from "./sessions";

/** Names this sign-in in the holder's list, and hands over its push token whenever that changes. */
export function useDeviceRegistration(): void {
  const token = usePushToken();
  useQuery({
    queryKey: ["device", token],
    enabled: !useBlocker(),
    retry: (_, error) => toFailure(error).worthRetrying,
    queryFn: async () => {
      const deviceName = modelName ?? `${osName ?? "Unknown"} device`;
      await actThrough("register-device", { deviceName, platform: Platform.OS, token });
      await refreshFact(activeSessions);
      return null;
    },
  });
}
