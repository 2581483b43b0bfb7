import { Platform } from 'react-native';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { localMediaFile, locateOnDevice } from '@/journal/localMedia';
import { usePreferences } from '@/journal/preferences';
import { openNew } from '@/memories/editorDrafts';
import { saveDraft } from '@/memories/saveDraft';
import { useEditor } from '@/memories/useEditor';
import { useLibrary } from '@/memories/useLibrary';
import { useMessages } from '@/ui/messages';
import { disk } from '../../fakes/fileSystem';
import { movieMadeAt } from '../../fakes/mediaBytes';
import { library } from '../../fakes/photoLibrary';
import { inScope, scope } from '../scope';
import { allMemories, mediaFiles, withFreshJournal } from './journal';

jest.mock('expo-media-library', () => require('../../fakes/photoLibrary'));
jest.mock('expo-image-picker', () => require('../../fakes/photoLibrary'));
jest.mock('expo-notifications', () => require('../../fakes/notifications'));

withFreshJournal();
beforeEach(library.reset);
afterEach(() => jest.restoreAllMocks());

const taken = (DateTimeOriginal) => ({ exif: { DateTimeOriginal } });
const inCache = () => [...disk.files.keys()].filter((uri) => uri.startsWith('file:///cache'));

async function openEditor() {
  const { draft } = await openNew(scope, null);
  const leave = jest.fn();
  const { result } = renderHook(() => {
    const editor = useEditor(draft);
    return { editor, ...useLibrary(editor, leave) };
  }, inScope);
  async function pick(answer?, start = result.current.pick) {
    await act(async () => start());
    if (answer) {
      await waitFor(() => expect(useMessages.getState().questions).toHaveLength(1));
      const [{ choices, settle }] = useMessages.getState().questions;
      await act(async () => settle(choices.find(({ label }) => label === answer).answer));
    }
    await waitFor(() => expect(result.current.busy).toBe(false));
    return result.current.editor.latest().form;
  }
  return { result, pick, leave };
}

test.each(['ios', 'android'])(
  'on %s a photo is referenced, not copied, on the day it was taken',
  async (os) => {
    jest.replaceProperty(Platform, 'OS', os);
    const id = library.choose('41', taken('2024:03:09 23:30:00'));
    const { date, mediaRefs } = await (await openEditor()).pick();
    expect(date).toBe('2024-03-09');
    expect(mediaRefs).toMatchObject([{ source: 'library', localId: id }]);
    expect([...mediaFiles(), ...inCache()]).toEqual([]);
    expect(await locateOnDevice(scope.journal, mediaRefs[0])).toEqual({ uri: id });
    expect(await localMediaFile(scope.journal, mediaRefs[0])).toEqual({
      uri: 'file:///library/41',
    });
  },
);

test.each([
  ['gives no id', { givesId: false }],
  ['gives an id that does not resolve', { visible: false }],
])('where the picker %s, the photo outlives the cache', async (_, how) => {
  library.choose('beach', how);
  const { result, pick } = await openEditor();
  await pick();
  await saveDraft(scope.journal, result.current.editor.latest());
  await result.current.editor.close();
  for (const uri of inCache()) disk.files.delete(uri);
  const [{ mediaRefs }] = await allMemories();
  const { uri } = await locateOnDevice(scope.journal, mediaRefs[0]);
  expect(disk.files.get(uri).toString()).toBe('beach');
});

test('a deleted asset is told from one without access, one in iCloud and another phone’s', async () => {
  const id = library.choose('41', { inCloud: true });
  const [ref] = (await (await openEditor()).pick()).mediaRefs;
  const problem = async (of = ref) => (await localMediaFile(scope.journal, of)).problem;
  expect(await problem()).toBe('offline');
  expect(await problem({ ...ref, installId: `${usePreferences.getState().installId}2` })).toBe(
    'missing',
  );
  library.access = 'none';
  expect(await problem()).toBe('no-access');
  library.access = 'all';
  library.assets.delete(id);
  expect(await problem()).toBe('missing');
});

test('a pick that spans days becomes a memory for each', async () => {
  library.choose('late', { ...taken('2024:03:09 23:30:00'), createdAt: new Date(2024, 2, 10, 7) });
  library.choose('early', { createdAt: new Date(2024, 2, 10, 0, 30) });
  library.choose('clip', {
    type: 'video',
    givesId: false,
    duration: 4000,
    bytes: movieMadeAt(new Date(2024, 2, 10, 12)),
  });
  const { pick, leave } = await openEditor();
  await pick('A memory for each day');
  expect(await allMemories()).toMatchObject([
    { date: '2024-03-09', mediaRefs: [{ localId: 'ph://late' }] },
    {
      date: '2024-03-10',
      kind: 'video',
      mediaRefs: [{ localId: 'ph://early' }, { source: 'copied', durationSec: 4 }],
    },
  ]);
  expect(leave).toHaveBeenCalled();
});

test('a photo of another day does not move what is already written without asking', async () => {
  const { result, pick } = await openEditor();
  await act(async () => result.current.editor.change({ body: 'Today', date: '2025-01-01' }));
  library.choose('old', taken('2024:03:09 10:00:00'));
  expect(await pick('Add here')).toMatchObject({
    date: '2025-01-01',
    mediaRefs: [{ type: 'photo' }],
  });
});

test('an unreadable file is named while the rest arrive, and too many are refused', async () => {
  const { result, pick } = await openEditor();
  library.choose('empty.jpg', { bytes: Buffer.alloc(0) });
  library.choose('good');
  expect((await pick()).mediaRefs).toHaveLength(1);
  expect(result.current.refusals.join()).toContain("“empty.jpg” can't be read");
  for (let at = 0; at < 100; at++) library.choose(`more${at}`);
  expect((await pick()).mediaRefs).toHaveLength(1);
  expect(result.current.refusals.join()).toContain('up to 100');
});

test('a full disk attaches nothing and leaves no file', async () => {
  const { result, pick } = await openEditor();
  for (const name of ['one', 'two']) library.choose(name, { givesId: false });
  disk.beforeStep = (step) => {
    if (step === 'write' && mediaFiles().some((uri) => uri.endsWith('.jpg')))
      throw new Error('ENOSPC');
  };
  expect((await pick()).mediaRefs).toEqual([]);
  expect(result.current.error).toContain('out of space');
  expect(mediaFiles()).toEqual([]);
});

test('a draft keeps its attachments until it is discarded', async () => {
  library.choose('beach', { givesId: false });
  const { result, pick } = await openEditor();
  const { mediaRefs } = await pick();
  expect(await openNew(scope, null)).toMatchObject({
    restored: true,
    draft: { form: { mediaRefs } },
  });
  expect(mediaFiles()).toHaveLength(1);
  await result.current.editor.close();
  expect(mediaFiles()).toEqual([]);
});

test('a pick that Android interrupted is offered again', async () => {
  library.choose('beach');
  library.pending = library.picked.splice(0);
  const { result, pick } = await openEditor();
  await waitFor(() => expect(result.current.resume).not.toBeNull());
  expect((await pick(undefined, result.current.resume)).mediaRefs).toHaveLength(1);
});

test('without access the picker stays closed', async () => {
  library.access = 'none';
  library.choose('beach');
  expect((await (await openEditor()).pick()).mediaRefs).toEqual([]);
});

test('a video that is only in iCloud is picked like any other', async () => {
  library.choose('41');
  library.choose('42', { type: 'video', inCloud: true });
  const { mediaRefs } = await (await openEditor()).pick();
  expect(mediaRefs.map(({ type }) => type)).toEqual(['photo', 'video']);
});
