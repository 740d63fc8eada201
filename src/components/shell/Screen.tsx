import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { sizes, space } from "@/theme";

import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { Txt } from "../ui/Txt";
import { StatusStrip } from "./StatusStrip";

/** A screen opened by a link has nothing behind it, so it goes to the start instead. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

type Props = { title: string; action?: ReactNode; noWayBack?: boolean; children: ReactNode };

/** A signed-in screen that lies over the tabs. */
export function Screen({ title, action, noWayBack, children }: Props): ReactNode {
  return (
    <SafeAreaView edges={["top"]} style={layout.page}>
      <View style={[styles.header, noWayBack && styles.flush]}>
        {!noWayBack && <IconButton icon="chevron-back" label="Back" onPress={goBack} />}
        <Txt
          kind="screenTitle"
          color="brand"
          role="heading"
          maxFontSizeMultiplier={1.4}
          style={layout.fill}
        >
          {title}
        </Txt>
        {action}
      </View>
      <StatusStrip />
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    minHeight: sizes.header,
    paddingHorizontal: space.xs,
  },
  flush: { paddingLeft: space.lg },
});
