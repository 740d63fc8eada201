import { useEffect, useState } from "react";

const SETTLES_AFTER_MS = 600;

/** Turns true a moment after mounting, once the first screen has had the phone to itself. */
export function useSettled(): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLES_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return settled;
}
