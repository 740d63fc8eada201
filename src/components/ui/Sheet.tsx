import type { ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radius, space } from "@/theme";

import { IconButton } from "./IconButton";
import { layout } from "./layout";
import { Toasts } from "./Toasts";
import { Txt } from "./Txt";

type Props = { title: string; onClose: () => void; children: ReactNode };

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: top + space.xl }]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.sheet}>
          <View style={[layout.inline, styles.head]}>
            <Txt kind="heading" role="heading" style={layout.fill}>
              {title}
            </Txt>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              layout.padded,
              { paddingTop: space.xs, paddingBottom: bottom + space.lg },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      <Toasts />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.paper,
  },
  head: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.sm },
});
