import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { DateTime } from 'luxon';
import { Icon, Text } from 'react-native-paper';
import { addDays, dayOfMonth, monthOf, toDay, type Day } from '@core/days';
import { hasDay, writtenDays, type Overview } from '@core/overview';
import { isCaptured } from '@core/streaks';
import { t } from '@/strings';
import { formatLongDay } from '@/ui/dates';
import { Hint } from '@/ui/Hint';
import { IconAction } from '@/ui/IconAction';
import { InBar } from '@/ui/InBar';
import { goTo } from '@/ui/navigation';
import { useJournalTheme } from '@/ui/theme';

/** These can be reached and filled, though the journal began after them. */
const RECENT_DAYS = 7;

type DayState = 'captured' | 'written' | 'missed' | 'open' | 'ahead';

function DayCell({ day, state }: { day: Day; state: DayState }): ReactElement {
  const { colors } = useJournalTheme();
  const label = t(`achievements.day.${state}`, { date: formatLongDay(day) });
  const canFill = state === 'missed' || state === 'open';
  const isKept = state === 'captured' || state === 'written';
  const face = (
    <View
      style={[
        styles.day,
        { borderColor: isKept ? colors.primary : 'transparent' },
        state === 'captured' && { backgroundColor: colors.primary },
      ]}>
      <InBar>
        <Text
          variant="bodyMedium"
          maxFontSizeMultiplier={1.3}
          style={state === 'captured' && { color: colors.onPrimary }}>
          {dayOfMonth(day)}
        </Text>
      </InBar>
      {canFill && <Icon source="plus" size={12} color={colors.primary} />}
      {state === 'ahead' && <View style={styles.noPlus} />}
    </View>
  );
  if (!canFill) {
    return (
      <View accessible role="img" aria-label={label} style={styles.cell}>
        {face}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.cell, pressed && { backgroundColor: colors.surfaceVariant }]}
      onPress={() => goTo('Daily', state === 'missed' ? { day } : undefined)}>
      {face}
    </Pressable>
  );
}

export function StreakCalendar({
  overview,
  today,
}: {
  overview: Overview;
  today: Day;
}): ReactElement {
  const [monthsBack, setMonthsBack] = useState(0);
  const first = DateTime.fromISO(monthOf(today), { zone: 'utc', locale: 'en-US' }).minus({
    months: monthsBack,
  });
  const month = first.toFormat('yyyy-MM');
  const name = first.toFormat('LLLL yyyy');
  const digest = overview.months.get(month);
  const stateOf = (day: Day): DayState => {
    if (isCaptured(overview, day)) return 'captured';
    if (digest && hasDay(writtenDays(digest), dayOfMonth(day))) return 'written';
    return day < today ? 'missed' : day === today ? 'open' : 'ahead';
  };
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
          disabled={month <= earliest && month <= monthOf(addDays(today, -RECENT_DAYS))}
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
      <View style={styles.grid}>
        {[...t('achievements.weekdays')].map((letter, at) => (
          <Hint key={at} aria-hidden style={styles.weekday}>
            {letter}
          </Hint>
        ))}
        {cells.map((number) => {
          if (number < 1) return <View key={number} style={styles.cell} />;
          const day = toDay(first.year, first.month, number);
          return <DayCell key={number} day={day} state={stateOf(day)} />;
        })}
      </View>
      <Hint variant="bodySmall" style={styles.legend}>
        {t('achievements.legend')}
      </Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingHorizontal: 6, gap: 4 },
  legend: { paddingHorizontal: 10 },
  noPlus: { height: 12 },
  heading: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, textAlign: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: '14.28%', textAlign: 'center' },
  cell: {
    width: '14.28%',
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
  day: {
    minWidth: 36,
    minHeight: 36,
    borderRadius: 18,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
