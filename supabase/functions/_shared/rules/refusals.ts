import { MAX_DESTINATIONS, MAX_OPEN_WITHDRAWALS } from "./limits.ts";

/** Every way the server says no: the HTTP status, and the words that the holder reads. */
export const REFUSALS = {
  session_ended: { status: 401, message: "Your session ended" },
  suspended: { status: 403, message: "Account suspended, contact support" },
  office_only: { status: 403, message: "This needs the secret key" },
  invalid_request: { status: 400, message: "The request is not valid" },
  body_too_large: { status: 413, message: "The request is larger than 16 KB" },
  not_found: { status: 404, message: "That no longer exists" },

  wrong_password: { status: 403, message: "Wrong password" },
  too_many_attempts: { status: 429, message: "Too many wrong passwords. Try again in 15 minutes" },
  busy: { status: 429, message: "Too many requests just now. Try again in a minute" },
  weak_password: {
    status: 422,
    message: "Password must be 8–64 characters and contain a letter and a digit",
  },
  same_password: { status: 422, message: "Choose a password that differs from the current one" },

  verification_required: { status: 403, message: "Complete verification to withdraw" },
  too_many_open: {
    status: 409,
    message: `You already have ${MAX_OPEN_WITHDRAWALS} open requests. Wait for one to finish`,
  },
  insufficient_funds: { status: 409, message: "Amount exceeds available balance" },
  amount_too_large: { status: 422, message: "Amount is too large" },
  below_minimum: { status: 422, message: "Amount is below the minimum" },
  net_not_positive: { status: 422, message: "Amount must be more than the fee" },
  fee_changed: {
    status: 409,
    message: "The fee has changed. Check the new figures and confirm again",
  },
  request_conflict: {
    status: 409,
    message: "Your earlier request went through, so this one was not sent",
  },
  not_cancellable: {
    status: 409,
    message: "The club has started reviewing this request, so it can no longer be cancelled",
  },

  invalid_key: { status: 422, message: "That key is not valid" },
  duplicate_destination: { status: 409, message: "You already saved this key" },
  too_many_destinations: {
    status: 409,
    message: `You can save up to ${MAX_DESTINATIONS} destinations. Delete one first`,
  },
  destination_not_found: {
    status: 404,
    message: "That payout destination was deleted. Choose another",
  },

  already_registered: { status: 409, message: "Registration is already complete" },
  terms_outdated: { status: 409, message: "The terms have changed. Read the new version" },
  upload_failed: { status: 422, message: "Upload failed, try again" },
  step_approved: { status: 409, message: "This step is already approved" },
} as const satisfies Record<string, { status: number; message: string }>;

export type RefusalCode = keyof typeof REFUSALS;

export function isRefusalCode(text: string): text is RefusalCode {
  return Object.hasOwn(REFUSALS, text);
}
