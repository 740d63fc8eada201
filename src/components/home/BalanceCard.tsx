import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useOverview } from "@/lib/cache/useOverview";
import { useMoney } from "@/lib/money/useMoney";
import { ROLE_NAMES, TIER_NAMES } from "@/lib/profile/words";
import { saveFlags, useFlags } from "@/lib/storage/flags";
import { space } from "@/theme";

import { Card } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { Figure } from "../ui/Figure";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { Line } from "../ui/Line";
import { Tap } from "../ui/Tap";
import { Txt } from "../ui/Txt";
import { WithdrawButton } from "../withdrawals/WithdrawButton";
import { BalanceLine } from "./BalanceLine";

export function BalanceCard(): ReactNode {
  const { wallet, holder, cursor } = useOverview();
  const money = useMoney();
  const hidden = useFlags((flags) => flags.hideAmounts);
  const standing = `${ROLE_NAMES[holder.account.role]} · ${TIER_NAMES[holder.recognition.tier]}`;
  return (
    <Card ground="tint">
      <View style={[layout.spread, styles.top]}>
        <View style={styles.label}>
          <Txt color="muted" style={layout.shrink}>
            Available · {wallet.currency}
          </Txt>
          <IconButton
            icon={hidden ? "eye-off-outline" : "eye-outline"}
            label={hidden ? "Show amounts" : "Hide amounts"}
            onPress={() => saveFlags({ hideAmounts: !hidden })}
          />
        </View>
        <Tap
          aria-label={`Recognition: ${standing}`}
          onPress={() => router.navigate("/recognition")}
          style={layout.shrink}
        >
          <Chip label={standing} icon="chevron-forward" />
        </Tap>
      </View>
      <Figure text={money.format(wallet.available_minor)} />
      <Line label="Pending, being withdrawn" value={money.format(wallet.pending_minor)} />
      {!hidden && cursor.seq > 0 && <BalanceLine />}
      <WithdrawButton label="Withdraw" />
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { marginVertical: -space.sm, columnGap: 0 },
  label: { flexDirection: "row", alignItems: "center", flexShrink: 1 },
});
