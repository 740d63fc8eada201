import type { CSSProperties, ReactNode } from "react";
import { View } from "react-native";

import { colors, sizes, typeStyles } from "@/theme";

import type { DateFieldProps } from "./DateField";
import { FieldFrame, fieldStyles } from "./FieldFrame";

export function DateField({ value, onChange, ...text }: DateFieldProps): ReactNode {
  return (
    <FieldFrame {...text}>
      <View style={[fieldStyles.box, text.error ? fieldStyles.wrong : null]}>
        <input
          type="date"
          max="9999-12-31"
          aria-label={text.label}
          value={value ?? ""}
          onChange={(event) => onChange(event.target.value || null)}
          style={input}
        />
      </View>
    </FieldFrame>
  );
}

const input: CSSProperties = {
  ...typeStyles.input,
  flex: 1,
  minWidth: 0,
  minHeight: sizes.target,
  padding: 0,
  border: 0,
  background: "none",
  color: colors.text,
  fontFamily: "-apple-system, 'Segoe UI', Roboto, sans-serif",
};
