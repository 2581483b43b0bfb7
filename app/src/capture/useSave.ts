import { useRef } from 'react';
import { currentJournal } from '@/journal/store';
import { haptics } from '@/platform/haptics';
import { ignoreSecondTap } from '@/platform/secondTap';
import { goTo, type CaptureMode } from '@/ui/navigation';
import { useAction } from '@/ui/useAction';
import { plantSignpost } from '@/world/strip/planting';
import { eraseSavedDraft, type CaptureDraft } from './captureDrafts';
import { MODE_KINDS } from './modes';
import { saveCapture } from './saveCapture';

interface Saving {
  save: () => void;
  error: string | null;
  /** The screen still takes taps while it slides away. */
  isSaved: () => boolean;
}

/** Saves what `finish` hands over, celebrates, and returns Home. */
export function useSave(mode: CaptureMode, finish: () => Promise<CaptureDraft | null>): Saving {
  const saved = useRef(false);
  const { run, error } = useAction(async () => {
    const draft = saved.current ? null : await finish();
    if (!draft) return;
    await saveCapture(currentJournal(), mode, draft);
    saved.current = true;
    haptics.success();
    ignoreSecondTap();
    goTo('Tabs', { screen: 'Home' });
    plantSignpost(MODE_KINDS[mode]);
    // If this fails, the next launch finds the memory and does it again.
    eraseSavedDraft(mode, draft).catch(() => undefined);
  });
  return { save: () => void run(), error, isSaved: () => saved.current };
}
