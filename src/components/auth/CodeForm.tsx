import { type ReactNode, useState } from "react";

import { showToast } from "@/lib/actions/toast";
import { useAction } from "@/lib/actions/useAction";
import { useActionForm } from "@/lib/actions/useActionForm";
import { type AwaitedCode, MAX_WRONG_CODES, sendCode } from "@/lib/auth/awaitedCode";
import { codeForm } from "@/lib/auth/forms";
import { redeemCode } from "@/lib/auth/redeemCode";
import { typedPassword } from "@/lib/auth/typedPassword";
import { openClient } from "@/lib/backend/client";
import { useClock } from "@/lib/time/useClock";

import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Field } from "../ui/Field";
import { Txt } from "../ui/Txt";

export function CodeForm({ awaited }: { awaited: AwaitedCode }): ReactNode {
  const resetting = awaited.purpose === "recovery";
  const [client] = useState(() => openClient());
  const [knownPassword] = useState(resetting ? null : typedPassword.current);
  const form = useActionForm({
    schema: codeForm,
    initial: { code: "", password: knownPassword ?? "" },
    blame: { otp_expired: "code", weak_password: "password" },
    action: (typed) => redeemCode(client, awaited, typed),
  });
  const resend = useAction(async () => {
    await sendCode(awaited);
    form.reset({ ...form.getValues(), code: "" });
    showToast("A new code is on its way");
  });
  const wait = useClock((now) => Math.max(0, Math.ceil((awaited.resendAt - now) / 1_000)));
  const locked = awaited.wrongTries >= MAX_WRONG_CODES;

  return (
    <>
      <Txt kind="lead" color="muted">
        {resetting
          ? "If it has an account, we sent a 6-digit code to "
          : "We sent a 6-digit code to "}
        <Txt kind="title">{awaited.email}</Txt>. It works for 10 minutes.
      </Txt>
      {locked ? (
        <Banner
          icon="lock-closed-outline"
          text="Too many wrong codes. Tap Resend to get a new one."
        />
      ) : (
        <>
          <Field
            form={form}
            name="code"
            label="Code"
            kind="code"
            next={knownPassword ? undefined : "password"}
          />
          {!knownPassword && (
            <Field
              form={form}
              name="password"
              label={resetting ? "New password" : "Password"}
              kind="newPassword"
            />
          )}
          <Banner text={form.problem} />
          <Button
            label={resetting ? "Set new password" : "Verify"}
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      )}
      <Banner text={resend.refusal?.message} />
      <Button
        label={wait > 0 ? `Resend in ${wait} s` : "Resend"}
        look="outlined"
        disabled={wait > 0}
        busy={resend.busy}
        onPress={resend.run}
      />
    </>
  );
}
