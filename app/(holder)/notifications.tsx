import type { ReactNode } from "react";

import { NoticeRow } from "@/components/inbox/NoticeRow";
import { Screen } from "@/components/shell/Screen";
import { IconButton } from "@/components/ui/IconButton";
import { List } from "@/components/ui/List";
import { Message } from "@/components/ui/Message";
import { useAction } from "@/lib/actions/useAction";
import { useBlocker } from "@/lib/actions/useBlocker";
import { markRead, markReadInBackground } from "@/lib/inbox/markRead";
import { openTarget } from "@/lib/inbox/targets";
import { useInbox, useUnreadCount } from "@/lib/inbox/useInbox";
import type { Notice } from "@/types/inbox";

export default function Inbox(): ReactNode {
  const { rows, loadMore } = useInbox();
  const unread = useUnreadCount();
  const blocked = useBlocker() !== null;
  const { run, busy } = useAction(() => markRead());

  function openNotice(notice: Notice): void {
    if (!notice.read && !blocked) void markReadInBackground(notice.id);
    if (notice.target_ref) openTarget(notice.target_ref);
  }

  return (
    <Screen
      title="Notifications"
      action={
        unread > 0 && (
          <IconButton
            icon="checkmark-done"
            label="Mark all as read"
            disabled={busy || blocked}
            onPress={run}
          />
        )
      }
    >
      <List
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NoticeRow notice={item} onPress={() => openNotice(item)} />}
        onEndReached={loadMore}
        ListEmptyComponent={
          rows && (
            <Message
              icon="notifications-outline"
              title="Nothing here"
              text="News of your withdrawals and your account will show here."
            />
          )
        }
      />
    </Screen>
  );
}
