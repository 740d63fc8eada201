import type { Direction, TransactionType } from "@/types/ledger";

export const TYPE_NAMES: Record<TransactionType, string> = {
  credit: "Credit",
  bonus: "Bonus",
  debit: "Debit",
  withdrawal: "Withdrawal",
  fee: "Fee",
  reversal: "Reversal",
};

/** The kinds that a breakdown sums, in the order that it shows them. */
export const KIND_NAMES = {
  credit: "Earned",
  bonus: "Bonuses",
  debit: "Debits",
  fee: "Fees",
  withdrawal: "Withdrawn",
} as const;

export const DIRECTION_NAMES: Record<Direction, string> = { in: "Money in", out: "Money out" };

export function countOfTransactions(count: number): string {
  return `${count.toLocaleString()} ${count === 1 ? "transaction" : "transactions"}`;
}
