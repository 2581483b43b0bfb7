import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { useClock } from '@/platform/clock';
import { transcriber } from '@/platform/recording/transcriber';
import type { SpeechSupport } from '@/platform/recording/types';
import { fixPermission, usePermission } from './usePermission';

export const speechSupport = createStore<SpeechSupport | undefined>(() => undefined);

async function recheck(): Promise<void> {
  speechSupport.setState(await transcriber.support());
}

export const canFixSpeech = (support?: SpeechSupport): boolean =>
  support === 'downloadable' || support === 'needsMicrophone';

export async function fixSpeech(): Promise<void> {
  if (speechSupport.getState() === 'needsMicrophone') return fixPermission('microphone');
  speechSupport.setState('downloading');
  await transcriber.download().finally(recheck);
}

/** Undefined until known. */
export function useSpeechSupport(): SpeechSupport | undefined {
  const foreground = useClock((clock) => clock.foreground);
  const microphone = usePermission('microphone');
  useEffect(() => {
    if (foreground) void recheck();
  }, [foreground, microphone]);
  return useStore(speechSupport);
}
