import { useState } from 'react';
import { readTypedDay } from '@core/dayInput';
import { LIMITS } from '@core/limits';
import { useScope } from '@/journal/scope';
import { useClock } from '@/platform/clock';
import type { PickedMedia } from '@/platform/library/mediaPicker';
import { releasePick } from '@/platform/library/pickedFile';
import { queueTranscription } from '@/recording/transcription/queue';
import { t } from '@/strings';
import { formatDay } from '@/ui/dates';
import { notify } from '@/ui/messages';
import { attachmentOf, refusalOf, saveAsMemory } from './picks';
import { isBlank, place } from './placement';
import type { Editor } from './useEditor';
import { usePicker, type Picker } from './usePicker';

export interface Library extends Picker {
  /** What was left out of the last pick, and why. */
  refusals: string[];
  clearRefusals: () => void;
  /** What the last pick did to the date, or asks of it. */
  dateNote: string | null;
}

/** `onNothingLeft` runs when a pick became memories of its own and the editor is still blank. */
export function useLibrary(editor: Editor, onNothingLeft: () => void): Library {
  const scope = useScope();
  const [refusals, setRefusals] = useState<string[]>([]);
  const [dated, setDated] = useState<{ date: string; note: string }>();

  async function add(picks: PickedMedia[]): Promise<void> {
    const { today } = useClock.getState();
    const refused = picks.flatMap((pick) => refusalOf(pick) ?? []);
    setRefusals(refused);
    const attached = editor.latest().form.mediaRefs;
    const isNew = ({ libraryId }: PickedMedia): boolean =>
      !libraryId || !attached.some(({ localId }) => localId === libraryId);
    const usable = picks.filter((pick) => !refusalOf(pick) && isNew(pick));
    const placement = usable.length > 0 && (await place(usable, editor.latest(), today));
    if (!placement) return;
    const { here, moveTo, undated, elsewhere = new Map<string, PickedMedia[]>() } = placement;
    const counts = [
      attached.length + here.length,
      ...[...elsewhere.values()].map(({ length }) => length),
    ];
    if (Math.max(...counts) > LIMITS.mediaPerMemory) {
      return setRefusals([
        ...refused,
        t('memories.errors.tooMany', { limit: LIMITS.mediaPerMemory }),
      ]);
    }
    if (here.length > 0) await editor.attach(here.map(attachmentOf));
    const { memoryId, form } = editor.latest();
    if (moveTo) {
      editor.change({ date: moveTo });
      setDated({ date: moveTo, note: t('memories.place.moved', { day: formatDay(moveTo) }) });
    } else if (undated && !memoryId && readTypedDay(form.date) === today) {
      setDated({ date: form.date, note: t('memories.place.undated') });
    }
    let saved = 0;
    try {
      for (const [day, ofDay] of elsewhere) {
        const { id, kind } = await saveAsMemory(scope.journal, ofDay, day, today);
        saved++;
        if (kind === 'video') await queueTranscription(scope, id);
      }
    } finally {
      if (saved > 0) notify(t('memories.place.saved', { count: saved }));
    }
    if (refused.length === 0 && isBlank(editor.latest())) onNothingLeft();
  }

  const picker = usePicker((picks) =>
    add(picks).finally(() => picks.forEach(({ uri }) => releasePick(uri))),
  );
  return {
    ...picker,
    refusals,
    clearRefusals: () => setRefusals([]),
    dateNote: dated?.date === editor.draft.form.date ? dated.note : null,
  };
}
