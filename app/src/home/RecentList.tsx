import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { Day } from '@core/days';
import type { Memory } from '@core/records';
import { missedDays } from '@core/streaks';
import { useJournal } from '@/journal/store';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { EmptyState } from '@/ui/EmptyState';
import { MemoryCard } from '@/ui/MemoryCard';
import { RowGap, UNDER_HEADER } from '@/ui/RowGap';
import { MissedDays } from './MissedDays';
import { Today } from './Today';
import { useIsResting } from './useIsResting';
import { useRecentMemories } from './useRecentMemories';

const FIRST_ROWS = 3;

type Row = Memory | { id: string; missed: Day[] };

const renderRow = ({ item }: { item: Row }): ReactElement =>
  'missed' in item ? <MissedDays days={item.missed} /> : <MemoryCard memory={item} />;

/** The missed days stand where the latest of them belongs. */
function withGap(memories: Memory[], missed: Day[]): Row[] {
  const at = missed[0] ? memories.findIndex(({ date }) => date < missed[0]!) : -1;
  if (at < 0) return memories;
  return [...memories.slice(0, at), { id: 'missed', missed }, ...memories.slice(at)];
}

/** A screenful, and as far as the missed days, from which Daily 20 can be opened too. */
const opening = (rows: Row[]): Row[] =>
  rows.slice(0, Math.max(FIRST_ROWS, rows.findIndex((row) => 'missed' in row) + 2));

function NoMemories(): ReactElement {
  return <EmptyState title={t('home.emptyTitle')} message={t('home.emptyMessage')} />;
}

/** Memories back from the end of `year`, or from today under today's card. */
export function RecentList({ year }: { year: number | null }): ReactElement {
  const today = useToday();
  const isResting = useIsResting();
  const { memories, showMore } = useRecentMemories(year);
  const missed = useJournal(
    useShallow(({ overview }) => (year === null ? missedDays(overview, today) : [])),
  );
  const rows = memories && withGap(memories, missed);
  return (
    <FlatList
      testID="recent-memories"
      data={rows && isResting ? opening(rows) : rows}
      renderItem={renderRow}
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={20}
      windowSize={5}
      contentContainerStyle={styles.list}
      ItemSeparatorComponent={RowGap}
      ListHeaderComponentStyle={UNDER_HEADER}
      ListHeaderComponent={year === null ? <Today isResting={isResting} /> : null}
      ListEmptyComponent={memories && NoMemories}
      onEndReached={isResting ? undefined : showMore}
    />
  );
}

const styles = StyleSheet.create({ list: { padding: 18, paddingTop: 16 } });
