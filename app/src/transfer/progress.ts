// Kept outside the screen, so that an import or export carries on while the user looks around.
import { create } from 'zustand';
import { showingActivity } from '@/ui/activity';
import { notifyError } from '@/ui/messages';

type Direction = 'import' | 'export';

/** The share done while it runs, and afterwards what came of it. */
export const useTransfers = create<Record<Direction, number | string | null>>(() => ({
  import: null,
  export: null,
}));

/** Resolves with whether `work` had an outcome to report. */
export async function runTransfer(
  direction: Direction,
  work: (onProgress: (share: number) => void) => Promise<string | null>,
): Promise<boolean> {
  if (typeof useTransfers.getState()[direction] === 'number') return false;
  const show = (state: number | string | null): void =>
    useTransfers.setState({ [direction]: state });
  const outcome = await showingActivity(() => work(show)).catch(
    (error: unknown) => (notifyError(error), null),
  );
  show(outcome);
  return outcome !== null;
}
