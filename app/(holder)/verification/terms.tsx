import type { ReactNode } from "react";

import { goBack, Screen } from "@/components/shell/Screen";
import { Message } from "@/components/ui/Message";
import { TermsReader } from "@/components/verification/TermsReader";
import { useOverview } from "@/lib/cache/useOverview";

export default function Terms(): ReactNode {
  const { terms } = useOverview().club;
  return (
    <Screen title="Terms">
      {terms ? (
        <TermsReader key={terms.version} terms={terms} onAccepted={goBack} />
      ) : (
        <Message icon="document-text-outline" title="The club has not published terms yet" />
      )}
    </Screen>
  );
}
