import { useMemo, type ReactElement } from 'react';
import { yearOf } from '@core/days';
import { daySchema } from '@core/dayInput';
import { readMemory } from '@core/story/reading';
import type { Week } from '@core/week';
import { useJournal } from '@/journal/store';
import { useNoted } from '@/journal/useNoted';
import { t } from '@/strings';
import { ArtNotice } from '@/ui/ArtNotice';
import { goTo } from '@/ui/navigation';
import { avatarRole } from '@/world/chapter/company';
import { drawRole } from '@/world/figures/drawRole';
import { drawMemorySignpost } from '@/world/motifs/signpost';
import { Pixels } from '@/world/pixels/Pixels';
import { Picture } from '@/world/render/Picture';
import { nearestScale } from '@/world/render/scale';
import { daysOf, useWeek } from './useWeek';

/** The avatar sets out for one of the week's signposts, which is never a heavy one. */
function SettingOut({ week }: { week: Week }): ReactElement {
  const avatar = useJournal((state) => state.avatar)!;
  const pixels = useMemo(() => {
    const readings = week.memories.slice(0, 7).map((memory) => readMemory(memory, []));
    const motif = readings.find(({ motif, tone }) => motif && tone !== 'heavy')?.motif ?? null;
    const post = drawMemorySignpost({ kind: 'group', motif, quiet: false });
    const walker = drawRole(avatarRole(avatar, yearOf(week.last)), 'walk', 0);
    return new Pixels(48, post.height)
      .draw(48 - post.width, 0, post)
      .draw(-3, post.height - walker.height, walker);
  }, [avatar, week]);
  return <Picture pixels={pixels} scale={nearestScale(1.5)} />;
}

/** It holds none of the week's words, and no day is offered twice. */
export function useWeekOffer(): ReactElement | null {
  const week = useWeek();
  const [seenUntil, note] = useNoted('week', daySchema);
  if (!week || seenUntil === undefined || week.first <= (seenUntil ?? '')) return null;
  const memories = t('common.memories', { count: week.memories.length });
  return (
    <ArtNotice
      testID="week-offer"
      art={<SettingOut week={week} />}
      title={t('play.week.title')}
      lines={[daysOf(week), memories]}
      actions={[
        { label: t('play.week.notNow'), onPress: () => note(week.last) },
        { label: t('play.week.watch'), onPress: () => (note(week.last), goTo('Week')) },
      ]}
    />
  );
}
