import { useEffect, useRef, useState } from "react";

import { type Failure, toFailure } from "../backend/failure";
import { hideToast, showToast } from "./toast";

export type Action<Args extends unknown[]> = {
  run: (...args: Args) => Promise<void>;
  busy: boolean;
  /** Why the last run was refused, for the screen to show in place. */
  refusal: Failure | null;
};

/**
 * Runs one `action` at a time, and calls `onDone` after a success if the component is still mounted.
 * A retryable failure shows the retry toast, which calls `onRetry` or, by default, repeats the call.
 */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onDone?: () => void,
  onRetry?: () => void,
): Action<Args> {
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<Failure | null>(null);
  const running = useRef(false);
  const mounted = useRef(true);
  const offersRetry = useRef(false);

  // Retry repeats what a screen showed, so it leaves with that screen.
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
      if (offersRetry.current) hideToast();
    };
  }, []);

  async function run(...args: Args): Promise<void> {
    if (running.current || !mounted.current) return;
    if (offersRetry.current) hideToast();
    offersRetry.current = false;
    running.current = true;
    setBusy(true);
    setRefusal(null);
    try {
      await action(...args);
      if (mounted.current) onDone?.();
    } catch (error) {
      const failure = toFailure(error);
      if (failure.kind === "ended") return;
      offersRetry.current = failure.worthRetrying;
      if (!mounted.current) showToast(failure.message);
      else if (failure.worthRetrying)
        showToast(failure.message, { retry: onRetry ?? (() => void run(...args)) });
      else setRefusal(failure);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy, refusal };
}
