import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { useSignInState } from "@/lib/auth/signInState";
import { useFlags } from "@/lib/storage/flags";

/** Picks the first screen. Whatever a guard turns away lands here. */
export default function Start(): ReactNode {
  const { signIn, ended } = useSignInState();
  const awaitingCode = useFlags((flags) => flags.awaitedCode !== null);
  if (signIn) return <Redirect href="/home" />;
  return <Redirect withAnchor href={ended ? "/sign-in" : awaitingCode ? "/code" : "/welcome"} />;
}
