import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { type Color, space, typeStyles } from "@/theme";

import { Txt } from "./Txt";

/** The width of a bold digit, in ems. */
const DIGIT = 0.62;

/** The largest size, up to the holder's own text size, at which every character fits on one line. */
export function useFigureSize(length: number, marginsAround: number): number {
  const { width, fontScale } = useWindowDimensions();
  const fitting = (width - marginsAround) / (length * DIGIT);
  return Math.max(
    typeStyles.small.fontSize,
    Math.min(typeStyles.figure.fontSize * fontScale, fitting),
  );
}

/** A card's main amount. */
export function Figure({ text, color = "brand" }: { text: string; color?: Color }): ReactNode {
  const fontSize = useFigureSize(text.length, 4 * space.lg);
  return (
    <Txt kind="figure" color={color} allowFontScaling={false} style={{ fontSize }} testID="figure">
      {text}
    </Txt>
  );
}
