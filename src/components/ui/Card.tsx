import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { colors, radius, space } from "@/theme";

import { Tap } from "./Tap";

type Props = Pick<ViewProps, "children" | "style" | "testID"> & {
  ground?: "paper" | "faint" | "tint";
  onPress?: () => void;
};

export function Card({ ground = "paper", onPress, style, ...rest }: Props): ReactNode {
  const look = [styles.card, styles[ground], style];
  return onPress ? (
    <Tap {...rest} onPress={onPress} style={look} />
  ) : (
    <View {...rest} style={look} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
  },
  paper: { backgroundColor: colors.paper },
  faint: { backgroundColor: colors.faint },
  tint: { backgroundColor: colors.tint, borderColor: colors.tintLine },
});
