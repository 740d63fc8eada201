import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js";
import { z } from "zod";

import type { Account } from "@/types/account";

import { nameField } from "../auth/forms";
import { act } from "../backend/act";
import { dayOf } from "../time/format";

export type Profile = Pick<Account, "full_name" | "phone" | "birth_date">;
export type TypedProfile = Omit<Profile, "phone"> & { phone: string };

export function typedProfile({ full_name, phone, birth_date }: Profile): TypedProfile {
  return {
    full_name,
    birth_date,
    phone: parsePhoneNumberFromString(phone ?? "")?.formatInternational() ?? phone ?? "",
  };
}

/** A phone number with no country code is read as one of the club's country. */
export function profileForm(country: string): z.ZodType<Profile, TypedProfile> {
  return z.object({
    full_name: nameField,
    phone: z.string().transform((typed, context) => {
      if (!typed.trim()) return null;
      const phone = parsePhoneNumberFromString(
        typed,
        isSupportedCountry(country) ? country : undefined,
      );
      if (phone?.isValid()) return phone.number;
      context.addIssue("Enter a valid phone number with its area code. Start a foreign one with +");
      return z.NEVER;
    }),
    birth_date: z
      .string()
      .refine((day) => day >= "1900" && day < dayOf(Date.now()), "Enter a past date, from 1900 on")
      .nullable(),
  });
}

export async function saveProfile(profile: Profile): Promise<void> {
  await act((client, accountId) => client.from("accounts").update(profile).eq("id", accountId));
}
