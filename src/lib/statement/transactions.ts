import { type Transaction, transactionSchema } from "@/types/ledger";

import type { Database } from "../cache/database";

export const TRANSACTION_FIELDS = transactionSchema.keyof().options;

export const signedAmount = (row: Transaction): number =>
  row.direction === "in" ? row.amount_minor : -row.amount_minor;

/** `rest` is the SQL after the table's name. */
export function selectTransactions(
  db: Database,
  rest: string,
  values: (string | number | null)[] = [],
): Promise<Transaction[]> {
  return db.getAllAsync<Transaction>(
    `select ${TRANSACTION_FIELDS} from transactions ${rest}`,
    values,
  );
}

/** SQL for the available balance just before an instant: one step in the index. */
export function balanceBefore(instant: number | string): string {
  return `coalesce((select balance_after_minor from transactions
    where occurred_at < ${instant} order by occurred_at desc, seq desc limit 1), 0)`;
}
