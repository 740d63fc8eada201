import type { Transaction } from "@/types/ledger";

import type { Database } from "../cache/database";
import { TRANSACTION_FIELDS } from "../statement/transactions";
import { searchTextOf } from "../statement/search";

const INSERT = `insert or ignore into transactions (${TRANSACTION_FIELDS}, search_text)
  select ${[...TRANSACTION_FIELDS, "search_text"].map((_, index) => `value ->> ${index}`)} from json_each(?)`;

/** A page of rows crosses to SQLite as one JSON value, in one statement. */
export async function saveTransactions(
  db: Database,
  rows: Transaction[],
  currency: string,
): Promise<void> {
  const values = rows.map((row) => [
    ...TRANSACTION_FIELDS.map((field) => row[field]),
    searchTextOf(row, currency),
  ]);
  await db.runAsync(INSERT, JSON.stringify(values));
}
