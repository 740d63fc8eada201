import type { Changes, Cursor } from "@/types/sync";

import { writeCache } from "../cache/database";
import { saveDocuments } from "../cache/documents";
import { readStanding, saveStanding } from "../cache/overview";
import { BrokenLedger, checkNewest, checkRows } from "./checkLedger";
import { saveTransactions } from "./saveTransactions";

export const START: Cursor = { revision: 0, seq: 0 };

/** The part of the cursor that orders each list. */
export const STREAM_KEYS = {
  transactions: "seq",
  withdrawals: "revision",
  notifications: "revision",
} as const;
export type Stream = keyof typeof STREAM_KEYS;

/**
 * Writes the server's answer for the cursor `since`, all or nothing. An answer for `START`
 * replaces the cache. Throws `BrokenLedger` if the result would not add up.
 */
export function applyChanges(changes: Changes, since: Cursor): Promise<void> {
  return writeCache(async (db) => {
    const { cursor, club, wallet } = changes;
    const known = since === START ? null : await readStanding(db);
    if (since === START) {
      await db.execAsync(
        "delete from transactions; delete from withdrawals; delete from notifications; delete from gaps",
      );
    } else if (
      !known ||
      known.damaged ||
      Math.min(known.cursor.revision, cursor.revision) < since.revision
    ) {
      throw new BrokenLedger();
    } else if (cursor.revision < known.cursor.revision) {
      // A later answer got here first.
      return "unchanged";
    }

    const holder = changes.holder ?? known?.holder;
    if (!holder) throw new BrokenLedger();
    const standing = { cursor, club, wallet, holder, damaged: false };

    const oldest = changes.transactions.rows.at(-1);
    if (oldest) {
      await saveTransactions(db, changes.transactions.rows, wallet.currency);
      await checkRows(db, oldest.seq, cursor.seq);
    }
    await checkNewest(db, standing);
    await saveDocuments(db, "withdrawals", changes.withdrawals.rows);
    await saveDocuments(db, "notifications", changes.notifications.rows);

    for (const stream of Object.keys(STREAM_KEYS) as Stream[]) {
      const low = (known?.cursor ?? START)[STREAM_KEYS[stream]];
      const high = changes[stream].missing_before ?? 0;
      if (high > low + 1) await db.runAsync("insert into gaps values (?, ?, ?)", stream, low, high);
    }
    const saved = await saveStanding(db, standing);
    return known ? saved : undefined;
  });
}
