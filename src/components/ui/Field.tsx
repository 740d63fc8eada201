import { type ReactNode, useState } from "react";
import { type FieldPathByValue, type FieldValues, useController } from "react-hook-form";
import { type TextInputProps, View } from "react-native";

import type { ActionForm } from "@/lib/actions/useActionForm";

import { FieldFrame, fieldStyles } from "./FieldFrame";
import { IconButton } from "./IconButton";
import { TextBox } from "./TextBox";

/** The keypad and autofill for each kind of text. */
const KINDS = {
  plain: {},
  name: { autoComplete: "name", autoCapitalize: "words" },
  email: { autoComplete: "email", inputMode: "email" },
  phone: { autoComplete: "tel", inputMode: "tel" },
  code: { autoComplete: "one-time-code", inputMode: "numeric" },
  password: { autoComplete: "current-password" },
  newPassword: { autoComplete: "new-password" },
} as const satisfies Record<string, TextInputProps>;
export type FieldKind = keyof typeof KINDS;

const PASSWORD_HINT = "8–64 characters, with a letter and a digit";

type Props<Typed extends FieldValues, Clean> = {
  form: ActionForm<Typed, Clean>;
  name: FieldPathByValue<Typed, string>;
  label: string;
  kind: FieldKind;
  hint?: string;
  /** The field that the return key moves to. Without one, it submits. */
  next?: FieldPathByValue<Typed, string>;
};

/** A text field of a form. */
export function Field<Typed extends FieldValues, Clean>({
  form,
  name,
  label,
  kind,
  hint,
  next,
}: Props<Typed, Clean>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [shown, setShown] = useState(false);
  const secret = kind === "password" || kind === "newPassword";
  return (
    <FieldFrame
      label={label}
      hint={error ? undefined : (hint ?? (kind === "newPassword" ? PASSWORD_HINT : undefined))}
      error={error?.message}
    >
      <TextBox
        {...KINDS[kind]}
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        wrong={error !== undefined}
        secureTextEntry={secret && !shown}
        enterKeyHint={next ? "next" : "done"}
        submitBehavior={next ? "submit" : "blurAndSubmit"}
        onSubmitEditing={() => (next ? form.setFocus(next) : form.submit())}
        after={
          secret && (
            <View style={fieldStyles.corner}>
              <IconButton
                icon={shown ? "eye-off-outline" : "eye-outline"}
                label={`${shown ? "Hide" : "Show"} ${label.toLowerCase()}`}
                onPress={() => setShown(!shown)}
              />
            </View>
          )
        }
      />
    </FieldFrame>
  );
}
