import type { ComponentProps, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { sizes } from "@/theme";

import { layout } from "../ui/layout";
import { Message } from "../ui/Message";
import { Wordmark } from "./Wordmark";

/** For when there is no other screen to show. It needs no provider. */
export function FullScreenMessage(props: ComponentProps<typeof Message>): ReactNode {
  return (
    <ScrollView style={layout.page} contentContainerStyle={styles.centre}>
      <View style={styles.mark}>
        <Wordmark />
      </View>
      <Message {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: "center", paddingVertical: sizes.header },
  mark: { alignItems: "center" },
});
