import type { ReactElement, ReactNode } from 'react';
import { useScope } from '@/journal/scope';
import type { Recorder } from '@/recording/useRecorder';
import { t } from '@/strings';
import { goTo } from '@/ui/navigation';
import { DailyFrame } from './DailyFrame';
import { useSave } from './useSave';
import { moveOutOfCache, type RecordingMode } from './recordedDraft';

interface Props {
  mode: RecordingMode;
  recorder: Recorder;
  reviewing: boolean;
  children: ReactNode;
}

export const TYPE_INSTEAD = [
  { label: t('capture.typeInstead'), onPress: (): void => goTo('Daily', { mode: 'type' }) },
];

/** Save also ends a recording that is still running. */
export function RecordingFrame({ mode, recorder, reviewing, children }: Props): ReactElement {
  const scope = useScope();
  const { save, error } = useSave(mode, () =>
    recorder.stop().then(() => moveOutOfCache(scope, mode)),
  );
  return (
    <DailyFrame
      mode={mode}
      canSave={reviewing || recorder.seconds > 0}
      locked={recorder.phase === 'recording' || recorder.phase === 'finishing'}
      error={error ?? recorder.error}
      onSave={save}>
      {children}
    </DailyFrame>
  );
}
