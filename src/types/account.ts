import { z } from "zod";

import { ROLES } from "@rules/vocabulary";

import { instant } from "./fields";
import { destinationSchema } from "./withdrawal";

const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  full_name: z.string(),
  phone: z.string().nullable(),
  /** YYYY-MM-DD, in no time zone. */
  birth_date: z.string().nullable(),
  role: z.enum(ROLES),
  state: z.enum(["pending_email", "active", "suspended"]),
  verification_required: z.boolean(),
  verification_state: z.enum(["not_started", "in_progress", "submitted", "approved", "rejected"]),
  rejection_reason: z.string().nullable(),
  closure_requested_at: instant.nullable(),
  created_at: instant,
});
export type Account = z.infer<typeof accountSchema>;

const tier = z.enum(["bronze", "silver", "gold", "platinum"]);
export type Tier = z.infer<typeof tier>;

const recognitionSchema = z.object({
  role_status: z.string(),
  tier,
  points: z.int(),
  next_tier_points: z.int().nullable(),
  /** Tier changes, oldest first. */
  history: z.array(z.object({ tier, at: instant })),
});

const stepSchema = z.object({
  kind: z.enum(["terms", "selfie", "signature"]),
  state: z.enum(["pending", "submitted", "approved", "rejected"]),
  submitted_at: instant.nullable(),
  review_note: z.string().nullable(),
});
export type VerificationStep = z.infer<typeof stepSchema>;

/** The small facts about a holder, which always travel together. */
export const holderSchema = z.object({
  account: accountSchema,
  prefs: z.object({ push_enabled: z.boolean(), marketing: z.boolean() }),
  recognition: recognitionSchema,
  steps: z.array(stepSchema),
  /** Oldest first. */
  destinations: z.array(destinationSchema),
  /** The newest version that this holder accepted. */
  accepted_terms_version: z.string().nullable(),
});
export type Holder = z.infer<typeof holderSchema>;

export const deviceSessionSchema = z.object({
  id: z.string(),
  device_name: z.string(),
  platform: z.string().nullable(),
  ip_city: z.string().nullable(),
  created_at: instant,
  last_active_at: instant,
  current: z.boolean(),
});
export type DeviceSession = z.infer<typeof deviceSessionSchema>;
