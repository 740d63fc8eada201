import { type ReactNode, useEffect, useState } from "react";

import { Screen } from "@/components/shell/Screen";
import { SelfieCamera } from "@/components/verification/SelfieCamera";
import { SelfieReview } from "@/components/verification/SelfieReview";
import { discardPhoto } from "@/lib/files/photos";

export default function Selfie(): ReactNode {
  const [uri, setUri] = useState<string | null>(null);
  // Retaking, leaving and finishing all delete the local copy.
  useEffect(() => (uri ? () => discardPhoto(uri) : undefined), [uri]);
  return (
    <Screen title="Selfie">
      {uri ? (
        <SelfieReview uri={uri} onRetake={() => setUri(null)} />
      ) : (
        <SelfieCamera onPhoto={setUri} />
      )}
    </Screen>
  );
}
