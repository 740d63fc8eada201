import { colors } from "@/theme";

/** Screens draw their own headers, so that they look the same on both phones. */
export const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.paper },
};
