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
import { copyPieces, type Work } from './work';
import { writeZip } from './zip';

interface Source {
  journal: Journal;
  /** A readable file for this media, or null if there is none to be had. */
  findMedia: (ref: MediaRef) => Promise<string | null>;
}

/** Resolves with the number of media files that could not be found or read. */
export async function writeArchive(
  { journal, findMedia }: Source,
  write: WritePiece,
  work: Work,
): Promise<number> {
  const files = Object.keys(journal.index).sort();
  const seenMedia = new Set<string>();
  let missing = 0;
  await writeZip(write, async (add) => {
    const addText = (path: string, text: string): Promise<void> =>
      add(path, [new TextEncoder().encode(text)]);
    async function addMedia(ref: MediaRef): Promise<boolean> {
      const [uri, path] = [await findMedia(ref), MEDIA_FOLDER + mediaFileName(ref)];
      return uri !== null && copyPieces(readChunks(uri), (pieces) => add(path, pieces), work);
    }

    const manifest = {
      app: 'pixel-journal-diary',
      format: ARCHIVE_FORMAT,
      journal: journal.id,
      exportedAt: new Date().toISOString(),
    };
    await addText(MANIFEST_PATH, `${JSON.stringify(manifest)}\n`);
    await addText('README.txt', t('transfer.readme'));
    for (const [done, file] of files.entries()) {
      const entries = (await journal.entriesIn(file)).filter((entry) => entry.value);
      for (const path of new Set(entries.map(archivePathOf))) {
        const inPath = entries.filter((entry) => archivePathOf(entry) === path);
        await addText(path, inPath.map(toArchiveLine).join(''));
      }
      const refs = valuesOf(entries, 'memory').flatMap((memory) => memory.mediaRefs);
      for (const [at, ref] of refs.entries()) {
        await work.pause();
        if (!seenMedia.has(ref.id) && !(await addMedia(ref))) missing++;
        seenMedia.add(ref.id);
        work.progress((done + (at + 1) / refs.length) / files.length);
      }
      work.progress((done + 1) / files.length);
      await work.pause();
    }
  });
  return missing;
}
