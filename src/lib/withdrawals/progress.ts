import { OPEN_STATUSES, type Withdrawal, type WithdrawalStatus } from "@/types/withdrawal";

import type { Money } from "../money/money";

export const STATUS_NAMES: Record<WithdrawalStatus | "returned", string> = {
  requested: "Requested",
  under_review: "Under review",
  approved: "Approved",
  paid: "Paid",
  rejected: "Rejected",
  cancelled: "Cancelled",
  returned: "Returned",
};
/** A status as the holder sees it: a paid request that the bank sent back reads as returned. */
export type Stage = keyof typeof STATUS_NAMES;

const ROUTE: Stage[] = [...OPEN_STATUSES, "paid"];

export const stageOf = (withdrawal: Withdrawal): Stage =>
  withdrawal.returned_at ? "returned" : withdrawal.status;
export const isOpen = ({ status }: Withdrawal): boolean =>
  OPEN_STATUSES.some((open) => open === status);

/** Each change with its time, then the steps still to come, which have none. */
export function timelineOf(withdrawal: Withdrawal): { stage: Stage; at: number | null }[] {
  const { history, status, returned_at } = withdrawal;
  const toCome = isOpen(withdrawal) ? ROUTE.slice(ROUTE.indexOf(status) + 1) : [];
  return [
    ...history.map(({ status: stage, at }) => ({ stage, at })),
    ...(returned_at ? [{ stage: "returned" as const, at: returned_at }] : []),
    ...toCome.map((stage) => ({ stage, at: null })),
  ];
}

/** Where the money is, and what happens next. */
export function whereIsTheMoney(withdrawal: Withdrawal, money: Money): string {
  const back = `${money.format(withdrawal.amount_minor)} is back in your balance${withdrawal.fee_minor > 0 ? ", fee included" : ""}.`;
  return {
    requested: "The club will review it next. You can cancel until then.",
    under_review: "The club is reviewing it. You don’t need to do anything.",
    approved: "The club approved it and will send it next.",
    paid: "The club has sent it. Your bank may take a little time to show it.",
    rejected: `The club rejected it. ${back}`,
    cancelled: `You cancelled it. ${back}`,
    returned: `The bank returned it, and ${money.format(withdrawal.net_minor)} is back in your balance. Check the destination before you request again.`,
  }[stageOf(withdrawal)];
}
