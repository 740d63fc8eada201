import { router } from "expo-router";
import type { ReactNode } from "react";

import { useMoney } from "@/lib/money/useMoney";
import { saveFlags } from "@/lib/storage/flags";
import { draftHref } from "@/lib/withdrawals/draftParams";
import { useUnconfirmed } from "@/lib/withdrawals/useUnconfirmed";
import { useFollowing } from "@/lib/sync/useAutoSync";

import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";

/** Shown while a sent request has no known outcome. On Confirm, the screen's own button retries. */
export function UnconfirmedBanner({ onConfirmStep }: { onConfirmStep?: boolean }): ReactNode {
  const money = useMoney();
  const request = useUnconfirmed();
  useFollowing(request !== null);
  if (!request) return null;

  const amount = money.format(request.amountMinor);
  if (request.checking) {
    return (
      <Banner
        tone="caution"
        icon="time-outline"
        title="Checking your request"
        text={`No answer came about your ${amount} request. Purser will find out as soon as it reaches the club.`}
      />
    );
  }
  return (
    <Banner
      tone="caution"
      title="Your request has not arrived"
      text={`The club does not have your ${amount} request yet. It is safe to send again: it cannot be paid twice.`}
    >
      {!onConfirmStep && (
        <>
          <Button
            label="Send again"
            look="plain"
            onPress={() => router.navigate(draftHref("confirm", request))}
          />
          <Button label="Dismiss" look="plain" onPress={() => saveFlags({ unconfirmed: null })} />
        </>
      )}
    </Banner>
  );
}
