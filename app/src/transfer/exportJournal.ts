import { localDay } from '@core/days';
import { overviewOf } from '@core/overview';
import type { MediaRef } from '@core/records';
import { wrapWaitingKeys } from '@/capsules/keys';
import { fetchCloudMedia } from '@/journal/backup/cloudMedia';
import { localMediaFile } from '@/journal/localMedia';
import type { Scope } from '@/journal/scope';
import { saveDocument } from '@/platform/documents/documents';
import { logged } from '@/platform/log';
import { t } from '@/strings';
import { inform } from '@/ui/messages';
import { runTransfer } from './progress';

/** Resolves with whether an export was handed to the user. */
export function exportJournal(scope: Scope): Promise<boolean> {
  return runTransfer(scope, 'export', async (onProgress) => {
    onProgress(0);
    const { journal } = scope;
    // Exporting works offline too, and says below what that left out.
    await wrapWaitingKeys(scope).catch(logged('wrap capsule keys'));
    const { writeArchive } = await import('./archives');
    const findMedia = async (ref: MediaRef): Promise<string | null> =>
      (await localMediaFile(journal, ref)).uri ??
      fetchCloudMedia(scope, ref).catch(logged('fetch a file from the backup', null));
    let missing = 0;
    await saveDocument(
      `pixel-journal-${localDay(new Date())}.zip`,
      'application/zip',
      async (write) => {
        missing = await writeArchive({ journal, findMedia, onProgress }, write);
      },
    );
    const unwrapped = overviewOf(journal.files.index).capsules.filter(
      ({ sealed, wrapped }) => sealed && !wrapped,
    ).length;
    const gaps = [
      missing > 0 && t('transfer.missingMedia', { count: missing }),
      unwrapped > 0 && t('transfer.unwrapped', { count: unwrapped }),
    ].filter(Boolean);
    if (gaps.length > 0) await inform(t('transfer.incompleteTitle'), gaps.join('\n\n'));
    return t('transfer.exported');
  });
}
