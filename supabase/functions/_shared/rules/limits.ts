/** The largest amount or balance, in minor units. */
export const MAX_AMOUNT_MINOR = 10_000_000_000_000;
export const MAX_OPEN_WITHDRAWALS = 3;
export const MAX_DESTINATIONS = 20;
/** Names and descriptions, in characters. */
export const MAX_TEXT_LENGTH = 200;
/** A selfie or signature must be smaller than this. */
export const MAX_UPLOAD_BYTES = 2 * 1024 * 1024;
