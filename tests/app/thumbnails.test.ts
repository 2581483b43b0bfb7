import { thumbnailSize } from '@/platform/thumbnails/thumbnail';
import { mediaPath } from '@/journal/mediaPaths';
import { newId } from '@/platform/ids';
import { keepMediaFile, removeMediaFile } from '@/platform/storage/mediaFiles';
import { shrink } from '@/platform/thumbnails/shrink';
import { thumbnailOf } from '@/ui/media/thumbnails';
import { disk } from '../fakes/fileSystem';
import { openTestScope, scope } from './scope';

jest.mock('@/platform/library/mediaLibrary', () => ({}));
jest.mock('@/platform/thumbnails/shrink', () => ({ shrink: jest.fn() }));

const never = new AbortController().signal;
const files = () => [...disk.files.keys()].filter((uri) => /\/(cache|media)\//.test(uri));

function cached() {
  const uri = `file:///cache/${newId()}`;
  disk.files.set(uri, Buffer.from('picture'));
  return uri;
}

async function keep(fields?) {
  const ref = { id: newId(), source: 'copied', type: 'photo', mimeType: 'image/jpeg', ...fields };
  const uri = cached();
  await keepMediaFile(mediaPath(scope.journal, ref), uri);
  disk.files.delete(uri);
  return ref;
}

beforeEach(async () => {
  disk.reset();
  shrink.mockReset().mockImplementation(async () => cached());
  await openTestScope(newId());
});
afterEach(() => scope.end());

test('a thumbnail is made once, and goes with its photo', async () => {
  const ref = await keep();
  const [one, other] = await Promise.all([1, 2].map(() => thumbnailOf(scope, ref, never)));
  expect(one.uri).toMatch(/\.small\.jpg$/);
  expect([other, await thumbnailOf(scope, ref, never)]).toEqual([one, one]);
  expect(shrink).toHaveBeenCalledTimes(1);
  await removeMediaFile(mediaPath(scope.journal, ref));
  expect(files()).toEqual([]);
});

test('none is made for a card that was scrolled away while it waited', async () => {
  const [first, second] = [await keep(), await keep()];
  const away = new AbortController();
  shrink.mockImplementation(async () => (away.abort(), cached()));
  await Promise.all([thumbnailOf(scope, first, never), thumbnailOf(scope, second, away.signal)]);
  expect(shrink).toHaveBeenCalledTimes(1);
});

test('a file that cannot be read holds up no other', async () => {
  shrink.mockRejectedValueOnce(new Error('Not a picture'));
  await expect(thumbnailOf(scope, await keep(), never)).rejects.toThrow('Not a picture');
  const film = await keep({ type: 'video', mimeType: 'video/mp4', durationSec: 1 });
  expect(await thumbnailOf(scope, film, never)).toHaveProperty('uri');
  expect(shrink).toHaveBeenLastCalledWith(expect.objectContaining({ second: 0.5 }));
});

test.each([
  [4000, 3000, 427, 320],
  [9000, 1000, 640, 71],
  [100, 80, 100, 80],
])('a picture of %i by %i becomes %i by %i', (width, height, ...expected) => {
  expect(Object.values(thumbnailSize({ width, height }))).toEqual(expected);
});
