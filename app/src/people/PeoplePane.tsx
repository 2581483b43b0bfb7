import type { ReactElement } from 'react';
import { Pressable, SectionList, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { yearOf } from '@core/days';
import type { Person } from '@core/records';
import { FriendCodeSection } from '@/friends/FriendCodeSection';
import { useJournal } from '@/journal/store';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Hint } from '@/ui/Hint';
import { goTo } from '@/ui/navigation';
import { SectionHeading } from '@/ui/OptionRow';
import { useJournalTheme } from '@/ui/theme';
import { Portrait } from './Portrait';

function PersonRow({
  person: { id, name, kind, look, startDate, endDate },
}: {
  person: Person;
}): ReactElement {
  const { colors } = useJournalTheme();
  const facts = { kind: t(`people.kinds.${kind}`), start: yearOf(startDate) };
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.surfaceVariant }]}
      onPress={() => goTo('Person', { id })}>
      <Portrait look={look} points={2} />
      <View style={styles.words}>
        <Text variant="titleMedium">{name}</Text>
        <Hint>
          {endDate
            ? t('people.span', { ...facts, end: yearOf(endDate) })
            : t('people.since', facts)}
        </Hint>
      </View>
    </Pressable>
  );
}

export function PeoplePane(): ReactElement {
  const people = useJournal((state) => state.people);
  const sorted = [...people].sort((a, b) => a.name.localeCompare(b.name));
  const sections = [
    { title: t('people.now'), data: sorted.filter(({ ended }) => !ended) },
    { title: t('people.earlier'), data: sorted.filter(({ ended }) => ended) },
  ].filter(({ data }) => data.length > 0);
  return (
    <SectionList
      sections={sections}
      keyboardShouldPersistTaps="handled"
      stickySectionHeadersEnabled={false}
      renderItem={({ item }) => <PersonRow person={item} />}
      renderSectionHeader={({ section }) => <SectionHeading>{section.title}</SectionHeading>}
      ListHeaderComponent={
        <>
          {people.length === 0 && (
            <EmptyState title={t('people.emptyTitle')} message={t('people.emptyMessage')} />
          )}
          <Button
            mode="contained-tonal"
            icon="account-plus-outline"
            style={[styles.add, people.length > 0 && styles.first]}
            onPress={() => goTo('Person')}>
            {t('people.add')}
          </Button>
        </>
      }
      ListFooterComponent={<FriendCodeSection />}
    />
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
  add: { marginHorizontal: 16 },
  first: { marginTop: 16 },
});
