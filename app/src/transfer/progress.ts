// Kept outside the screen, so that an import or export carries on while the user looks around.
import { storePerScope, type Scope } from '@/journal/scope';
import { showingActivity } from '@/ui/activity';
import { notifyError } from '@/ui/messages';

type Direction = 'import' | 'export';

/** The share done while it runs, and afterwards what came of it. */
export const transfersOf = storePerScope<Record<Direction, number | string | null>>({
  import: null,
  export: null,
});

/** Resolves with whether `work` had an outcome to report. */
export async function runTransfer(
  scope: Scope,
  direction: Direction,
  work: (onProgress: (share: number) => void) => Promise<string | null>,
): Promise<boolean> {
  if (typeof transfersOf(scope).getState()[direction] === 'number') return false;
  const show = (state: number | string | null): void =>
    transfersOf(scope).setState({ [direction]: state });
  const outcome = await showingActivity(() => work(show)).catch(
    (error: unknown) => (notifyError(error), null),
  );
  show(outcome);
  return outcome !== null;
}
