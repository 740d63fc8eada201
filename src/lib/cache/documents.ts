import type { z } from "zod";

import type { Database } from "./database";

/** The tables that keep each row whole, as JSON. */
export type DocumentTable = "withdrawals" | "notifications";

/** A row replaces the cached one only if it is newer, so replies may arrive in any order. */
export async function saveDocuments(
  db: Database,
  table: DocumentTable,
  rows: { id: string }[],
): Promise<void> {
  if (rows.length === 0) return;
  await db.runAsync(
    `insert into ${table} (id, json) select value ->> 'id', value from json_each(?) where true
     on conflict do update set json = excluded.json where excluded.json ->> 'revision' > revision`,
    JSON.stringify(rows),
  );
}

export type Selection = { where?: string; values?: string[]; limit?: number };

/** Newest first. */
export async function readDocuments<Row>(
  db: Database,
  table: DocumentTable,
  schema: z.ZodType<Row>,
  { where = "true", values = [], limit = -1 }: Selection,
): Promise<Row[]> {
  const rows = await db.getAllAsync<{ json: string }>(
    `select json from ${table} where ${where} order by created_at desc, id desc limit ${limit}`,
    values,
  );
  return rows.map((row) => schema.parse(JSON.parse(row.json)));
}
