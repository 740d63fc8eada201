import { router } from "expo-router";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useOverview } from "@/lib/cache/useOverview";
import { useUnreadCount } from "@/lib/inbox/useInbox";
import { monogram } from "@/lib/profile/words";
import { colors, radius, sizes, space } from "@/theme";

import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { Tap } from "../ui/Tap";
import { Txt } from "../ui/Txt";
import { StatusStrip } from "./StatusStrip";
import { Wordmark } from "./Wordmark";

export const TABS = [
  { name: "home/index", label: "Home", icon: "home" },
  { name: "statement/index", label: "Statement", icon: "document-text" },
  { name: "withdrawals/index", label: "Withdrawals", icon: "arrow-up-circle" },
  { name: "profile/index", label: "Profile", icon: "person" },
] as const;

function Masthead(): ReactNode {
  const { full_name } = useOverview().holder.account;
  const unread = useUnreadCount();
  return (
    <View style={[layout.inline, styles.masthead]}>
      <View style={layout.fill}>
        <Wordmark />
      </View>
      <IconButton
        icon="notifications-outline"
        label={unread > 0 ? `Notifications, ${unread} unread` : "Notifications"}
        count={unread}
        onPress={() => router.navigate("/notifications")}
      />
      <Tap
        aria-label={`${monogram(full_name)}, your profile`}
        onPress={() => router.navigate("/profile")}
        style={styles.avatar}
      >
        <Txt kind="strong" color="brand" centred allowFontScaling={false}>
          {monogram(full_name)}
        </Txt>
      </Tap>
    </View>
  );
}

/** The wordmark, with the four tabs under it. */
export function TabHeader({ state, navigateToTab, insets }: BottomTabBarProps): ReactNode {
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors.paper }}>
      <Masthead />
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, label, icon }) => {
          const route = state.routes.find((each) => each.name === name);
          const active = route === state.routes[state.index];
          const color = active ? "brand" : "idle";
          return (
            <Tap
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={active}
              onPress={() => route && navigateToTab(route.key)}
              style={styles.tab}
            >
              <Icon name={active ? icon : `${icon}-outline`} color={colors[color]} />
              <Txt kind={active ? "label" : "small"} color={color} maxFontSizeMultiplier={1.1}>
                {label}
              </Txt>
              <View style={[styles.underline, active && styles.lit]} />
            </Tap>
          );
        })}
      </View>
      <StatusStrip />
    </View>
  );
}

const styles = StyleSheet.create({
  masthead: { height: sizes.header, paddingHorizontal: space.lg },
  avatar: { borderWidth: 1, borderColor: colors.tintLine, borderRadius: radius.pill },
  tabs: { flexDirection: "row", borderBottomWidth: 1, borderBottomColor: colors.line },
  tab: { flex: 1, alignItems: "center", gap: space.hair, paddingTop: space.xs },
  underline: {
    width: sizes.icon,
    height: radius.bar,
    marginTop: space.hair,
    borderRadius: radius.bar,
  },
  lit: { backgroundColor: colors.brand },
});
