import { z } from "zod";

import { MAX_TEXT_LENGTH } from "@rules/limits";
import { KEY_TYPES } from "@rules/vocabulary";

import { nameField } from "../auth/forms";
import { actThrough } from "../backend/act";

/** The key's own format is checked by the server alone. */
export const destinationForm = z.object({
  holderName: nameField,
  keyType: z.enum(KEY_TYPES),
  keyValue: z
    .string()
    .trim()
    .min(1, "Enter the key")
    .max(MAX_TEXT_LENGTH, `A key can have up to ${MAX_TEXT_LENGTH} characters`),
});

/** Returns the new destination's id. */
export async function saveDestination(form: z.output<typeof destinationForm>): Promise<string> {
  return z.object({ id: z.string() }).parse(await actThrough("save-destination", form)).id;
}
