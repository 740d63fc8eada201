import type { ReactNode } from "react";

import { useOverview } from "@/lib/cache/useOverview";
import { openLink } from "@/lib/device/openLink";
import { contactLink } from "@/lib/profile/contactLink";
import { useClock } from "@/lib/time/useClock";
import { overdueAt } from "@/lib/withdrawals/expectedTime";
import type { Withdrawal } from "@/types/withdrawal";

import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";

export function OverdueBanner({ withdrawal }: { withdrawal: Withdrawal }): ReactNode {
  const { median_payout_seconds: median, support_contact: contact } = useOverview().club;
  const overdue = useClock(
    (now) => median !== null && now > overdueAt(withdrawal.created_at, median),
  );
  if (!overdue) return null;
  const link = contactLink(contact);
  return (
    <Banner
      tone="caution"
      icon="time-outline"
      title="This is well overdue"
      text={`Contact ${contact ?? "the club"} and quote ${withdrawal.reference}.`}
    >
      {link ? <Button label="Contact support" look="plain" onPress={() => openLink(link)} /> : null}
    </Banner>
  );
}
