import type { ReactElement } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { ageIn } from '@core/ages';
import { castIn } from '@core/chapters';
import type { Memory, Person } from '@core/records';
import { useScope } from '@/journal/scope';
import { useChapterYears, useJournal } from '@/journal/store';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Hint } from '@/ui/Hint';
import { MemoryCard } from '@/ui/MemoryCard';
import { notifyError } from '@/ui/messages';
import { goTo, goToLife, type ScreenProps } from '@/ui/navigation';
import { OptionRow } from '@/ui/OptionRow';
import { RowGap, UNDER_HEADER } from '@/ui/RowGap';
import { Screen } from '@/ui/Screen';
import { useJournalTheme } from '@/ui/theme';
import { UserText } from '@/ui/UserText';
import { describePerson } from './describePerson';
import { Portrait } from './Portrait';
import { useMentions } from './useMentions';

const renderCard = ({ item }: { item: Memory }): ReactElement => <MemoryCard memory={item} />;

const renderYear = ({ item: year }: { item: number }): ReactElement => (
  <Chip label={String(year)} onPress={() => goToLife('life', year)} />
);

function Heading({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="titleMedium">
      {children}
    </Text>
  );
}

function Overview({ person }: { person: Person }): ReactElement {
  const { journal } = useScope();
  const { colors } = useJournalTheme();
  const { id, name, look, otherNames = [], leftOut = false } = person;
  const years = useChapterYears().filter((year) => castIn([person], year).length > 0);
  const card = [styles.card, { backgroundColor: colors.elevation.level1 }];
  const leaveOut = (): void =>
    void journal
      .update('person', id, (stored) => stored && { ...stored, leftOut: !leftOut })
      .catch(notifyError);
  return (
    <View style={styles.overview}>
      <View style={[card, styles.identity]}>
        <Portrait look={look} age={ageIn(person, years.at(-1) ?? Infinity)} points={3} />
        <View style={styles.words}>
          <UserText variant="headlineSmall">{name}</UserText>
          <Hint>{describePerson(person)}</Hint>
          {otherNames.length > 0 && (
            <Hint>{t('people.page.alsoCalled', { names: otherNames.join(', ') })}</Hint>
          )}
          {person.inMemory && (
            <View style={styles.remembered}>
              <Icon source="star-four-points" size={16} color={colors.secondary} />
              <Hint>{t('people.inMemory')}</Hint>
            </View>
          )}
        </View>
      </View>
      <View style={card}>
        <Heading>{t('people.page.years')}</Heading>
        <FlatList
          horizontal
          data={[...years].reverse()}
          keyExtractor={String}
          renderItem={renderYear}
          contentContainerStyle={styles.years}
        />
      </View>
      <View style={[card, styles.flush]}>
        <OptionRow
          title={t('people.page.leaveOut')}
          description={t('people.page.leaveOutHint')}
          on={leftOut}
          onPress={leaveOut}
        />
      </View>
      <Heading>{t('people.page.memories')}</Heading>
    </View>
  );
}

function Page({ person }: { person: Person }): ReactElement {
  const { memories, isSearching, showMore } = useMentions(person.id);
  return (
    <FlatList
      data={memories}
      renderItem={renderCard}
      initialNumToRender={3}
      windowSize={5}
      contentContainerStyle={styles.list}
      ItemSeparatorComponent={RowGap}
      ListHeaderComponentStyle={UNDER_HEADER}
      ListHeaderComponent={<Overview person={person} />}
      ListEmptyComponent={isSearching ? null : <Hint>{t('people.page.none')}</Hint>}
      ListFooterComponent={
        isSearching ? <ActivityIndicator aria-label={t('memories.media.loading')} /> : null
      }
      ListFooterComponentStyle={styles.footer}
      onEndReached={showMore}
    />
  );
}

export function PersonPage({ route: { params } }: ScreenProps<'PersonPage'>): ReactElement {
  const person = useJournal((state) => state.people.find(({ id }) => id === params.id));
  if (!person) {
    return (
      <Screen title={t('common.sections.people')} scroll>
        <Hint>{t('people.gone')}</Hint>
      </Screen>
    );
  }
  return (
    <Screen
      title={t(`people.kinds.${person.kind}`)}
      actions={
        <Button icon="pencil-outline" onPress={() => goTo('Person', { id: person.id })}>
          {t('common.edit')}
        </Button>
      }>
      <Page key={person.id} person={person} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: 16 },
  footer: { marginTop: 14 },
  overview: { gap: 12 },
  card: { padding: 16, gap: 8, borderRadius: 18 },
  flush: { padding: 0, paddingVertical: 4 },
  identity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 16 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160, gap: 2 },
  remembered: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  years: { gap: 8 },
});
