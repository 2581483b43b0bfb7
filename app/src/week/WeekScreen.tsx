import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { yearOf } from '@core/days';
import { storyOf } from '@core/story/readYear';
import type { Week } from '@core/week';
import { Emblems } from '@/life/play/Emblems';
import { EndPlate } from '@/life/play/EndPlate';
import { Plate } from '@/life/play/Plate';
import { Show } from '@/life/play/Show';
import { useLife } from '@/life/play/useLife';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { formatWeekday } from '@/ui/dates';
import { EmptyState } from '@/ui/EmptyState';
import { replaceWith } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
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
  return (
    <Show
      isReady
      foldsHeavy
      slides={slides}
      showing={showing}
      dateOf={formatWeekday}
      onShow={() => setShowing(showing + 1)}
      titleOf={() => <Plate title={t('play.week.title')} size={56} lines={[daysOf(week)]} />}
      endingOf={(replay) => (
        <EndPlate
          title={t('play.week.end')}
          lines={[t('play.week.daysWritten', { count })]}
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
  if (week) return <WeekWalk week={week} />;
  if (week === undefined) return <View style={{ flex: 1, backgroundColor: colors.sceneInk }} />;
  return (
    <Screen title={t('play.week.title')} scroll>
      <EmptyState title={t('play.week.emptyTitle')} message={t('play.week.empty')}>
        <Button mode="contained" onPress={() => replaceWith('Daily')}>
          {t('play.week.add')}
        </Button>
      </EmptyState>
    </Screen>
  );
}
