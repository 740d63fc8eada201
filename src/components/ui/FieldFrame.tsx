import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radius, sizes, space, typeStyles } from "@/theme";

import { Txt } from "./Txt";

export type FieldText = { label: string; hint?: string; error?: string };

/** A control with its label above it, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldText & { children: ReactNode }): ReactNode {
  return (
    <View style={fieldStyles.frame}>
      <Txt kind="strong">{label}</Txt>
      {children}
      {error ? (
        <Txt kind="label" color="danger" role="alert" aria-live="polite">
          {error}
        </Txt>
      ) : null}
      {hint ? (
        <Txt kind="small" color="muted">
          {hint}
        </Txt>
      ) : null}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  frame: { gap: space.xs + space.hair },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: sizes.control,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.paper,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  wrong: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  // The box shows the focus, so the input needs no ring of its own.
  input: {
    ...typeStyles.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    padding: 0,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  /** Pulls an icon button out to the box's edge. */
  corner: { marginRight: -space.md },
});
