import { StyleSheet } from "react-native";

import { colors, opacity, space } from "@/theme";

/** The few arrangements that most screens are made of. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, backgroundColor: colors.paper },
  padded: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.md },
  /** Lets rows run to the edges of a padded page. */
  bleed: { marginHorizontal: -space.lg },
  stack: { gap: space.sm },
  inline: { flexDirection: "row", alignItems: "center", gap: space.sm },
  wrapped: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  /** Two things at either end, on two lines when they do not fit on one. */
  spread: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
  },
  shrink: { flexShrink: 1 },
  dimmed: { opacity: opacity.disabled },
});
