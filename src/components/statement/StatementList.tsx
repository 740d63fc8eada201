import type { FlashListRef } from "@shopify/flash-list";
import {
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";

import { useOverview } from "@/lib/cache/useOverview";
import { type Filter, narrowings, NO_FILTER } from "@/lib/statement/filter";
import { type StatementItem, useStatementRows } from "@/lib/statement/useStatementRows";
import { useSummary } from "@/lib/statement/useSummary";
import { dayHeading } from "@/lib/time/format";
import type { Period } from "@/lib/time/period";
import { useToday } from "@/lib/time/useClock";
import { colors, sizes, space } from "@/theme";

import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { List } from "../ui/List";
import { Txt } from "../ui/Txt";
import { FilterBar } from "./FilterBar";
import { NoRows } from "./NoRows";
import { SummaryCard } from "./SummaryCard";
import { TransactionRow } from "./TransactionRow";

const keyOf = (item: StatementItem): string => (typeof item === "string" ? item : item.id);
const typeOf = (item: StatementItem): string => typeof item;

type Props = { filter: Filter; onChange: Dispatch<SetStateAction<Filter>> };

export function StatementList({ filter, onChange }: Props): ReactNode {
  const newestSeq = useOverview().cursor.seq;
  // Once the reader scrolls, the list stops at the row that was newest then, so nothing shifts.
  const [heldSeq, setHeldSeq] = useState<number | null>(null);
  const { items, headings, settled, loadMore } = useStatementRows(filter, heldSeq ?? newestSeq);
  const [isBreakdownExpanded, setIsBreakdownExpanded] = useState(false);
  const includeBreakdown = isBreakdownExpanded && narrowings(filter).length === 0;
  // Queried after the rows, because the time for totals grows with the row count.
  const summary = useSummary(filter, { includeBreakdown });
  const today = useToday();

  // FlashList measures the list header as 0 while the tab is hidden, and then pins the first heading
  // over it until the next scroll event. That heading is therefore sticky only after scrolling.
  const isScrolled = heldSeq !== null;
  const stickyHeaderIndices = useMemo(
    () => (isScrolled ? headings : headings.slice(1)),
    [headings, isScrolled],
  );

  const list = useRef<FlashListRef<StatementItem>>(null);
  const toTop = useCallback(() => list.current?.scrollToOffset({ offset: 0, animated: false }), []);
  useEffect(() => void toTop(), [filter, toTop]);

  const setPeriod = useCallback(
    (period: Period) => onChange((old) => ({ ...old, period })),
    [onChange],
  );
  const renderItem = useCallback(
    ({ item }: { item: StatementItem }): ReactElement =>
      typeof item === "string" ? (
        <Txt kind="group" color="muted" role="heading" style={styles.day}>
          {dayHeading(item, today)}
        </Txt>
      ) : (
        <TransactionRow row={item} inStatement />
      ),
    [today],
  );

  return (
    <View style={styles.frame}>
      <List
        ref={list}
        testID="statement list"
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        stickyHeaderIndices={stickyHeaderIndices}
        onEndReached={loadMore}
        onScroll={({ nativeEvent }) =>
          setHeldSeq(nativeEvent.contentOffset.y > sizes.target ? (heldSeq ?? newestSeq) : null)
        }
        ListHeaderComponent={
          newestSeq > 0 ? (
            <View style={[layout.padded, styles.header]}>
              <FilterBar filter={filter} onChange={onChange} />
              <SummaryCard
                filter={filter}
                summary={summary}
                onPeriod={setPeriod}
                onBreakdownExpandedChange={setIsBreakdownExpanded}
              />
            </View>
          ) : null
        }
        ListEmptyComponent={
          settled ? <NoRows period={filter.period} onClear={() => onChange(NO_FILTER)} /> : null
        }
      />
      {heldSeq !== null && heldSeq < newestSeq && (
        <View style={styles.news}>
          <Button label="New transactions" icon="arrow-up" onPress={toTop} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  header: { paddingTop: 0 },
  day: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: colors.faint },
  news: { position: "absolute", top: sizes.target, alignSelf: "center" },
});
