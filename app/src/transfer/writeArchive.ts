import { valuesOf } from '@core/entries';
import type { MediaRef } from '@core/records';
import {
  ARCHIVE_FORMAT,
  archivePathOf,
  MANIFEST_PATH,
  MEDIA_FOLDER,
  toArchiveLine,
} from '@core/transfer/archiveLayout';
import type { Journal } from '@/journal/Journal';
import { mediaFileName } from '@/journal/mediaPaths';
import type { WritePiece } from '@/platform/documents/document';
import { readChunks } from '@/platform/storage/mediaFiles';
import { t } from '@/strings';
import { writeZip } from './zip';

interface Source {
  journal: Journal;
  /** A readable file for this media, or null if there is none to be had. */
  findMedia: (ref: MediaRef) => Promise<string | null>;
  onProgress: (share: number) => void;
}

/** Resolves with the number of media files that could not be found. */
export async function writeArchive(
  { journal, findMedia, onProgress }: Source,
  write: WritePiece,
): Promise<number> {
  const files = Object.keys(journal.files.index).sort();
  const seenMedia = new Set<string>();
  let missing = 0;
  await writeZip(write, async (add) => {
    const addText = (path: string, text: string): Promise<void> =>
      add(path, [new TextEncoder().encode(text)]);
    await addText(
      MANIFEST_PATH,
      `${JSON.stringify({ app: 'pixel-journal-diary', format: ARCHIVE_FORMAT })}\n`,
    );
    await addText('README.txt', t('transfer.readme'));
    for (const [done, file] of files.entries()) {
      const entries = (await journal.files.entries(file)).filter((entry) => entry.value);
      for (const path of new Set(entries.map(archivePathOf))) {
        await addText(
          path,
          entries
            .filter((entry) => archivePathOf(entry) === path)
            .map(toArchiveLine)
            .join(''),
        );
      }
      for (const ref of valuesOf(entries, 'memory').flatMap((memory) => memory.mediaRefs)) {
        if (seenMedia.has(ref.id)) continue;
        seenMedia.add(ref.id);
        const uri = await findMedia(ref);
        if (uri) await add(MEDIA_FOLDER + mediaFileName(ref), readChunks(uri));
        else missing++;
      }
      onProgress((done + 1) / files.length);
    }
  });
  return missing;
}
