import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { toDay, yearOf } from '@core/days';
import { residenceIn } from '@core/homes';
import type { Memory } from '@core/records';
import { useJournal } from '@/journal/store';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { Hint } from '@/ui/Hint';
import { goTo, goToLife } from '@/ui/navigation';
import { useJournalTheme } from '@/ui/theme';
import { useChapterSummary } from './summary/useChapterSummary';

function Invitation({ year }: { year: number }): ReactElement {
  const today = useToday();
  const hasHome = useJournal(({ homes }) => !!homes && !!residenceIn(homes, year));
  const isPast = year < yearOf(today);
  return (
    <>
      <Button
        mode="contained-tonal"
        icon="pencil"
        onPress={() => goTo('Write', { date: isPast ? toDay(year, 1, 1) : today })}>
        {t('life.writeFirst')}
      </Button>
      {isPast && !hasHome && (
        <Button icon="home-plus" onPress={() => goTo('Places')}>
          {t('life.addHome')}
        </Button>
      )}
    </>
  );
}

interface Props {
  year: number;
  /** Undefined while they load. */
  memories: Memory[] | undefined;
  readableCount: number;
  viewed: boolean;
  onList: () => void;
}

/** What stands under a chapter's stage: its summary, and what to do next. */
export const ChapterNotes = memo(function ChapterNotes(props: Props): ReactElement | null {
  const { year, memories, readableCount, viewed, onList } = props;
  const { colors } = useJournalTheme();
  const summary = useChapterSummary(year, memories, viewed);
  if (!memories) return null;
  return (
    <View style={styles.notes}>
      {summary && (
        <View
          testID={viewed ? 'chapter-summary' : undefined}
          style={[styles.card, { backgroundColor: colors.elevation.level1 }]}>
          <Hint>{summary.facts}</Hint>
          <Text variant="bodyLarge">{summary.text}</Text>
          {readableCount === 0 && <Hint>{t('life.emptyYear', { year })}</Hint>}
          {summary.byAi && <Hint variant="bodySmall">{t('life.byAi')}</Hint>}
        </View>
      )}
      <View style={styles.actions}>
        {readableCount === 0 ? (
          <Invitation year={year} />
        ) : (
          <>
            <Button icon="format-list-bulleted" onPress={onList}>
              {t('life.listMemories')}
            </Button>
            <Button icon="chat-outline" onPress={() => goToLife('chat', year)}>
              {t('life.chatWith', { year })}
            </Button>
          </>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  notes: { paddingHorizontal: 16, paddingBottom: 8, gap: 8 },
  card: { paddingHorizontal: 16, paddingVertical: 12, gap: 4, borderRadius: 18 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 4 },
});
