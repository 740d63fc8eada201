import type { Direction, TransactionType } from "@/types/ledger";

export const TYPE_NAMES: Record<TransactionType, string> = {
  credit: "Credit",
  bonus: "Bonus",
  debit: "Debit",
  withdrawal: "Withdrawal",
  fee: "Fee",
  reversal: "Reversal",
};

export const DIRECTION_NAMES: Record<Direction, string> = { in: "Money in", out: "Money out" };

export function countOfTransactions(count: number): string {
  return `${count.toLocaleString()} ${count === 1 ? "transaction" : "transactions"}`;
}
