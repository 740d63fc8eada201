import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { sizes, space } from "@/theme";

import { goBack } from "../shell/Screen";
import { Wordmark } from "../shell/Wordmark";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { Page } from "../ui/Page";
import { Txt } from "../ui/Txt";

export function AuthScreen({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <SafeAreaView edges={["top"]} style={layout.page}>
      <View style={[layout.inline, styles.header]}>
        <IconButton icon="chevron-back" label="Back" onPress={goBack} />
        <Wordmark />
      </View>
      <Page>
        <Txt kind="display" color="brand" role="heading">
          {title}
        </Txt>
        {children}
      </Page>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  header: { height: sizes.header, paddingHorizontal: space.xs, gap: space.xs },
});
