import { useEffect } from 'react';
import { create } from 'zustand';
import { useClock } from '@/platform/clock';
import { transcriber } from '@/platform/recording/transcriber';
import type { SpeechSupport } from '@/platform/recording/types';
import { fixPermission, usePermission } from './usePermission';

const useSupport = create<{ support?: SpeechSupport }>(() => ({}));

async function recheck(): Promise<void> {
  useSupport.setState({ support: await transcriber.support() });
}

export const canFixSpeech = (support?: SpeechSupport): boolean =>
  support === 'downloadable' || support === 'needsMicrophone';

export async function fixSpeech(): Promise<void> {
  if (useSupport.getState().support === 'needsMicrophone') return fixPermission('microphone');
  useSupport.setState({ support: 'downloading' });
  await transcriber.download().finally(recheck);
}

/** Undefined until known. */
export function useSpeechSupport(): SpeechSupport | undefined {
  const foreground = useClock((clock) => clock.foreground);
  const microphone = usePermission('microphone');
  useEffect(() => {
    if (foreground) void recheck();
  }, [foreground, microphone]);
  return useSupport((state) => state.support);
}
