import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors, radius, sizes, space } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Tap } from "./Tap";
import { Txt } from "./Txt";

const INKS = { filled: "paper", outlined: "brand", danger: "danger", plain: "brand" } as const;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  look?: keyof typeof INKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** A line under the button, usually why it is disabled. */
  hint?: string | null;
};

export function Button({
  label,
  onPress,
  look = "filled",
  icon,
  busy,
  disabled,
  hint,
}: ButtonProps): ReactNode {
  const idle = disabled && !busy;
  const ink = idle ? "muted" : INKS[look];
  return (
    <View style={layout.stack}>
      <Tap
        onPress={() => onPress()}
        disabled={disabled || busy}
        aria-label={label}
        aria-busy={busy}
        accessibilityHint={hint ?? undefined}
        style={[styles.button, styles[look], idle && look !== "plain" && styles.idle]}
      >
        {busy ? (
          <ActivityIndicator color={colors[ink]} aria-hidden />
        ) : (
          icon && <Icon name={icon} size={18} color={colors[ink]} />
        )}
        <Txt kind="strong" color={ink} centred style={layout.shrink}>
          {label}
        </Txt>
      </Tap>
      {hint ? (
        <Txt kind="small" color="muted" centred>
          {hint}
        </Txt>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: sizes.control,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  filled: { backgroundColor: colors.brand, borderColor: colors.brand },
  outlined: { backgroundColor: colors.paper, borderColor: colors.tintLine },
  danger: { backgroundColor: colors.paper, borderColor: colors.danger },
  idle: { backgroundColor: colors.line, borderColor: colors.line },
  plain: { borderWidth: 0, padding: 0, minHeight: sizes.target },
});
