import type { ReactNode } from "react";

import { signOut } from "@/lib/auth/signOut";

import { ConfirmSheet } from "../ui/ConfirmSheet";

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <ConfirmSheet
      title="Sign out of this device?"
      text="Your statement is removed from this phone. Your other devices stay signed in."
      confirmLabel="Yes, sign out"
      keepLabel="Stay signed in"
      worksOffline
      action={signOut}
      onClose={onClose}
    />
  );
}
