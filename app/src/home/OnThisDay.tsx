import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { yearOf, type Day } from '@core/days';
import { versionOf } from '@core/journalIndex';
import type { Memory, Person } from '@core/records';
import { anniversaries } from '@core/overview';
import { mayBeTold } from '@core/story/mayBeTold';
import { readMemory } from '@core/story/reading';
import type { Journal } from '@/journal/Journal';
import { useJournal } from '@/journal/store';
import { useRead } from '@/journal/useRead';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { formatDay } from '@/ui/dates';
import { Hint } from '@/ui/Hint';
import { MemoryCard } from '@/ui/MemoryCard';
import { goTo } from '@/ui/navigation';
import { PillCard } from '@/ui/PillCard';

const TEST_ID = 'on-this-day';

/** What may be told of the first of `days` that has any, stars first. */
async function firstTold(journal: Journal, days: Day[], people: Person[]): Promise<Memory[]> {
  for (const day of days) {
    const told = (await journal.memoriesIn(day)).filter((memory) => mayBeTold(memory, people));
    if (told.length > 0) return told.sort((a, b) => Number(!a.starred) - Number(!b.starred));
  }
  return [];
}

/** A heavy memory never comes back unasked, so its words and pictures wait in the viewer. */
function Returning({ memory, pill }: { memory: Memory; pill: string }): ReactElement {
  if (readMemory(memory, []).tone !== 'heavy')
    return <MemoryCard memory={memory} pill={pill} tint="amberTint" testID={TEST_ID} />;
  return (
    <PillCard pill={pill} testID={TEST_ID} onPress={() => goTo('Memory', { id: memory.id })}>
      <Hint>{formatDay(memory.date)}</Hint>
      <Text variant="bodyLarge">{t('home.folded')}</Text>
    </PillCard>
  );
}

/** One earlier year at a time, so that Home reads one more file however old the journal is. */
export function OnThisDay(): ReactElement | null {
  const today = useToday();
  const people = useJournal((contents) => contents.people);
  const dates = useJournal(({ overview }) => anniversaries(overview, today).join());
  const [before, setBefore] = useState<Day>(today);
  const [unfolded, setUnfolded] = useState<Day>();
  const days = dates ? dates.split(',') : [];
  const inTurn = [...days.filter((day) => day < before), ...days.filter((day) => day >= before)];
  const stamps = useJournal(({ index }) => inTurn.map((day) => versionOf(index, day)).join());
  const memories = useRead(today, JSON.stringify([inTurn, stamps, people]), (journal) =>
    firstTold(journal, inTurn, people),
  );
  const [first, ...others] = memories ?? [];
  if (!first) return null;
  const isUnfolded = unfolded === first.date;
  const pill = t('home.onThisDay', { count: yearOf(today) - yearOf(first.date) });
  return (
    <View>
      <Returning key={first.id} memory={first} pill={pill} />
      {isUnfolded &&
        others.map((memory) => (
          <View key={memory.id} style={styles.other}>
            <Returning memory={memory} pill={formatDay(memory.date)} />
          </View>
        ))}
      <View style={styles.actions}>
        {others.length > 0 && !isUnfolded && (
          <Button icon="chevron-down" onPress={() => setUnfolded(first.date)}>
            {t('home.moreThatDay', { count: others.length })}
          </Button>
        )}
        {days.length > 1 && (
          <Button icon="history" onPress={() => setBefore(first.date)}>
            {t('home.anotherYear')}
          </Button>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  other: { marginTop: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
