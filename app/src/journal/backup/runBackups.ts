// Decides when the open journal syncs, and says how it went.
import type { Account } from '@core/api/account';
import { refreshAccount } from '../account';
import { perScope, storePerScope, type Scope } from '../scope';
import { startTask } from '../task';
import { backupServerFor } from './backupServer';
import { readPosition } from './position';
import type { Sending } from './sendChanges';
import { sendMedia, type MediaLeft } from './syncMedia';
import { syncRecords } from './syncRecords';

/** Lets a save's animation finish, and folds quick edits into one request. */
const AFTER_CHANGE_MS = 1000;
const BETWEEN_SYNCS_MS = 5 * 60_000;

export interface BackupState extends MediaLeft {
  /** When a sync last ended with nothing left to send. Null once there is more. */
  caughtUpAt: Date | null;
  /** Something is travelling, as opposed to a check that finds nothing. */
  transferring: boolean;
  filesLeft: number;
  /** How many of the records that other devices wrote have arrived. */
  received: { done: number; total: number } | null;
  hasCloudCopy: boolean;
  /** Why the last sync failed, or null. */
  error: unknown;
}

export const backupStateOf = storePerScope<BackupState>({
  caughtUpAt: null,
  transferring: false,
  filesLeft: 0,
  elsewhere: 0,
  refused: 0,
  received: null,
  hasCloudCopy: false,
  error: null,
});

const uploadsAllowed = ({ backupOn, plan }: Account): boolean => backupOn && plan !== 'lapsed';

const whatMayBeSent = ({ account }: Scope): Sending =>
  uploadsAllowed(account.getState()) ? 'everything' : 'deletions';

async function sync(scope: Scope, shouldYield: () => boolean): Promise<void> {
  const { journal, contents } = scope;
  const server = backupServerFor(scope);
  const report = backupStateOf(scope).setState;
  report({ hasCloudCopy: (await readPosition(journal))?.mark !== undefined });
  await refreshAccount(scope);
  const allowed = (): Sending => whatMayBeSent(scope);
  if (allowed() === 'everything' && contents.getState().overview.pending > 0)
    report({ transferring: true, caughtUpAt: null });
  const mark = await syncRecords(journal, server, allowed, (done, total) =>
    report({ transferring: true, received: { done, total } }),
  );
  report({ hasCloudCopy: mark !== undefined, error: null });
  if (allowed() === 'deletions') return report({ caughtUpAt: null });

  // New text goes ahead of a long queue of files.
  const left = await sendMedia(
    journal,
    server,
    (filesLeft) => report({ transferring: true, caughtUpAt: null, filesLeft }),
    shouldYield,
  );
  if (!shouldYield()) report({ lackingIn: undefined, ...left, caughtUpAt: new Date() });
}

const backupTaskOf = perScope((scope) =>
  startTask(scope, {
    name: 'back up',
    everyMs: BETWEEN_SYNCS_MS,
    async work(shouldYield) {
      const report = backupStateOf(scope).setState;
      try {
        await sync(scope, shouldYield);
      } catch (error) {
        report({ error });
        throw error;
      } finally {
        report({ transferring: false, filesLeft: 0, received: null });
      }
    },
  }),
);

export function syncNow(scope: Scope): void {
  backupStateOf(scope).setState({ error: null });
  backupTaskOf(scope).wake();
}

/** Keeps the journal in step with its backup until the scope ends. */
export function runBackups(scope: Scope): void {
  const task = backupTaskOf(scope);
  scope.contents.subscribe(({ index, overview }, before) => {
    if (index === before.index || overview.pending === 0) return;
    backupStateOf(scope).setState({ caughtUpAt: null });
    task.wake(AFTER_CHANGE_MS);
  });
  task.wakeOn(scope.account, uploadsAllowed);
  task.wake();
}
