import { useLocales } from "expo-localization";
import { type ReactNode, useEffect, useMemo } from "react";

import { useAction } from "@/lib/actions/useAction";
import { signOut } from "@/lib/auth/signOut";
import { useConnection } from "@/lib/backend/connection";
import { rereadCache } from "@/lib/cache/queryClient";
import { OverviewContext, useOverviewQuery } from "@/lib/cache/useOverview";
import { moneyFor } from "@/lib/money/money";
import { MoneyContext } from "@/lib/money/useMoney";
import { syncNow } from "@/lib/sync/syncNow";
import { useSyncStatus } from "@/lib/sync/syncStatus";
import { useAutoSync } from "@/lib/sync/useAutoSync";

import { Button } from "../ui/Button";
import { FullScreenMessage } from "./FullScreenMessage";

const NO_CACHE =
  "Purser can’t open its saved data. Free some storage, or close any other copy of Purser";

function FirstLoad({ cacheFailed }: { cacheFailed: boolean }): ReactNode {
  const connected = useConnection((state) => state.connected);
  const failure = useSyncStatus((status) => status.failure);
  const { run, busy } = useAction(() => syncNow().then(rereadCache));
  useEffect(() => void syncNow(), []);

  const trouble = cacheFailed ? NO_CACHE : connected ? failure?.message : "You’re offline";
  if (!trouble) return <FullScreenMessage title="Loading your account" />;
  return (
    <FullScreenMessage
      icon="cloud-offline-outline"
      title="Couldn’t load your account"
      text={`${trouble}.`}
    >
      <Button label="Retry" busy={busy} onPress={run} />
      <Button label="Sign out" look="plain" onPress={signOut} />
    </FullScreenMessage>
  );
}

/** Keeps the cache in sync, and shows its children only once there is a real balance to show. */
export function HolderGate({ children }: { children: ReactNode }): ReactNode {
  useAutoSync();
  const { data: overview, isError } = useOverviewQuery();
  const [region] = useLocales();
  const currency = overview?.wallet.currency;
  const money = useMemo(() => currency && moneyFor(currency, region), [currency, region]);

  if (!overview || !money) return <FirstLoad cacheFailed={isError} />;
  return (
    <OverviewContext value={overview}>
      <MoneyContext value={money}>{children}</MoneyContext>
    </OverviewContext>
  );
}
