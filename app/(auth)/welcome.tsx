import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Wordmark } from "@/components/shell/Wordmark";
import { Button } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { Page } from "@/components/ui/Page";
import { Row } from "@/components/ui/Row";
import { Txt } from "@/components/ui/Txt";
import { space } from "@/theme";

export default function Welcome(): ReactNode {
  return (
    <SafeAreaView edges={["top"]} style={layout.page}>
      <Page>
        <View style={styles.pitch}>
          <Wordmark size={56} />
          <Txt kind="display" color="brand" role="heading">
            {"Your club money,\nalways in sight"}
          </Txt>
          <View style={layout.bleed}>
            <Row
              icon="wallet-outline"
              title="See your balance"
              detail="Your whole statement, even with no signal"
            />
            <Row
              icon="arrow-up"
              title="Withdraw when you like"
              detail="Know the fee before you confirm"
            />
            <Row
              icon="checkmark-done"
              title="Follow every payout"
              detail="From your request to your bank"
            />
          </View>
        </View>
        <Button label="Sign in" onPress={() => router.navigate("/sign-in")} />
        <Button
          label="Create account"
          look="outlined"
          onPress={() => router.navigate("/register")}
        />
      </Page>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, justifyContent: "center", gap: space.md },
});
