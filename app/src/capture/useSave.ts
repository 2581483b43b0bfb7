import { useRef, useState } from 'react';
import { useScope } from '@/journal/scope';
import { haptics } from '@/platform/display/haptics';
import { ignoreSecondTap } from '@/platform/display/secondTap';
import { logged } from '@/platform/log';
import { describeError } from '@/ui/describeError';
import { goTo, type CaptureMode } from '@/ui/navigation';
import { plantSignpost } from '@/world/strip/planting';
import { eraseSavedDraft, type CaptureDraft } from './captureDrafts';
import { MODE_KINDS } from './modes';
import { saveCapture } from './saveCapture';

/** The avatar's part waits until Home has drawn the memory. */
const PLANTING_DELAY_MS = 250;

interface Saving {
  save: () => void;
  error: string | null;
  /** Stays true once saved, since the screen still takes taps while it slides away. */
  isSaving: () => boolean;
}

/** Saves what `finish` hands over, celebrates, and returns Home, with no redraw before that. */
export function useSave(mode: CaptureMode, finish: () => Promise<CaptureDraft | null>): Saving {
  const scope = useScope();
  const saving = useRef(false);
  const [error, setError] = useState<string | null>(null);

  async function store(): Promise<void> {
    const draft = await finish();
    if (!draft) {
      saving.current = false;
      return;
    }
    await saveCapture(scope.journal, mode, draft);
    haptics.success();
    ignoreSecondTap();
    goTo('Tabs', { screen: 'Home' });
    setTimeout(() => plantSignpost(MODE_KINDS[mode]), PLANTING_DELAY_MS);
    // If this fails, the next launch finds the memory and does it again.
    eraseSavedDraft(scope, mode, draft).catch(logged('erase a draft'));
  }

  function save(): void {
    if (saving.current) return;
    saving.current = true;
    store().catch((failure: unknown) => {
      saving.current = false;
      setError(describeError(failure));
    });
  }
  return { save, error, isSaving: () => saving.current };
}
