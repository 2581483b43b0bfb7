import fc from 'fast-check';
import { addDays } from '@core/days';
import { STARTING_LOOK } from '@core/looks';
import { buildMemory, memoryIdFor } from '@core/memories';
import { deleteMemory } from '@/journal/deleteMemory';
import { mediaPath } from '@/journal/mediaPaths';
import { removeMediaFile, writeMediaFile } from '@/platform/storage/mediaFiles';
import { importFromJournal } from '@/transfer/importFromJournal';
import { ImportReport } from '@/transfer/importReport';
import { useMessages } from '@/ui/messages';
import { exportOf, importInto, mediaFilesOf, mediaOf, newJournal, newWork, zipOf } from './support';

jest.mock('expo-media-library', () => ({}));

async function contentsOf(journal) {
  const entries = (
    await Promise.all(Object.keys(journal.index).map((file) => journal.entriesIn(file)))
  ).flat();
  const media = mediaFilesOf(journal);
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
      marks: fc.record(
        {
          question: fc.option(text),
          starred: fc.boolean(),
          leftOut: fc.boolean(),
          motif: fc.constantFrom('none', null),
          tone: fc.constantFrom('heavy', null),
        },
        { requiredKeys: [] },
      ),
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
        birthYear: 1990,
        headlinesByYear: { 2024: words },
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
        otherNames: ['Puss'],
        inMemory: true,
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
      for (const [at, { day, body, transcript, media, marks, sort }] of planned.entries()) {
        const mediaRefs = sort === 'plain' ? media.map((_, item) => photo(`p${at}-${item}`)) : [];
        const memory = memoryOn(
          addDays('2022-06-01', day),
          `m${at}`,
          sort === 'sealed' || sort === 'opened'
            ? { kind: 'capsule', capsule: CAPSULE }
            : { body, transcript, mediaRefs, ...marks },
        );
        for (const [item, ref] of mediaRefs.entries())
          await writeMediaFile(mediaPath(journal, ref), ref.mimeType, [media[item]]);
        await journal.put('memory', memory);
        if (sort === 'deleted') await journal.remove('memory', memory.id);
        if (sort === 'opened')
          await journal.editEntry('memory', memory.id, (kept) => ({
            ...kept,
            letter: { title: '', body: `a${body}` },
          }));
      }
      const [zip, copy] = [await exportOf(journal), await newJournal()];
      expect((await importInto(copy, zip)).details()).toBe('');
      const { index } = copy;
      expect((await importInto(copy, zip)).hasChanges()).toBe(false);
      expect(copy.index).toBe(index);
      const merged = await newJournal();
      await importFromJournal(journal, {
        journal: merged,
        report: new ImportReport(),
        work: newWork(),
      });
      expect(await contentsOf(merged)).toEqual(await contentsOf(journal));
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
  const report = await importInto(copy, zip);
  expect(report.summary()).toBe('Imported 1 memory. 1 has parts missing.');
  expect(report.details()).toBe('Jan 1, 2024: 1 photo is missing or damaged.');
  expect((await contentsOf(copy)).media).toEqual({});
});

test('an export that was unzipped and zipped again inside a folder still opens', async () => {
  const zip = await zipOf({
    'my export/journal.json': '{"app":"pixel-journal-diary","format":1}',
    'my export/memories/2024-01.jsonl': JSON.stringify(memoryOn('2024-01-01', 'a', { body: 'x' })),
    '__MACOSX/._journal.json': '',
  });
  expect((await importInto(await newJournal(), zip)).counts.added).toBe(1);
});

test('a foreign, newer or cut-off zip is refused with its cause', async () => {
  const journal = await newJournal();
  await expect(importInto(journal, await zipOf({ 'notes.txt': 'hello' }))).rejects.toThrow(
    'noJournalInZip',
  );
  const newer = await zipOf({ 'journal.json': '{"app":"pixel-journal-diary","format":99}' });
  await expect(importInto(journal, newer)).rejects.toThrow('newer');
  for (let length = 4; length < newer.length; length += 7) {
    await expect(importInto(journal, newer.subarray(0, length))).rejects.toThrow('cutOff');
  }
  expect(journal.index).toEqual({});
});

describe('a newer export', () => {
  const ID = '2024-01-a';
  let edits = 0;
  const edit = (journal, change) =>
    journal.update('memory', ID, (memory) => ({
      ...memory,
      ...change,
      updatedAt: new Date(NOW.getTime() + ++edits * 1000).toISOString(),
    }));
  async function withPhotos(journal, ...ids) {
    for (const id of ids)
      await writeMediaFile(mediaPath(journal, photo(id)), 'image/jpeg', [Buffer.from(id)]);
    return { mediaRefs: ids.map(photo) };
  }
  /** A source, its first export, and a journal that has imported it. */
  async function importedOnce() {
    const [source, copy] = [await newJournal(), await newJournal()];
    await source.put(
      'memory',
      memoryOn('2024-01-01', 'a', { body: 'Picnic.', ...(await withPhotos(source, 'p')) }),
    );
    await edit(source, { title: 'Edited before' });
    const first = await exportOf(source);
    await importInto(copy, first);
    return { source, copy, first };
  }

  test.each([
    ['a photo added', (source) => withPhotos(source, 'p', 'q')],
    [
      'a photo removed',
      (source) => removeMediaFile(mediaPath(source, photo('p'))).then(() => ({ mediaRefs: [] })),
    ],
    ['a new date', () => ({ date: '2023-06-01' })],
    ['a song', () => ({ songId: 's1' })],
    ['fewer words', () => ({ body: 'Tea.' })],
    ['a star', () => ({ starred: true })],
  ])('brings %s, and the older export does not undo it', async (_, change) => {
    const { source, copy, first } = await importedOnce();
    await edit(source, await change(source));
    expect((await importInto(copy, await exportOf(source))).summary()).toBe(
      'Imported 0 memories. 1 was brought up to date.',
    );
    expect((await importInto(copy, first)).hasChanges()).toBe(false);
    expect(await contentsOf(copy)).toEqual(await contentsOf(source));
  });

  test('brings its change to a memory that was only starred here, and the star stays', async () => {
    const { source, copy } = await importedOnce();
    await edit(source, { body: 'Tea.' });
    await edit(copy, { starred: true });
    await importInto(copy, await exportOf(source));
    expect(await copy.memoriesIn('')).toMatchObject([{ body: 'Tea.', starred: true }]);
  });

  test('brings its photo to a memory that came here by backup, with no note of its import', async () => {
    const { source, copy } = await importedOnce();
    await copy.editEntry('memory', ID, (entry) => ({ ...entry, imported: undefined }));
    await edit(source, await withPhotos(source, 'p', 'q'));
    await importInto(copy, await exportOf(source));
    expect(await contentsOf(copy)).toEqual(await contentsOf(source));
  });

  test.each([0, 1])(
    'is kept beside an edit made here, and deleting version %i leaves the other its photo',
    async (gone) => {
      const { source, copy } = await importedOnce();
      await edit(source, { body: 'Picnic by the lake.', date: '2024-01-05' });
      await edit(copy, { body: 'Picnic in the rain.' });
      const zip = await exportOf(source);
      expect((await importInto(copy, zip)).counts.beside).toBe(1);
      expect((await importInto(copy, zip)).hasChanges()).toBe(false);
      const versions = await copy.memoriesIn('');
      expect(versions.map(({ body }) => body)).toEqual([
        'Picnic in the rain.',
        'Picnic by the lake.',
      ]);
      await deleteMemory(copy, versions[gone].id);
      expect(await mediaOf(copy, versions[1 - gone])).toEqual(['p']);
      expect(mediaFilesOf(copy)).toHaveLength(1);
    },
  );

  test("that is the journal's own brings back no wording that was edited since", async () => {
    const { copy } = await importedOnce();
    await edit(copy, { body: 'Pinic at noon.' });
    const own = await exportOf(copy);
    await edit(copy, { body: 'Picnic at noon.' });
    expect((await importInto(copy, own)).hasChanges()).toBe(false);
  });

  test('renames a person, and asks first if they were edited here too', async () => {
    const [source, copy] = [await newJournal(), await newJournal()];
    const pet = {
      id: 'pet',
      kind: 'cat',
      look: { shape: 'fluffy', coat: 'grey' },
      startDate: '2020-01-01',
      endDate: null,
      ended: false,
    };
    const exportNamed = async (name) => (
      await source.put('person', { ...pet, name }),
      exportOf(source)
    );
    await importInto(copy, await exportNamed('Mog'));
    await importInto(copy, await exportNamed('Moggy'));
    expect(await copy.all('person')).toMatchObject([{ name: 'Moggy' }]);

    await copy.put('person', { ...pet, name: 'Mine' });
    const zip = await exportNamed('Theirs');
    for (const [answer, name] of [
      [false, 'Mine'],
      [true, 'Theirs'],
    ]) {
      const stop = useMessages.subscribe(({ questions }) => questions[0]?.settle(answer));
      await importInto(copy, zip);
      stop();
      expect(await copy.all('person')).toMatchObject([{ name }]);
    }
  });

  test('loses no last edit of either side, whatever the order of edits and imports', async () => {
    const steps = fc.array(
      fc.record({ step: fc.constantFrom('there', 'here', 'newest', 'older'), pick: fc.nat() }),
      { maxLength: 8 },
    );
    await fc.assert(
      fc.asyncProperty(steps, async (planned) => {
        const { source, copy, first } = await importedOnce();
        const exports = [first];
        const last = { there: 'Picnic.', here: undefined };
        for (const [at, { step, pick }] of [...planned, { step: 'newest' }].entries()) {
          if (step === 'newest') exports.push(await exportOf(source));
          if (step === 'newest' || step === 'older')
            await importInto(copy, exports.at(step === 'older' ? pick % exports.length : -1));
          else await edit(step === 'here' ? copy : source, { body: (last[step] = `Edit ${at}.`) });
        }
        const memories = await copy.memoriesIn('');
        const bodies = memories.map(({ body }) => body);
        if (last.here) expect(bodies).toContain(last.here);
        if (last.there !== 'Picnic.') expect(bodies).toContain(last.there);
        expect(bodies.length).toBeLessThanOrEqual(last.here ? 2 : 1);
        expect(mediaFilesOf(copy)).toHaveLength(memories.length);
        for (const zip of exports) expect((await importInto(copy, zip)).hasChanges()).toBe(false);
      }),
      { seed: 11, numRuns: 25 },
    );
  });
});

test("one of an export's month files joins the memories that it copies", async () => {
  const journal = await newJournal();
  const memories = ['a', 'b'].map((id) => memoryOn('2024-01-01', id, { body: id }));
  await journal.put('memory', memories[0]);
  const report = await importInto(
    journal,
    memories.map((memory) => JSON.stringify(memory)).join('\n'),
  );
  expect(report.summary()).toBe('Imported 1 memory. 1 was already here.');
  expect(await journal.memoriesIn('')).toEqual(memories);
});
