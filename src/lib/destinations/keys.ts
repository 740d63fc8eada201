import type { KeyType } from "@rules/vocabulary";

import type { Payee } from "@/types/withdrawal";

export const KEY_NAMES: Record<KeyType, string> = {
  email: "E-mail",
  phone: "Phone",
  tax_id: "Tax ID",
  random: "Random key",
};

/** Enough of a key for its owner to know it, and too little to use. */
export function maskKey({ key_type, key_value }: Payee): string {
  if (key_type === "email")
    return `${key_value.slice(0, 1)}•••${key_value.slice(key_value.lastIndexOf("@"))}`;
  return `•••• ${key_value.slice(-Math.min(4, Math.floor(key_value.length / 3)))}`;
}

export const describeKey = (payee: Payee): string =>
  `${KEY_NAMES[payee.key_type]} · ${maskKey(payee)}`;
