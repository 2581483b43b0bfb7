// Kept outside the screen, so that an import or export carries on while the user looks around.
import { Refusal } from '@core/transfer/rows';
import { perScope, storePerScope, type Scope } from '@/journal/scope';
import { logFailure } from '@/platform/log';
import { t } from '@/strings';
import { showingActivity } from '@/ui/activity';
import { describeError } from '@/ui/describeError';
import { inform } from '@/ui/messages';
import { Stopped, workUntil, type Work } from './work';

export type Direction = 'import' | 'export';

/** The percentage done while it runs, and afterwards what came of it. */
export const transfersOf = storePerScope<Record<Direction, number | string | null>>({
  import: null,
  export: null,
});

const stoppingIn = perScope(() => new Set<Direction>());

export const stopTransfer = (scope: Scope, direction: Direction): void =>
  void stoppingIn(scope).add(direction);

/**
 * Runs one transfer in each direction at a time, until its scope ends, and tells the user if it
 * fails. `run` leaves what came of it with `conclude`. Resolves with its answer, or else false.
 */
export async function runTransfer(
  scope: Scope,
  direction: Direction,
  run: (work: Work, conclude: (outcome: string) => void) => Promise<boolean>,
): Promise<boolean> {
  const transfers = transfersOf(scope);
  if (typeof transfers.getState()[direction] === 'number') return false;
  const show = (state: number | string | null): void => {
    if (transfers.getState()[direction] !== state) transfers.setState({ [direction]: state });
  };
  stoppingIn(scope).delete(direction);
  const isStopped = (): boolean => scope.signal.aborted || stoppingIn(scope).has(direction);
  const work = workUntil(isStopped, (share) => show(Math.floor(share * 100)));
  let outcome: string | null = null;
  show(0);
  try {
    return await showingActivity(() => run(work, (words) => (outcome = words)));
  } catch (error) {
    if (error instanceof Stopped || scope.signal.aborted) return false;
    logFailure(direction, error);
    const cause =
      error instanceof Refusal ? t(`transfer.refusal.${error.kind}`) : describeError(error);
    void inform(t(`transfer.${direction}Stopped`), cause);
    return false;
  } finally {
    show(outcome);
  }
}
