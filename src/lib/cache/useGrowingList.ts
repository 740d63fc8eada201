import { useState } from "react";

import type { Database } from "./database";
import { useCache } from "./useCache";

const STEP = 40;

/** A cached list that is read further as the reader nears its end. */
export function useGrowingList<Row>(
  key: unknown[],
  read: (db: Database, limit: number) => Promise<Row[]>,
): { rows: Row[] | undefined; loadMore: () => void } {
  const [limit, setLimit] = useState(STEP);
  const rows = useCache([...key, limit], (db) => read(db, limit), { keep: true });
  return { rows, loadMore: () => setLimit(rows?.length === limit ? limit + STEP : limit) };
}
