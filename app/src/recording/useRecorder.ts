import { useEffect, useRef, useState } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { haptics } from '@/platform/display/haptics';
import { logFailure } from '@/platform/log';
import { undisturbed } from '@/platform/recording/underWay';
import { t } from '@/strings';
import { describeError } from '@/ui/describeError';
import {
  openRecorders,
  runRecording,
  type KeepTake,
  type OpenRecording,
  type Progress,
} from './runRecording';

const IDLE: Progress = { phase: 'idle', seconds: 0 };

export interface Recorder extends Progress {
  /** Does nothing while an earlier recording is under way. */
  start: (open: OpenRecording, keep: KeepTake) => void;
  /** Resolves once what was recorded is kept. */
  stop: () => Promise<void>;
  error: string | null;
}

export function describeRecordingError(error: unknown): string {
  const cause = String(error);
  if (/NotFoundError/.test(cause)) return t('capture.noDevice');
  if (/NotReadableError|audio-capture|\bbusy\b/.test(cause)) return t('capture.deviceBusy');
  return describeError(error);
}

export function useRecorder(): Recorder {
  const [progress, setProgress] = useState(IDLE);
  const [error, setError] = useState<string | null>(null);
  const run = useRef<{ stopper: AbortController; done: Promise<void> } | null>(null);
  const navigation = useNavigation();

  function start(open: OpenRecording, keep: KeepTake): void {
    if (run.current) return;
    const stopper = new AbortController();
    setProgress({ phase: 'starting', seconds: 0 });
    setError(null);
    const done = undisturbed(() => runRecording(open, keep, stopper.signal, setProgress))
      .then(haptics.tap, (failure: unknown) => {
        logFailure('record', failure);
        setError(describeRecordingError(failure));
      })
      .then(() => {
        run.current = null;
        setProgress(IDLE);
      });
    run.current = { stopper, done };
  }

  async function stop(): Promise<void> {
    run.current?.stopper.abort();
    await run.current?.done;
  }

  // iOS throws a video away if its camera leaves the screen first.
  usePreventRemove(progress.phase === 'recording' || progress.phase === 'finishing', ({ data }) => {
    void stop().then(() => navigation.isFocused() && navigation.dispatch(data.action));
  });

  useEffect(() => {
    openRecorders.setState((count) => count + 1);
    const stopWatching = navigation.addListener('blur', () => run.current?.stopper.abort());
    return () => {
      stopWatching();
      run.current?.stopper.abort();
      openRecorders.setState((count) => count - 1);
    };
  }, [navigation]);

  return { ...progress, start, stop, error };
}
