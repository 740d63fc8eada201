import { router } from "expo-router";
import type { ReactNode } from "react";

import { useOverview } from "@/lib/cache/useOverview";
import { mustVerify } from "@/lib/verification/status";

import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { VERDICTS } from "../verification/verdicts";

export function VerificationBanner(): ReactNode {
  const { account } = useOverview().holder;
  if (!mustVerify(account)) return null;
  return (
    <Banner icon="shield-checkmark-outline" {...VERDICTS[account.verification_state]}>
      <Button
        label="Open verification"
        look="plain"
        onPress={() => router.navigate("/verification")}
      />
    </Banner>
  );
}
