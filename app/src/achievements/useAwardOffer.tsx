import { useMemo, type ReactElement } from 'react';
import { z } from 'zod';
import { newlyEarned } from '@core/achievements';
import { RANKS } from '@core/streaks';
import { useJournal } from '@/journal/store';
import { useNoted } from '@/journal/useNoted';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { listOf } from '@/strings/listOf';
import { ArtNotice } from '@/ui/ArtNotice';
import { goTo } from '@/ui/navigation';
import { Award, nameOf } from './AwardRow';
import { isRank } from './medals';

const seenSchema = z.array(z.string());

/** It keeps still and does not cheer, since the memory that earned it may have been a hard one. */
export function useAwardOffer(): ReactElement | null {
  const today = useToday();
  const overview = useJournal((state) => state.overview);
  const [seen, note] = useNoted('awards', seenSchema);
  const earned = useMemo(() => newlyEarned(overview, today), [overview, today]);
  const [id, ...others] = earned.filter((one) => !seen?.includes(one));
  if (!id || seen === undefined) return null;
  const dismiss = (): void => note([...(seen ?? []), id, ...others]);
  return (
    <ArtNotice
      testID="new-award"
      art={<Award id={id} isEarned />}
      overline={t(isRank(id) ? 'achievements.newRank' : 'achievements.newBadge')}
      title={nameOf(id)}
      lines={[
        isRank(id)
          ? t('achievements.rankReached', { count: RANKS.find((rank) => rank.id === id)!.days })
          : t(`achievements.badge.${id}.how`),
        others.length > 0 && t('achievements.alsoEarned', { names: listOf(others.map(nameOf)) }),
      ]}
      actions={[
        { label: t('achievements.seeAll'), onPress: () => (dismiss(), goTo('Achievements')) },
        { label: t('achievements.thanks'), onPress: dismiss },
      ]}
    />
  );
}
