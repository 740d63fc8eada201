import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radius, space } from "@/theme";

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const percent = Math.floor(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.tintLine,
    overflow: "hidden",
  },
  done: { height: "100%", backgroundColor: colors.brand },
});
