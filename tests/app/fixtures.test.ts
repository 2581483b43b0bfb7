import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Directory, File, Paths } from 'expo-file-system';
import { Journal } from '@/journal/Journal';
import { mediaPath } from '@/journal/mediaPaths';
import { mediaFileUri } from '@/platform/storage/mediaFiles';
import { importInto } from './transfer/support';

const FORMATS = [1, 2];
const fixture = (format, ...path) => join(__dirname, `../fixtures/format-${format}`, ...path);

async function expectTheSampleLife(journal, format) {
  expect(await journal.memoriesIn('')).toMatchObject([
    {
      date: '2025-12-31',
      createdOn: '2026-03-15',
      title: 'Sample photo',
      mediaRefs: [{ type: 'photo' }],
    },
    { date: '2026-03-14', kind: 'text', body: 'Sample: café by the sea 🌊' },
    {
      date: '2026-03-14',
      kind: 'capsule',
      body: '',
      capsule: { openAt: '2026-06-01', wrappedKey: expect.any(String) },
    },
  ]);
  expect(await journal.all('avatar')).toMatchObject([{ look: { outfit: 'hoodie' } }]);
  expect(await journal.all('homes')).toMatchObject([{ currentPlace: 'beach' }]);
  expect(await journal.all('person')).toMatchObject([{ name: 'Sample dog', kind: 'dog' }]);
  expect(await journal.all('chat', '2026')).toMatchObject([
    { text: 'Which café?' },
    { role: 'past' },
  ]);
  if (format >= 2) {
    const [memory] = await journal.memoriesIn('2026');
    expect(memory).toMatchObject({ starred: true, tone: 'bright', question: 'Sample question?' });
    expect(await journal.all('avatar')).toMatchObject([{ birthYear: 1990 }]);
    expect(await journal.all('homes')).toMatchObject([{ currentName: 'Sample home' }]);
    expect(await journal.all('person')).toMatchObject([{ otherNames: ['Sample pup'] }]);
  }
  expect((await journal.damaged.list()).size).toBe(0);
  journal.close();
}

test.each(FORMATS)('a journal of format %i opens whole', async (format) => {
  const folder = new Directory(Paths.document, `journals/kept${format}/records`);
  folder.create({ intermediates: true });
  for (const name of readdirSync(fixture(format, 'journal'))) {
    new File(folder, name).writeNow(readFileSync(fixture(format, 'journal', name)));
  }
  await expectTheSampleLife(await Journal.open(`kept${format}`), format);
});

test.each(FORMATS)('an export of format %i imports whole', async (format) => {
  const zip = new Uint8Array(readFileSync(fixture(format, 'export.zip')));
  const journal = await Journal.open(`imported${format}`);
  const report = await importInto(journal, zip);
  const [{ mediaRefs }] = await journal.memoriesIn('2025');
  expect(report.details()).toBe('');
  expect(await mediaFileUri(mediaPath(journal, mediaRefs[0]))).not.toBeNull();
  await expectTheSampleLife(journal, format);
});
