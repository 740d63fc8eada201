import type { z } from "zod";

import type { Database } from "./database";

export async function readFact<Fact>(
  db: Database,
  name: string,
  schema: z.ZodType<Fact>,
): Promise<Fact | null> {
  const row = await db.getFirstAsync<{ json: string }>(
    "select json from facts where name = ?",
    name,
  );
  return row && schema.parse(JSON.parse(row.json));
}

export async function saveFact(
  db: Database,
  name: string,
  fact: unknown,
): Promise<"unchanged" | void> {
  const { changes } = await db.runAsync(
    "insert into facts values (?, ?) on conflict do update set json = excluded.json where json <> excluded.json",
    name,
    JSON.stringify(fact),
  );
  if (changes === 0) return "unchanged";
}
