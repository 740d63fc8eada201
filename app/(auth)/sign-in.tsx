import { router } from "expo-router";
import type { ReactNode } from "react";

import { REFUSALS } from "@rules/refusals";

import { AuthScreen } from "@/components/auth/AuthScreen";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { useActionForm } from "@/lib/actions/useActionForm";
import { signInForm } from "@/lib/auth/forms";
import { signInOrVerify } from "@/lib/auth/signIn";
import { useSignInState } from "@/lib/auth/signInState";

export default function SignIn(): ReactNode {
  const ended = useSignInState((state) => state.ended);
  const form = useActionForm({
    schema: signInForm,
    initial: { email: "", password: "" },
    action: async ({ email, password }) => {
      if ((await signInOrVerify(email, password)) === "unverified") router.navigate("/code");
    },
  });
  const forgot = (): void =>
    router.navigate({ pathname: "/forgot-password", params: { email: form.getValues("email") } });
  return (
    <AuthScreen title="Sign in">
      {ended && (
        <Banner
          tone="caution"
          title={REFUSALS.session_ended.message}
          text="Sign in again to go on."
        />
      )}
      <Field form={form} name="email" label="E-mail" kind="email" next="password" />
      <Field form={form} name="password" label="Password" kind="password" />
      <Banner text={form.problem} />
      <Button label="Sign in" busy={form.busy} onPress={form.submit} />
      <Button label="Forgot password" look="plain" onPress={forgot} />
    </AuthScreen>
  );
}
