import { isValidCnpj, isValidCpf } from "npm:@brazilian-utils/brazilian-utils@2.4.0";
import { isSupportedCountry, parsePhoneNumberFromString } from "npm:libphonenumber-js@1.13.19/max";

import { z } from "../_shared/deps.ts";
import { Refusal } from "../_shared/refusal.ts";
import type { KeyType } from "../_shared/rules/vocabulary.ts";

const PIX_COUNTRY = "BR";
const PIX_EMAIL_LENGTH = 77;

function refuse(message: string): never {
  throw new Refusal("invalid_key", { message });
}

const CLEANERS: Record<KeyType, (typed: string, country: string) => string> = {
  email(typed, country) {
    const key = typed.toLowerCase();
    if (!z.email().safeParse(key).success) refuse("Enter a valid e-mail address");
    if (country === PIX_COUNTRY && key.length > PIX_EMAIL_LENGTH) {
      refuse(`A Pix e-mail key has up to ${PIX_EMAIL_LENGTH} characters`);
    }
    return key;
  },

  phone(typed, country) {
    const defaultCountry = isSupportedCountry(country) ? country : undefined;
    const phone = parsePhoneNumberFromString(typed, { defaultCountry, extract: false });
    if (!phone?.isValid() || phone.ext) {
      refuse("Enter a valid phone number with its area code. Start a foreign one with +");
    }
    return phone.number;
  },

  tax_id(typed, country) {
    const key = typed.replace(/[\s./\p{Pd}]/gu, "").toUpperCase();
    if (!/^[A-Z\d]{5,20}$/.test(key) || !/\d/.test(key)) {
      refuse("A tax ID has 5 to 20 digits, or letters and digits");
    }
    if (country === PIX_COUNTRY && !isValidCpf(key) && !isValidCnpj(key, { version: 2 })) {
      refuse("That is not a valid CPF or CNPJ. Check the digits");
    }
    return key;
  },

  random(typed, country) {
    const groups = typed
      .replace(/[\s\p{Pd}]/gu, "")
      .toLowerCase()
      .match(/^([\da-f]{8})([\da-f]{4})([\da-f]{4})([\da-f]{4})([\da-f]{12})$/);
    if (groups) return groups.slice(1).join("-");
    if (country === PIX_COUNTRY)
      refuse("A random Pix key has 32 letters and digits, as 8-4-4-4-12");
    // Elsewhere the format is the bank's own, and its case may matter.
    const key = typed.replaceAll(" ", "");
    if (!/^[\w-]{8,}$/.test(key))
      refuse("Paste the key from your bank: 8 or more letters and digits");
    return key;
  },
};

/** The one spelling of a payout key that Purser stores. Refuses a key that is not of its type. */
export function cleanKey(type: KeyType, typed: string, country: string): string {
  // Text copied from contacts and chats carries invisible direction marks.
  return CLEANERS[type](
    typed
      .normalize("NFKC")
      .replace(/\p{Cf}/gu, "")
      .trim(),
    country,
  );
}
