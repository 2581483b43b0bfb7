import type { ReactElement, ReactNode } from 'react';
import { useScope } from '@/journal/scope';
import type { Recorder } from '@/recording/useRecorder';
import { t } from '@/strings';
import { DailyFrame } from './DailyFrame';
import type { CaptureDraft } from './draft';
import { captureBy } from './modes';
import { moveOutOfCache } from './takes';
import { useSave } from './useSave';

interface Props {
  draft: CaptureDraft;
  recorder: Recorder;
  reviewing: boolean;
  children: ReactNode;
}

export const TYPE_INSTEAD = [
  { label: t('capture.typeInstead'), onPress: (): void => captureBy('type') },
];

/** Save also ends a recording that is still running. */
export function RecordingFrame({ draft, recorder, reviewing, children }: Props): ReactElement {
  const scope = useScope();
  const { save, error } = useSave(draft, async () => {
    await recorder.stop();
    await moveOutOfCache(scope, draft);
  });
  return (
    <DailyFrame
      draft={draft}
      canSave={reviewing || recorder.seconds > 0}
      locked={recorder.phase === 'recording' || recorder.phase === 'finishing'}
      error={error ?? recorder.error}
      onSave={save}>
      {children}
    </DailyFrame>
  );
}
