import type { ReactNode } from "react";

import { BalanceCard } from "@/components/home/BalanceCard";
import { LatestTransactions } from "@/components/home/LatestTransactions";
import { OpenRequests } from "@/components/home/OpenRequests";
import { VerificationBanner } from "@/components/home/VerificationBanner";
import { Page } from "@/components/ui/Page";
import { usePull } from "@/components/ui/usePull";
import { UnconfirmedBanner } from "@/components/withdrawals/UnconfirmedBanner";
import { masked } from "@/lib/money/money";
import { MoneyContext, useMoney } from "@/lib/money/useMoney";
import { useFlags } from "@/lib/storage/flags";

export default function Home(): ReactNode {
  const money = useMoney();
  const hidden = useFlags((flags) => flags.hideAmounts);
  return (
    <MoneyContext value={hidden ? masked(money) : money}>
      <Page refreshControl={usePull()}>
        <UnconfirmedBanner />
        <VerificationBanner />
        <BalanceCard />
        <OpenRequests />
        <LatestTransactions />
      </Page>
    </MoneyContext>
  );
}
