import { useRef } from 'react';
import { useScope } from '@/journal/scope';
import type { KeepTake } from '@/recording/runRecording';
import { useRecorder, type Recorder } from '@/recording/useRecorder';
import type { CaptureDraft } from './draft';
import { takeKeeper } from './takes';

interface Takes {
  recorder: Recorder;
  /** Call it as each recording begins. */
  makeKeeper: () => KeepTake;
}

/** A recorder whose takes go into `draft`. */
export function useTakes(draft: CaptureDraft): Takes {
  const scope = useScope();
  const recorder = useRecorder();
  const wasStopped = useRef(false);
  return {
    recorder: {
      ...recorder,
      stop() {
        wasStopped.current = true;
        return recorder.stop();
      },
    },
    makeKeeper() {
      wasStopped.current = false;
      return takeKeeper(scope, draft, () => wasStopped.current);
    },
  };
}
