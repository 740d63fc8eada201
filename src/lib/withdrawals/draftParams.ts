import { type Href, useLocalSearchParams } from "expo-router";
import { z } from "zod";

import { MAX_AMOUNT_MINOR } from "@rules/limits";

import type { DraftStart } from "./useDraft";

const paramsSchema = z.object({
  amountMinor: z.coerce.number().int().positive().max(MAX_AMOUNT_MINOR).optional().catch(undefined),
  destinationId: z.string().optional().catch(undefined),
});

export function draftHref(
  step: "new" | "confirm",
  { amountMinor, destinationId }: DraftStart,
): Href {
  return { pathname: `/withdrawals/${step}`, params: { amountMinor, destinationId } };
}

export function useDraftParams(): DraftStart {
  return paramsSchema.parse(useLocalSearchParams());
}
