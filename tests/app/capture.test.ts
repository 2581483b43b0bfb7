import fc from 'fast-check';
import { addDays, localInstant } from '@core/days';
import { currentStreak } from '@core/streaks';
import {
  captureDraftsOf,
  changeDraft,
  closeDraft,
  eraseDraft,
  latest,
  loadCaptureDrafts,
  unsavedIn,
} from '@/capture/captureDrafts';
import { blankDraft, isKept, movedTo, NO_CONTENT, takesOf, withNextTake } from '@/capture/draft';
import { openDraft } from '@/capture/openDraft';
import { questionAfter, questionFor } from '@/capture/questions';
import { saveCapture } from '@/capture/saveCapture';
import { takeKeeper } from '@/capture/takes';
import { newId } from '@/platform/ids';
import en from '@/strings/en';
import { disk } from '../fakes/fileSystem';
import unfinished from '../fixtures/format-1/unfinished/browser.json';
import { openTestScope, scope } from './scope';

let journalId;

const setClock = (day, hour, minute = 0) => jest.setSystemTime(localInstant(day, hour, minute));
const unsaved = () => unsavedIn(captureDraftsOf(scope).getState());
const overview = () => scope.contents.getState().overview;
const filesIn = (part) => [...disk.files.keys()].filter((uri) => uri.includes(part));
const fillDisk = (isFull) =>
  (disk.beforeStep = () => {
    if (isFull) throw new Error('ENOSPC');
  });

async function relaunch() {
  await openTestScope(journalId);
  await loadCaptureDrafts(scope);
}

function record(draft, { seconds = 5, words = null, stopped = true } = {}) {
  const uri = `file:///cache/${newId()}.m4a`;
  disk.files.set(uri, Buffer.from('aac'));
  const keep = takeKeeper(scope, draft, () => stopped);
  return keep({ uri, mimeType: 'audio/mp4', words }, seconds, true);
}

async function save(opened) {
  const draft = latest(scope, opened);
  const memory = await saveCapture(scope.journal, draft);
  closeDraft(scope, draft);
  await eraseDraft(scope, draft, memory.mediaRefs);
  return memory;
}

async function type(words, params?) {
  const draft = openDraft(scope, params);
  await changeDraft(scope, draft, { words });
  return draft;
}

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  setClock('2031-03-03', 22, 30);
  disk.reset();
  journalId = newId();
  await relaunch();
});
afterEach(() => {
  scope.end();
  jest.useRealTimers();
});

describe("a capture's day", () => {
  test('is the one it was recorded on, whenever it is saved', async () => {
    await record(openDraft(scope, { mode: 'speak' }));
    setClock('2031-03-04', 7);
    await relaunch();
    const memory = await save(openDraft(scope, { mode: 'speak' }));
    expect(memory).toMatchObject({ date: '2031-03-03', createdOn: '2031-03-03' });
    expect(currentStreak(overview(), '2031-03-04')).toBe(1);
  });

  test('is that of the first key, not of opening the screen', async () => {
    const draft = openDraft(scope);
    setClock('2031-03-04', 9);
    await changeDraft(scope, draft, { words: 'Morning' });
    expect((await save(draft)).date).toBe('2031-03-04');
  });

  test('can be the evening before until 04:00, in whichever mode it ends', async () => {
    setClock('2031-03-04', 3, 58);
    const typed = openDraft(scope);
    await changeDraft(scope, typed, movedTo(typed, '2031-03-03', new Date()));
    const spoken = openDraft(scope, { mode: 'speak' }, latest(scope, typed));
    setClock('2031-03-04', 4, 2);
    await record(spoken);
    expect(await save(spoken)).toMatchObject({ date: '2031-03-03', createdOn: '2031-03-03' });
  });

  test('can be changed to today', async () => {
    const draft = await type('Late');
    setClock('2031-03-06', 9);
    await changeDraft(scope, draft, movedTo(latest(scope, draft), '2031-03-06', new Date()));
    expect(await save(draft)).toMatchObject({ date: '2031-03-06', createdOn: '2031-03-06' });
  });

  test.each([
    [1, '2031-03-03'],
    [7, '2031-03-04'],
  ])('for a retake at %i:00 is %s', async (hour, date) => {
    const draft = openDraft(scope, { mode: 'speak' });
    await record(draft);
    setClock('2031-03-04', hour);
    await record(draft);
    expect(takesOf(latest(scope, draft)).map(({ began }) => began.day)).toEqual([
      date,
      '2031-03-03',
    ]);
  });

  test.each([
    ['2031-03-01', '2031-03-01'],
    ['2031-03-09', '2031-03-03'],
    ['2031-02-30', '2031-03-03'],
  ])('asked for as %s is %s, and made today', async (day, date) => {
    expect(await save(await type('Then', { day }))).toMatchObject({
      date,
      createdOn: '2031-03-03',
    });
  });

  test("that was missed has its own draft beside today's", async () => {
    await type('Today');
    await type('Saturday', { day: '2031-03-01' });
    await relaunch();
    expect(openDraft(scope).words).toBe('Today');
    expect(openDraft(scope, { day: '2031-03-01' }).words).toBe('Saturday');
  });
});

describe('takes', () => {
  test('a retake that is closed leaves the last take and its words in front', async () => {
    const draft = openDraft(scope, { mode: 'speak' });
    await record(draft, { words: 'First' });
    await record(draft, { words: 'Sec', stopped: false });
    await relaunch();
    expect(takesOf(unsaved()[0]).map(({ words }) => words)).toEqual(['First', 'Sec']);
  });

  test('words that were typed go on to a retake that has none', async () => {
    const draft = openDraft(scope, { mode: 'speak' });
    await record(draft);
    await changeDraft(scope, draft, { words: 'By hand', isTyped: true });
    await record(draft, { seconds: 9 });
    expect(await save(draft)).toMatchObject({
      transcript: 'By hand',
      mediaRefs: [{ durationSec: 9 }],
    });
  });

  test('closing at once leaves nothing', async () => {
    await record(openDraft(scope, { mode: 'speak' }), { seconds: 1, stopped: false });
    expect([unsaved(), filesIn('/cache/'), filesIn('/drafts/')]).toEqual([[], [], []]);
  });

  test('none is lost until Save or Discard, which leave no other file', async () => {
    const steps = fc.array(fc.constantFrom('stop', 'close', 'swap', 'kill'), { maxLength: 8 });
    await fc.assert(
      fc.asyncProperty(steps, fc.boolean(), async (actions, saves) => {
        journalId = newId();
        await relaunch();
        const spoken = [];
        for (const action of ['stop', ...actions]) {
          const draft = openDraft(scope, { mode: 'speak' });
          const words = `Take ${spoken.length}`;
          if (action === 'kill') await relaunch();
          else if (action === 'swap') await changeDraft(scope, draft, withNextTake(draft));
          else spoken.push(words) && (await record(draft, { words, stopped: action === 'stop' }));
          expect(
            takesOf(unsaved()[0])
              .map((take) => take.words)
              .sort(),
          ).toEqual(spoken);
          expect(filesIn(`${journalId}/media/`)).toHaveLength(spoken.length);
        }
        const [draft] = unsaved();
        await (saves ? save(draft) : changeDraft(scope, draft, NO_CONTENT));
        const left = saves ? [expect.stringContaining(draft.recording.id)] : [];
        expect(filesIn(`${journalId}/media/`)).toEqual(left);
        expect(filesIn(`${journalId}/drafts/`)).toEqual([]);
      }),
      { seed: 14, numRuns: 25 },
    );
  });
});

describe('on a full disk', () => {
  test('typed words are not called kept until they are', async () => {
    fillDisk(true);
    const draft = await type('No room');
    expect(isKept(latest(scope, draft))).toBe(false);
    fillDisk(false);
    await changeDraft(scope, draft, { words: 'Room again' });
    expect(isKept(latest(scope, draft))).toBe(true);
  });

  test('the words of a take whose file is gone still come back', async () => {
    const draft = openDraft(scope, { mode: 'speak' });
    fillDisk(true);
    await expect(record(draft)).rejects.toThrow('ENOSPC');
    fillDisk(false);
    await changeDraft(scope, draft, { words: 'Typed after all' });
    expect(isKept(latest(scope, draft))).toBe(false);
    for (const uri of filesIn('/cache/')) disk.files.delete(uri);
    await relaunch();
    expect(await save(unsaved()[0])).toMatchObject({ kind: 'text', body: 'Typed after all' });
  });
});

test('two tabs each keep their own draft', async () => {
  const [one, other] = [blankDraft('type'), blankDraft('type')];
  await changeDraft(scope, one, { words: 'One' });
  await changeDraft(scope, other, { words: 'Other' });
  await save(other);
  await relaunch();
  expect(unsaved()).toMatchObject([{ words: 'One' }]);
});

test("the first release's drafts open, save and go", async () => {
  for (const [path, { text }] of Object.entries(unfinished.files))
    if (path.includes('/drafts/daily-'))
      await scope.journal.folder('drafts').write(path.split('/').at(-1), text);
  await relaunch();
  const spoken = await save(openDraft(scope, { mode: 'speak' }));
  expect(spoken).toMatchObject({ date: '2027-01-06', transcript: 'Sample spoken draft' });
  expect(spoken.mediaRefs).toMatchObject([{ type: 'audio', durationSec: 1.4 }]);
  expect((await save(openDraft(scope))).body).toBe('Sample daily draft');
  expect(filesIn('/drafts/')).toEqual([]);
});

describe('questions', () => {
  const { questions } = en.capture;

  test('begin with the easiest, whenever one starts, and are kept with their answers', async () => {
    const asked = [];
    for (const later of [0, 1, 5]) {
      setClock(addDays('2031-03-03', later), 20);
      asked.push((await save(await type('An answer'))).question);
    }
    expect(asked).toEqual(questions.slice(0, 3));
  });

  test('are not asked twice in a day', async () => {
    const asked = new Set();
    for (let time = 0; time < 4; time++) asked.add((await save(await type('More'))).question);
    expect(asked.size).toBe(4);
  });

  test('can all be reached, one tap at a time', () => {
    const seen = new Set();
    let question = questionFor('2031-03-03', overview());
    while (!seen.has(question)) question = questionAfter([...seen.add(question)].at(-1));
    expect(seen.size).toBe(questions.length);
  });
});
