import type { Holder } from "@/types/account";

import { act } from "../backend/act";
import { allowPush } from "../push/usePushPermission";

export async function savePreferences(prefs: Partial<Holder["prefs"]>): Promise<void> {
  if (prefs.push_enabled) await allowPush();
  await act((client, accountId) =>
    client.from("notification_prefs").update(prefs).eq("account_id", accountId),
  );
}
