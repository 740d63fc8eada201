import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, space, type Tone, tones } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Txt } from "./Txt";

type Props = {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  /** Without text there is no banner. */
  text: string | null | undefined;
  /** Plain buttons, under the text. */
  children?: ReactNode;
};

export function Banner({
  tone = "bad",
  icon = "alert-circle-outline",
  title,
  text,
  children,
}: Props): ReactNode {
  if (!text) return null;
  const { ink, ground, edge } = tones[tone];
  return (
    <View
      role={tone === "bad" ? "alert" : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: ground, borderColor: edge }]}
    >
      <Icon name={icon} size={20} color={ink} />
      <View style={layout.fill}>
        {title ? (
          <Txt kind="strong" style={{ color: ink }}>
            {title}
          </Txt>
        ) : null}
        <Txt style={{ color: ink }}>{text}</Txt>
        {children ? <View style={[layout.wrapped, styles.actions]}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.inner,
  },
  actions: { columnGap: space.xl, marginBottom: -space.sm },
});
