import { z } from "zod";

import { holderSchema } from "./account";
import { clubSchema } from "./club";
import { noticeSchema } from "./inbox";
import { transactionSchema, walletSchema } from "./ledger";
import { withdrawalSchema } from "./withdrawal";

/** `revision` rises with every change to the account; `seq` is its newest transaction, or 0. */
const cursorSchema = z.object({ revision: z.int(), seq: z.int() });
export type Cursor = z.infer<typeof cursorSchema>;

/** Set when a list was cut short: rows between the caller's cursor and this key were left out. */
const cut = z.object({ missing_before: z.int().nullable() });

/** The reply of the `sync` call: one snapshot of what changed since the caller's cursor. */
export const changesSchema = z.object({
  account_id: z.string(),
  cursor: cursorSchema,
  club: clubSchema,
  wallet: walletSchema,
  /** Null when the caller's revision is current. */
  holder: holderSchema.nullable(),
  transactions: cut.extend({ rows: z.array(transactionSchema) }),
  withdrawals: cut.extend({ rows: z.array(withdrawalSchema) }),
  notifications: cut.extend({ rows: z.array(noticeSchema) }),
});
export type Changes = z.infer<typeof changesSchema>;
