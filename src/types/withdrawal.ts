import { z } from "zod";

import { KEY_TYPES } from "@rules/vocabulary";

import { instant, minor } from "./fields";

export const OPEN_STATUSES = ["requested", "under_review", "approved"] as const;
const status = z.enum([...OPEN_STATUSES, "paid", "rejected", "cancelled"]);
export type WithdrawalStatus = z.infer<typeof status>;

const payeeSchema = z.object({
  holder_name: z.string(),
  key_type: z.enum(KEY_TYPES),
  key_value: z.string(),
});
export type Payee = z.infer<typeof payeeSchema>;

export const destinationSchema = payeeSchema.extend({ id: z.string(), created_at: instant });
export type Destination = z.infer<typeof destinationSchema>;

export const withdrawalSchema = z.object({
  id: z.string(),
  revision: z.int(),
  /** What people quote, such as W-7K2M9Q. */
  reference: z.string(),
  request_id: z.string(),
  amount_minor: minor,
  fee_minor: minor,
  net_minor: minor,
  destination_id: z.string(),
  /** The request's own copy, which outlives the saved destination. */
  destination: payeeSchema,
  status,
  status_reason: z.string().nullable(),
  payout_reference: z.string().nullable(),
  /** When the bank sent a paid request's money back. */
  returned_at: instant.nullable(),
  /** The changes since it was requested, oldest first. */
  history: z.array(z.object({ status, at: instant })),
  created_at: instant,
  updated_at: instant,
});
export type Withdrawal = z.infer<typeof withdrawalSchema>;
