import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useLatestTransactions } from "@/lib/statement/useTransactions";

import { NoRows } from "../statement/NoRows";
import { TransactionRows } from "../statement/TransactionRow";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { Txt } from "../ui/Txt";

export function LatestTransactions(): ReactNode {
  const rows = useLatestTransactions();
  if (!rows) return null;
  if (rows.length === 0) return <NoRows />;
  return (
    <View>
      <View style={layout.spread}>
        <Txt kind="title" role="heading">
          Latest transactions
        </Txt>
        <Button label="See all" look="plain" onPress={() => router.navigate("/statement")} />
      </View>
      <TransactionRows rows={rows} />
    </View>
  );
}
