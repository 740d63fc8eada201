import type { TextStyle } from "react-native";

export const colors = {
  brand: "#00527a",
  idle: "#2a7aa0",
  soft: "#3ba3d4",
  tint: "#eaf4fb",
  tintLine: "#bcd7e6",
  paper: "#ffffff",
  text: "#111827",
  /** Keeps a contrast of 4.5 on the tint and the greys, not only on white. */
  muted: "#5b6472",
  faint: "#f9fafb",
  grey: "#f3f4f6",
  line: "#e5e7eb",
  /** The edge of a control, at a contrast of 3. */
  outline: "#858d9a",
  gain: "#166534",
  danger: "#b91c1c",
  scrim: "rgba(0, 0, 0, 0.35)",
  clear: "transparent",
} as const;
export type Color = keyof typeof colors;

export const tones = {
  neutral: { ink: "#4b5563", ground: colors.faint, edge: "#d1d5db" },
  info: { ink: colors.brand, ground: colors.tint, edge: colors.tintLine },
  good: { ink: colors.gain, ground: "#f0fdf4", edge: "#a7d7b8" },
  caution: { ink: "#854d0e", ground: "#fefce8", edge: "#e2cd93" },
  bad: { ink: "#991b1b", ground: "#fef2f2", edge: "#f1b8b8" },
} as const;
export type Tone = keyof typeof tones;

export const space = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { bar: 3, inner: 10, card: 12, sheet: 16, pill: 999 } as const;
export const sizes = { target: 44, control: 48, circle: 42, icon: 22, header: 68 } as const;
export const opacity = { pressed: 0.6, disabled: 0.45 } as const;

export const BRAND_FONT = "Righteous";

export const typeStyles = {
  wordmark: { fontFamily: BRAND_FONT, fontSize: 26 },
  display: { fontFamily: BRAND_FONT, fontSize: 28 },
  screenTitle: { fontFamily: BRAND_FONT, fontSize: 21 },
  figure: { fontSize: 34, fontWeight: "700" },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: "700" },
  title: { fontSize: 16, lineHeight: 22, fontWeight: "700" },
  lead: { fontSize: 16, lineHeight: 23 },
  input: { fontSize: 16 },
  strong: { fontSize: 14, lineHeight: 20, fontWeight: "700" },
  body: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: "700" },
  group: { fontSize: 12, lineHeight: 16, fontWeight: "700", textTransform: "uppercase" },
  small: { fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
export type TypeStyle = keyof typeof typeStyles;
