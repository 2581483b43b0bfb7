import { LIMITS } from '@core/limits';
import { mediaPath } from '@/journal/mediaPaths';
import {
  closeDraft,
  handToEditor,
  openEdit,
  openNew,
  storeDraft,
  unsavedDrafts,
} from '@/memories/editorDrafts';
import { errorsIn, withoutMedia } from '@/memories/form';
import { readNeighbourhood } from '@/memories/neighbours';
import { saveDraft } from '@/memories/saveDraft';
import { keepMediaFile } from '@/platform/storage/mediaFiles';
import { loadSearchables } from '@/search/searchFiles';
import { disk } from '../../fakes/fileSystem';
import { memoryOn } from '../journal/launch';
import { scope } from '../scope';
import { allMemories, mediaFiles, withFreshJournal } from './journal';

withFreshJournal();

const ID = '2024-03-walk';
const typed = (draft, fields) => ({ ...draft, form: { ...draft.form, ...fields } });
const save = (draft) => saveDraft(scope.journal, draft);
const put = (...args) => scope.journal.put('memory', memoryOn(...args));
const elsewhere = (fields) =>
  scope.journal.update('memory', ID, (memory) => ({ ...memory, ...fields }));

async function editing(fields = {}) {
  await put('2024-03-09', 'walk', fields);
  return (await openEdit(scope, ID)).draft;
}

async function photo(id) {
  const ref = {
    id,
    source: 'copied',
    type: 'photo',
    mimeType: 'image/jpeg',
    localId: null,
    installId: null,
    cloudKey: null,
    durationSec: null,
  };
  disk.files.set('file:///cache/photo', Buffer.from(id));
  await keepMediaFile(mediaPath(scope.journal, ref), 'file:///cache/photo');
  return ref;
}

test('an edit replaces the text, and a new date keeps the day the memory was made on', async () => {
  await save(typed(await editing(), { body: ' run ', date: '2023/7/4' }));
  expect(await allMemories()).toMatchObject([
    { id: ID, body: 'run', date: '2023-07-04', createdOn: '2024-03-09' },
  ]);
});

test('what changed elsewhere during an edit is kept', async () => {
  const [old, mine, theirs] = [await photo('old'), await photo('mine'), await photo('theirs')];
  const draft = await editing({ title: 'Draft', mediaRefs: [old] });
  await elsewhere({
    body: 'walk in rain',
    transcript: 'arrived late',
    date: '2024-03-08',
    mediaRefs: [old, theirs],
  });
  await save(typed(draft, { title: '', body: 'walk with Sam', mediaRefs: [mine] }));
  expect(await allMemories()).toMatchObject([
    {
      title: '',
      body: 'walk in rain with Sam',
      transcript: 'arrived late',
      date: '2024-03-08',
      mediaRefs: [mine, theirs],
    },
  ]);
});

test('two texts too long for one memory become two', async () => {
  const draft = await editing();
  await elsewhere({ body: 'a'.repeat(LIMITS.body) });
  await save(typed(draft, { body: 'mine' }));
  expect((await allMemories()).map(({ body }) => body.slice(0, 4))).toEqual(['aaaa', 'mine']);
});

test('an edit of a memory deleted elsewhere comes back, and is saved as a new one', async () => {
  await storeDraft(scope, typed(await editing(), { body: 'more to say' }));
  await scope.journal.remove('memory', ID);
  expect(await save((await openNew(scope, null)).draft)).not.toBe(ID);
  expect(await allMemories()).toMatchObject([{ body: 'more to say' }]);
});

test('saving a draft again, as after a kill, makes one memory', async () => {
  const draft = typed((await openNew(scope, null)).draft, { body: 'once ' });
  await save(draft);
  await save(draft);
  expect(await allMemories()).toMatchObject([{ body: 'once' }]);
});

test('an edit’s draft that outlives its Save does not undo what came after', async () => {
  const draft = { ...typed(await editing(), { title: 'Pier ', date: '2024/3/8' }), saving: true };
  await storeDraft(scope, draft);
  await save(draft);
  await elsewhere({ body: 'walk in rain' });
  expect(await unsavedDrafts(scope)).toEqual([]);
  expect(await openEdit(scope, ID)).toMatchObject({
    restored: false,
    draft: { form: { title: 'Pier', body: 'walk in rain' } },
  });
});

test('a new memory’s draft that outlives its Save is not offered again', async () => {
  const draft = { ...typed((await openNew(scope, null)).draft, { body: 'once' }), saving: true };
  await storeDraft(scope, draft);
  expect(await unsavedDrafts(scope)).toMatchObject([{ params: { draft: draft.unique } }]);
  await scope.journal.remove('memory', await save(draft));
  expect(await openNew(scope, null)).toMatchObject({ draft: { form: { body: '' } } });
});

test('a restored edit shows what changed elsewhere beside its own changes', async () => {
  await storeDraft(scope, typed(await editing(), { title: 'Pier' }));
  await elsewhere({ body: 'run', starred: true });
  const { draft } = await openEdit(scope, ID);
  expect(draft.form).toMatchObject({ title: 'Pier', body: 'run' });
  await save(draft);
  expect(await allMemories()).toMatchObject([{ title: 'Pier', body: 'run', starred: true }]);
});

describe('a removed video takes its words', () => {
  const film = async (id) => ({ ...(await photo(id)), type: 'video' });
  const removing = (draft, id) => typed(draft, withoutMedia(draft.form, draft.base, id).form);

  test.each([
    [['a'], 'Hello.\n\nAgain.', null],
    [['a', 'b'], 'First.\n\nSecond.', 'Second.'],
    [['a', 'b'], 'Both, retyped.', null],
  ])('of %j, saying %j', async (ids, transcript, left) => {
    const mediaRefs = [];
    for (const id of ids) mediaRefs.push(await film(id));
    await save(removing(await editing({ kind: 'video', mediaRefs, transcript }), 'a'));
    expect(await allMemories()).toMatchObject([{ transcript: left }]);
  });

  test('also those that arrive during the edit', async () => {
    const draft = await editing({ kind: 'video', mediaRefs: [await film('a')] });
    await elsewhere({ transcript: 'Late.' });
    await save(removing(draft, 'a'));
    expect(await allMemories()).toMatchObject([{ kind: 'text', transcript: null }]);
  });
});

test('text from Daily 20 opens first, and the earlier draft after it', async () => {
  await storeDraft(scope, typed((await openNew(scope, null)).draft, { body: 'earlier draft' }));
  const name = await handToEditor(scope, { body: 'from Daily 20' }, { day: '2024-03-09', at: 0 });
  const handed = await openNew(scope, null, name);
  expect(handed).toMatchObject({
    restored: false,
    draft: { form: { body: 'from Daily 20', date: '2024-03-09' } },
  });
  await closeDraft(scope, handed.draft);
  expect(await openNew(scope, null)).toMatchObject({
    restored: true,
    draft: { form: { body: 'earlier draft' } },
  });
});

test('a removed photo’s file goes when the edit is saved, and stays when it is discarded', async () => {
  const draft = typed(await editing({ mediaRefs: [await photo('old')] }), { mediaRefs: [] });
  await closeDraft(scope, { ...draft, files: [await photo('abandoned')] });
  expect(mediaFiles()).toEqual([expect.stringContaining('old.jpg')]);
  await save(draft);
  await closeDraft(scope, draft);
  expect(mediaFiles()).toEqual([]);
});

test.each([
  [{ date: '2023-02-29' }, 'date', "isn't a real date"],
  [{ date: '2024-03-11' }, 'date', "hasn't come yet"],
  [{ body: ' \n' }, 'body', 'Write something'],
  [{ title: 'x'.repeat(302) }, 'title', '2 characters over the limit of 300'],
])('bad input %# is refused beside its field', async (fields, field, message) => {
  const { form, base } = typed(await editing(), fields);
  expect(errorsIn(form, base, '2024-03-10')).toEqual({ [field]: expect.stringContaining(message) });
});

test('neighbours go by date across months and years, wherever a memory is filed', async () => {
  await put('2019-12-31', 'first');
  await put('2024-03-09', 'walk');
  await put('2025-06-01', 'moved', { date: '2024-03-10' });
  const around = async (id) => {
    const { earlier, later } = await readNeighbourhood(scope.journal, ['2019-12', '2024-03'], id);
    return [earlier?.body, later?.body];
  };
  expect(await around('2019-12-first')).toEqual([undefined, 'walk']);
  expect(await around(ID)).toEqual(['first', 'moved']);
  expect(await around('2025-06-moved')).toEqual(['walk', undefined]);
});

test('search follows edits and deletions, reads only the changed file, and skips sealed capsules', async () => {
  const capsule = {
    openAt: '2999-01-01',
    sealedAt: '2024-03-09T12:00:00.000Z',
    ciphertext: 'AAAA',
    plaintextBytes: 1,
    wrappedKey: null,
  };
  await put('2019-12-31', 'first');
  await put('2024-03-09', 'walk');
  await put('2024-03-09', 'letter', { kind: 'capsule', body: '', capsule });
  const texts = async () => (await loadSearchables(scope)).map(({ folded }) => folded.trim());
  expect(await texts()).toEqual(['walk', 'first']);
  await elsewhere({ body: 'Run' });
  const reads = jest.spyOn(scope.journal, 'entriesIn');
  expect(await texts()).toEqual(['run', 'first']);
  expect(reads).not.toHaveBeenCalledWith('month-2019-12');
  await scope.journal.remove('memory', ID);
  expect(await texts()).toEqual(['first']);
});
