import { router, usePathname } from "expo-router";
import { useEffect } from "react";

import { offerPush } from "../push/usePushPermission";
import { type Flags, useFlags } from "../storage/flags";
import { retireRequestId } from "./requestWithdrawal";
import { useWithdrawal } from "./useWithdrawals";

/** `checking` lasts until a sync that began after the call has come back without the request. */
export function useUnconfirmed():
  (NonNullable<Flags["unconfirmed"]> & { checking: boolean }) | null {
  const unconfirmed = useFlags((flags) => flags.unconfirmed);
  const checking = useFlags((flags) => (flags.lastUpdated ?? 0) < (flags.unconfirmed?.since ?? 0));
  return unconfirmed && { ...unconfirmed, checking };
}

/** Leaves the form for the request that it made. */
export function openMadeRequest(requestId: string, withdrawalId: string): void {
  void retireRequestId(requestId);
  if (router.canDismiss()) router.dismissAll();
  else router.replace("/withdrawals");
  router.push(`/withdrawals/${withdrawalId}`);
  void offerPush();
}

/** Opens a request whose answer was lost, once a sync finds it. Confirm watches for its own. */
export function useLateConfirmation(): void {
  const requestId = useFlags((flags) => flags.requestId);
  const foundId = useWithdrawal("request_id", requestId)?.id;
  const confirming = usePathname() === "/withdrawals/confirm";

  useEffect(() => {
    if (!foundId || confirming) return;
    if (useFlags.getState().unconfirmed) openMadeRequest(requestId, foundId);
    else void retireRequestId(requestId);
  }, [requestId, foundId, confirming]);
}
