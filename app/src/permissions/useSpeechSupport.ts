import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { useClock } from '@/platform/clock';
import { logged } from '@/platform/log';
import { downloadModel } from '@/platform/recording/speechModels';
import {
  checkSpeech,
  chooseLanguage,
  type SpeechSetUp,
  type SpeechSupport,
} from '@/platform/recording/speechSupport';
import { fixPermission, usePermission } from './usePermission';

/** What the device last said. Undefined until it has been asked. */
export const speechSetUp = createStore<SpeechSetUp | undefined>(() => undefined);

async function recheck(): Promise<SpeechSetUp> {
  const setUp = await checkSpeech();
  speechSetUp.setState(setUp);
  return setUp;
}

export const canFixSpeech = (support?: SpeechSupport): boolean =>
  support === 'downloadable' || support === 'needsMicrophone';

export async function fixSpeech(): Promise<void> {
  const { support, language } = speechSetUp.getState() ?? (await recheck());
  if (support === 'needsMicrophone') return fixPermission('microphone');
  if (support !== 'downloadable') return;
  speechSetUp.setState({ support: 'downloading', language });
  await downloadModel(language!).finally(recheck);
}

/** Null follows the device. A model that is missing is fetched at once. */
export async function speakIn(tag: string | null): Promise<void> {
  await chooseLanguage(tag);
  if ((await recheck()).support === 'downloadable') await fixSpeech();
}

/** Undefined until known. */
export function useSpeechSupport(): SpeechSupport | undefined {
  const foreground = useClock((clock) => clock.foreground);
  const microphone = usePermission('microphone');
  useEffect(() => {
    if (foreground) recheck().catch(logged('check speech to text'));
  }, [foreground, microphone]);
  return useStore(speechSetUp, (setUp) => setUp?.support);
}
