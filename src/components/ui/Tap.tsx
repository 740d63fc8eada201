import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { opacity, sizes } from "@/theme";

export type TapProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tap({ style, role = "button", ...rest }: TapProps): ReactNode {
  return (
    <Pressable
      {...rest}
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target, justifyContent: "center" },
  pressed: { opacity: opacity.pressed },
});
