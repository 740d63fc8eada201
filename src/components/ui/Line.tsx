import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { showToast } from "@/lib/actions/toast";
import { type Color, colors, space } from "@/theme";

import { Icon } from "./Icon";
import { layout } from "./layout";
import { Tap } from "./Tap";
import { Txt } from "./Txt";

type Props = {
  label: string;
  value: string;
  /** The result of the lines above it. */
  total?: boolean;
  /** The colour that a chart gives this line. */
  swatch?: Color;
};

/** A label with its value at the other end. */
export function Line({ label, value, total, swatch }: Props): ReactNode {
  return (
    <View accessible style={layout.wrapped} testID={`line ${label}`}>
      {swatch && <View style={[styles.swatch, { backgroundColor: colors[swatch] }]} />}
      <Txt kind={total ? "strong" : "body"} color={total ? "text" : "muted"}>
        {label}
      </Txt>
      <Txt kind={total ? "title" : "strong"} style={styles.value}>
        {value}
      </Txt>
    </View>
  );
}

export function CopyLine({ label, value }: Props): ReactNode {
  async function copy(): Promise<void> {
    showToast((await setStringAsync(value)) ? `${label} copied` : "Couldn’t copy");
  }
  return (
    <Tap
      aria-label={`Copy ${label.toLowerCase()} ${value}`}
      onPress={copy}
      style={[layout.inline, styles.tight]}
    >
      <View style={layout.fill}>
        <Line label={label} value={value} />
      </View>
      <Icon name="copy-outline" size={16} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  value: { marginLeft: "auto", maxWidth: "100%", textAlign: "right" },
  swatch: { width: space.sm, height: space.sm },
  tight: { marginVertical: -space.sm },
});
