import type { ReactNode } from "react";

import { type Stage, stageOf, STATUS_NAMES } from "@/lib/withdrawals/progress";
import type { Tone } from "@/theme";
import type { Withdrawal } from "@/types/withdrawal";

import { Chip } from "../ui/Chip";

const TONES: Record<Stage, Tone> = {
  requested: "caution",
  under_review: "caution",
  approved: "info",
  paid: "good",
  rejected: "bad",
  cancelled: "neutral",
  returned: "bad",
};

export function StatusChip({ withdrawal }: { withdrawal: Withdrawal }): ReactNode {
  const stage = stageOf(withdrawal);
  return <Chip label={STATUS_NAMES[stage]} tone={TONES[stage]} />;
}
