import type { ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { FriendCodeSection } from '@/friends/FriendCodeSection';
import { useJournal } from '@/journal/store';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { goTo } from '@/ui/navigation';
import { SectionHeading } from '@/ui/OptionRow';
import { PersonRow } from './PersonRow';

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
          <Button icon="history" style={styles.add} onPress={() => goTo('Past')}>
            {t('past.title')}
          </Button>
        </>
      }
      ListFooterComponent={<FriendCodeSection />}
    />
  );
}

const styles = StyleSheet.create({
  add: { marginHorizontal: 16 },
  first: { marginTop: 16 },
});
