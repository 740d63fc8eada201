import { type ReactNode, useState } from "react";

import { useAction } from "@/lib/actions/useAction";
import { useOverview } from "@/lib/cache/useOverview";
import { shareReceipt } from "@/lib/export/shareReceipt";
import { useMoney } from "@/lib/money/useMoney";
import { cancelWithdrawal } from "@/lib/withdrawals/cancelWithdrawal";
import { isOpen, stageOf } from "@/lib/withdrawals/progress";
import type { Withdrawal } from "@/types/withdrawal";

import { Button } from "../ui/Button";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { ServerButton } from "../ui/ServerButton";
import { WithdrawButton } from "./WithdrawButton";

export function WithdrawalActions({ withdrawal }: { withdrawal: Withdrawal }): ReactNode {
  const overview = useOverview();
  const money = useMoney();
  const [asking, setAsking] = useState(false);
  const receipt = useAction(() => shareReceipt(withdrawal, overview, money));
  const stage = stageOf(withdrawal);
  const again = { amountMinor: withdrawal.amount_minor, destinationId: withdrawal.destination_id };
  return (
    <>
      {stage === "requested" && (
        <ServerButton label="Cancel request" look="danger" onPress={() => setAsking(true)} />
      )}
      {stage === "paid" && (
        <Button
          label="Share receipt"
          icon="share-outline"
          busy={receipt.busy}
          onPress={receipt.run}
        />
      )}
      {!isOpen(withdrawal) && (
        <WithdrawButton label="Request again" look="outlined" start={again} />
      )}
      {asking && stage !== "cancelled" && (
        <ConfirmSheet
          title="Cancel this request?"
          text={`All ${money.format(withdrawal.amount_minor)} goes back to your balance, and you pay no fee.`}
          confirmLabel="Yes, cancel it"
          keepLabel="Keep the request"
          action={() => cancelWithdrawal(withdrawal.id)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
