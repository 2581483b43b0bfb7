// Bringing the cloud copy to this device, and removing it from the server.
import { logFailure, logged } from '@/platform/log';
import { ServerFailure } from '@/platform/server/failure';
import { changeAccount, refreshAccount } from '../account';
import type { Scope } from '../scope';
import { forgetSession } from '../session';
import { backupServerFor } from './backupServer';
import { readPosition } from './position';
import type { Progress } from './receiveChanges';
import { backupStateOf, syncNow } from './runBackups';
import { fetchCloudOnlyMedia } from './syncMedia';
import { syncRecords } from './syncRecords';

/**
 * Fetches the text; media follows on demand. Until this has succeeded once, an empty journal says
 * nothing about whether the account is new.
 */
export async function restore(scope: Scope, onProgress: Progress): Promise<'done' | 'backup-off'> {
  const { journal } = scope;
  const server = backupServerFor(scope);
  try {
    await refreshAccount(scope);
    // As one batch, so that the app does not open on half a journal.
    await journal.batch(() => syncRecords(journal, server, () => 'deletions', onProgress));
  } catch (error) {
    // Someone who is known to be new can finish setting up offline.
    if (!(await readPosition(journal))?.restored) throw error;
    logFailure('restore', error);
  }
  const isEmpty = !(await journal.entry('avatar', 'avatar'))?.value;
  return isEmpty && !scope.account.getState().backupOn ? 'backup-off' : 'done';
}

/** Afterwards the cloud holds nothing that this device lacks, up to the mark that it answers with. */
export async function downloadEverything(
  scope: Scope,
  onProgress: Progress,
): Promise<string | undefined> {
  const { journal } = scope;
  const server = backupServerFor(scope);
  // Merging needs no upload, so what waits here need not pass through the cloud on its way out.
  const mark = await syncRecords(journal, server, () => 'deletions');
  if (mark) await fetchCloudOnlyMedia(journal, server, onProgress);
  return mark;
}

/** Zero where the server cannot be asked, so that turning backup off never waits for one. */
export const filesLackingElsewhere = (scope: Scope): Promise<number> =>
  backupServerFor(scope).filesLackingElsewhere().catch(logged('ask about other devices', 0));

/** Also turns backup off. False, with nothing changed, if another device has written since `mark`. */
export async function deleteCloudCopy(scope: Scope, mark: string | undefined): Promise<boolean> {
  try {
    // With no mark there was no copy, and one that has appeared since is not for deleting unseen.
    if (mark) await backupServerFor(scope).deleteAll(mark);
  } catch (error) {
    if (error instanceof ServerFailure && error.code === 'backup-changed') return false;
    throw error;
  }
  await changeAccount(scope, { backupOn: false });
  backupStateOf(scope).setState({ hasCloudCopy: false });
  syncNow(scope);
  return true;
}

/** The journal stays on this device, and is offered again if the same contact returns. */
export async function deleteAccount(scope: Scope): Promise<void> {
  await scope.server.call('DELETE', '/account', { timeoutMs: 120_000 });
  await forgetSession();
}
