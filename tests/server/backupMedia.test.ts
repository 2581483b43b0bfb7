import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';
import { sweepAllDue } from '@server/media/sweeps';
import { deleting, sampleMemory, samplePhoto, saving } from './sampleRecords';
import { DAY, startTestServer } from './testServer';

const QUOTA = 1024 ** 2;
const picture = randomBytes(QUOTA * 0.6);
const photo = samplePhoto('photo');
const memory = sampleMemory({ mediaRefs: [photo] });
let server, user;

const put = (...changes) => user.call('PUT', '/backup/memories', { changes });
const upload = (key, bytes = picture) => user.call('PUT', `/backup/media/${key}`, bytes);
const download = (key) => user.call('GET', `/backup/media/${key}`);
const awaited = async () => (await user.call('GET', '/backup/awaited-media')).body.media;
const filesKept = async () => (await server.storage.files()).length;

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
  while ((await filesKept()) !== count) await pause(5);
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
  expect([(await download('photo')).status, await filesKept()]).toEqual([404, 0]);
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
  expect([await statusOf(sending), await filesKept()]).toEqual([413, 0]);
});

test('a file whose memory is deleted while it travels is not kept', async () => {
  const sending = await beginUpload();
  await untilFiles(1);
  await put(deleting(memory));
  sending.end();
  expect([await statusOf(sending), await filesKept()]).toEqual([404, 0]);
});

test('a device is told how much room is left, so that it sends nothing in vain', async () => {
  const room = async () => (await user.call('GET', '/backup/awaited-media')).body.room;
  expect(await room()).toBe(QUOTA);
  await upload('photo');
  expect(await room()).toBe(QUOTA - picture.length);
});

test('uploads made at once cannot pass the quota together', async () => {
  await put(saving(sampleMemory({ mediaRefs: [samplePhoto('second')] })));
  const answers = await Promise.all([upload('photo'), upload('second')]);
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 413]);
  expect(await filesKept()).toBe(1);
});

describe('when the media is lost', () => {
  beforeEach(async () => {
    await upload('photo');
    expect(await awaited()).toEqual([]);
    await server.storage.loseMedia();
  });

  test.each([
    ['a restart', () => server.restart()],
    ['a day', () => (server.clock.now += DAY + 1)],
    ['a download', async () => expect((await download('photo')).status).toBe(404)],
  ])('it is awaited again after %s', async (_, happen) => {
    await happen();
    expect(await awaited()).toEqual([{ cloudKey: 'photo', memoryId: memory.id }]);
  });

  test('a new upload of it is kept', async () => {
    expect((await upload('photo')).status).toBe(204);
    expect((await download('photo')).bytes.equals(picture)).toBe(true);
    expect(await awaited()).toEqual([]);
  });
});

test('a file that turns up again is no longer awaited', async () => {
  await upload('photo');
  await server.context.db.updateTable('backupMedia').set({ state: 'awaited', bytes: 0 }).execute();
  expect((await user.call('GET', '/backup/awaited-media')).body).toEqual({
    media: [],
    room: QUOTA - picture.length,
  });
});

describe('while the media is out of reach', () => {
  let outage;
  beforeEach(async () => {
    await upload('photo');
    outage = ['check', 'list', 'remove'].map((method) =>
      jest.spyOn(server.context.media, method).mockRejectedValue(new Error('Out of reach')),
    );
  });
  async function endOutage() {
    for (const spy of outage) spy.mockRestore();
    await sweepAllDue(server.context);
  }

  test('/health fails, and no file is taken for lost', async () => {
    expect((await server.call('GET', '/health')).status).toBe(503);
    expect(await awaited()).toEqual([]);
    await endOutage();
    expect((await server.call('GET', '/health')).status).toBe(204);
  });

  test.each([
    ['a memory', () => put(deleting(memory))],
    ['the cloud copy', () => user.call('DELETE', '/backup')],
    ['the account', () => user.call('DELETE', '/account')],
  ])('deleting %s goes through, and its files go later', async (_, remove) => {
    expect((await remove()).status).toBeLessThan(300);
    expect((await download('photo')).status).toBeGreaterThan(400);
    expect(await filesKept()).toBe(1);
    await endOutage();
    expect(await filesKept()).toBe(0);
  });

  test('a late sweep spares a file that has been backed up anew', async () => {
    await user.call('DELETE', '/backup');
    await user.call('PATCH', '/account', { backupOn: true });
    await put(saving(memory));
    await upload('photo');
    await endOutage();
    expect((await download('photo')).status).toBe(200);
  });
});

test('a file that reaches the shelf after its account was deleted goes, though nobody hears of it', async () => {
  const { media } = server.context;
  const putOnShelf = media.put.bind(media);
  jest.spyOn(media, 'put').mockImplementation(async (...file) => {
    await user.call('DELETE', '/account');
    await putOnShelf(...file);
    throw new Error('The answer was lost');
  });
  expect([(await upload('photo')).status, await filesKept()]).toEqual([500, 1]);
  server.clock.now += DAY;
  await sweepAllDue(server.context);
  expect(await filesKept()).toBe(0);
});
