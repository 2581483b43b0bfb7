import fc from 'fast-check';
import { addDays } from '@core/days';
import { STARTING_LOOK } from '@core/looks';
import { buildMemory, memoryIdFor } from '@core/memories';
import { Journal } from '@/journal/Journal';
import { mediaPath } from '@/journal/mediaPaths';
import { mediaFileUri, writeMediaFile } from '@/platform/storage/mediaFiles';
import { importArchive } from '@/transfer/importArchive';
import { ImportReport } from '@/transfer/importReport';
import { writeArchive } from '@/transfer/writeArchive';
import { writeZip } from '@/transfer/zip';
import { disk } from '../fakes/fileSystem';

const opened = [];
const newJournal = async () => (
  opened.push(await Journal.open(`journal${opened.length}`)),
  opened.at(-1)
);
afterAll(() => opened.forEach((journal) => journal.close()));

async function collect(fill) {
  const pieces = [];
  await fill((piece) => pieces.push(Buffer.from(piece)));
  return Buffer.concat(pieces);
}
const exportOf = (journal) =>
  collect((write) =>
    writeArchive(
      { journal, findMedia: (ref) => mediaFileUri(mediaPath(journal, ref)), onProgress() {} },
      write,
    ),
  );
const zipOf = (files) =>
  collect((write) =>
    writeZip(write, async (add) => {
      for (const [path, text] of Object.entries(files)) await add(path, [Buffer.from(text)]);
    }),
  );

async function importInto(journal, zip) {
  const report = new ImportReport();
  const file = {
    size: zip.length,
    read: async (offset, length) => new Uint8Array(zip.subarray(offset, offset + length)),
  };
  await importArchive(journal, file, report, () => {});
  return report;
}

async function contentsOf(journal) {
  const entries = (
    await Promise.all(Object.keys(journal.files.index).map((file) => journal.files.entries(file)))
  ).flat();
  const media = [...disk.files].filter(([uri]) => uri.includes(`/${journal.id}/media/`));
  return {
    records: Object.fromEntries(
      entries.filter(({ value }) => value).map(({ id, value, letter }) => [id, { value, letter }]),
    ),
    media: Object.fromEntries(
      media.map(([uri, bytes]) => [uri.split('/').at(-1), bytes.toString('hex')]),
    ),
  };
}

const NOW = new Date('2025-01-01T00:00:00Z');
const memoryOn = (date, id, fields) =>
  buildMemory({ id: memoryIdFor(date, id), kind: 'text', date, createdOn: date, ...fields }, NOW);
const photo = (id) => ({
  id,
  source: 'copied',
  type: 'photo',
  mimeType: 'image/jpeg',
  localId: null,
  installId: null,
  cloudKey: null,
  durationSec: null,
});
const CAPSULE = {
  openAt: '2030-01-01',
  sealedAt: NOW.toISOString(),
  ciphertext: 'AAAA',
  plaintextBytes: 1,
  wrappedKey: 'wrapped',
};

test('export then import gives an equal journal, and importing again adds nothing', async () => {
  const text = fc.string({ unit: 'binary' });
  const memories = fc.array(
    fc.record({
      day: fc.nat(800),
      body: text,
      transcript: fc.option(text),
      media: fc.array(fc.uint8Array(), { maxLength: 2 }),
      sort: fc.constantFrom('plain', 'plain', 'sealed', 'opened', 'deleted'),
    }),
    { maxLength: 8 },
  );
  await fc.assert(
    fc.asyncProperty(memories, text, async (planned, words) => {
      const journal = await newJournal();
      await journal.put('avatar', {
        id: 'avatar',
        look: STARTING_LOOK,
        hatsByYear: { 2024: 'crown' },
      });
      await journal.put('homes', { id: 'homes', currentPlace: 'beach', residences: [] });
      await journal.put('person', {
        id: 'pet',
        kind: 'cat',
        name: `a${words}`,
        look: { shape: 'fluffy', coat: 'grey' },
        startDate: '2020-01-01',
        endDate: null,
        ended: false,
      });
      await journal.put('chat', {
        id: '2024-c',
        year: 2024,
        role: 'user',
        text: words,
        createdAt: NOW.toISOString(),
        sourceIds: [],
      });
      await journal.put('summary', {
        id: '2024-s',
        year: 2024,
        text: words,
        generatedAt: NOW.toISOString(),
        sourceHash: 'h',
        sourceIds: [],
      });
      for (const [at, { day, body, transcript, media, sort }] of planned.entries()) {
        const mediaRefs = sort === 'plain' ? media.map((_, item) => photo(`p${at}-${item}`)) : [];
        const memory = memoryOn(
          addDays('2022-06-01', day),
          `m${at}`,
          sort === 'sealed' || sort === 'opened'
            ? { kind: 'capsule', capsule: CAPSULE }
            : { body, transcript, mediaRefs },
        );
        for (const [item, ref] of mediaRefs.entries())
          await writeMediaFile(mediaPath(journal, ref), ref.mimeType, [media[item]]);
        await journal.put('memory', memory);
        if (sort === 'deleted') await journal.remove('memory', memory.id);
        if (sort === 'opened')
          await journal.files.edit(`month-${memory.id.slice(0, 7)}`, (kept) => [
            { ...kept.get(memory.id), letter: { title: '', body: `a${body}` } },
          ]);
      }
      const [zip, copy] = [await exportOf(journal), await newJournal()];
      expect((await importInto(copy, zip)).details()).toBe('');
      expect((await importInto(copy, zip)).added).toBe(0);
      expect(await contentsOf(copy)).toEqual(await contentsOf(journal));
    }),
    { seed: 5, numRuns: 30 },
  );
});

test('an export brings back a deleted memory once, and never overwrites an edit', async () => {
  const journal = await newJournal();
  await journal.put('memory', memoryOn('2024-01-01', 'a', { body: 'deleted by mistake' }));
  await journal.put('memory', memoryOn('2024-01-02', 'b', { body: 'first wording' }));
  const zip = await exportOf(journal);
  await journal.remove('memory', '2024-01-a');
  await journal.update('memory', '2024-01-b', (memory) => ({
    ...memory,
    body: 'better wording',
    updatedAt: '2025-02-01T00:00:00.000Z',
  }));
  await importInto(journal, zip);
  await importInto(journal, zip);
  expect((await journal.memoriesIn('')).map(({ body }) => body)).toEqual([
    'deleted by mistake',
    'better wording',
  ]);
});

test('a damaged picture is reported and costs nothing else', async () => {
  const journal = await newJournal();
  await writeMediaFile(mediaPath(journal, photo('p')), 'image/jpeg', [
    Buffer.from('PICTURE BYTES'),
  ]);
  await journal.put(
    'memory',
    memoryOn('2024-01-01', 'a', { body: 'kept', mediaRefs: [photo('p')] }),
  );
  const zip = await exportOf(journal);
  zip.write('X', zip.indexOf('PICTURE'));
  const copy = await newJournal();
  expect(await importInto(copy, zip)).toMatchObject({
    added: 1,
    problems: ['media/p.jpg is damaged.'],
  });
  expect((await contentsOf(copy)).media).toEqual({});
});

test('an export that was unzipped and zipped again inside a folder still opens', async () => {
  const zip = await zipOf({
    'my export/journal.json': '{"app":"pixel-journal-diary","format":1}',
    'my export/memories/2024-01.jsonl': JSON.stringify(memoryOn('2024-01-01', 'a', { body: 'x' })),
    '__MACOSX/._journal.json': '',
  });
  expect((await importInto(await newJournal(), zip)).added).toBe(1);
});

test('a foreign, newer or cut-off zip is refused with its cause', async () => {
  const journal = await newJournal();
  await expect(importInto(journal, await zipOf({ 'notes.txt': 'hello' }))).rejects.toThrow(
    "isn't an export",
  );
  const newer = await zipOf({ 'journal.json': '{"app":"pixel-journal-diary","format":2}' });
  await expect(importInto(journal, newer)).rejects.toThrow('newer version');
  for (let length = 2; length < newer.length; length += 7) {
    await expect(importInto(journal, newer.subarray(0, length))).rejects.toThrow('cut off');
  }
  expect(journal.files.index).toEqual({});
});
