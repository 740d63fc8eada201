import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";

import { KEY_TYPES, type KeyType } from "@rules/vocabulary";

import { KEY_NAMES } from "@/lib/destinations/keys";
import type { DestinationForm } from "@/lib/destinations/useDestinationForm";

import { Banner } from "../ui/Banner";
import { ChoiceChip } from "../ui/Chip";
import { Field, type FieldKind } from "../ui/Field";
import { FieldFrame } from "../ui/FieldFrame";
import { layout } from "../ui/layout";
import { ServerButton } from "../ui/ServerButton";

const KEYPADS: Record<KeyType, FieldKind> = {
  email: "email",
  phone: "phone",
  tax_id: "plain",
  random: "plain",
};

export function DestinationFields({ form }: { form: DestinationForm }): ReactNode {
  const { value: keyType, onChange } = useController({
    control: form.control,
    name: "keyType",
  }).field;
  return (
    <>
      <Field form={form} name="holderName" label="Holder name" kind="name" next="keyValue" />
      <FieldFrame label="Bank key type">
        <View role="radiogroup" aria-label="Bank key type" style={layout.wrapped}>
          {KEY_TYPES.map((type) => (
            <ChoiceChip
              key={type}
              role="radio"
              label={KEY_NAMES[type]}
              chosen={type === keyType}
              onPress={() => onChange(type)}
            />
          ))}
        </View>
      </FieldFrame>
      <Field
        form={form}
        name="keyValue"
        label="Bank key"
        kind={KEYPADS[keyType]}
        hint="As it is registered with your bank"
      />
      <Banner text={form.problem} />
      <ServerButton label="Save destination" busy={form.busy} onPress={form.submit} />
    </>
  );
}
