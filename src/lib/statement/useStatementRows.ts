import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import type { Transaction } from "@/types/ledger";

import { readCache } from "../cache/database";
import { CACHE_KEY } from "../cache/queryClient";
import { useMoney } from "../money/useMoney";
import { dayOf } from "../time/format";
import type { Filter } from "./filter";
import { readRows } from "./queries";

const PAGE = 60;

/** A day's heading, as YYYY-MM-DD, or one of its rows. */
export type StatementItem = string | Transaction;

export function groupByDay(rows: Transaction[]): { items: StatementItem[]; headings: number[] } {
  const items: StatementItem[] = [];
  const headings: number[] = [];
  let current = "";
  for (const row of rows) {
    const day = dayOf(row.occurred_at);
    if (day !== current) headings.push(items.push((current = day)) - 1);
    items.push(row);
  }
  return { items, headings };
}

/** The matching rows up to `newestSeq`, newest first under their days, read a page at a time. */
export function useStatementRows(
  filter: Filter,
  newestSeq: number,
): ReturnType<typeof groupByDay> & { settled: boolean; loadMore: () => void } {
  const money = useMoney();
  const { data, isPlaceholderData, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [CACHE_KEY, "statement", filter, newestSeq, money.decimal],
    initialPageParam: newestSeq,
    queryFn: ({ pageParam: high, signal }) =>
      readCache((db) => {
        signal.throwIfAborted();
        return readRows(db, filter, money, { low: 1, high, limit: PAGE, order: "desc" });
      }),
    getNextPageParam: (page) => {
      const last = page[PAGE - 1];
      return last && last.seq - 1;
    },
    placeholderData: keepPreviousData,
    throwOnError: true,
  });
  const grouped = useMemo(() => groupByDay(data?.pages.flat() ?? []), [data]);
  return {
    ...grouped,
    settled: data !== undefined && !isPlaceholderData,
    loadMore: () => {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
