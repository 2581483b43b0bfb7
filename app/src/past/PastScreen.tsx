import { useEffect, type ReactElement } from 'react';
import { useLatest } from '@/async/useLatest';
import { t } from '@/strings';
import { replaceWith, type ScreenProps } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { HomesStep } from './HomesStep';
import { PeopleStep } from './PeopleStep';
import { PhotosStep } from './PhotosStep';
import { STEPS, useProgress, type Step } from './progress';

/** "Build your past". The step follows from what is stored, so it resumes where it was left. */
export function PastScreen({ route }: ScreenProps<'Past'>): ReactElement {
  const [progress, change] = useProgress();
  const isRead = progress !== undefined;
  const begin = useLatest(() => {
    if (!progress) return;
    const asked = STEPS.find((step) => step === route.params?.step);
    if (asked) change({ step: asked, beganAt: progress.beganAt || new Date().toISOString() });
    else if (!progress.step) change({ step: 'people', beganAt: new Date().toISOString() });
  });
  useEffect(begin, [isRead, begin]);

  function turnTo(step: Step | null): void {
    change(step ? { step } : { step, answered: true });
    if (!step) replaceWith('Play');
  }

  switch (progress?.step) {
    case 'people':
      return <PeopleStep turnTo={turnTo} />;
    case 'homes':
      return <HomesStep turnTo={turnTo} />;
    case 'photos':
      return <PhotosStep since={progress.beganAt} turnTo={turnTo} />;
    default:
      return <Screen title={t('past.title')} leave="close" />;
  }
}
