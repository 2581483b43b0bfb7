import { useRef, useState } from 'react';
import { useScope } from '@/journal/scope';
import { confirmDay } from '@/memories/confirmDay';
import { haptics } from '@/platform/display/haptics';
import { ignoreSecondTap } from '@/platform/display/quirks';
import { logFailure, logged } from '@/platform/log';
import { aheadOfLongWork } from '@/platform/turns';
import { describeError } from '@/ui/describeError';
import { goHome } from '@/ui/navigation';
import { closeDraft, eraseDraft, latest } from './captureDrafts';
import { hasContent, type CaptureDraft } from './draft';
import { lastSaveOf } from './lastSave';
import { saveCapture } from './saveCapture';

/** Home draws the memory first. */
const ERASE_DELAY_MS = 100;

interface Saving {
  save: () => void;
  error: string | null;
  /** Stays true once saved, since the screen still takes taps while it slides away. */
  isSaving: () => boolean;
}

/** Saves the draft as `finish` leaves it and returns Home, with no redraw of this screen first. */
export function useSave(opened: CaptureDraft, finish?: () => Promise<void>): Saving {
  const scope = useScope();
  const saving = useRef(false);
  const [error, setError] = useState<string | null>(null);

  async function store(): Promise<void> {
    if (finish) await finish();
    const draft = latest(scope, opened);
    const date = draft.missedDay ?? draft.began.day;
    if (!hasContent(draft) || !(await confirmDay(scope, date))) {
      saving.current = false;
      return;
    }
    const memory = await aheadOfLongWork(saveCapture(scope.journal, draft));
    haptics.success();
    ignoreSecondTap();
    closeDraft(scope, draft);
    lastSaveOf(scope).setState({ memory, tone: null });
    goHome();
    // If this fails, the next launch finds the memory and does it again.
    const erase = (): void =>
      void eraseDraft(scope, draft, memory.mediaRefs).catch(logged('erase a draft'));
    setTimeout(erase, ERASE_DELAY_MS);
  }

  function save(): void {
    if (saving.current) return;
    saving.current = true;
    store().catch((failure: unknown) => {
      logFailure('save a capture', failure);
      saving.current = false;
      setError(describeError(failure));
    });
  }
  return { save, error, isSaving: () => saving.current };
}
