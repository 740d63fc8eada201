import type { ReactNode } from "react";

import { useBlocker } from "@/lib/actions/useBlocker";

import { Button, type ButtonProps } from "./Button";

/** A button that changes something on the server. Offline or suspended, it is disabled and says why. */
export function ServerButton(props: ButtonProps): ReactNode {
  const blocker = useBlocker();
  return (
    <Button {...props} disabled={props.disabled || blocker !== null} hint={blocker ?? props.hint} />
  );
}
