import type { Role } from "@rules/vocabulary";

import type { Tier } from "@/types/account";

export const ROLE_NAMES: Record<Role, string> = { user: "Member", consultant: "Consultant" };

/** Lowest first. */
export const TIER_NAMES: Record<Tier, string> = {
  bronze: "Bronze",
  silver: "Silver",
  gold: "Gold",
  platinum: "Platinum",
};

export function monogram(fullName: string): string {
  const [first, ...rest] = fullName.trim().split(/\s+/);
  return [first, rest.at(-1)]
    .map((word = "") => [...word][0] ?? "")
    .join("")
    .toUpperCase();
}
