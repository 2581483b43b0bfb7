import { createServer } from '@server/createServer';
import { BucketShelf } from '@server/media/BucketShelf';
import { moveMedia } from '@server/media/moveMedia';
import { readSettings } from '@server/settings';
import { sampleMemory, samplePhoto, saving } from './sampleRecords';
import { ON_SERVICES } from './storage';
import { startTestServer } from './testServer';

const start = (env) => createServer({ env, now: Date.now, print: () => {} });

test.each([
  [{ MEDIA_S3_URL: 'http://127.0.0.1:8333/journal' }, 'needs MEDIA_S3_KEY and MEDIA_S3_SECRET'],
  [{ MEDIA_S3_URL: 'http://127.0.0.1:8333/' }, '<endpoint>/<bucket>'],
])('the settings %j are refused', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});

(ON_SERVICES ? describe : describe.skip)('a server that has kept its media in a folder', () => {
  const KEYS = Array.from({ length: 12 }, (_, at) => `Photo_${at}`);
  const overrides = {};
  let server, user;

  beforeEach(async () => {
    overrides.MEDIA_S3_URL = '';
    server = await startTestServer(overrides);
    user = await server.signIn();
  });
  afterEach(() => server.stop());

  test('does not start on a store that refuses its key', async () => {
    await expect(start({ ...server.storage.env, MEDIA_S3_SECRET: 'wrong' })).rejects.toThrow(
      /answered 403.*MEDIA_S3_SECRET/,
    );
  });

  test('starts on the store once the files are moved, which can be resumed', async () => {
    const memory = sampleMemory({ mediaRefs: KEYS.map((key) => samplePhoto(key)) });
    await user.call('PUT', '/backup/memories', { changes: [saving(memory)] });
    for (const key of KEYS) await user.call('PUT', `/backup/media/${key}`, Buffer.from(key));
    const { env } = server.storage;

    await server.restart(async () => {
      const { put } = BucketShelf.prototype;
      let puts = 0;
      const failing = jest.spyOn(BucketShelf.prototype, 'put').mockImplementation(function (
        ...file
      ) {
        return ++puts > 8 ? Promise.reject(new Error('Gone')) : put.apply(this, file);
      });
      await expect(moveMedia(readSettings(env))).rejects.toThrow('Stopped after 8 files');
      failing.mockRestore();
      await expect(start(env)).rejects.toThrow('move-media');
      expect(await moveMedia(readSettings(env))).toBe('Files moved into the store: 4');
      delete overrides.MEDIA_S3_URL;
    });

    expect(await server.storage.files()).toHaveLength(KEYS.length);
    expect((await user.call('GET', '/backup/awaited-media')).body.media).toEqual([]);
    for (const key of KEYS) {
      expect(String((await user.call('GET', `/backup/media/${key}`)).bytes)).toBe(key);
    }
  });
});
