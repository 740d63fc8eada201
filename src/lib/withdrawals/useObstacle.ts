import { MAX_OPEN_WITHDRAWALS } from "@rules/limits";
import { REFUSALS } from "@rules/refusals";

import { useBlocker } from "../actions/useBlocker";
import { useOverview } from "../cache/useOverview";
import { useMoney } from "../money/useMoney";
import { mustVerify } from "../verification/status";
import { useWithdrawals } from "./useWithdrawals";

export type Obstacle = { reason: string; verify?: true };

/** The one reason that withdrawing is not possible, or null when it is. */
export function useObstacle(): Obstacle | null {
  const { holder, wallet, club } = useOverview();
  const money = useMoney();
  const blocker = useBlocker();
  const open = useWithdrawals("open").rows ?? [];

  if (blocker) return { reason: blocker };
  if (mustVerify(holder.account))
    return { reason: REFUSALS.verification_required.message, verify: true };
  if (open.length >= MAX_OPEN_WITHDRAWALS) return { reason: REFUSALS.too_many_open.message };
  if (wallet.available_minor === 0) return { reason: "No available balance" };
  if (wallet.available_minor < club.minimum_minor) {
    return { reason: `Your balance is under the minimum of ${money.format(club.minimum_minor)}` };
  }
  return null;
}
