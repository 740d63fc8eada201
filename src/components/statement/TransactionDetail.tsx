import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useMoney } from "@/lib/money/useMoney";
import { signedAmount } from "@/lib/statement/transactions";
import { DIRECTION_NAMES, TYPE_NAMES } from "@/lib/statement/words";
import { fullDateTime } from "@/lib/time/format";
import type { Transaction } from "@/types/ledger";

import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { Figure } from "../ui/Figure";
import { layout } from "../ui/layout";
import { CopyLine, Line } from "../ui/Line";
import { Txt } from "../ui/Txt";
import { TransactionRows } from "./TransactionRow";

export function TransactionDetail({
  row,
  related,
}: {
  row: Transaction;
  related: Transaction[];
}): ReactNode {
  const money = useMoney();
  return (
    <>
      <Card ground="faint">
        <View style={layout.spread}>
          <Txt color="muted">{DIRECTION_NAMES[row.direction]}</Txt>
          {related.some((other) => other.reverses_id === row.id) && (
            <Chip label="Reversed" tone="neutral" />
          )}
        </View>
        <Figure
          text={money.signed(signedAmount(row))}
          color={row.direction === "in" ? "gain" : "brand"}
        />
        <Txt kind="lead" selectable>
          {row.description}
        </Txt>
      </Card>
      <Card>
        <Line label="Type" value={TYPE_NAMES[row.type]} />
        <Line label="Date" value={fullDateTime(row.occurred_at)} />
        <Line label="Resulting balance" value={money.format(row.balance_after_minor)} />
        <CopyLine label="Reference" value={row.reference} />
      </Card>
      {row.withdrawal_id ? (
        <Button
          label="See the withdrawal"
          look="outlined"
          onPress={() => router.navigate(`/withdrawals/${row.withdrawal_id}`)}
        />
      ) : null}
      {related.length > 0 && (
        <View>
          <Txt kind="title" role="heading">
            Related transactions
          </Txt>
          <TransactionRows rows={related} />
        </View>
      )}
    </>
  );
}
