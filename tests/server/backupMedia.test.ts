import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { deleting, sampleMemory, samplePhoto, saving } from './sampleRecords';
import { startTestServer } from './testServer';

const QUOTA = 1024 ** 2;
const picture = randomBytes(QUOTA * 0.6);
const photo = samplePhoto('photo');
const memory = sampleMemory({ mediaRefs: [photo] });
let server, user;

const put = (...changes) => user.call('PUT', '/backup/memories', { changes });
const upload = (key, bytes = picture) => user.call('PUT', `/backup/media/${key}`, bytes);
const download = (key) => user.call('GET', `/backup/media/${key}`);
const awaited = async () => (await user.call('GET', '/backup/awaited-media')).body.media;
const filesOnDisk = () =>
  readdirSync(join(server.context.settings.DATA_DIR, 'media'), {
    recursive: true,
    withFileTypes: true,
  }).filter((entry) => entry.isFile()).length;

async function beginUpload(headers = {}) {
  const url = await server.server.listen({ host: '127.0.0.1', port: 0 });
  const authorization = `Bearer ${user.token}`;
  const sending = request(`${url}/backup/media/photo`, {
    method: 'PUT',
    headers: { authorization, 'content-type': 'image/png', ...headers },
  });
  sending.on('error', () => {}).write(picture);
  return sending;
}
const statusOf = async (sending) => (await once(sending, 'response'))[0].statusCode;
const untilFiles = async (count) => {
  while (filesOnDisk() !== count) await pause(5);
};

beforeEach(async () => {
  server = await startTestServer({ MEDIA_QUOTA_GB: String(QUOTA / 1024 ** 3) });
  user = await server.signIn();
  await put(saving(memory));
});
afterEach(() => server.stop());

test('a file is awaited once a memory names it, and comes back as plain bytes', async () => {
  expect(await awaited()).toEqual([{ cloudKey: 'photo', memoryId: memory.id }]);
  expect((await upload('unnamed')).status).toBe(404);
  expect((await upload('photo')).status).toBe(204);
  expect((await upload('photo', Buffer.from('again'))).status).toBe(204);

  expect(await awaited()).toEqual([]);
  const { bytes, headers } = await download('photo');
  expect(bytes.equals(picture)).toBe(true);
  expect(headers['content-type']).toBe('application/octet-stream');
  expect((await download('PHOTO')).status).toBe(404);
  expect((await download('..%2Fsecret')).status).toBe(400);
});

test('a file goes when the last memory that names it lets go', async () => {
  const other = sampleMemory({ mediaRefs: [photo] });
  await put(saving(other));
  await upload('photo');
  await put(saving({ ...memory, mediaRefs: [] }, 1));
  expect((await download('photo')).status).toBe(200);
  await put(deleting(other));
  expect([(await download('photo')).status, filesOnDisk()]).toEqual([404, 0]);
});

test('the quota refuses what does not fit, and deleting makes room', async () => {
  await put(saving(sampleMemory({ mediaRefs: [samplePhoto('second')] })));
  await upload('photo');
  expect(await upload('second')).toMatchObject({ status: 413, body: { error: 'backup-full' } });
  await put(deleting(memory));
  expect((await upload('second')).status).toBe(204);
});

test('an upload that breaks off leaves nothing, and is still awaited', async () => {
  const sending = await beginUpload({ 'content-length': QUOTA });
  await untilFiles(1);
  sending.destroy();
  await untilFiles(0);
  expect(await awaited()).toHaveLength(1);
  expect(server.printed.filter((line) => line.includes('failed'))).toEqual([]);
});

test('an upload of unstated length is stopped at the limit', async () => {
  const sending = await beginUpload();
  sending.write(picture);
  expect([await statusOf(sending), filesOnDisk()]).toEqual([413, 0]);
});

test('a file whose memory is deleted while it travels is not kept', async () => {
  const sending = await beginUpload();
  await untilFiles(1);
  await put(deleting(memory));
  sending.end();
  expect([await statusOf(sending), filesOnDisk()]).toEqual([404, 0]);
});
