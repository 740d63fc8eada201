import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useOverview } from "@/lib/cache/useOverview";
import { openLink } from "@/lib/device/openLink";
import { contactLink } from "@/lib/profile/contactLink";

import { layout } from "../ui/layout";
import { Row } from "../ui/Row";

export function ProfileLinks(): ReactNode {
  const { club, holder } = useOverview();
  const { support_contact, privacy_url } = club;
  const support = contactLink(support_contact);
  return (
    <View style={layout.bleed}>
      <Row
        icon="lock-closed-outline"
        title="Security"
        onPress={() => router.navigate("/security")}
      />
      <Row
        icon="notifications-outline"
        title="Notifications"
        onPress={() => router.navigate("/notifications")}
      />
      <Row
        icon="wallet-outline"
        title="Payout destinations"
        onPress={() => router.navigate("/destinations")}
      />
      {holder.account.verification_required && (
        <Row
          icon="shield-checkmark-outline"
          title="Verification"
          onPress={() => router.navigate("/verification")}
        />
      )}
      {support_contact ? (
        <Row
          icon="help-buoy-outline"
          title={`${club.name} support`}
          detail={support_contact}
          onPress={support ? () => openLink(support) : undefined}
        />
      ) : null}
      {privacy_url ? (
        <Row icon="eye-off-outline" title="Privacy" onPress={() => openLink(privacy_url)} />
      ) : null}
    </View>
  );
}
