import { router } from "expo-router";
import type { ReactNode } from "react";
import { useController, useFormState } from "react-hook-form";

import { AuthScreen } from "@/components/auth/AuthScreen";
import { RoleChoice } from "@/components/auth/RoleChoice";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { DiscardPrompt } from "@/components/ui/DiscardPrompt";
import { Field } from "@/components/ui/Field";
import { useActionForm } from "@/lib/actions/useActionForm";
import { registerAccount } from "@/lib/auth/awaitedCode";
import { registerForm } from "@/lib/auth/forms";

export default function Register(): ReactNode {
  const form = useActionForm({
    schema: registerForm,
    initial: { fullName: "", email: "", password: "", confirmation: "", role: "user" },
    blame: {
      user_already_exists: "email",
      email_address_invalid: "email",
      weak_password: "password",
    },
    action: registerAccount,
    onDone: () => router.navigate("/code"),
  });
  const { value: role, onChange: setRole } = useController({
    control: form.control,
    name: "role",
  }).field;
  const { isDirty } = useFormState({ control: form.control });
  return (
    <AuthScreen title="Create account">
      <Field form={form} name="fullName" label="Full name" kind="name" next="email" />
      <Field form={form} name="email" label="E-mail" kind="email" next="password" />
      <Field form={form} name="password" label="Password" kind="newPassword" next="confirmation" />
      <Field
        form={form}
        name="confirmation"
        label="Confirm password"
        kind="newPassword"
        hint="The same one again"
      />
      <RoleChoice value={role} onChange={setRole} />
      <Banner text={form.problem} />
      <Button label="Create account" busy={form.busy} onPress={form.submit} />
      <DiscardPrompt hasUnsavedInput={isDirty && !form.busy} />
    </AuthScreen>
  );
}
