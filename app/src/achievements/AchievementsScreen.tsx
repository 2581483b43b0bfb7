import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { achievementsOf } from '@core/achievements';
import type { Day } from '@core/days';
import { countMemoryDays } from '@core/streaks';
import { useJournal } from '@/journal/store';
import { useStreak } from '@/journal/useStreak';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { formatDay } from '@/ui/dates';
import { Hint } from '@/ui/Hint';
import { PixelText } from '@/ui/PixelText';
import { Screen } from '@/ui/Screen';
import { SectionHeading } from '@/ui/OptionRow';
import { AwardRow } from './AwardRow';
import { StreakCalendar } from './StreakCalendar';

const earned = (day: Day): string => t('achievements.earned', { date: formatDay(day) });

export function AchievementsScreen(): ReactElement {
  const today = useToday();
  const overview = useJournal((state) => state.overview);
  const { bestStreak, ranks, badges } = useMemo(() => achievementsOf(overview), [overview]);
  const written = countMemoryDays(overview);
  const figures = { current: useStreak(), best: bestStreak, written };
  // The figures and the calendar fill the screen, so what lies below them can follow.
  const showsAwards = useDeferredValue(true, false);
  return (
    <Screen title={t('achievements.title')}>
      <ScrollView tabIndex={0}>
        <View style={styles.figures}>
          {(['current', 'best', 'written'] as const).map((name) => (
            <View key={name} accessible testID={`figure-${name}`} style={styles.figure}>
              <PixelText size={44}>{figures[name]}</PixelText>
              <Hint style={styles.centred}>{t(`achievements.${name}`)}</Hint>
            </View>
          ))}
        </View>
        <StreakCalendar overview={overview} today={today} />
        {showsAwards && (
          <>
            <SectionHeading>{t('achievements.ranks')}</SectionHeading>
            {ranks.map(({ id, days, earnedOn }) => (
              <AwardRow
                key={id}
                id={id}
                description={
                  days === 0
                    ? t('achievements.rankFirst')
                    : `${t('achievements.rankDays', { count: days })} · ${earnedOn ? earned(earnedOn) : t('achievements.toGo', { count: days - written })}`
                }
                isEarned={written >= days}
              />
            ))}
            <SectionHeading>{t('achievements.badges')}</SectionHeading>
            {badges.map(({ id, earnedOn }) => (
              <AwardRow
                key={id}
                id={id}
                description={`${t(`achievements.badge.${id}.how`)} · ${earnedOn ? earned(earnedOn) : t('achievements.notYet')}`}
                isEarned={!!earnedOn}
              />
            ))}
          </>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', padding: 16, gap: 8 },
  figure: { flexGrow: 1, alignItems: 'center' },
  centred: { textAlign: 'center' },
});
