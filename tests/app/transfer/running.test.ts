// Import and export as Settings runs them on a phone.
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { buildMemory } from '@core/memories';
import { mediaPath } from '@/journal/mediaPaths';
import { writeMediaFile } from '@/platform/storage/mediaFiles';
import { exportJournal } from '@/transfer/exportJournal';
import { importJournal } from '@/transfer/importJournal';
import { stopTransfer, transfersOf } from '@/transfer/runTransfer';
import { useMessages } from '@/ui/messages';
import { disk } from '../../fakes/fileSystem';
import { openTestScope } from '../scope';
import { exportOf, importInto, newJournal } from './support';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let scope;
let told;
let scopes = 0;
useMessages.subscribe(({ questions: [question] }) => {
  if (!question) return;
  told.push(`${question.title} / ${question.message}`);
  question.settle(question.choices.at(-1).answer);
});
beforeEach(async () => {
  told = [];
  shareAsync.mockClear();
  disk.beforeStep = () => {};
  scope = await openTestScope(`running${scopes++}`);
});
afterEach(() => scope.end());

function pick(content) {
  disk.files.set('file:///cache/picked', Buffer.from(content));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/picked' }] });
}

async function addVideo(journal, bytes) {
  const ref = {
    id: 'v',
    source: 'recorded',
    type: 'video',
    mimeType: 'video/mp4',
    localId: null,
    installId: null,
    cloudKey: null,
    durationSec: 1,
  };
  if (bytes) await writeMediaFile(mediaPath(journal, ref), ref.mimeType, [Buffer.alloc(bytes)]);
  const fields = { id: '2024-01-v', kind: 'video', date: '2024-01-01', createdOn: '2024-01-01' };
  await journal.put('memory', buildMemory({ ...fields, mediaRefs: [ref] }, new Date()));
}
const exportsInCache = () => [...disk.files.keys()].filter((uri) => uri.includes('/cache/export/'));

test('another journal on the device can be exported', async () => {
  const other = await newJournal();
  await addVideo(other, 10);
  expect(await exportJournal(scope, other)).toBe(true);
  const zip = disk.files.get(shareAsync.mock.calls[0][0]);
  expect((await importInto(await newJournal(), zip)).summary()).toBe('Imported 1 memory.');
});

test('an export that the disk cannot hold is not offered, and says so', async () => {
  await addVideo(scope.journal, 2_000_000);
  let steps = 0;
  disk.beforeStep = (step) => {
    if (step === 'write' && ++steps > 33) throw new Error('ENOSPC');
  };
  expect(await exportJournal(scope)).toBe(false);
  expect(told).toEqual([expect.stringMatching(/^Nothing was exported .*(full|room|space)/)]);
  expect([shareAsync.mock.calls, exportsInCache(), transfersOf(scope).getState().export]).toEqual([
    [],
    [],
    null,
  ]);
});

test('an export that lacks a file is handed over, and is no success', async () => {
  const other = await newJournal();
  await addVideo(other, 0);
  expect(await exportJournal(scope, other)).toBe(false);
  expect(shareAsync).toHaveBeenCalled();
  expect(told).toEqual([expect.stringContaining("1 photo or recording couldn't be reached")]);
});

test('an export stops in silence when its scope ends', async () => {
  await addVideo(scope.journal, 2_000_000);
  disk.beforeStep = () => scope.end();
  expect(await exportJournal(scope)).toBe(false);
  expect([told, shareAsync.mock.calls, exportsInCache()]).toEqual([[], [], []]);
});

test('an import stores nothing more once its scope has ended', async () => {
  pick('date,text\n2020-01-01,One\n2020-02-01,Two\n2020-03-01,Three');
  disk.beforeStep = (step) => step === 'move' && scope.end();
  await importJournal(scope);
  expect([told, Object.keys(scope.journal.index)]).toEqual([[], ['month-2020-01']]);
});

test('an import that the user stopped says what arrived, and the same file brings the rest', async () => {
  const table = 'date,text\n2020-01-01,One\n2020-02-01,Two\n2020-03-01,Three';
  const outcomeOf = async (beforeStep) => {
    disk.beforeStep = beforeStep;
    pick(table);
    await importJournal(scope);
    return transfersOf(scope).getState().import;
  };
  expect(await outcomeOf((step) => step === 'move' && stopTransfer(scope, 'import'))).toBe(
    'Imported 1 memory.',
  );
  expect(await outcomeOf(() => {})).toBe('Imported 2 memories. 1 was already here.');
});

test('timers run while one long video is exported and imported', async () => {
  await addVideo(scope.journal, 4_000_000);
  let [clock, turns] = [0, 0];
  const now = jest.spyOn(performance, 'now').mockImplementation(() => (clock += 10));
  const timeout = jest.spyOn(globalThis, 'setTimeout');
  const zip = await exportOf(scope.journal);
  turns = timeout.mock.calls.length;
  await importInto(await newJournal(), zip);
  const pieces = Math.floor(4_000_000 / (512 * 1024));
  expect(turns).toBeGreaterThan(pieces);
  expect(timeout.mock.calls.length - turns).toBeGreaterThan(pieces);
  [now, timeout].forEach((spy) => spy.mockRestore());
});

test('dates that could be read two ways are asked about, once', async () => {
  pick('date,text\n01/02/2020,One\n03/04/2020,Two');
  await importJournal(scope);
  expect(told).toEqual([expect.stringContaining('Which day is 01/02/2020?')]);
  expect(await scope.journal.memoriesIn('')).toMatchObject([
    { date: '2020-01-02' },
    { date: '2020-03-04' },
  ]);
});

test('a photo gets one sentence', async () => {
  pick([0xff, 0xd8, 0xff, 0xe0, 10, 1, 10, 2]);
  await importJournal(scope);
  expect(told).toEqual([
    expect.stringMatching(/^The import stopped \/ That file is a photo[^.]*\.$/),
  ]);
});
