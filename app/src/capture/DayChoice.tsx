import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { Day } from '@core/days';
import { useEveningBefore, useToday } from '@/platform/clock';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { formatShortDay, formatWeekday } from '@/ui/dates';
import { useJournalTheme } from '@/ui/theme';

interface Props {
  date: Day;
  onChange: (day: Day) => void;
}

/** Says which day a capture is for, wherever that may not be the one that the user expects. */
export function DayChoice({ date, onChange }: Props): ReactElement | null {
  const { colors } = useJournalTheme();
  const today = useToday();
  const evening = useEveningBefore();
  const other = date === today ? evening : today;
  if (!other) return null;
  return (
    <View testID="capture-day" style={[styles.row, { backgroundColor: colors.amberTint }]}>
      <Icon
        source={other === today ? 'calendar' : 'weather-night'}
        size={20}
        color={colors.secondary}
      />
      <Text role="status" variant="bodyMedium" style={styles.text}>
        {date === today
          ? t('capture.day.pastMidnight')
          : t('capture.day.for', { weekday: formatWeekday(date), date: formatShortDay(date) })}
      </Text>
      <Button textColor={colors.secondary} style={styles.button} onPress={() => onChange(other)}>
        {other === today
          ? t('capture.day.toToday')
          : t('capture.day.countFor', { weekday: formatWeekday(other) })}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: 12,
  },
  text: { flexGrow: 1, flexBasis: 110, paddingLeft: 8, paddingVertical: 6 },
  button: { marginLeft: 'auto' },
});
