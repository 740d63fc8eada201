import { useEffect } from "react";
import { create } from "zustand";

import { useOverview } from "../cache/useOverview";
import { keepTarget } from "../inbox/targets";
import { mustVerify } from "./status";

const useJustRegistered = create<boolean>(() => false);

export const noteRegistration = (): void => useJustRegistered.setState(true);

/** Leads a holder who has just registered on to Verification, where the club requires it. */
export function useFirstVerification(): void {
  const justRegistered = useJustRegistered();
  const required = mustVerify(useOverview().holder.account);
  useEffect(() => {
    if (!justRegistered) return;
    useJustRegistered.setState(false);
    if (required) keepTarget("verification");
  }, [justRegistered, required]);
}
