import { localDay } from '@core/days';
import { overviewOf } from '@core/overview';
import type { MediaRef } from '@core/records';
import { wrapWaitingKeys } from '@/capsules/keys';
import { fetchCloudMedia } from '@/journal/backup/cloudMedia';
import type { Journal } from '@/journal/Journal';
import { localMediaFile } from '@/journal/localMedia';
import type { Scope } from '@/journal/scope';
import { saveDocument } from '@/platform/documents/documents';
import { logged } from '@/platform/log';
import { t } from '@/strings';
import { inform } from '@/ui/messages';
import { runTransfer } from './runTransfer';

/**
 * Resolves with whether the user was handed a file with nothing missing. Any journal on the device
 * can be exported, and the server hears only of the scope's own.
 */
export function exportJournal(scope: Scope, journal: Journal = scope.journal): Promise<boolean> {
  const isBackedUp = journal === scope.journal;
  const findMedia = async (ref: MediaRef): Promise<string | null> =>
    (await localMediaFile(journal, ref).catch(logged('find a file')))?.uri ??
    (isBackedUp
      ? fetchCloudMedia(scope, ref).catch(logged('fetch a file from the backup', null))
      : null);

  return runTransfer(scope, 'export', async (work, conclude) => {
    // Exporting works offline too, and says below what that left out.
    if (isBackedUp) await wrapWaitingKeys(scope).catch(logged('wrap capsule keys'));
    const { writeArchive } = await import('./onDemand');
    let missing = 0;
    const name = `pixel-journal-${localDay(new Date())}.zip`;
    await saveDocument(name, 'application/zip', async (write) => {
      missing = await writeArchive({ journal, findMedia }, write, work);
    });
    const unwrapped = overviewOf(journal.index).capsules.filter(
      ({ sealed, wrapped }) => sealed && !wrapped,
    ).length;
    const gaps = [
      missing > 0 && t('transfer.missingMedia', { count: missing }),
      unwrapped > 0 && t('transfer.unwrapped', { count: unwrapped }),
    ].filter(Boolean);
    conclude(t(gaps.length > 0 ? 'transfer.exportedInPart' : 'transfer.exported'));
    if (gaps.length > 0 && !scope.signal.aborted)
      await inform(t('transfer.incompleteTitle'), gaps.join('\n\n'));
    return gaps.length === 0;
  });
}
