import type { Transaction } from "@/types/ledger";

import { useCache } from "../cache/useCache";
import { selectTransactions } from "./transactions";

export function useLatestTransactions(): Transaction[] | undefined {
  return useCache(["latest"], (db) => selectTransactions(db, "order by seq desc limit 5"));
}

export function useRowsOfWithdrawal(id: string): Transaction[] | undefined {
  return useCache(["rowsOf", id], (db) =>
    selectTransactions(db, "where withdrawal_id = ? order by seq", [id]),
  );
}

/** A transaction, with the rest of its withdrawal's rows and what it reverses or was reversed by. */
export function useTransaction(
  id: string,
): { row: Transaction; related: Transaction[] } | null | undefined {
  return useCache(["transaction", id], async (db) => {
    const [row] = await selectTransactions(db, "where id = ?", [id]);
    if (!row) return null;
    const related = await selectTransactions(
      db,
      "where (withdrawal_id = ? or id = ? or reverses_id = ?) and id <> ? order by +seq",
      [row.withdrawal_id, row.reverses_id, id, id],
    );
    return { row, related };
  });
}
