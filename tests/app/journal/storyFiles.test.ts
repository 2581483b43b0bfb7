import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import * as reader from '@core/story/readYear';
import { keepStoryFiles, readStory } from '@/journal/yearStory';
import { useClock } from '@/platform/clock';
import { openTestScope, scope } from '../scope';
import { memoryOn } from './launch';

const stories = () => scope.journal.folder('stories');
const names = async () => [...(await stories().list()).keys()];
const eventually = (check) => waitFor(check, { timeout: 20_000 });
const quotations = async () =>
  (await readStory(scope.journal, 2021, [])).memories.map(({ sentence }) => sentence);

async function relaunch() {
  scope.end();
  await openTestScope(scope.journal.id);
}

beforeEach(async () => {
  useClock.setState({ foreground: true });
  await openTestScope(randomUUID());
  keepStoryFiles(scope);
  await scope.journal.put('memory', memoryOn('2021-03-01', 'a', { body: 'Adopted a puppy!' }));
  await scope.journal.put('memory', memoryOn('2021-09-01', 'b', { body: 'A quiet day.' }));
  await eventually(async () => expect(await names()).toHaveLength(1));
});
afterEach(() => {
  scope.end();
  jest.restoreAllMocks();
});

test('a past year opens after a launch without being read again', async () => {
  await relaunch();
  const readYear = jest.spyOn(reader, 'readYear');
  expect(await quotations()).toEqual(['Adopted a puppy!', 'A quiet day.']);
  expect(readYear).not.toHaveBeenCalled();
});

test('this year is read after a Save, so its chapter need not wait at the next launch', async () => {
  const { today } = useClock.getState();
  await scope.journal.put('memory', memoryOn(today, 'c', { body: 'Soup.' }));
  await eventually(async () => expect(await names()).toHaveLength(2));
  await relaunch();
  const readYear = jest.spyOn(reader, 'readYear');
  const { memories } = await readStory(scope.journal, Number(today.slice(0, 4)), []);
  expect(memories).toMatchObject([{ sentence: 'Soup.' }]);
  expect(readYear).not.toHaveBeenCalled();
});

test('a stored story is not used once its year has changed, and is replaced', async () => {
  const [before] = await names();
  await scope.journal.remove('memory', '2021-03-a');
  expect(await quotations()).toEqual(['A quiet day.']);
  await eventually(async () =>
    expect(await names()).toEqual([expect.not.stringContaining(before)]),
  );
});

test('a damaged one costs only the time to read the year', async () => {
  const [name] = await names();
  await stories().write(name, (await stories().read(name)).text.replace('2021-03-a', '2021-03-z'));
  await relaunch();
  expect(await quotations()).toEqual(['Adopted a puppy!', 'A quiet day.']);
});

test('a launch reads no year, and one that is then looked at is stored', async () => {
  await stories().remove((await names())[0]);
  await relaunch();
  const readYear = jest.spyOn(reader, 'readYear');
  jest.useFakeTimers();
  keepStoryFiles(scope);
  await jest.advanceTimersByTimeAsync(60_000);
  jest.useRealTimers();
  expect(readYear).not.toHaveBeenCalled();
  await quotations();
  await eventually(async () => expect(await names()).toHaveLength(1));
  expect(readYear).toHaveBeenCalledTimes(1);
});
