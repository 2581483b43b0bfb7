import { buildMemory } from '@core/memories';
import { searcherOf, termsOf } from '@core/search';
import { idOf } from '@core/searchLines';
import { keepSearchFiles, loadSearchables } from '@/search/searchFiles';
import { disk } from '../fakes/fileSystem';
import { openTestScope } from './scope';

const memory = (id, date, body) =>
  buildMemory({ id, kind: 'text', date, createdOn: date, body }, new Date(0));
const find = async (scope, query) =>
  searcherOf(await loadSearchables(scope))(termsOf(query)).map(idOf);
const searchFilesOf = ({ journal }) =>
  [...disk.files].filter(([uri]) => uri.includes(`${journal.id}/search/`));

async function withFilesMade(id) {
  const scope = await openTestScope(id);
  await scope.journal.put('memory', memory('2023-05-a', '2023-05-01', 'A secret lake'));
  await scope.journal.put('memory', memory('2024-05-b', '2024-05-01', 'The lake again'));
  await scope.journal.put('memory', memory('2024-06-c', '2022-01-01', 'A lake, redated'));
  keepSearchFiles(scope);
  await jest.advanceTimersByTimeAsync(5000);
  return scope;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a search reads none of the journal, and answers newest first', async () => {
  const scope = await withFilesMade('made');
  const read = jest.spyOn(scope.journal, 'entriesIn');
  expect(await find(scope, 'lake')).toEqual(['2024-05-b', '2023-05-a', '2024-06-c']);
  expect(read).not.toHaveBeenCalled();
});

test('an edit is found at once, and its old words leave the disk', async () => {
  const scope = await withFilesMade('edited');
  expect(searchFilesOf(scope).join()).toContain('secret');
  await scope.journal.put('memory', memory('2023-05-a', '2023-05-01', 'A pond'));
  expect([await find(scope, 'secret'), await find(scope, 'pond')]).toEqual([[], ['2023-05-a']]);
  await jest.advanceTimersByTimeAsync(5000);
  expect(searchFilesOf(scope)).toHaveLength(2);
  expect(searchFilesOf(scope).join()).not.toContain('secret');
});

test('a file that was cut short hides nothing', async () => {
  const scope = await withFilesMade('damaged');
  for (const [uri, bytes] of searchFilesOf(scope)) disk.files.set(uri, bytes.subarray(0, -9));
  expect(await find(scope, 'lake')).toHaveLength(3);
});
