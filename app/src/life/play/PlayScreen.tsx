import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { yearOf } from '@core/days';
import { useScope } from '@/journal/scope';
import { useChapterYears, useJournal } from '@/journal/store';
import { readStory, useYearStory } from '@/journal/yearStory';
import { logged } from '@/platform/log';
import { t } from '@/strings';
import { formatLongDay } from '@/ui/dates';
import { replaceWith, type ScreenProps } from '@/ui/navigation';
import { runFrom, unwrittenYears, writtenYear } from '@/world/chapter/episodes';
import { isCaptured } from '@core/streaks';
import { useRecap } from '../summary/useRecap';
import { Emblems } from './Emblems';
import { EndPlate } from './EndPlate';
import { Show } from './Show';
import { useLife } from './useLife';
import { YearTitle } from './YearTitle';

function TodayPlate({ onReplay }: { onReplay: () => void }): ReactElement {
  const { today } = useLife();
  const overview = useJournal((state) => state.overview);
  const count = [...overview.months.values()].reduce((sum, month) => sum + month.count, 0);
  return (
    <EndPlate
      title={t('common.today')}
      size={64}
      lines={[
        formatLongDay(today),
        isCaptured(overview, today) && t('play.captured'),
        count > 0 ? t('play.soFar', { count }) : t('play.notBegun'),
      ]}
      onReplay={onReplay}
    />
  );
}

export function PlayScreen({ route }: ScreenProps<'Play'>): ReactElement {
  const { journal } = useScope();
  const life = useLife();
  const thisYear = yearOf(life.today);
  const chapters = useChapterYears();
  const months = useJournal(({ overview }) => overview.months);
  const { year: wanted, without: unticked } = route.params ?? {};
  const alone = chapters.find((year) => year === wanted && year <= thisYear);
  const without = useMemo(() => unticked?.split(',') ?? [], [unticked]);
  const years = useMemo(
    () => (alone ? [alone] : chapters.filter((year) => year <= thisYear)),
    [alone, chapters, thisYear],
  );
  const written = useMemo(
    () => new Set([...months].flatMap(([month, { count }]) => (count > 0 ? yearOf(month) : []))),
    [months],
  );

  // Each showing is counted, so that going to the present episode starts it again.
  const [showing, setShowing] = useState({ index: 0, count: 0 });
  const index = Math.min(showing.index, years.length - 1);
  const year = years[index]!;
  const story = useYearStory(year);
  const headline = useRecap(year, { without })?.headline;
  const isRun = !alone && !written.has(year);
  const told = isRun ? undefined : story;
  const slides = useMemo(() => {
    if (isRun) return unwrittenYears(life, runFrom(years, index, written));
    const unread = { year, memories: [], threads: [], picks: [] };
    return writtenYear(life, told ?? unread, { without, alone: !!alone });
  }, [life, years, index, written, year, isRun, told, without, alone]);

  const upcoming = years.find((later) => later > year && written.has(later));
  const { people } = life;
  useEffect(() => {
    if (story && upcoming) readStory(journal, upcoming, people).catch(logged('read the next year'));
  }, [journal, story, upcoming, people]);

  return (
    <Show
      slides={slides}
      isReady={isRun || !!story}
      showing={showing.count}
      years={years}
      onShow={(next) => setShowing({ index: next, count: showing.count + 1 })}
      titleOf={(slide) => (
        <YearTitle {...{ life, slide, slides }} headline={isRun ? null : headline} />
      )}
      endingOf={(replay) =>
        alone ? (
          <EndPlate
            title={t(alone === thisYear ? 'play.yearSoFar' : 'play.thatWas', { year })}
            size={44}
            next={{
              icon: 'image-move',
              label: t('keepsake.title'),
              onPress: () => replaceWith('Keepsake', { year }),
            }}
            onReplay={replay}>
            <Emblems slides={slides} />
          </EndPlate>
        ) : (
          <TodayPlate onReplay={replay} />
        )
      }
    />
  );
}
