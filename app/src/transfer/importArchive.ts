import type { Memory } from '@core/records';
import {
  fromArchiveLine,
  MEDIA_FOLDER,
  typeAtPath,
  type Arrival,
} from '@core/transfer/archiveLayout';
import { placeArrival } from '@core/transfer/placeArrival';
import type { Journal } from '@/journal/Journal';
import { mediaFileName, mediaPath } from '@/journal/mediaPaths';
import type { PickedDocument } from '@/platform/documents/document';
import { mediaFileUri, writeMediaFile } from '@/platform/storage/mediaFiles';
import { t } from '@/strings';
import { confirm } from '@/ui/messages';
import { addArrivals } from './addArrivals';
import type { ImportReport } from './importReport';
import { openArchive, readLines } from './openArchive';
import type { ZipEntry } from './zip';

async function importMedia(
  journal: Journal,
  memories: Memory[],
  entries: Map<string, ZipEntry>,
  report: ImportReport,
): Promise<void> {
  for (const ref of memories.flatMap((memory) => memory.mediaRefs)) {
    const entry = entries.get(MEDIA_FOLDER + mediaFileName(ref));
    const path = mediaPath(journal, ref);
    if (!entry || (await mediaFileUri(path))) continue;
    let unreadable = false;
    const pieces = async function* (): AsyncGenerator<Uint8Array> {
      try {
        yield* entry.pieces();
      } catch (error) {
        unreadable = true;
        throw error;
      }
    };
    // A damaged picture costs only itself, whereas a full disk has to stop the import.
    await writeMediaFile(path, ref.mimeType, pieces()).catch((error: unknown) => {
      if (!unreadable) throw error;
      report.problem(() => t('transfer.damagedFile', { file: entry.path }));
    });
  }
}

/** A journal has one avatar and one list of homes, so the export's can only replace them. */
async function importLooks(
  journal: Journal,
  looks: Arrival[],
  inUse: boolean,
  report: ImportReport,
): Promise<void> {
  const differing: Arrival[] = [];
  for (const arrival of looks) {
    const kept = await journal.entry(arrival.type, arrival.id);
    if (JSON.stringify(kept?.value) !== JSON.stringify(arrival.value)) differing.push(arrival);
  }
  if (differing.length === 0) return;
  const question = {
    title: t('transfer.looksQuestion'),
    message: t('transfer.looksMessage'),
    action: t('transfer.looksAction'),
  };
  if (!inUse || (await confirm(question)))
    await addArrivals(journal, differing, ({ id }) => id, report);
}

export async function importArchive(
  journal: Journal,
  file: PickedDocument,
  report: ImportReport,
  onProgress: (share: number) => void,
): Promise<void> {
  const entries = await openArchive(file);
  const inUse = Object.keys(journal.files.index).some((name) => name.startsWith('month-'));
  const recordFiles = [...entries].filter(([path]) => typeAtPath(path));
  const looks: Arrival[] = [];
  for (const [done, [path, entry]] of recordFiles.entries()) {
    const type = typeAtPath(path)!;
    const lines = await readLines(entry).catch(() =>
      report.problem(() => t('transfer.damagedFile', { file: path })),
    );
    const arrivals: Arrival[] = [];
    for (const line of lines ?? []) {
      const arrival =
        'fault' in line ? line.fault : (fromArchiveLine(type, line.value) ?? 'badRecord');
      if (typeof arrival === 'string') report.badLine(line.line, arrival, path);
      else (type === 'avatar' || type === 'homes' ? looks : arrivals).push(arrival);
    }
    // Media first, so that no memory is ever stored without its files.
    if (type === 'memory')
      await importMedia(
        journal,
        arrivals.map(({ value }) => value as Memory),
        entries,
        report,
      );
    await addArrivals(journal, arrivals, placeArrival, report);
    onProgress((done + 1) / recordFiles.length);
  }
  await importLooks(journal, looks, inUse, report);
}
