import { type ComponentProps, type ReactNode, useState } from "react";
import { TextInput, View } from "react-native";

import { colors } from "@/theme";

import { fieldStyles } from "./FieldFrame";

export type TextBoxProps = Omit<ComponentProps<typeof TextInput>, "onFocus" | "onBlur"> & {
  label: string;
  wrong?: boolean;
  before?: ReactNode;
  after?: ReactNode;
};

export function TextBox({ label, wrong, before, after, style, ...input }: TextBoxProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[fieldStyles.box, focused && fieldStyles.focused, wrong && fieldStyles.wrong]}>
      {before}
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        placeholderTextColor={colors.muted}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[fieldStyles.input, style]}
      />
      {after}
    </View>
  );
}
