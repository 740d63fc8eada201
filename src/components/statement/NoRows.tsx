import type { ReactNode } from "react";

import { useOverview } from "@/lib/cache/useOverview";
import { useIsWhole } from "@/lib/statement/useSummary";
import { ALL_TIME, type Period } from "@/lib/time/period";

import { Button } from "../ui/Button";
import { Message } from "../ui/Message";

export function NoRows({
  period = ALL_TIME,
  onClear,
}: {
  period?: Period;
  onClear?: () => void;
}): ReactNode {
  const whole = useIsWhole(period);
  if (useOverview().cursor.seq === 0) {
    return (
      <Message
        icon="document-text-outline"
        title="No transactions yet"
        text="Money that the club credits to you will show here."
      />
    );
  }
  if (!whole)
    return (
      <Message
        icon="time-outline"
        title="Nothing so far"
        text="Older history has not reached this phone yet."
      />
    );
  return (
    <Message
      icon="search-outline"
      title="Nothing matches"
      text="Try other words, or a longer period."
    >
      {onClear && <Button label="Clear filters" look="outlined" onPress={onClear} />}
    </Message>
  );
}
