import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors, radius, space } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Txt } from "./Txt";

type Props = {
  /** Without an icon, it shows a spinner. */
  icon?: IconName;
  title: string;
  text?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
};

/** An empty, loading or failed state. */
export function Message({ icon, title, text, children }: Props): ReactNode {
  return (
    <View style={styles.message}>
      <View style={styles.circle}>
        {icon ? (
          <Icon name={icon} size={28} />
        ) : (
          <ActivityIndicator color={colors.brand} aria-hidden />
        )}
      </View>
      <Txt kind="title" centred>
        {title}
      </Txt>
      {text ? (
        <Txt color="muted" centred>
          {text}
        </Txt>
      ) : null}
      {children ? <View style={[layout.stack, styles.actions]}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: space.sm, padding: space.xl },
  circle: {
    width: 64,
    height: 64,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  actions: { marginTop: space.sm },
});
