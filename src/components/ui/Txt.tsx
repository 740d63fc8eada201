import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { type Color, colors, type TypeStyle, typeStyles } from "@/theme";

type Props = TextProps & { kind?: TypeStyle; color?: Color; centred?: boolean };

export function Txt({ kind = "body", color = "text", centred, style, ...rest }: Props): ReactNode {
  return <Text {...rest} style={[kinds[kind], inks[color], centred && styles.centred, style]} />;
}

const kinds = StyleSheet.create(typeStyles);
const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
const styles = StyleSheet.create({ centred: { textAlign: "center" } });
