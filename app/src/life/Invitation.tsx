import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { toDay, yearOf } from '@core/days';
import { residenceIn } from '@core/homes';
import { useJournal } from '@/journal/store';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { goTo } from '@/ui/navigation';
import { useJournalTheme } from '@/ui/theme';

/** What to do about a year with no signpost. */
export function Invitation({ year }: { year: number }): ReactElement {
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

const styles = StyleSheet.create({
  card: { marginHorizontal: 8, padding: 10, gap: 8, borderRadius: 12 },
  words: { textAlign: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 4 },
});
