import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, space, type Tone, tones } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Tap } from "./Tap";
import { Txt } from "./Txt";

type Props = { label: string; tone?: Tone; icon?: IconName };

export function Chip({ label, tone = "info", icon }: Props): ReactNode {
  const { ink, ground, edge } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: ground, borderColor: edge }]}>
      <Txt kind="label" style={[layout.shrink, { color: ink }]}>
        {label}
      </Txt>
      {icon && <Icon name={icon} size={14} color={ink} />}
    </View>
  );
}

type ChoiceProps = {
  label: string;
  role: "radio" | "checkbox";
  chosen: boolean;
  onPress: () => void;
};

export function ChoiceChip({ label, role, chosen, onPress }: ChoiceProps): ReactNode {
  return (
    <Tap role={role} aria-label={label} aria-checked={chosen} onPress={onPress}>
      <Chip
        label={label}
        tone={chosen ? "info" : "neutral"}
        icon={chosen ? "checkmark" : undefined}
      />
    </Tap>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
