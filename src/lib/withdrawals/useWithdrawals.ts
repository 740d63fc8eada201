import { OPEN_STATUSES, type Withdrawal, withdrawalSchema } from "@/types/withdrawal";

import type { Database } from "../cache/database";
import { readDocuments, type Selection } from "../cache/documents";
import { useCache } from "../cache/useCache";
import { useGrowingList } from "../cache/useGrowingList";

const IS_OPEN = `status in ('${OPEN_STATUSES.join("', '")}')`;
const GROUPS = { all: "true", open: IS_OPEN, finished: `not ${IS_OPEN}` };
export type WithdrawalGroup = keyof typeof GROUPS;

const read = (db: Database, selection: Selection): Promise<Withdrawal[]> =>
  readDocuments(db, "withdrawals", withdrawalSchema, selection);

export function useWithdrawals(
  group: WithdrawalGroup,
): ReturnType<typeof useGrowingList<Withdrawal>> {
  return useGrowingList(["withdrawals", group], (db, limit) =>
    read(db, { where: GROUPS[group], limit }),
  );
}

export function useWithdrawal(
  by: "id" | "request_id",
  value: string,
): Withdrawal | null | undefined {
  return useCache(["withdrawal", by, value], async (db) => {
    const [found] = await read(db, { where: `${by} = ?`, values: [value] });
    return found ?? null;
  });
}
