import { type ReactNode, useState } from "react";
import { type ScrollViewProps, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, space } from "@/theme";

import { layout } from "./layout";

type Props = Pick<ScrollViewProps, "children" | "refreshControl"> & {
  /** The main button, kept in view above the keyboard. */
  footer?: ReactNode;
};

/** A screen's scrolling body, clear of the keyboard and the home bar. */
export function Page({ footer, ...scrolling }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        {...scrolling}
        bottomOffset={footerHeight + 2 * space.xl}
        keyboardShouldPersistTaps="handled"
        // Lets a hardware keyboard scroll a page that has no focusable child.
        tabIndex={0}
        style={layout.fill}
        contentContainerStyle={[
          layout.padded,
          styles.content,
          !footer && { paddingBottom: bottom + space.lg },
        ]}
      />
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={[styles.footer, { paddingBottom: bottom }]}
        >
          <View
            style={layout.padded}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  footer: { backgroundColor: colors.paper },
});
