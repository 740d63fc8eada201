import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radius, sizes, space } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Tap } from "./Tap";
import { Txt } from "./Txt";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  boxed?: boolean;
  disabled?: boolean;
  count?: number;
};

export function IconButton({ icon, label, onPress, boxed, disabled, count }: Props): ReactNode {
  return (
    <Tap
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, boxed && styles.boxed, disabled && layout.dimmed]}
    >
      <Icon name={icon} />
      {count ? (
        <View style={styles.count}>
          <Txt kind="label" color="paper" maxFontSizeMultiplier={1.2}>
            {count > 99 ? "99+" : count}
          </Txt>
        </View>
      ) : null}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center" },
  boxed: {
    width: sizes.control,
    height: sizes.control,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
  },
  count: {
    position: "absolute",
    top: space.xs,
    right: space.hair,
    minWidth: space.lg,
    paddingHorizontal: space.xs,
    alignItems: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
});
