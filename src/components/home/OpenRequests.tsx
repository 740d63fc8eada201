import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useMoney } from "@/lib/money/useMoney";
import { useFollowing } from "@/lib/sync/useAutoSync";
import { shortDate } from "@/lib/time/format";
import { useWithdrawals } from "@/lib/withdrawals/useWithdrawals";
import { space } from "@/theme";

import { Card } from "../ui/Card";
import { layout } from "../ui/layout";
import { Txt } from "../ui/Txt";
import { StatusChip } from "../withdrawals/StatusChip";

/** The requests that make up the pending balance, each with its fee so that they add up to it. */
export function OpenRequests(): ReactNode {
  const money = useMoney();
  const open = useWithdrawals("open").rows ?? [];
  useFollowing(open.length > 0);
  return open.map((withdrawal) => (
    <Card
      key={withdrawal.id}
      onPress={() => router.navigate(`/withdrawals/${withdrawal.id}`)}
      style={{ paddingVertical: space.md }}
    >
      <View style={layout.spread}>
        <View style={layout.shrink}>
          <Txt kind="strong">{money.format(withdrawal.net_minor)} on its way</Txt>
          <Txt kind="small" color="muted">
            Requested {shortDate(withdrawal.created_at)} · fee {money.format(withdrawal.fee_minor)}
          </Txt>
        </View>
        <StatusChip withdrawal={withdrawal} />
      </View>
    </Card>
  ));
}
