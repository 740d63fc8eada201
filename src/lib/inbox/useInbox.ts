import { type Notice, noticeSchema } from "@/types/inbox";

import { readDocuments } from "../cache/documents";
import { useCache } from "../cache/useCache";
import { useGrowingList } from "../cache/useGrowingList";

export function useInbox(): ReturnType<typeof useGrowingList<Notice>> {
  return useGrowingList(["inbox"], (db, limit) =>
    readDocuments(db, "notifications", noticeSchema, { limit }),
  );
}

export function useUnreadCount(): number {
  const unread = useCache(["unread"], (db) =>
    db.getFirstAsync<{ count: number }>(
      "select count(*) as count from notifications where read = 0",
    ),
  );
  return unread?.count ?? 0;
}
