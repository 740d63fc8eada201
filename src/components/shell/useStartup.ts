import { Righteous_400Regular } from "@expo-google-fonts/righteous/400Regular";
import { loadAsync } from "expo-font";
import { hide } from "expo-splash-screen";
import { useEffect, useState } from "react";

import { startApp } from "@/lib/startApp";
import { BRAND_FONT } from "@/theme";

/** True once the first screen can be drawn, which is when the splash screen goes. */
export function useStartup(): boolean {
  const [outcome, setOutcome] = useState<{ error?: unknown }>();
  useEffect(() => {
    Promise.all([
      startApp(),
      Promise.allSettled([loadAsync({ [BRAND_FONT]: Righteous_400Regular })]),
    ]).then(
      () => setOutcome({}),
      (error: unknown) => setOutcome({ error }),
    );
  }, []);
  useEffect(() => {
    if (outcome) hide();
  }, [outcome]);
  if (outcome?.error) throw outcome.error;
  return outcome !== undefined;
}
