import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useShallow } from 'zustand/react/shallow';
import { dayOfMonth, monthOf, yearOf, type Day } from '@core/days';
import { versionOf } from '@core/journalIndex';
import { wordsOf } from '@core/memories';
import { hasDay, writtenDays, type Overview } from '@core/overview';
import { excerpt } from '@core/text';
import { useJournal } from '@/journal/store';
import { useRead } from '@/journal/useRead';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { formatDay } from '@/ui/dates';
import { Hint } from '@/ui/Hint';
import { goTo } from '@/ui/navigation';
import { PillCard } from '@/ui/PillCard';

/** Today's date in each earlier year that has a memory on it, latest first. */
function sameDayBefore({ months }: Overview, today: Day): Day[] {
  return [...months]
    .filter(
      ([month, digest]) =>
        month < monthOf(today) &&
        month.slice(5) === today.slice(5, 7) &&
        hasDay(writtenDays(digest), dayOfMonth(today)),
    )
    .map(([month]) => month + today.slice(7))
    .reverse();
}

/** One earlier year at a time, so that Home reads one more file however old the journal is. */
export function OnThisDay(): ReactElement | null {
  const today = useToday();
  const days = useJournal(useShallow(({ overview }) => sameDayBefore(overview, today)));
  const [turns, setTurns] = useState(0);
  const day = days[turns % days.length];
  const version = useJournal(({ index }) => day && `${day}:${versionOf(index, day)}`);
  const memory = useRead('on-this-day', version, async (journal) =>
    day ? (await journal.memoriesIn(day)).find(({ kind }) => kind !== 'capsule') : undefined,
  );
  if (!memory || !day) return null;
  return (
    <View>
      <PillCard
        pill={t('home.onThisDay', { count: yearOf(today) - yearOf(memory.date) })}
        tint="amberTint"
        onPress={() => goTo('Memory', { id: memory.id })}>
        <Hint>{formatDay(memory.date)}</Hint>
        <Text variant="bodyLarge" numberOfLines={3}>
          {excerpt(wordsOf(memory) || memory.title, 160) || t('home.wordless')}
        </Text>
      </PillCard>
      {days.length > 1 && (
        <Button icon="history" style={styles.more} onPress={() => setTurns(turns + 1)}>
          {t('home.anotherYear')}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ more: { alignSelf: 'flex-end', marginBottom: -12 } });
