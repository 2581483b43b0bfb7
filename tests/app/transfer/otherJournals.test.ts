import { deleteMemory } from '@/journal/deleteMemory';
import { withScratch } from '@/transfer/leftovers';
import { Sorter } from '@/transfer/Sorter';
import { disk } from '../../fakes/fileSystem';
import { importInto, mediaFilesOf, mediaOf, newJournal, newWork, zipOf } from './support';

const PICNIC = {
  uuid: 'AAAA1111BBBB2222',
  creationDate: '2024-04-16T23:00:00Z',
  modifiedDate: '2024-04-17T08:00:00Z',
  timeZone: 'Europe/Dublin',
  starred: true,
  text: '# Picnic\n![](dayone-moment://P1)\n\nIt rained\\. \\(A lot\\)\n![](dayone-moment:/video/V1)![](dayone-moment:/audio/A1)',
  photos: [{ identifier: 'P1', md5: 'aa', type: 'jpeg', orderInEntry: 0 }],
  videos: [{ identifier: 'V1', md5: 'bb', type: 'mov', orderInEntry: 1, duration: 4.5 }],
  audios: [{ identifier: 'A1', md5: 'cc', format: 'aac', orderInEntry: 2, transcription: 'Hello' }],
};
const MEDIA = { 'photos/aa.jpeg': 'photo', 'videos/bb.mov': 'video', 'audios/cc.m4a': 'audio' };
const dayOne = (...entries) => JSON.stringify({ metadata: { version: '1.0' }, entries }, null, 2);

test("Day One's zip arrives with its days, words, media and stars, from every journal in it", async () => {
  const journal = await newJournal();
  const other = {
    ...PICNIC,
    uuid: 'CCCC3333DDDD4444',
    timeZone: 'America/Los_Angeles',
    text: '',
    starred: false,
    videos: [],
    audios: [],
  };
  const zip = await zipOf({
    'journal.json': dayOne(PICNIC),
    'Travel.json': dayOne(other),
    'Empty.json': dayOne(),
    '__MACOSX/._Travel.json': '\0',
    ...MEDIA,
  });
  expect((await importInto(journal, zip)).summary()).toBe('Imported 2 memories.');
  const [first, second] = await journal.memoriesIn('');
  expect(first).toMatchObject({ date: '2024-04-16', body: '', kind: 'text' });
  expect(second).toMatchObject({
    date: '2024-04-17',
    title: 'Picnic',
    body: 'It rained. (A lot)',
    transcript: 'Hello',
    starred: true,
    kind: 'video',
    mediaRefs: [
      { mimeType: 'image/jpeg' },
      { mimeType: 'video/quicktime', durationSec: 4.5 },
      { mimeType: 'audio/mp4' },
    ],
  });

  await deleteMemory(journal, first.id);
  expect(await mediaOf(journal, second)).toEqual(['photo', 'video', 'audio']);
  expect((await importInto(journal, zip)).summary()).toBe(
    'Imported 0 memories. 2 were already here.',
  );
  expect(mediaFilesOf(journal)).toHaveLength(3);
});

test("Day One's JSON alone says what is missing, its zip adds that, and later JSON keeps it", async () => {
  const journal = await newJournal();
  const report = await importInto(
    journal,
    dayOne(
      PICNIC,
      { text: 'No date' },
      {
        ...PICNIC,
        uuid: undefined,
        timeZone: undefined,
        creationDate: '2020-02-02T12:00:00Z',
        text: 'Bare',
        photos: 7,
        videos: null,
        audios: [],
      },
    ),
  );
  expect(report.summary()).toBe(
    "Imported 2 memories. 2 have parts missing. 1 item couldn't be read.",
  );
  expect(report.details().split('\n\n')).toEqual([
    'Entry 2: it has no date.',
    'Apr 17, 2024: 1 photo is missing or damaged. 1 video is missing or damaged. 1 recording is missing or damaged.',
    "Feb 2, 2020: No time zone was given, so this device's decided the day.",
  ]);
  await importInto(journal, await zipOf({ 'Journal.json': dayOne(PICNIC), ...MEDIA }));
  await importInto(
    journal,
    dayOne({ ...PICNIC, text: 'Sunny after all', modifiedDate: '2024-05-01T00:00:00Z' }),
  );
  const memories = await journal.memoriesIn('2024');
  expect(memories).toMatchObject([{ body: 'Sunny after all', kind: 'video' }]);
  expect(await mediaOf(journal, memories[0])).toEqual(['photo', 'video', 'audio']);
});

test.each([
  ['daylioBackup', { 'backup.daylio': 'e30=' }],
  ['spreadsheet', { '[Content_Types].xml': '', 'xl/workbook.xml': '' }],
  ['noJournalInZip', { 'a.jpg': '' }],
  ['noEntries', { 'a.json': '{"a":1}', 'b.json': '[]' }],
])('a zip is refused as %s', async (cause, files) => {
  await expect(importInto(await newJournal(), await zipOf(files))).rejects.toThrow(cause);
});

test('a file in no order writes each month once', async () => {
  const journal = await newJournal();
  const rows = Array.from(
    { length: 1200 },
    (_, at) => `2020-${(at % 12) + 1}-15,${at} ${'word '.repeat(400)}`,
  );
  let writes = 0;
  disk.beforeStep = (step) => (writes += step === 'move');
  expect((await importInto(journal, `date,text\n${rows.join('\n')}`)).counts.added).toBe(1200);
  expect(writes).toBe(12);
});

test('entries that do not fit in memory come back by month and in order, and leave no file', async () => {
  const journal = await newJournal();
  const arrivals = Array.from({ length: 50 }, (_, at) => ({
    type: 'memory',
    id: `2020-0${(at % 3) + 1}-${at}`,
    value: { body: 'x' },
  }));
  const sorted = [];
  await withScratch(journal, async (scratch) => {
    const sorter = new Sorter(scratch, newWork(), 4000);
    for (const arrival of arrivals) await sorter.add([arrival]);
    expect((await scratch.list()).size).toBeGreaterThan(3);
    for await (const file of sorter.byFile()) sorted.push(file.arrivals);
  });
  expect(sorted).toEqual([0, 1, 2].map((month) => arrivals.filter((_, at) => at % 3 === month)));
  expect((await journal.folder('importing').list()).size).toBe(0);
});
