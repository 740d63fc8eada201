import { z } from "zod";

import { instant, minor } from "./fields";

export const walletSchema = z.object({
  currency: z.string(),
  available_minor: minor,
  pending_minor: minor,
});

export const TRANSACTION_TYPES = [
  "credit",
  "bonus",
  "debit",
  "withdrawal",
  "fee",
  "reversal",
] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const transactionSchema = z.object({
  id: z.string(),
  /** Posting order within the account: 1, 2, 3 and so on, without gaps. */
  seq: z.int().positive(),
  type: z.enum(TRANSACTION_TYPES),
  direction: z.enum(["in", "out"]),
  amount_minor: minor,
  balance_after_minor: minor,
  description: z.string(),
  reference: z.string(),
  /** Never earlier than the row before it. */
  occurred_at: instant,
  withdrawal_id: z.string().nullable(),
  reverses_id: z.string().nullable(),
  /** The type that a reversal counts against. */
  reverses_type: z.enum(TRANSACTION_TYPES).nullable(),
});
export type Transaction = z.infer<typeof transactionSchema>;
export type Direction = Transaction["direction"];
