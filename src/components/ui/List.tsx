import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePull } from "./usePull";

type Props<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/**
 * An endless, virtualised list that syncs when pulled. Never change its data in a transition or a
 * deferred value: FlashList drops its layouts as it renders, and a scroll before the commit throws.
 */
export function List<Item>(props: Props<Item>): ReactNode {
  return (
    <FlashList
      refreshControl={usePull()}
      contentContainerStyle={{ paddingBottom: useSafeAreaInsets().bottom }}
      // The phones' default. The web's is twice that, which every new filter would pay for.
      drawDistance={250}
      onEndReachedThreshold={1.5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Left on, it would slide new rows in above the top, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
