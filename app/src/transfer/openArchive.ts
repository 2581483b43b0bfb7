import { LIMITS } from '@core/limits';
import {
  ARCHIVE_FORMAT,
  MANIFEST_PATH,
  manifestSchema,
  typeAtPath,
} from '@core/transfer/archiveLayout';
import { JsonLinesReader, type JsonLine } from '@core/transfer/jsonLines';
import type { PickedDocument } from '@/platform/documents/document';
import { t } from '@/strings';
import { ImportRefusal } from './importReport';
import { listZip, type ZipEntry } from './zip';

/** Text shrinks about tenfold and media not at all, so an export that was zipped again fits. */
const MOST_EXPANSION = 200;

export async function readLines(entry: ZipEntry): Promise<JsonLine[]> {
  const reader = new JsonLinesReader();
  const lines: JsonLine[][] = [];
  for await (const piece of entry.pieces()) lines.push(reader.push(piece));
  return [...lines, reader.end()].flat();
}

async function checkedEntries(file: PickedDocument): Promise<Map<string, ZipEntry>> {
  const entries: ZipEntry[] = [];
  for await (const entry of listZip(file)) {
    if (entries.push(entry) > LIMITS.archiveEntries)
      throw new ImportRefusal(t('transfer.tooLarge'));
  }
  // Unzipping an export and zipping its folder again puts everything one level down.
  const manifest = entries.find(({ path }) => path.split('/').at(-1) === MANIFEST_PATH);
  if (!manifest || manifest.size > LIMITS.importLineBytes)
    throw new ImportRefusal(t('transfer.notAnExport'));
  const root = manifest.path.slice(0, -MANIFEST_PATH.length);
  const byPath = new Map(
    entries
      .filter(({ path }) => path.startsWith(root))
      .map((entry) => [entry.path.slice(root.length), entry]),
  );

  const { data } = manifestSchema.safeParse(Object((await readLines(manifest))[0]).value);
  if (!data) throw new ImportRefusal(t('transfer.notAnExport'));
  if (data.format > ARCHIVE_FORMAT) throw new ImportRefusal(t('transfer.newer'));

  const expanded = entries.reduce((sum, { size }) => sum + size, 0);
  const oversized = [...byPath].some(
    ([path, { size }]) => size > (typeAtPath(path) ? LIMITS.importBytes : LIMITS.mediaBytes),
  );
  if (oversized || expanded > file.size * MOST_EXPANSION)
    throw new ImportRefusal(t('transfer.tooLarge'));
  return byPath;
}

/** An export's files by path. It is refused here, before anything is stored, if it cannot be trusted. */
export function openArchive(file: PickedDocument): Promise<Map<string, ZipEntry>> {
  return checkedEntries(file).catch((error: unknown) => {
    throw error instanceof ImportRefusal ? error : new ImportRefusal(t('transfer.cutOff'));
  });
}
