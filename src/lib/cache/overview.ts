import { z } from "zod";

import { holderSchema } from "@/types/account";
import { changesSchema } from "@/types/sync";

import type { Database } from "./database";
import { readFact, saveFact } from "./facts";

const standingSchema = changesSchema.pick({ cursor: true, club: true, wallet: true }).extend({
  holder: holderSchema,
  /** The cached ledger failed a check, so the next sync starts from nothing. */
  damaged: z.boolean(),
});
/** Where the account stood at the last sync. */
export type Standing = z.infer<typeof standingSchema>;

/** Set while older transactions are still arriving. Rows from `seq` on are all here. */
type PartialHistory = { seq: number; since: number; fraction: number };

export type Overview = Standing & { partial: PartialHistory | null };

export const readStanding = (db: Database): Promise<Standing | null> =>
  readFact(db, "standing", standingSchema);
export const saveStanding = (db: Database, standing: Standing): ReturnType<typeof saveFact> =>
  saveFact(db, "standing", standing);

export async function readOverview(db: Database): Promise<Overview | null> {
  const standing = await readStanding(db);
  if (!standing) return null;
  const edge = await db.getFirstAsync<{ seq: number; since: number | null }>(
    `select high as seq, (select occurred_at from transactions where seq = high) as since
     from gaps where stream = 'transactions' order by high desc limit 1`,
  );
  const partial = edge && {
    seq: edge.seq,
    since: edge.since ?? Infinity,
    fraction: 1 - (edge.seq - 1) / standing.cursor.seq,
  };
  return { ...standing, partial };
}

/** Whether the phone holds every transaction from an instant on, and the balance before it. */
export function isWholeFrom({ partial }: Overview, instant: number): boolean {
  return !partial || instant > partial.since;
}
