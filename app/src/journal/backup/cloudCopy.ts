// Bringing the cloud copy to this device, and removing it from the server.
import { callServer } from '@/platform/server/client';
import type { Journal } from '../Journal';
import { changeAccount, forgetSession } from '../session';
import { backupServerFor } from './backupServer';
import { readPosition } from './position';
import type { Progress } from './receiveChanges';
import { syncNow, useBackup, whatMayBeSent } from './runBackups';
import { fetchCloudOnlyMedia } from './syncMedia';
import { syncRecords } from './syncRecords';

/**
 * Fetches the text; media follows on demand. Until this has succeeded once, an empty journal says
 * nothing about whether the account is new.
 */
export async function restore(journal: Journal, onProgress: Progress): Promise<void> {
  const server = backupServerFor(journal);
  try {
    // As one batch, so that the app does not open on half a journal.
    await journal.batch(() => syncRecords(journal, server, 'deletions', onProgress));
  } catch (error) {
    // Someone who is known to be new can finish setting up offline.
    if (!(await readPosition(journal))?.restored) throw error;
  }
}

/** Afterwards the cloud holds nothing that this device lacks. */
export async function downloadEverything(journal: Journal, onProgress: Progress): Promise<void> {
  const server = backupServerFor(journal);
  const hasCloudCopy = await syncRecords(journal, server, whatMayBeSent());
  if (hasCloudCopy) await fetchCloudOnlyMedia(journal, server, onProgress);
}

export async function turnOffAndDownload(journal: Journal, onProgress: Progress): Promise<void> {
  const server = backupServerFor(journal);
  // While uploads are still allowed, an edit made here can be merged with one made elsewhere.
  await syncRecords(journal, server, whatMayBeSent()).catch(() => undefined);
  // Once backup is off, no other device can add what the download would miss.
  await changeAccount({ backupOn: false });
  await downloadEverything(journal, onProgress);
}

export async function deleteCloudCopy(journal: Journal): Promise<void> {
  await backupServerFor(journal).deleteAll();
  useBackup.setState({ hasCloudCopy: false });
  syncNow();
}

/** The journal stays on this device, and is offered again if the same contact returns. */
export async function deleteAccount(): Promise<void> {
  await callServer('DELETE', '/account', { timeoutMs: 120_000 });
  await forgetSession();
}
