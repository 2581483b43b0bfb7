import { Journal } from '@/journal/Journal';
import { mediaPath } from '@/journal/mediaPaths';
import { mediaFileUri } from '@/platform/storage/mediaFiles';
import { importFile } from '@/transfer/importFile';
import { ImportReport } from '@/transfer/importReport';
import { workUntil } from '@/transfer/work';
import { writeArchive } from '@/transfer/writeArchive';
import { writeZip } from '@/transfer/zip';
import { disk } from '../../fakes/fileSystem';

jest.mock('expo-media-library', () => ({}));

const opened = [];
export const newJournal = async () => (
  opened.push(await Journal.open(`journal${opened.length}`)),
  opened.at(-1)
);
afterAll(() => opened.forEach((journal) => journal.close()));

export const newWork = () =>
  workUntil(
    () => false,
    () => {},
  );

async function collect(fill) {
  const pieces = [];
  await fill((piece) => void pieces.push(Buffer.from(piece)));
  return Buffer.concat(pieces);
}

export const exportOf = (journal, work = newWork()) =>
  collect((write) =>
    writeArchive(
      { journal, findMedia: (ref) => mediaFileUri(mediaPath(journal, ref)) },
      write,
      work,
    ),
  );

export const zipOf = (files) =>
  collect((write) =>
    writeZip(write, async (add) => {
      for (const [path, text] of Object.entries(files)) await add(path, [Buffer.from(text)]);
    }),
  );

export const pickedFile = (content) => {
  const bytes = Buffer.from(content);
  return {
    size: bytes.length,
    read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
    close() {},
  };
};

export async function importInto(journal, content, work = newWork()) {
  const report = new ImportReport();
  await importFile(pickedFile(content), { journal, report, work });
  return report;
}

export const mediaFilesOf = (journal) =>
  [...disk.files].filter(([uri]) => uri.includes(`/${journal.id}/media/`));

/** The content of each of a memory's files. */
export const mediaOf = (journal, { mediaRefs }) =>
  Promise.all(
    mediaRefs.map(async (ref) =>
      disk.files.get(await mediaFileUri(mediaPath(journal, ref)))?.toString(),
    ),
  );
