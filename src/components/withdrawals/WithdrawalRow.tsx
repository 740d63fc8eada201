import { router } from "expo-router";
import type { ReactNode } from "react";

import { useMoney } from "@/lib/money/useMoney";
import { shortDate } from "@/lib/time/format";
import type { Withdrawal } from "@/types/withdrawal";

import { Row } from "../ui/Row";
import { StatusChip } from "./StatusChip";

export function WithdrawalRow({ withdrawal }: { withdrawal: Withdrawal }): ReactNode {
  return (
    <Row
      testID="withdrawal row"
      icon="arrow-up"
      title={useMoney().format(withdrawal.amount_minor)}
      detail={`${shortDate(withdrawal.created_at)} · ${withdrawal.reference}`}
      end={<StatusChip withdrawal={withdrawal} />}
      onPress={() => router.navigate(`/withdrawals/${withdrawal.id}`)}
    />
  );
}
