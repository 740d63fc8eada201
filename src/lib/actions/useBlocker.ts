import { REFUSALS } from "@rules/refusals";

import { useOverview } from "../cache/useOverview";
import { useOffline } from "../sync/syncStatus";

/** Why nothing can be changed just now, or null. */
export function useBlocker(): string | null {
  const offline = useOffline();
  if (useOverview().holder.account.state === "suspended") return REFUSALS.suspended.message;
  return offline ? "Not available offline" : null;
}
