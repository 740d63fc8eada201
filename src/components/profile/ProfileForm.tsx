import { type ReactNode, useEffect } from "react";
import { useController, useFormState } from "react-hook-form";

import { showToast } from "@/lib/actions/toast";
import { useActionForm } from "@/lib/actions/useActionForm";
import { useOverview } from "@/lib/cache/useOverview";
import { profileForm, saveProfile, typedProfile } from "@/lib/profile/saveProfile";
import { space } from "@/theme";

import { Banner } from "../ui/Banner";
import { Card } from "../ui/Card";
import { DateField } from "../ui/DateField";
import { Field } from "../ui/Field";
import { Line } from "../ui/Line";
import { ServerButton } from "../ui/ServerButton";
import { Txt } from "../ui/Txt";

export function ProfileForm(): ReactNode {
  const { holder, club } = useOverview();
  const { email, full_name, phone, birth_date } = holder.account;
  const form = useActionForm({
    schema: profileForm(club.country),
    initial: typedProfile(holder.account),
    action: async (profile, { reset }) => {
      await saveProfile(profile);
      reset(typedProfile(profile));
      showToast("Profile saved");
    },
  });
  const { control, reset } = form;
  const { isDirty } = useFormState({ control });
  const birth = useController({ control, name: "birth_date" });

  // Takes in a change made on another phone, without losing what is being typed on this one.
  useEffect(
    () => reset(typedProfile({ full_name, phone, birth_date }), { keepDirtyValues: true }),
    [reset, full_name, phone, birth_date],
  );

  return (
    <Card style={{ gap: space.md }}>
      <Txt kind="title" role="heading">
        Your details
      </Txt>
      <Line label="E-mail" value={email} />
      <Field form={form} name="full_name" label="Full name" kind="name" next="phone" />
      <Field form={form} name="phone" label="Phone" kind="phone" />
      <DateField
        label="Birth date"
        value={birth.field.value}
        onChange={birth.field.onChange}
        error={birth.fieldState.error?.message}
      />
      <Banner text={form.problem} />
      {isDirty && <ServerButton label="Save changes" busy={form.busy} onPress={form.submit} />}
    </Card>
  );
}
