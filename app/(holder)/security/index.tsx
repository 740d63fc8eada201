import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Screen } from "@/components/shell/Screen";
import { layout } from "@/components/ui/layout";
import { Page } from "@/components/ui/Page";
import { Row } from "@/components/ui/Row";

export default function Security(): ReactNode {
  return (
    <Screen title="Security">
      <Page>
        <View style={layout.bleed}>
          <Row
            icon="key-outline"
            title="Change password"
            detail="Also signs your other devices out"
            onPress={() => router.navigate("/security/password")}
          />
          <Row
            icon="phone-portrait-outline"
            title="Active sessions"
            detail="The devices that are signed in"
            onPress={() => router.navigate("/security/sessions")}
          />
          <Row
            icon="close-circle-outline"
            title="Close account"
            detail="Ask the club to erase your personal data"
            onPress={() => router.navigate("/security/close")}
          />
        </View>
      </Page>
    </Screen>
  );
}
