import type { ReactNode } from "react";

import { Screen } from "@/components/shell/Screen";
import { Banner } from "@/components/ui/Banner";
import { Field } from "@/components/ui/Field";
import { Page } from "@/components/ui/Page";
import { ServerButton } from "@/components/ui/ServerButton";
import { Txt } from "@/components/ui/Txt";
import { useActionForm } from "@/lib/actions/useActionForm";
import { passwordForm } from "@/lib/auth/forms";
import { useOverview } from "@/lib/cache/useOverview";
import { requestClosure } from "@/lib/security/requestClosure";
import { fullDate } from "@/lib/time/format";

export default function CloseAccount(): ReactNode {
  const askedAt = useOverview().holder.account.closure_requested_at;
  const form = useActionForm({
    schema: passwordForm,
    initial: { password: "" },
    blame: { wrong_password: "password" },
    action: requestClosure,
  });
  return (
    <Screen title="Close account">
      <Page
        footer={
          !askedAt && (
            <ServerButton
              label="Ask to close my account"
              look="danger"
              busy={form.busy}
              onPress={form.submit}
            />
          )
        }
      >
        <Txt kind="lead">
          The club first pays out what is left in your balance. It then erases your personal data
          and your sign-in, and keeps only the record of payments.
        </Txt>
        <Txt color="muted">
          Export your statement first if you will need it. A closed account cannot be opened again.
        </Txt>
        {askedAt ? (
          <Banner
            tone="info"
            icon="time-outline"
            title="Closure requested"
            text={`You asked on ${fullDate(askedAt)}. Contact the club if you change your mind.`}
          />
        ) : (
          <Field form={form} name="password" label="Password" kind="password" />
        )}
        <Banner text={form.problem} />
      </Page>
    </Screen>
  );
}
