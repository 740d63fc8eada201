import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { useMoney } from "@/lib/money/useMoney";
import { signedAmount } from "@/lib/statement/transactions";
import { TYPE_NAMES } from "@/lib/statement/words";
import { clockTime, shortDate } from "@/lib/time/format";
import type { Transaction, TransactionType } from "@/types/ledger";

import type { IconName } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Row } from "../ui/Row";
import { Txt } from "../ui/Txt";

const ICONS: Record<TransactionType, IconName> = {
  credit: "arrow-down",
  bonus: "gift-outline",
  debit: "remove",
  withdrawal: "arrow-up",
  fee: "receipt-outline",
  reversal: "arrow-undo-outline",
};

type Props = {
  row: Transaction;
  /** Under a day's heading, it shows the time and the resulting balance. */
  inStatement?: boolean;
};

export const TransactionRow = memo(function TransactionRow({ row, inStatement }: Props): ReactNode {
  const money = useMoney();
  return (
    <Row
      testID={inStatement ? "statement row" : "transaction row"}
      icon={ICONS[row.type]}
      title={row.description}
      titleLines={2}
      detail={`${TYPE_NAMES[row.type]} · ${(inStatement ? clockTime : shortDate)(row.occurred_at)}`}
      onPress={() => router.navigate(`/transactions/${row.id}`)}
      end={
        <>
          <Txt kind="strong" color={row.direction === "in" ? "gain" : "text"}>
            {money.signed(signedAmount(row))}
          </Txt>
          {inStatement && (
            <Txt kind="small" color="muted">
              {money.format(row.balance_after_minor)}
            </Txt>
          )}
        </>
      }
    />
  );
});

/** A few rows, from edge to edge of a padded page. */
export function TransactionRows({ rows }: { rows: Transaction[] }): ReactNode {
  return (
    <View style={layout.bleed}>
      {rows.map((row) => (
        <TransactionRow key={row.id} row={row} />
      ))}
    </View>
  );
}
