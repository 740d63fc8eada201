import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { AuthScreen } from "@/components/auth/AuthScreen";
import { CodeForm } from "@/components/auth/CodeForm";
import { useFlags } from "@/lib/storage/flags";

export default function Code(): ReactNode {
  const awaited = useFlags((flags) => flags.awaitedCode);
  if (!awaited) return <Redirect href="/" />;
  return (
    <AuthScreen title={awaited.purpose === "signup" ? "Verify e-mail" : "Reset password"}>
      <CodeForm awaited={awaited} />
    </AuthScreen>
  );
}
