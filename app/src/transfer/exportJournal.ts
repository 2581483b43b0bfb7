import { localDay } from '@core/days';
import { overviewOf } from '@core/overview';
import type { MediaRef } from '@core/records';
import { wrapWaitingKeys } from '@/capsules/keys';
import { fetchCloudMedia } from '@/journal/backup/cloudMedia';
import { localMediaFile } from '@/journal/localMedia';
import { currentJournal } from '@/journal/store';
import { saveDocument } from '@/platform/documents/documents';
import { t } from '@/strings';
import { inform } from '@/ui/messages';
import { runTransfer } from './progress';

/** Resolves with whether an export was handed to the user. */
export function exportJournal(): Promise<boolean> {
  return runTransfer('export', async (onProgress) => {
    onProgress(0);
    const journal = currentJournal();
    // Exporting works offline too, and says below what that left out.
    await wrapWaitingKeys(journal).catch(() => undefined);
    const { writeArchive } = await import('./archives');
    const findMedia = async (ref: MediaRef): Promise<string | null> =>
      (await localMediaFile(journal, ref)).uri ?? fetchCloudMedia(ref).catch(() => null);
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
