import { z } from "zod";

import { instant, minor } from "./fields";

export const clubSchema = z.object({
  name: z.string(),
  support_contact: z.string().nullable(),
  privacy_url: z.string().nullable(),
  country: z.string(),
  minimum_minor: minor,
  fixed_fee_minor: minor,
  fee_rate_bps: z.int().min(0).max(9_999),
  /** Request to payment over the last 90 days; null until 5 requests were paid in them. */
  median_payout_seconds: z.number().nullable(),
  /** The newest published terms. */
  terms: z.object({ version: z.string(), published_at: instant }).nullable(),
});
export type Club = z.infer<typeof clubSchema>;
