import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NotHereYet } from "@/components/shell/NotHereYet";
import { Screen } from "@/components/shell/Screen";
import { Page } from "@/components/ui/Page";
import { usePull } from "@/components/ui/usePull";
import { WithdrawalDetail } from "@/components/withdrawals/WithdrawalDetail";
import { useWithdrawal } from "@/lib/withdrawals/useWithdrawals";

export default function OneWithdrawal(): ReactNode {
  const withdrawal = useWithdrawal("id", useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title="Withdrawal">
      <Page refreshControl={usePull()}>
        {withdrawal && <WithdrawalDetail key={withdrawal.id} withdrawal={withdrawal} />}
        {withdrawal === null && <NotHereYet thing="withdrawal" />}
      </Page>
    </Screen>
  );
}
