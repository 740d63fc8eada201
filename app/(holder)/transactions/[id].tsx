import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NotHereYet } from "@/components/shell/NotHereYet";
import { Screen } from "@/components/shell/Screen";
import { TransactionDetail } from "@/components/statement/TransactionDetail";
import { Page } from "@/components/ui/Page";
import { usePull } from "@/components/ui/usePull";
import { useTransaction } from "@/lib/statement/useTransactions";

export default function OneTransaction(): ReactNode {
  const found = useTransaction(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title="Transaction">
      <Page refreshControl={usePull()}>
        {found && <TransactionDetail {...found} />}
        {found === null && <NotHereYet thing="transaction" />}
      </Page>
    </Screen>
  );
}
