import { useEffect, useState } from 'react';
import { askFor } from '@/permissions/usePermission';
import { interruptedPicks, pickMedia, type PickedMedia } from '@/platform/library/mediaPicker';
import { logged } from '@/platform/log';
import { useAction } from '@/ui/useAction';

export interface Picker {
  pick: () => void;
  /** Set where Android closed the app during an earlier pick. */
  resume: (() => void) | null;
  busy: boolean;
  error: string | null;
}

/** Opens the library. `add` gets what was picked, and must release it. */
export function usePicker(add: (picks: PickedMedia[]) => Promise<void>): Picker {
  const [interrupted, setInterrupted] = useState<PickedMedia[]>([]);
  useEffect(() => {
    interruptedPicks().then(
      (picks) => picks.length > 0 && setInterrupted(picks),
      logged('resume a pick'),
    );
  }, []);
  const { run, busy, error } = useAction(async (given?: PickedMedia[]) => {
    if (given) setInterrupted([]);
    await add(given ?? ((await askFor('photos')) ? await pickMedia() : []));
  });
  return {
    pick: () => void run(),
    resume: interrupted.length > 0 ? () => void run(interrupted) : null,
    busy,
    error,
  };
}
