import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import type { Day } from '@core/days';
import type { CapsuleDigest } from '@core/journalIndex';
import { compareText } from '@core/memories';
import { useJournal } from '@/journal/store';
import { useMemory } from '@/journal/useRead';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Hint } from '@/ui/Hint';
import { IconAction } from '@/ui/IconAction';
import { MemoryCard } from '@/ui/MemoryCard';
import { goTo } from '@/ui/navigation';
import { SectionHeading } from '@/ui/OptionRow';
import { Screen } from '@/ui/Screen';

const STATES = ['unread', 'due', 'sealed', 'read'] as const;
type State = (typeof STATES)[number];

function stateOf({ sealed, read, openAt }: CapsuleDigest, today: Day): State {
  if (sealed) return openAt <= today ? 'due' : 'sealed';
  return read ? 'read' : 'unread';
}

/** In each section, the capsule whose day is nearest to today comes first. */
function sectionsOf(capsules: CapsuleDigest[], today: Day): { key: State; data: string[] }[] {
  const byDay = [...capsules].sort((a, b) => compareText(a.openAt, b.openAt));
  return STATES.map((key) => {
    const ids = byDay.filter((one) => stateOf(one, today) === key).map(({ id }) => id);
    return { key, data: key === 'sealed' ? ids : ids.reverse() };
  }).filter(({ data }) => data.length > 0);
}

function CapsuleCard({ id }: { id: string }): ReactElement {
  const memory = useMemory(id);
  return <View style={styles.card}>{memory && <MemoryCard memory={memory} />}</View>;
}

const write = (): void => goTo('Capsule');

export function CapsuleListScreen(): ReactElement {
  const capsules = useJournal(({ overview }) => overview.capsules);
  const today = useToday();
  return (
    <Screen
      title={t('capsules.list.title')}
      actions={
        capsules.length > 0 && (
          <IconAction icon="email-plus-outline" label={t('capsules.list.write')} onPress={write} />
        )
      }>
      <SectionList
        sections={sectionsOf(capsules, today)}
        keyExtractor={(id) => id}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => <CapsuleCard id={item} />}
        renderSectionHeader={({ section: { key } }) => (
          <>
            <SectionHeading>{t(`capsules.list.${key}`)}</SectionHeading>
            {key === 'due' && <Hint style={styles.hint}>{t('capsules.list.dueHint')}</Hint>}
          </>
        )}
        ListEmptyComponent={
          <EmptyState
            title={t('capsules.list.emptyTitle')}
            message={t('capsules.list.emptyMessage')}>
            <Button mode="contained" onPress={write}>
              {t('capsules.list.write')}
            </Button>
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: 16 },
  card: { minHeight: 80, paddingHorizontal: 16, paddingVertical: 7 },
  hint: { paddingHorizontal: 16 },
});
