import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Day } from '@core/days';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { formatWeekday } from '@/ui/dates';
import { goTo } from '@/ui/navigation';
import { useJournalTheme } from '@/ui/theme';

/** The streak calendar has the others. */
const MOST_OFFERED = 2;

/** The gap that the last week's missed days leave in the list. It asks for nothing. */
export function MissedDays({ days }: { days: readonly Day[] }): ReactElement {
  const { colors } = useJournalTheme();
  return (
    <View style={[styles.gap, { borderColor: colors.outlineVariant }]}>
      {days.slice(0, MOST_OFFERED).map((day) => (
        <Button key={day} icon="plus" onPress={() => goTo('Daily', { day })}>
          {t('home.fillIn', { weekday: formatWeekday(day) })}
        </Button>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: 18,
  },
});
