import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { STACK_OPTIONS } from "@/components/shell/stackOptions";

export const unstable_settings = { anchor: "welcome" };

export default function SignedOutLayout(): ReactNode {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
