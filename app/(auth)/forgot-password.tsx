import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { AuthScreen } from "@/components/auth/AuthScreen";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Txt } from "@/components/ui/Txt";
import { useActionForm } from "@/lib/actions/useActionForm";
import { requestCode } from "@/lib/auth/awaitedCode";
import { emailForm } from "@/lib/auth/forms";

export default function ForgotPassword(): ReactNode {
  const form = useActionForm({
    schema: emailForm,
    initial: { email: String(useLocalSearchParams().email ?? "") },
    action: ({ email }) => requestCode("recovery", email),
    onDone: () => router.navigate("/code"),
  });
  return (
    <AuthScreen title="Forgot password">
      <Txt kind="lead" color="muted">
        We’ll e-mail you a code to set a new one.
      </Txt>
      <Field form={form} name="email" label="E-mail" kind="email" />
      <Banner text={form.problem} />
      <Button label="Send code" busy={form.busy} onPress={form.submit} />
    </AuthScreen>
  );
}
