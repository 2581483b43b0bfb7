import { useEffect, type ReactElement } from 'react';
import { useScope } from '@/journal/scope';
import { logged } from '@/platform/log';
import { t } from '@/strings';
import { replaceWith } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { HomesStep } from './HomesStep';
import { PeopleStep } from './PeopleStep';
import { PhotosStep } from './PhotosStep';
import { changeProgress, useProgress, type Step } from './progress';

/** "Build your past". The step follows from what is stored, so it resumes where it was left. */
export function PastScreen(): ReactElement {
  const scope = useScope();
  const progress = useProgress();
  useEffect(() => {
    changeProgress(scope, (now) => ({ ...now, step: now.step ?? 'people' })).catch(
      logged('begin the past'),
    );
  }, [scope]);

  async function turnTo(step: Step | null): Promise<void> {
    if (!step) replaceWith('Play');
    await changeProgress(scope, (now) =>
      step ? { ...now, step } : { step, answered: true, memoryIds: [] },
    );
  }

  if (!progress) return <Screen title={t('past.title')} leave="close" />;
  if (progress.step === 'photos') return <PhotosStep ids={progress.memoryIds} turnTo={turnTo} />;
  return progress.step === 'homes' ? <HomesStep turnTo={turnTo} /> : <PeopleStep turnTo={turnTo} />;
}
