import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import type { Month } from '@core/days';
import { isSealed } from '@core/memories';
import { overviewOf } from '@core/overview';
import type { Memory } from '@core/records';
import { useLoaded } from '@/async/useLoaded';
import type { Journal } from '@/journal/Journal';
import { locateOnDevice } from '@/journal/localMedia';
import { t } from '@/strings';
import { formatDay, formatMonthName } from '@/ui/dates';
import { EmptyState } from '@/ui/EmptyState';
import { Hint } from '@/ui/Hint';
import { MemoryContent } from '@/ui/media/MemoryContent';
import type { ScreenProps } from '@/ui/navigation';
import { OptionRow } from '@/ui/OptionRow';
import { Screen } from '@/ui/Screen';
import { useEarlierJournals } from './useEarlierJournals';

function Page({ journal, memory }: { journal: Journal; memory: Memory }): ReactElement {
  return (
    <View style={styles.page}>
      {isSealed(memory) ? (
        <Hint>{t('common.sealedUntil', { date: formatDay(memory.capsule!.openAt) })}</Hint>
      ) : (
        <MemoryContent
          memory={memory}
          media={memory.mediaRefs}
          locate={(ref) => locateOnDevice(journal, ref)}
        />
      )}
    </View>
  );
}

/** The months, latest first, of which one is unfolded. */
function Months({ journal }: { journal: Journal }): ReactElement {
  const { months } = overviewOf(journal.index);
  const latestFirst = [...months.keys()].reverse();
  const [unfolded, setUnfolded] = useState<Month | undefined>(latestFirst[0]);
  const { value: memories = [], error } = useLoaded(unfolded ?? '', async () =>
    unfolded ? journal.memoriesIn(unfolded) : [],
  );
  if (error) throw error;

  const monthRow = (month: Month): ReactElement => (
    <OptionRow
      title={`${formatMonthName(Number(month.slice(5)))} ${month.slice(0, 4)}`}
      description={t('journals.memories', { count: months.get(month)!.count })}
      icon={month === unfolded ? 'chevron-up' : 'chevron-down'}
      onPress={() => setUnfolded(month === unfolded ? undefined : month)}
    />
  );
  return (
    <FlatList<Month | Memory>
      data={latestFirst.flatMap((month) => (month === unfolded ? [month, ...memories] : month))}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? monthRow(item) : <Page journal={journal} memory={item} />
      }
      ItemSeparatorComponent={Divider}
      // Each page may hold a video, and a phone has few decoders.
      windowSize={3}
    />
  );
}

export function EarlierJournalScreen({ route }: ScreenProps<'EarlierJournal'>): ReactElement {
  const journals = useEarlierJournals();
  const journal = journals?.find(({ id }) => id === route.params.id);
  const hasMemories = journal && overviewOf(journal.index).months.size > 0;
  return (
    <Screen title={t('journals.readerTitle')}>
      {hasMemories ? (
        <Months journal={journal} />
      ) : (
        journals && <EmptyState title={t('journals.goneTitle')} message={t('journals.gone')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { padding: 16 } });
