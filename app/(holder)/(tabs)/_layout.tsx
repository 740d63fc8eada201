import { Tabs } from "expo-router/js-tabs";
import { type ReactNode, useEffect, useState } from "react";

import { Screen } from "@/components/shell/Screen";
import { TabHeader, TABS } from "@/components/shell/TabHeader";
import { Button } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { TermsReader } from "@/components/verification/TermsReader";
import { useBlocker } from "@/lib/actions/useBlocker";
import { signOut } from "@/lib/auth/signOut";
import { useOverview } from "@/lib/cache/useOverview";
import { hasNewTerms } from "@/lib/verification/status";

/** The other tabs are drawn this long after the first, so that it opens alone and they open at once. */
const WARM_AFTER_MS = 600;

export default function TabShell(): ReactNode {
  const overview = useOverview();
  const blocker = useBlocker();
  const [lazy, setLazy] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setLazy(false), WARM_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  const { terms } = overview.club;
  if (terms && hasNewTerms(overview) && !blocker) {
    return (
      <Screen title="New terms" noWayBack>
        <TermsReader key={terms.version} terms={terms}>
          <Button label="Sign out" look="plain" onPress={signOut} />
        </TermsReader>
      </Screen>
    );
  }
  return (
    <Tabs
      tabBar={(props) => <TabHeader {...props} />}
      screenOptions={{ lazy, headerShown: false, tabBarPosition: "top", sceneStyle: layout.page }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
