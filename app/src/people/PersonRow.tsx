import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { ageIn } from '@core/ages';
import { lastDayOf } from '@core/chapters';
import { yearOf } from '@core/days';
import type { Person } from '@core/records';
import { useToday } from '@/platform/clock';
import { Hint } from '@/ui/Hint';
import { goTo } from '@/ui/navigation';
import { useJournalTheme } from '@/ui/theme';
import { UserText } from '@/ui/UserText';
import { describePerson } from './describePerson';
import { Portrait } from './Portrait';

export function PersonRow({ person }: { person: Person }): ReactElement {
  const { colors } = useJournalTheme();
  const today = useToday();
  const age = ageIn(person, yearOf(lastDayOf(person) ?? today));
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.surfaceVariant }]}
      onPress={() => goTo('PersonPage', { id: person.id })}>
      <Portrait look={person.look} age={age} points={2} />
      <View style={styles.words}>
        <UserText variant="titleMedium">{person.name}</UserText>
        <Hint>{describePerson(person)}</Hint>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  words: { flex: 1 },
});
