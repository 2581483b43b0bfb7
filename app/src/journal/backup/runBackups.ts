// Decides when the open journal syncs, and says how it went.
import { create } from 'zustand';
import type { Account } from '@core/api/account';
import { useClock } from '@/platform/clock';
import { useConnection } from '@/platform/server/connection';
import { ServerFailure } from '@/platform/server/failure';
import type { Journal } from '../Journal';
import { refreshAccount, useSession } from '../session';
import { useJournal } from '../store';
import { backupServerFor } from './backupServer';
import { readPosition } from './position';
import { sendMedia, type MediaLeft } from './syncMedia';
import { syncRecords, type Sending } from './syncRecords';

/** Lets a save's animation finish, and folds quick edits into one request. */
const AFTER_CHANGE_MS = 800;
const BETWEEN_SYNCS_MS = 5 * 60_000;
const FIRST_RETRY_MS = 2000;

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

const UNKNOWN: BackupState = {
  caughtUpAt: null,
  transferring: false,
  filesLeft: 0,
  elsewhere: 0,
  refused: 0,
  received: null,
  hasCloudCopy: false,
  error: null,
};

export const useBackup = create<BackupState>(() => UNKNOWN);

const uploadsAllowed = (account: Account | null): boolean =>
  account !== null && account.backupOn && account.plan !== 'lapsed';

export const whatMayBeSent = (): Sending =>
  uploadsAllowed(useSession.getState().account) ? 'everything' : 'deletions';

let startSync: (() => void) | undefined;

export function syncNow(): void {
  useBackup.setState({ error: null });
  startSync?.();
}

/** Keeps the journal in step with its backup until the returned function is called. */
export function runBackups(journal: Journal): () => void {
  const server = backupServerFor(journal);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = false;
  let wantedAgain = false;
  let stopped = false;
  let failures = 0;

  const hasWaiting = (): boolean =>
    Object.values(journal.files.index).some(({ pending }) => pending > 0);
  function report(change: Partial<BackupState>): void {
    if (!stopped) useBackup.setState(change);
  }

  async function sync(): Promise<void> {
    const position = await readPosition(journal);
    report({ hasCloudCopy: position?.mark !== undefined });
    if (!useConnection.getState().token) throw new ServerFailure('signedOut');
    await refreshAccount();
    wantedAgain = false;
    const sending = whatMayBeSent();
    const allowed = sending === 'everything';
    if (allowed && hasWaiting()) report({ transferring: true, caughtUpAt: null });
    const hasCloudCopy = await syncRecords(journal, server, sending, (done, total) =>
      report({ transferring: true, received: { done, total } }),
    );
    report({ hasCloudCopy, error: null });
    if (!allowed) return report({ caughtUpAt: null });

    // New text goes ahead of a long queue of files.
    const left = await sendMedia(
      journal,
      server,
      (filesLeft) => report({ transferring: true, caughtUpAt: null, filesLeft }),
      () => stopped || wantedAgain,
    );
    if (!wantedAgain) report({ ...left, caughtUpAt: new Date() });
  }

  async function run(): Promise<void> {
    running = true;
    try {
      await sync();
      failures = 0;
    } catch (error) {
      failures++;
      wantedAgain = false;
      report({ error });
    }
    running = false;
    report({ transferring: false, filesLeft: 0, received: null });
    if (wantedAgain) return syncIn(0);
    if (!useClock.getState().foreground) return;
    // The random part keeps phones from returning to a restarted server all at once.
    const retryMs = FIRST_RETRY_MS * 2 ** (failures - 1) * (1 + Math.random() / 2);
    syncIn(failures > 0 ? Math.min(retryMs, BETWEEN_SYNCS_MS) : BETWEEN_SYNCS_MS);
  }

  function syncIn(ms: number): void {
    clearTimeout(timer);
    if (running) wantedAgain = true;
    else if (!stopped) timer = setTimeout(run, ms);
  }

  const subscriptions = [
    useJournal.subscribe(({ index, overview }, before) => {
      if (index === before.index || overview.pending === 0) return;
      report({ caughtUpAt: null });
      syncIn(AFTER_CHANGE_MS);
    }),
    // Leaving the app sends a memory that was just saved, and returning fetches what is new.
    useClock.subscribe(({ foreground }, before) => {
      if (foreground !== before.foreground && (foreground || hasWaiting())) syncIn(0);
    }),
    useConnection.subscribe(({ online, token }, before) => {
      if ((online && !before.online) || token !== before.token) syncIn(0);
    }),
    useSession.subscribe(({ account }, before) => {
      if (uploadsAllowed(account) !== uploadsAllowed(before.account)) syncIn(0);
    }),
  ];
  startSync = () => syncIn(0);
  syncIn(0);

  return () => {
    stopped = true;
    startSync = undefined;
    clearTimeout(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
    useBackup.setState(UNKNOWN);
  };
}
