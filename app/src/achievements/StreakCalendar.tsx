import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateTime } from 'luxon';
import { Text } from 'react-native-paper';
import { dayOfMonth, monthOf, type Day } from '@core/days';
import { daysIn, hasDay, writtenDays, type Overview } from '@core/overview';
import { t } from '@/strings';
import { Hint } from '@/ui/Hint';
import { IconAction } from '@/ui/IconAction';
import { useJournalTheme } from '@/ui/theme';

export function StreakCalendar({
  overview,
  today,
}: {
  overview: Overview;
  today: Day;
}): ReactElement {
  const { colors } = useJournalTheme();
  const [monthsBack, setMonthsBack] = useState(0);
  const first = DateTime.fromISO(monthOf(today), { zone: 'utc', locale: 'en-US' }).minus({
    months: monthsBack,
  });
  const month = first.toFormat('yyyy-MM');
  const name = first.toFormat('LLLL yyyy');
  const digest = overview.months.get(month);
  const captured = daysIn(month, digest?.captured ?? 0).map(dayOfMonth);
  const written = digest ? writtenDays(digest) : 0;
  const [earliest = month] = overview.months.keys();
  const cells = Array.from(
    { length: first.weekday - 1 + first.daysInMonth! },
    (_, at) => at - first.weekday + 2,
  );
  return (
    <View style={styles.calendar}>
      <View style={styles.heading}>
        <IconAction
          icon="chevron-left"
          label={t('achievements.earlierMonth')}
          disabled={month <= earliest}
          onPress={() => setMonthsBack(monthsBack + 1)}
        />
        <Text variant="titleMedium" aria-live="polite" style={styles.name}>
          {name}
        </Text>
        <IconAction
          icon="chevron-right"
          label={t('achievements.laterMonth')}
          disabled={monthsBack === 0}
          onPress={() => setMonthsBack(monthsBack - 1)}
        />
      </View>
      <View
        accessible
        role="img"
        aria-label={t('achievements.calendar', {
          month: name,
          count: captured.length,
          days: captured.join(', '),
        })}
        style={styles.grid}>
        {[...t('achievements.weekdays')].map((letter, at) => (
          <Hint key={at} style={styles.weekday}>
            {letter}
          </Hint>
        ))}
        {cells.map((day) => (
          <View key={day} style={styles.cell}>
            {day > 0 && (
              <View
                style={[
                  styles.day,
                  { borderColor: hasDay(written, day) ? colors.primary : colors.background },
                  captured.includes(day) && { backgroundColor: colors.primary },
                ]}>
                <Text
                  variant="bodyMedium"
                  maxFontSizeMultiplier={1.5}
                  style={captured.includes(day) && { color: colors.onPrimary }}>
                  {day}
                </Text>
              </View>
            )}
          </View>
        ))}
      </View>
      <Hint variant="bodySmall">{t('achievements.legend')}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingHorizontal: 16, gap: 4 },
  heading: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, textAlign: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: '14.28%', textAlign: 'center' },
  cell: { width: '14.28%', alignItems: 'center', paddingVertical: 2 },
  day: {
    minWidth: 36,
    minHeight: 36,
    borderRadius: 18,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
