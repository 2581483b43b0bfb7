import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { yearOf } from '@core/days';
import type { Memory } from '@core/records';
import { PromptCard } from '@/capture/PromptCard';
import { FriendsButton } from '@/friends/FriendsButton';
import { useJournal } from '@/journal/store';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { formatWeekday } from '@/ui/dates';
import { EmptyState } from '@/ui/EmptyState';
import { IconAction } from '@/ui/IconAction';
import { MemoryCard } from '@/ui/MemoryCard';
import { goTo } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { YearPicker } from '@/ui/YearPicker';
import { HomeNotices } from './HomeNotices';
import { OnThisDay } from './OnThisDay';
import { Progress } from './Progress';
import { useRecentMemories } from './useRecentMemories';

const renderCard = ({ item }: { item: Memory }): ReactElement => <MemoryCard memory={item} />;

const TODAY = (
  <View style={{ gap: 12 }}>
    <HomeNotices />
    <PromptCard />
    <Progress />
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: 8 }}>
      <Button
        mode="outlined"
        icon="text-long"
        compact
        style={{ flexGrow: 1 }}
        onPress={() => goTo('Write')}>
        {t('home.write')}
      </Button>
      <Button
        mode="outlined"
        icon="email-lock-outline"
        compact
        style={{ flexGrow: 1 }}
        onPress={() => goTo('Capsule')}>
        {t('common.capsule')}
      </Button>
    </View>
    <OnThisDay />
  </View>
);

export function HomeScreen(): ReactElement {
  const today = useToday();
  const months = useJournal((state) => state.overview.months);
  const years = useMemo(() => [...new Set([...months.keys()].map(yearOf))], [months]);
  const [jumpedTo, setJumpedTo] = useState<number | null>(null);
  const { memories, showMore } = useRecentMemories(jumpedTo);
  return (
    <Screen
      title={formatWeekday(today)}
      leave="none"
      actions={
        <>
          {(years.length > 1 || jumpedTo !== null) && (
            <IconAction
              icon={jumpedTo === null ? 'calendar-search' : 'calendar-today'}
              label={t(jumpedTo === null ? 'home.jump' : 'home.backToToday')}
              onPress={() => setJumpedTo(jumpedTo === null ? years.at(-1)! : null)}
            />
          )}
          <IconAction icon="magnify" label={t('home.search')} onPress={() => goTo('Search')} />
          <FriendsButton />
        </>
      }>
      {jumpedTo !== null && <YearPicker years={years} selected={jumpedTo} onSelect={setJumpedTo} />}
      <FlatList
        key={jumpedTo}
        data={memories}
        renderItem={renderCard}
        initialNumToRender={3}
        maxToRenderPerBatch={4}
        windowSize={5}
        contentContainerStyle={styles.list}
        ListHeaderComponent={jumpedTo === null ? TODAY : null}
        ListEmptyComponent={
          months.size === 0 ? (
            <EmptyState title={t('home.emptyTitle')} message={t('home.emptyMessage')} />
          ) : null
        }
        onEndReached={showMore}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: 18, paddingTop: 16, gap: 14 } });
