import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { addDays, yearOf } from '@core/days';
import { storyOf } from '@core/story/readYear';
import type { Week } from '@core/week';
import { Emblems } from '@/life/play/Emblems';
import { EndPlate } from '@/life/play/EndPlate';
import { Plate } from '@/life/play/Plate';
import { Show } from '@/life/play/Show';
import { useLife } from '@/life/play/useLife';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { formatWeekday } from '@/ui/dates';
import { useJournalTheme } from '@/ui/theme';
import { someDays } from '@/world/chapter/episodes';
import { daysOf, useWeek } from './useWeek';

function WeekWalk({ week }: { week: Week }): ReactElement {
  const life = useLife();
  const [showing, setShowing] = useState(0);
  const slides = useMemo(() => {
    const { first, last, memories } = week;
    const stories = [...new Set([first, last].map(yearOf))].map((year) =>
      storyOf({ year, memories, people: life.people }),
    );
    return someDays(life, stories, first, last);
  }, [life, week]);
  const count = new Set(week.memories.map(({ date }) => date)).size;
  const notYet = t('play.week.empty');
  return (
    <Show
      isReady
      foldsHeavy
      slides={slides}
      showing={showing}
      dateOf={formatWeekday}
      onShow={() => setShowing(showing + 1)}
      titleOf={() => (
        <Plate title={t('play.week.title')} size={56} lines={[count > 0 ? daysOf(week) : notYet]} />
      )}
      endingOf={(replay) => (
        <EndPlate
          title={t(count > 0 ? 'play.week.end' : 'play.week.emptyTitle')}
          lines={[count > 0 ? t('play.week.daysWritten', { count }) : notYet]}
          onReplay={replay}>
          <Emblems slides={slides} />
        </EndPlate>
      )}
    />
  );
}

export function WeekScreen(): ReactElement {
  const { colors } = useJournalTheme();
  const week = useWeek();
  const today = useToday();
  const unwritten = useMemo(
    () => ({ first: addDays(today, -6), last: today, memories: [] }),
    [today],
  );
  if (week === undefined) return <View style={{ flex: 1, backgroundColor: colors.sceneInk }} />;
  return <WeekWalk week={week ?? unwritten} />;
}
