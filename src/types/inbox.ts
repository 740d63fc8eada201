import { z } from "zod";

/** Keeps the microseconds, which order the items of one transaction. */
const fineInstant = z.union([
  z.number(),
  z
    .string()
    .transform((iso) => Date.parse(iso) + Number(`0.${iso.match(/\.\d{3}(\d+)/)?.[1] ?? 0}`)),
]);

export const noticeSchema = z.object({
  id: z.string(),
  revision: z.int(),
  kind: z.enum(["withdrawal_status", "verification", "security", "recognition", "general"]),
  title: z.string(),
  body: z.string(),
  /** `withdrawal:<id>`, `statement`, `verification`, `recognition`, `sessions` or `destinations`. */
  target_ref: z.string().nullable(),
  read: z.boolean(),
  created_at: fineInstant,
});
export type Notice = z.infer<typeof noticeSchema>;
