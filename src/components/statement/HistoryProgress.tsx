import type { ReactNode } from "react";

import { useOverview } from "@/lib/cache/useOverview";
import { BROKEN_LEDGER } from "@/lib/sync/checkLedger";
import { isHistoryBroken, useSyncStatus } from "@/lib/sync/syncStatus";

import { Banner } from "../ui/Banner";
import { ProgressBar } from "../ui/ProgressBar";
import { Txt } from "../ui/Txt";

/** Stands where a total would, for as long as that total would be partial. */
export function HistoryProgress(): ReactNode {
  const { partial } = useOverview();
  if (useSyncStatus(isHistoryBroken)) return <Banner text={BROKEN_LEDGER} />;
  if (!partial) return null;
  return (
    <>
      <Txt kind="strong">Older history is still arriving</Txt>
      <ProgressBar label="History on this phone" fraction={partial.fraction} />
      <Txt kind="small" color="muted">
        {Math.floor(partial.fraction * 100)}% is on this phone. Search covers only that part; totals
        and exports wait for the rest.
      </Txt>
    </>
  );
}
