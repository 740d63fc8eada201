import type { ReactNode } from "react";
import { StyleSheet, Switch, View } from "react-native";

import { colors, sizes } from "@/theme";

import { layout } from "./layout";
import { Txt } from "./Txt";

type Props = {
  label: string;
  detail: string;
  value: boolean;
  disabled?: boolean;
  onChange?: (value: boolean) => void;
};

const TRACK = { false: colors.outline, true: colors.brand };
// The web's switch names the colour of its "on" thumb apart.
const THUMB = { thumbColor: colors.paper, activeThumbColor: colors.paper };

export function Toggle({ label, detail, value, disabled, onChange }: Props): ReactNode {
  return (
    <View style={[layout.inline, styles.row]}>
      <View style={layout.fill}>
        <Txt kind="strong">{label}</Txt>
        <Txt kind="small" color="muted">
          {detail}
        </Txt>
      </View>
      <Switch
        {...THUMB}
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={TRACK}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.target } });
