import { Redirect, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect } from "react";

import { keepTarget } from "@/lib/inbox/targets";

/** `purser://open?target=…` does what a tap on a push does, and waits for a sign-in if need be. */
export default function OpenLink(): ReactNode {
  const { target } = useLocalSearchParams();
  useEffect(() => keepTarget(String(target)), [target]);
  return <Redirect href="/" />;
}
