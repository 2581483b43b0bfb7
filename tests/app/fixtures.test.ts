import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Directory, File, Paths } from 'expo-file-system';
import { Journal } from '@/journal/Journal';
import { mediaPath } from '@/journal/mediaPaths';
import { mediaFileUri } from '@/platform/storage/mediaFiles';
import { importInto } from './transfer/support';

const FIXTURES = join(__dirname, '../fixtures/format-1');

async function expectTheSampleLife(journal) {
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
  expect((await journal.damaged.list()).size).toBe(0);
  journal.close();
}

test('a journal of format 1 opens whole', async () => {
  const folder = new Directory(Paths.document, 'journals/kept/records');
  folder.create({ intermediates: true });
  for (const name of readdirSync(join(FIXTURES, 'journal'))) {
    new File(folder, name).writeNow(readFileSync(join(FIXTURES, 'journal', name)));
  }
  await expectTheSampleLife(await Journal.open('kept'));
});

test('an export of format 1 imports whole', async () => {
  const zip = new Uint8Array(readFileSync(join(FIXTURES, 'export.zip')));
  const journal = await Journal.open('imported');
  const report = await importInto(journal, zip);
  const [{ mediaRefs }] = await journal.memoriesIn('2025');
  expect(report.details()).toBe('');
  expect(await mediaFileUri(mediaPath(journal, mediaRefs[0]))).not.toBeNull();
  await expectTheSampleLife(journal);
});
