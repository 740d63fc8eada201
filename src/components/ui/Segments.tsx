import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radius, space } from "@/theme";

import { Tap } from "./Tap";
import { Txt } from "./Txt";

type Props<Value extends string> = {
  label: string;
  names: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
};

export function Segments<Value extends string>({
  label,
  names,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {(Object.keys(names) as Value[]).map((each) => (
        <Tap
          key={each}
          role="radio"
          aria-checked={each === value}
          onPress={() => onChange(each)}
          style={[styles.segment, each === value && styles.chosen]}
        >
          <Txt kind="strong" color={each === value ? "paper" : "muted"}>
            {names[each]}
          </Txt>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignSelf: "flex-start",
    maxWidth: "100%",
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: space.xl,
    backgroundColor: colors.faint,
  },
  // The border insets the pill while leaving the whole height to the thumb.
  segment: {
    paddingHorizontal: space.md,
    borderWidth: space.xs,
    borderColor: colors.faint,
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: colors.brand },
});
