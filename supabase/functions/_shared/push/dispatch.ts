import type { PushGateway } from "./gateway.ts";

type RunSql = (name: string, args?: Record<string, unknown>) => Promise<unknown>;
type Claimed = {
  id: string;
  account_id: string;
  title: string;
  body: string;
  target_ref: string | null;
  wanted: boolean;
};
export type Dispatched = { sent: number; skipped: number; failed: number };

/** Empties the outbox through the gateway, oldest first. Without a gateway, it skips them all. */
export async function dispatchPushes(
  runSql: RunSql,
  gateway: PushGateway | null,
): Promise<Dispatched> {
  const settle = async (ids: string[], state: string): Promise<void> => {
    if (ids.length > 0) await runSql("push_settle", { p_ids: ids, p_state: state });
  };
  const count = { sent: 0, skipped: 0 };
  // Failed sends stay claimed until the end, or this run would pick them up again.
  const failed: string[] = [];

  for (;;) {
    const batch = (await runSql("push_claim")) as Claimed[];
    if (batch.length === 0) break;
    const skipped: string[] = [];
    for (const item of batch) {
      if (!gateway || !item.wanted) {
        skipped.push(item.id);
        continue;
      }
      try {
        await gateway.send(item.account_id, item.title, item.body, item.target_ref);
      } catch (error) {
        console.error(`Push ${item.id} failed`, error);
        failed.push(item.id);
        continue;
      }
      await settle([item.id], "sent");
      count.sent += 1;
    }
    await settle(skipped, "skipped");
    count.skipped += skipped.length;
  }

  await settle(failed, "waiting");
  return { ...count, failed: failed.length };
}
