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
import { MissedDays } from './MissedDays';
import { Today } from './Today';
import { useIsResting } from './useIsResting';
import { useRecentMemories } from './useRecentMemories';

type Row = Memory | { id: string; missed: Day[] };

const renderRow = ({ item }: { item: Row }): ReactElement =>
  'missed' in item ? <MissedDays days={item.missed} /> : <MemoryCard memory={item} />;

/** The missed days stand where the latest of them belongs. */
function withGap(memories: Memory[], missed: Day[]): Row[] {
  const at = missed[0] ? memories.findIndex(({ date }) => date < missed[0]!) : -1;
  if (at < 0) return memories;
  return [...memories.slice(0, at), { id: 'missed', missed }, ...memories.slice(at)];
}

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
  return (
    <FlatList
      testID="recent-memories"
      data={memories && withGap(memories, missed)}
      renderItem={renderRow}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={20}
      windowSize={isResting ? 1 : 5}
      contentContainerStyle={styles.list}
      ListHeaderComponent={year === null ? <Today isResting={isResting} /> : null}
      ListEmptyComponent={memories && NoMemories}
      onEndReached={showMore}
    />
  );
}

const styles = StyleSheet.create({ list: { padding: 18, paddingTop: 16, gap: 14 } });
