// Bringing the cloud copy to this device, and removing it from the server.
import { logged } from '@/platform/log';
import { changeAccount } from '../account';
import type { Scope } from '../scope';
import { forgetSession } from '../session';
import { backupServerFor } from './backupServer';
import { readPosition } from './position';
import type { Progress } from './receiveChanges';
import { backupStateOf, syncNow, whatMayBeSent } from './runBackups';
import { fetchCloudOnlyMedia } from './syncMedia';
import { syncRecords } from './syncRecords';

/**
 * Fetches the text; media follows on demand. Until this has succeeded once, an empty journal says
 * nothing about whether the account is new.
 */
export async function restore(scope: Scope, onProgress: Progress): Promise<void> {
  const { journal } = scope;
  const server = backupServerFor(scope);
  try {
    // As one batch, so that the app does not open on half a journal.
    await journal.batch(() => syncRecords(journal, server, 'deletions', onProgress));
  } catch (error) {
    // Someone who is known to be new can finish setting up offline.
    if (!(await readPosition(journal))?.restored) throw error;
  }
}

/** Afterwards the cloud holds nothing that this device lacks. */
export async function downloadEverything(scope: Scope, onProgress: Progress): Promise<void> {
  const { journal } = scope;
  const server = backupServerFor(scope);
  const hasCloudCopy = await syncRecords(journal, server, whatMayBeSent(scope));
  if (hasCloudCopy) await fetchCloudOnlyMedia(journal, server, onProgress);
}

export async function turnOffAndDownload(scope: Scope, onProgress: Progress): Promise<void> {
  const { journal } = scope;
  const server = backupServerFor(scope);
  // While uploads are still allowed, an edit made here can be merged with one made elsewhere.
  await syncRecords(journal, server, whatMayBeSent(scope)).catch(logged('back up'));
  // Once backup is off, no other device can add what the download would miss.
  await changeAccount(scope, { backupOn: false });
  await downloadEverything(scope, onProgress);
}

export async function deleteCloudCopy(scope: Scope): Promise<void> {
  await backupServerFor(scope).deleteAll();
  backupStateOf(scope).setState({ hasCloudCopy: false });
  syncNow(scope);
}

/** The journal stays on this device, and is offered again if the same contact returns. */
export async function deleteAccount(scope: Scope): Promise<void> {
  await scope.server.call('DELETE', '/account', { timeoutMs: 120_000 });
  await forgetSession();
}
