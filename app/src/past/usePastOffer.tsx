import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { monthOf } from '@core/days';
import { useScope } from '@/journal/scope';
import { useJournal } from '@/journal/store';
import { t } from '@/strings';
import { goTo } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { useProgress } from './progress';

/** Invites someone whose journal begins with the app, and whoever stopped halfway. */
export function usePastOffer(): ReactElement | null {
  const scope = useScope();
  const [progress, change] = useProgress();
  const joined = useStore(scope.account, ({ createdAt }) => monthOf(createdAt));
  const hasPast = useJournal(({ overview: { months } }) => {
    const [first = joined] = months.keys();
    return first < joined;
  });
  if (!progress || progress.answered || (hasPast && !progress.step)) return null;
  return (
    <Notice
      icon="history"
      text={t(progress.step ? 'past.unfinished' : 'past.invitation')}
      actions={[
        { label: t('past.decline'), onPress: () => change({ answered: true }) },
        { label: t(progress.step ? 'past.resume' : 'past.title'), onPress: () => goTo('Past') },
      ]}
    />
  );
}
