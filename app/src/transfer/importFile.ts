import { LIMITS } from '@core/limits';
import { headOf, isZip } from '@core/transfer/formats';
import { Refusal, type Source } from '@core/transfer/rows';
import type { PickedDocument } from '@/platform/documents/document';
import type { Import } from './addArrivals';
import { importDiary, importZippedDiary } from './importDiary';
import { findExport, importExport } from './importExport';
import type { Work } from './work';
import { listZip, type ZipEntry } from './zip';

const PIECE_BYTES = 512 * 1024;
/** Text shrinks about tenfold and media not at all, so any honest zip fits. */
const MOST_EXPANSION = 200;
/** What a Mac adds to a zip. */
const BYPRODUCT = /(^|\/)(__MACOSX\/|\._)/;

const sourceOf = (file: PickedDocument): Source => ({
  size: file.size,
  async *pieces() {
    for (let offset = 0; offset < file.size; offset += PIECE_BYTES)
      yield await file.read(offset, Math.min(PIECE_BYTES, file.size - offset));
  },
});

/** A zip's files by path. It is refused here, before anything is stored, if it cannot be trusted. */
async function openZip(file: PickedDocument, work: Work): Promise<Map<string, ZipEntry>> {
  const files = new Map<string, ZipEntry>();
  let [count, expanded] = [0, 0];
  for await (const entry of listZip(file)) {
    expanded += entry.size;
    if (++count > LIMITS.archiveEntries || expanded > file.size * MOST_EXPANSION)
      throw new Refusal('tooLarge');
    if (entry.isLocked) throw new Refusal('locked');
    if (!BYPRODUCT.test(entry.path)) files.set(entry.path, entry);
    await work.pause();
  }
  return files;
}

/** Imports whatever the user picked, or throws a `Refusal` that says why not. */
export async function importFile(file: PickedDocument, into: Import): Promise<void> {
  const source = sourceOf(file);
  if (!isZip(await headOf(source))) return importDiary(source, into);
  const files = await openZip(file, into.work);
  const found = await findExport(files);
  return found ? importExport(found, into) : importZippedDiary(files, into);
}
