import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { syncNow } from "@/lib/sync/syncNow";
import { colors } from "@/theme";

/** Pull to refresh, for a scroll view's `refreshControl`. */
export function usePull(
  refresh: () => Promise<unknown> = syncNow,
): ReactElement<RefreshControlProps> {
  const [refreshing, setRefreshing] = useState(false);
  function pulled(): void {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  }
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={pulled}
      tintColor={colors.brand}
      colors={[colors.brand]}
    />
  );
}
