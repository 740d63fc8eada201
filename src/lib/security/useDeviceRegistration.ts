import { useQuery } from "@tanstack/react-query";

import { useBlocker } from "../actions/useBlocker";
import { toFailure } from "../backend/failure";
import { usePushToken } from "../push/usePushes";
import { registerDevice } from "./registerDevice";

/** Registers the device at sign-in and whenever its push token changes, and retries after a fault. */
export function useDeviceRegistration(): void {
  const token = usePushToken();
  useQuery({
    queryKey: ["device", token],
    enabled: !useBlocker(),
    retry: (_, error) => toFailure(error).worthRetrying,
    queryFn: async () => {
      await registerDevice(token);
      return null;
    },
  });
}
