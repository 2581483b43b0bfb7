import { library } from './phoneModules';
import { readPosition } from '@/journal/backup/position';
import { fetchCloudOnlyMedia } from '@/journal/backup/syncMedia';
import { revised } from '@/journal/Journal';
import { usePreferences } from '@/journal/preferences';
import { disk } from '../fakes/fileSystem';
import { sampleAvatar, sampleMemory, samplePhoto } from '../server/sampleRecords';
import { startTestServer } from '../server/testServer';
import { dropped, newPhone } from './devices';

const photo = samplePhoto();
const memory = sampleMemory({ body: 'First.', mediaRefs: [photo] });
let server, user, phone;

beforeEach(async () => {
  disk.reset();
  server = await startTestServer();
  user = await server.signIn();
  phone = await newPhone(user);
  await phone.keepFile(photo, 'picture');
  await phone.journal.put('memory', memory);
  await phone.sync();
});
afterEach(() => server.stop());

const addMany = (memories) =>
  phone.journal.editMany(
    memories.map((value) => ({ type: 'memory', id: value.id, value })),
    ({ id, value }) => revised('memory', id, value),
  );

async function restoredPhone() {
  const restored = await newPhone(user);
  await restored.sync();
  await fetchCloudOnlyMedia(restored.journal, restored.server, () => {});
  return restored;
}

function dropRequest(device, number) {
  const urls = [];
  device.network = (deliver, _, url) => (urls.push(url) === number ? dropped() : deliver());
  return urls;
}

test('an interrupted restore is not taken as done, and goes on from where it stopped', async () => {
  await addMany(Array.from({ length: 150 }, () => sampleMemory({ body: '日'.repeat(15_000) })));
  await phone.sync();
  const next = await newPhone(user);
  const urls = dropRequest(next, 2);

  await expect(next.sync()).rejects.toMatchObject({ kind: 'offline' });
  expect((await readPosition(next.journal)).restored).toBe(false);
  await next.relaunch();
  await next.sync();

  expect(urls[2]).toBe(urls[1]);
  expect((await readPosition(next.journal)).restored).toBe(true);
  expect(await next.values()).toEqual(await phone.values());
});

test('1,200 photos reach a new phone, though the connection drops on the way up and down', async () => {
  const photos = Array.from({ length: 1200 }, () => samplePhoto());
  for (const ref of photos) await phone.keepFile(ref, ref.id);
  await addMany(
    Array.from({ length: 40 }, (_, at) =>
      sampleMemory({ mediaRefs: photos.slice(at * 30, at * 30 + 30) }),
    ),
  );
  dropRequest(phone, 500);
  await expect(phone.sync()).rejects.toMatchObject({ kind: 'offline' });
  expect(await phone.sync()).toEqual({ elsewhere: 0, refused: 0 });

  const next = await newPhone(user);
  await next.sync();
  const urls = dropRequest(next, 700);
  const download = () => fetchCloudOnlyMedia(next.journal, next.server, () => {});
  await expect(download()).rejects.toMatchObject({ kind: 'offline' });
  await download();

  for (const ref of photos) expect(await next.fileText(ref)).toBe(ref.id);
  expect(urls).toHaveLength(photos.length + 2);
}, 180_000);

test('a photo that stays in the library is backed up, for phones where its id means nothing', async () => {
  const { installId } = usePreferences.getState();
  const referenced = { ...samplePhoto(), source: 'library', localId: 'asset', installId };
  disk.files.set('file:///library/asset', Buffer.from('from the library'));
  library.set('asset', 'file:///library/asset');
  await phone.journal.put('memory', sampleMemory({ mediaRefs: [referenced] }));
  await phone.sync();
  expect(await phone.fileText(referenced)).toBeNull();

  usePreferences.setState({ installId: 'another' });
  expect(await (await restoredPhone()).fileText(referenced)).toBe('from the library');
});

test('a file that this device lacks is reported, and holds up no other', async () => {
  const [lost, kept] = [samplePhoto(), samplePhoto()];
  await phone.keepFile(kept, 'kept');
  const lacking = sampleMemory({ mediaRefs: [lost, kept] });
  await phone.journal.put('memory', lacking);
  expect(await phone.sync()).toEqual({ elsewhere: 1, lackingIn: lacking.id, refused: 0 });
  expect(await (await restoredPhone()).fileText(kept)).toBe('kept');
});

test("a memory's files stay through an edit elsewhere, and go with its deletion", async () => {
  const other = await restoredPhone();
  await other.edit(memory.id, { date: '2020-01-01' });
  await other.sync();
  await phone.sync();
  expect(await phone.fileText(photo)).toBe('picture');

  await other.journal.remove('memory', memory.id);
  await other.sync();
  await phone.sync();
  expect(await phone.fileText(photo)).toBeNull();
});

test('a new, empty server deletes nothing and is filled again', async () => {
  await server.stop();
  server = await startTestServer();
  phone.user = user = await server.signIn();
  await phone.sync();

  const next = await restoredPhone();
  expect([await phone.values(), await next.values()]).toEqual([[memory], [memory]]);
  expect(await next.fileText(photo)).toBe('picture');
});

test('a deleted cloud copy stays empty until backup is back on, and then keeps the newest edits', async () => {
  await phone.journal.put('avatar', sampleAvatar({ hair: 'bun' }));
  await phone.sync();
  const stale = await restoredPhone();
  await user.call('DELETE', '/backup');
  await phone.journal.put('avatar', sampleAvatar({ hair: 'bob' }));
  await phone.journal.remove('memory', memory.id);
  await phone.sync('deletions');
  expect((await user.call('GET', '/backup')).body.revisions).toEqual([]);

  await user.call('PATCH', '/account', { backupOn: true });
  for (const device of [stale, phone, stale]) await device.sync();
  expect(await stale.values('avatar')).toEqual([sampleAvatar({ hair: 'bob' })]);
  expect(await stale.values()).toEqual([]);
});

test('what a damaged file lost comes back from the backup', async () => {
  const [uri] = [...disk.files.keys()].filter((name) => name.includes('records/month-2026-03'));
  disk.files.set(uri, disk.files.get(uri).subarray(0, 100));
  await phone.relaunch();
  expect(await phone.values()).toEqual([]);
  await phone.sync();
  expect(await phone.values()).toEqual([memory]);
});

test('media that the server has lost is sent again', async () => {
  await server.restart(() => server.storage.loseMedia());
  expect(await phone.sync()).toEqual({ elsewhere: 0, refused: 0 });
  expect(await (await restoredPhone()).fileText(photo)).toBe('picture');
});

test('a file that the quota has no room for never leaves, and goes once there is room', async () => {
  await server.stop();
  server = await startTestServer({ MEDIA_QUOTA_GB: String(10 / 1024 ** 3) });
  phone.user = user = await server.signIn();
  await phone.sync();
  const second = samplePhoto();
  await phone.keepFile(second, 'another');
  await phone.journal.put('memory', sampleMemory({ mediaRefs: [second] }));
  const upload = jest.spyOn(phone.server, 'sendMedia');
  for (let launch = 0; launch < 2; launch++) {
    await phone.relaunch();
    expect(await phone.sync()).toEqual({ elsewhere: 0, refused: 1 });
  }
  expect(upload).not.toHaveBeenCalled();

  await phone.journal.remove('memory', memory.id);
  expect(await phone.sync()).toEqual({ elsewhere: 0, refused: 0 });
  expect(await (await restoredPhone()).fileText(second)).toBe('another');
});
