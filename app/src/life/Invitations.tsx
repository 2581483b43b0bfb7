import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { toDay, yearOf } from '@core/days';
import { residenceIn } from '@core/homes';
import { useJournal } from '@/journal/store';
import { usePastOffer } from '@/past/usePastOffer';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { goTo } from '@/ui/navigation';
import { useJournalTheme } from '@/ui/theme';

function FirstMemory({ year }: { year: number }): ReactElement {
  const { colors } = useJournalTheme();
  const today = useToday();
  const hasHome = useJournal(({ homes }) => !!homes && !!residenceIn(homes, year));
  const isPast = year < yearOf(today);
  return (
    <View style={[styles.card, { backgroundColor: colors.elevation.level1 }]}>
      <Text variant="bodyMedium" style={styles.words}>
        {t('life.emptyYear', { year })}
      </Text>
      <View style={styles.actions}>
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
      </View>
    </View>
  );
}

/** One at a time, so that the sky stays a sky: a new user's past first, then an unwritten year. */
export function Invitations({
  year,
  isUnwritten,
}: {
  year: number;
  isUnwritten: boolean;
}): ReactElement | null {
  const pastOffer = usePastOffer();
  if (pastOffer) return <View style={styles.offer}>{pastOffer}</View>;
  return isUnwritten ? <FirstMemory year={year} /> : null;
}

const styles = StyleSheet.create({
  offer: { marginHorizontal: 8 },
  card: { marginHorizontal: 8, padding: 10, gap: 8, borderRadius: 12 },
  words: { textAlign: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 4 },
});
