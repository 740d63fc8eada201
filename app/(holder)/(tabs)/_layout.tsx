import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { Screen } from "@/components/shell/Screen";
import { TabHeader, TABS } from "@/components/shell/TabHeader";
import { useSettled } from "@/components/shell/useSettled";
import { Button } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { TermsReader } from "@/components/verification/TermsReader";
import { useBlocker } from "@/lib/actions/useBlocker";
import { signOut } from "@/lib/auth/signOut";
import { useOverview } from "@/lib/cache/useOverview";
import { hasNewTerms } from "@/lib/verification/status";

export default function TabShell(): ReactNode {
  const overview = useOverview();
  const blocker = useBlocker();
  // The first tab is drawn alone. The others follow behind it, so that they open at once.
  const lazy = !useSettled();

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
