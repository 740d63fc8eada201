import type { ReactNode } from "react";
import { View } from "react-native";

import { KEY_NAMES, maskKey } from "@/lib/destinations/keys";
import { useMoney } from "@/lib/money/useMoney";
import { useRowsOfWithdrawal } from "@/lib/statement/useTransactions";
import { useFollowing } from "@/lib/sync/useAutoSync";
import { isOpen, stageOf, whereIsTheMoney } from "@/lib/withdrawals/progress";
import type { Withdrawal } from "@/types/withdrawal";

import { TransactionRows } from "../statement/TransactionRow";
import { Banner } from "../ui/Banner";
import { Card } from "../ui/Card";
import { Figure } from "../ui/Figure";
import { layout } from "../ui/layout";
import { CopyLine, Line } from "../ui/Line";
import { Txt } from "../ui/Txt";
import { OverdueBanner } from "./OverdueBanner";
import { StatusChip } from "./StatusChip";
import { Timeline } from "./Timeline";
import { WithdrawalActions } from "./WithdrawalActions";

export function WithdrawalDetail({ withdrawal }: { withdrawal: Withdrawal }): ReactNode {
  const money = useMoney();
  const rows = useRowsOfWithdrawal(withdrawal.id) ?? [];
  const open = isOpen(withdrawal);
  useFollowing(open);
  const { destination, payout_reference, status } = withdrawal;
  const received = open ? "You receive" : stageOf(withdrawal) === "paid" ? "Sent to you" : null;
  return (
    <>
      <Card ground="faint" testID="withdrawal status">
        <View style={layout.spread} aria-live="polite">
          <Txt color="muted">{received ?? "You requested"}</Txt>
          <StatusChip withdrawal={withdrawal} />
        </View>
        <Figure
          text={money.format(received ? withdrawal.net_minor : withdrawal.amount_minor)}
          color={received ? "brand" : "muted"}
        />
        <Txt color="muted">{whereIsTheMoney(withdrawal, money)}</Txt>
      </Card>
      <Banner
        tone={status === "rejected" ? "bad" : "info"}
        title={status === "rejected" ? "The club’s reason" : "Note from the club"}
        text={withdrawal.status_reason}
      />
      {open && <OverdueBanner withdrawal={withdrawal} />}
      <Timeline withdrawal={withdrawal} />
      <Card>
        <Line label="Amount" value={money.format(withdrawal.amount_minor)} />
        <Line label="Fee" value={money.format(withdrawal.fee_minor)} />
        <Line label="To" value={destination.holder_name} />
        <Line label={KEY_NAMES[destination.key_type]} value={maskKey(destination)} />
        <CopyLine label="Reference" value={withdrawal.reference} />
        {payout_reference ? <CopyLine label="Bank reference" value={payout_reference} /> : null}
      </Card>
      <WithdrawalActions withdrawal={withdrawal} />
      {rows.length > 0 && (
        <View>
          <Txt kind="title" role="heading">
            In your statement
          </Txt>
          <TransactionRows rows={rows} />
        </View>
      )}
    </>
  );
}
