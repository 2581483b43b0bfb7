// A zip that this app wrote.
import type { z } from 'zod';
import { LIMITS } from '@core/limits';
import {
  ARCHIVE_FORMAT,
  fromArchiveLine,
  MANIFEST_PATH,
  manifestSchema,
  MEDIA_FOLDER,
  refsOf,
  typeAtPath,
  type Arrival,
} from '@core/transfer/archiveLayout';
import { headOf } from '@core/transfer/formats';
import { JsonLinesReader } from '@core/transfer/jsonLines';
import { Refusal, rowsOf, type Row } from '@core/transfer/rows';
import { mediaFileName } from '@/journal/mediaPaths';
import { t } from '@/strings';
import { addArrivals, hasMemories, settleDisputes, type Import } from './addArrivals';
import type { Work } from './work';
import type { ZipEntry } from './zip';

interface Export {
  manifest: z.infer<typeof manifestSchema>;
  /** By their paths within the export. */
  files: Map<string, ZipEntry>;
}

/** Undefined where the zip is not an export. Day One has a `journal.json` too. */
export async function findExport(
  inZip: ReadonlyMap<string, ZipEntry>,
): Promise<Export | undefined> {
  // Unzipping an export and zipping its folder again puts everything one level down.
  const entry = [...inZip.values()].find(({ path }) => path.split('/').at(-1) === MANIFEST_PATH);
  if (!entry) return undefined;
  const reader = new JsonLinesReader();
  const [first] = [...reader.push(await headOf(entry)), ...reader.end()];
  const { data: manifest } = manifestSchema.safeParse(Object(first).value);
  if (!manifest) return undefined;
  if (manifest.format > ARCHIVE_FORMAT) throw new Refusal('newer');

  const root = entry.path.slice(0, -MANIFEST_PATH.length);
  const inside = [...inZip].filter(([path]) => path.startsWith(root));
  const files = new Map(inside.map(([path, file]) => [path.slice(root.length), file]));
  for (const [path, { size }] of files)
    if (size > (typeAtPath(path) ? LIMITS.importBytes : LIMITS.mediaBytes))
      throw new Refusal('tooLarge');
  return { manifest, files };
}

/** Undefined if the file is damaged. */
async function readRows(file: ZipEntry, work: Work): Promise<Row[] | undefined> {
  const rows: Row[] = [];
  try {
    for await (const some of rowsOf(file, new JsonLinesReader())) {
      if (rows.push(...some) > LIMITS.importLines) throw new Refusal('tooLarge');
      await work.pause();
    }
    return rows;
  } catch (error) {
    if (error instanceof Refusal && error.kind === 'cutOff') return undefined;
    throw error;
  }
}

export async function importExport({ manifest, files }: Export, into: Import): Promise<void> {
  const { journal, report, work } = into;
  const origin = manifest.journal === journal.id ? 'ownExport' : 'export';
  const wasInUse = hasMemories(journal);
  const recordFiles = [...files].filter(([path]) => typeAtPath(path));
  const disputed: Arrival[] = [];
  for (const [done, [path, file]] of recordFiles.entries()) {
    const rows = await readRows(file, work);
    if (!rows) report.unreadFile(path, t('transfer.damagedFile'));
    const arrivals = (rows ?? []).flatMap((row): Arrival[] => {
      const arrival = 'value' in row && fromArchiveLine(typeAtPath(path)!, row.value);
      if (!arrival) {
        report.note({ fault: 'badRecord', ...row, unit: 'line' }, path);
        return [];
      }
      const mediaFiles = refsOf(arrival.value).map((ref) => MEDIA_FOLDER + mediaFileName(ref));
      return [{ ...arrival, origin, exportedAt: manifest.exportedAt, files: mediaFiles }];
    });
    disputed.push(
      ...(await addArrivals(arrivals, async (name) => files.get(name)?.pieces(), into)),
    );
    work.progress((done + 1) / recordFiles.length);
  }
  await settleDisputes(disputed, wasInUse, into);
}
