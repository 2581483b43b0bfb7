import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Memory } from '@core/records';
import { t } from '@/strings';
import { EmptyState } from '@/ui/EmptyState';
import { MemoryCard } from '@/ui/MemoryCard';
import { Today } from './Today';
import { useRecentMemories } from './useRecentMemories';

const renderCard = ({ item }: { item: Memory }): ReactElement => <MemoryCard memory={item} />;

function NoMemories(): ReactElement {
  return <EmptyState title={t('home.emptyTitle')} message={t('home.emptyMessage')} />;
}

/** Memories back from the end of `year`, or from today under today's card. */
export function RecentList({ year }: { year: number | null }): ReactElement {
  const { memories, showMore } = useRecentMemories(year);
  return (
    <FlatList
      data={memories}
      renderItem={renderCard}
      initialNumToRender={3}
      maxToRenderPerBatch={4}
      windowSize={5}
      contentContainerStyle={styles.list}
      ListHeaderComponent={year === null ? Today : null}
      ListEmptyComponent={memories && NoMemories}
      onEndReached={showMore}
    />
  );
}

const styles = StyleSheet.create({ list: { padding: 18, paddingTop: 16, gap: 14 } });
