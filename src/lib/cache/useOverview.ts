import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { createContext, use } from "react";

import { type Overview, readOverview } from "./overview";
import { queryClient } from "./queryClient";
import { cacheQuery } from "./useCache";

const query = cacheQuery(["overview"], readOverview);

export const OverviewContext = createContext<Overview | null>(null);

export const preloadOverview = (): Promise<void> => queryClient.prefetchQuery(query);
export const useOverviewQuery = (): UseQueryResult<Overview | null> => useQuery(query);

/** The wallet, holder and club. Signed-in screens mount only once these are known. */
export function useOverview(): Overview {
  const overview = use(OverviewContext);
  if (!overview) throw new Error("useOverview needs a signed-in screen");
  return overview;
}
