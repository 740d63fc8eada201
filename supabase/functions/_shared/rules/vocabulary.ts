export const ROLES = ["user", "consultant"] as const;
export type Role = (typeof ROLES)[number];

export const KEY_TYPES = ["email", "phone", "tax_id", "random"] as const;
export type KeyType = (typeof KEY_TYPES)[number];

/** Each uploaded step has one fixed file in the holder's folder of the `verification` bucket. */
export const UPLOAD_FILES = {
  selfie: { name: "selfie.jpg", contentType: "image/jpeg" },
  signature: { name: "signature.png", contentType: "image/png" },
} as const;
export type UploadKind = keyof typeof UPLOAD_FILES;
