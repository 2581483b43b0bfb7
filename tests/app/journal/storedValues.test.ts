import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { encodeLines } from '@core/lineFile';
import { StoredValue } from '@/journal/StoredValue';
import { useClock } from '@/platform/clock';
import { logFailure, readLog } from '@/platform/log';
import { disk } from '../../fakes/fileSystem';
import { openTestScope, scope } from '../scope';

const queueSchema = z.object({ waiting: z.array(z.object({ id: z.string() })) });
const queue = () => new StoredValue(scope.journal, 'sample', 'queue', queueSchema);
const setAside = async () => {
  const { damaged } = scope.journal;
  const names = [...(await damaged.list()).keys()];
  return Promise.all(names.map(async (name) => (await damaged.read(name)).text));
};

beforeEach(async () => {
  useClock.setState({ foreground: true });
  await openTestScope(randomUUID());
});
afterEach(() => scope.end());

describe('a stored value', () => {
  test('loses no change that is made at the same time as another', async () => {
    const ids = [...'abcdefgh'];
    const add = (id) => queue().change((now) => ({ waiting: [...(now?.waiting ?? []), { id }] }));
    await Promise.all(ids.map(add));
    expect((await queue().read()).waiting.map(({ id }) => id)).toEqual(ids);
  });

  test('keeps the rest of a queue when one item does not fit, and sets the file aside', async () => {
    const text = encodeLines([{ waiting: [{ id: 'a' }, { id: 2 }, { id: 'c' }] }]);
    await scope.journal.folder('sample').write('queue', text);
    expect(await queue().read()).toEqual({ waiting: [{ id: 'a' }, { id: 'c' }] });
    await queue().read();
    expect(await setAside()).toEqual([text]);
  });

  test('never writes over a damaged file before it has a copy', async () => {
    await scope.journal.folder('sample').write('queue', '{"waiting":[{"id":"cut o');
    disk.beforeStep = () => {
      throw new Error('No space left on device');
    };
    await expect(queue().write({ waiting: [] })).rejects.toThrow('No space');
    disk.beforeStep = () => {};
    await queue().write({ waiting: [] });
    expect(await setAside()).toEqual(['{"waiting":[{"id":"cut o']);
  });
});

describe('a draft', () => {
  const onDisk = () => new StoredValue(scope.journal, 'drafts', 'note', z.string()).read();
  const type = (words) => [...words].map((_, at) => words.slice(0, at + 1));

  test('is written shortly after typing, not at every key', async () => {
    const { drafts } = scope;
    await Promise.all(type('Pancakes').map((words) => drafts.keep('note', z.string(), words)));
    expect(drafts.writes.getState()).toBe(2);
    expect(await onDisk()).toBe('Pancakes');
  });

  test('is written at once on leaving the app', async () => {
    for (const words of type('Pancakes')) void scope.drafts.keep('note', z.string(), words);
    useClock.setState({ foreground: false });
    expect(await onDisk()).toBe('Pancakes');
  });
});

test('the log names the step and the kind of failure, and no word of the journal', async () => {
  const words = 'Pancakes with Sam\n    at the lake 12:30';
  const failures = [new RangeError(words), z.number().safeParse(words).error, words, { words }];
  for (const failure of failures) logFailure('keep a draft', failure);
  for (let step = 0; step < 300; step++) logFailure(`step ${step % 150}`, new Error(words));
  const lines = await readLog();
  expect(JSON.stringify(lines.map(({ where, what }) => [where, what]))).not.toMatch(
    /Pancakes|Sam|lake|\b12:30\b/,
  );
  expect(lines.find(({ what }) => what.startsWith('RangeError')).where).toBe('keep a draft');
  for (let step = 0; step < 300; step++) logFailure(`other step ${step}`, new Error(words));
  expect(await readLog()).toHaveLength(200);
});
