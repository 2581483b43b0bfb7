// The phone's uploads and downloads, against the results and messages of expo-file-system's native code.
import { fetchCloudMedia } from '@/journal/backup/cloudMedia';
import { backupServerFor } from '@/journal/backup/backupServer';
import { disk, File } from '../fakes/fileSystem';
import { samplePhoto } from '../server/sampleRecords';
import { openTestScope, scope } from './scope';

jest.mock('expo-media-library', () => ({}));

const photo = samplePhoto('photo');
const filesOnDisk = () => [...disk.files.keys()];

beforeEach(async () => {
  disk.reset();
  await openTestScope('mine', 'sample');
});
afterEach(() => scope.end());

test('a file is downloaded once, however many ask, and kept out of the cache', async () => {
  File.downloadFileAsync = jest.fn(async (_url, file) => file.write('picture'));
  const [uri] = await Promise.all([fetchCloudMedia(scope, photo), fetchCloudMedia(scope, photo)]);
  expect(await fetchCloudMedia(scope, photo)).toBe(uri);
  expect(filesOnDisk()).toEqual(['file:///documents/journals/mine/media/photo.png']);
  expect(File.downloadFileAsync.mock.calls).toEqual([
    [
      expect.stringMatching(/\/backup\/media\/photo$/),
      expect.anything(),
      { headers: { Authorization: 'Bearer sample' }, signal: scope.signal },
    ],
  ]);
});

test.each(['response has status 404', 'response has status: 404'])(
  '%j means no such file',
  async (message) => {
    File.downloadFileAsync = () =>
      Promise.reject(new Error(`Unable to download a file: ${message}`));
    expect(await fetchCloudMedia(scope, photo)).toBeNull();
  },
);

test('a download that breaks off leaves nothing, and is not taken for a missing file', async () => {
  File.downloadFileAsync = async (_url, file) => {
    await file.write('pic');
    throw new Error('unexpected end of stream');
  };
  await expect(fetchCloudMedia(scope, photo)).rejects.toMatchObject({ kind: 'offline' });
  expect(filesOnDisk()).toEqual([]);
});

test("a refused upload carries the server's reason", async () => {
  File.prototype.upload = async () => ({
    status: 413,
    body: '{"error":"backup-full"}',
    headers: {},
  });
  const sending = backupServerFor(scope).sendMedia(photo, 'file:///cache/photo');
  await expect(sending).rejects.toMatchObject({ kind: 'tooLarge', code: 'backup-full' });
});

test("a journal that was signed out of sends nothing with the next account's token", async () => {
  File.prototype.upload = jest.fn();
  const server = backupServerFor(scope);
  scope.end();
  await openTestScope('theirs', 'next');
  await expect(server.sendMedia(photo, 'file:///cache/photo')).rejects.toMatchObject({
    kind: 'signedOut',
  });
  await expect(server.send([])).rejects.toMatchObject({ kind: 'signedOut' });
  expect(File.prototype.upload).not.toHaveBeenCalled();
});
