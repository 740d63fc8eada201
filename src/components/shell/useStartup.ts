import { Righteous_400Regular } from "@expo-google-fonts/righteous/400Regular";
import ioniconsFont from "@react-native-vector-icons/ionicons/fonts/Ionicons.ttf";
import { loadAsync } from "expo-font";
import { hide } from "expo-splash-screen";
import { useEffect, useState } from "react";

import { startApp } from "@/lib/startApp";
import { BRAND_FONT } from "@/theme";

// Without this preload, each icon renders blank until its library has loaded the font.
const FONTS = { [BRAND_FONT]: Righteous_400Regular, Ionicons: ioniconsFont };

/** True once the first screen can be drawn, which is when the splash screen goes. */
export function useStartup(): boolean {
  const [outcome, setOutcome] = useState<{ error?: unknown }>();
  useEffect(() => {
    Promise.all([startApp(), Promise.allSettled([loadAsync(FONTS)])]).then(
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
