import { type ReactNode, useState } from "react";
import { useFormState } from "react-hook-form";

import { goBack, Screen } from "@/components/shell/Screen";
import { Banner } from "@/components/ui/Banner";
import { DiscardPrompt } from "@/components/ui/DiscardPrompt";
import { Field } from "@/components/ui/Field";
import { Page } from "@/components/ui/Page";
import { ServerButton } from "@/components/ui/ServerButton";
import { Txt } from "@/components/ui/Txt";
import { showToast } from "@/lib/actions/toast";
import { useActionForm } from "@/lib/actions/useActionForm";
import { changePasswordForm } from "@/lib/auth/forms";
import { changePassword } from "@/lib/security/changePassword";

export default function ChangePassword(): ReactNode {
  const [unanswered] = useState(() => new Set<string>());
  const form = useActionForm({
    schema: changePasswordForm,
    initial: { currentPassword: "", newPassword: "" },
    blame: {
      wrong_password: "currentPassword",
      weak_password: "newPassword",
      same_password: "newPassword",
    },
    action: async (change, { reset }) => {
      await changePassword(change, unanswered);
      reset();
      showToast("Password changed");
    },
    onDone: goBack,
  });
  const { isDirty } = useFormState({ control: form.control });
  return (
    <Screen title="Change password">
      <Page
        footer={<ServerButton label="Change password" busy={form.busy} onPress={form.submit} />}
      >
        <Field
          form={form}
          name="currentPassword"
          label="Current password"
          kind="password"
          next="newPassword"
        />
        <Field form={form} name="newPassword" label="New password" kind="newPassword" />
        <Banner text={form.problem} />
        <Txt color="muted">Your other devices will be signed out.</Txt>
      </Page>
      <DiscardPrompt hasUnsavedInput={isDirty && !form.busy} />
    </Screen>
  );
}
