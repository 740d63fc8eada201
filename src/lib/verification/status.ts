import type { Account } from "@/types/account";

import type { Overview } from "../cache/overview";

export function mustVerify(account: Account): boolean {
  return account.verification_required && account.verification_state !== "approved";
}

/** Terms published since the account was made come before Home until they are accepted. */
export function hasNewTerms({ club: { terms }, holder }: Overview): boolean {
  return (
    terms !== null &&
    terms.version !== holder.accepted_terms_version &&
    terms.published_at > holder.account.created_at
  );
}
