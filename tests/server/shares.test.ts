import { PassThrough } from 'node:stream';
import { setTimeout as pause } from 'node:timers/promises';
import { LIMITS } from '@core/limits';
import { deleting } from './sampleRecords';
import {
  acceptedShare,
  answer,
  befriend,
  friendsOf,
  inboxOf,
  offerTo,
  PHOTO,
  PICTURE,
  remainsOf,
} from './sampleShares';
import { startTestServer } from './testServer';

let server, ana, ben;
beforeAll(async () => (server = await startTestServer({ MEDIA_QUOTA_GB: '0.001' })));
afterAll(() => server.stop());
beforeEach(async () => {
  [ana, ben] = [await server.signIn(), await server.signIn()];
  await befriend(ana, ben);
});

const status = async (user, ...call) => (await user.call(...call)).status;

test('a share appears once its files are up, as sender and counts until it is accepted', async () => {
  await ana.call('PATCH', '/account', { backupOn: false });
  const offer = offerTo(ben, { media: [PHOTO, PHOTO], songId: 'sunny-day' });
  const at = `/shares/${offer.id}`;
  expect((await ana.call('POST', '/shares', offer)).body).toEqual({
    state: 'uploading',
    awaited: [0, 1],
  });
  await ana.call('PUT', `${at}/media/1`, PICTURE);
  expect((await ana.call('POST', '/shares', offer)).body.awaited).toEqual([0]);
  expect(await inboxOf(ben)).toEqual([]);
  expect(await status(ben, 'POST', `${at}/accept`)).toBe(404);

  await Promise.all([1, 2].map(() => ana.call('PUT', `${at}/media/0`, PICTURE)));
  expect(await inboxOf(ben)).toEqual([
    {
      id: offer.id,
      fromUserId: ana.account.id,
      state: 'offered',
      contents: { photos: 2, videos: 0, voices: 0, song: true },
    },
  ]);
  expect([await status(ben, 'GET', at), await status(ben, 'GET', `${at}/media/0`)]).toEqual([
    404, 404,
  ]);

  await ben.call('POST', `${at}/accept`);
  expect(await status(ben, 'POST', `${at}/accept`)).toBe(204);
  expect((await ben.call('GET', at)).body).toEqual(offer.memory);
  expect((await ben.call('GET', `${at}/media/0`)).bytes).toEqual(PICTURE);
  expect(String((await ben.call('GET', '/backup')).bytes)).not.toContain('Private');
  expect((await ana.call('GET', '/shares/sent')).body.shares).toEqual([
    { id: offer.id, memoryId: offer.memoryId, toUserId: ben.account.id, state: 'accepted' },
  ]);
});

test.each([
  ['revoking', ({ id }) => ana.call('POST', `/shares/${id}/revoke`)],
  ['skipping', ({ id }) => ben.call('POST', `/shares/${id}/skip`)],
  ['removal by the owner', () => answer(ana, 'remove', ben)],
  ['removal by the friend', () => answer(ben, 'remove', ana)],
  [
    'a deletion in the backup',
    ({ memoryId }) =>
      ana.call('PUT', '/backup/memories', { changes: [deleting({ id: memoryId })] }),
  ],
])('%s deletes the copy, and no repeated request brings it back', async (_, end) => {
  const offer = await acceptedShare(ana, ben);
  const at = `/shares/${offer.id}`;
  expect(await remainsOf(server, offer.id)).toHaveLength(3);

  expect((await end(offer)).status).toBeLessThan(300);
  expect((await end(offer)).status).toBeLessThan(300);
  expect([await status(ben, 'GET', at), await status(ben, 'GET', `${at}/media/0`)]).toEqual([
    404, 404,
  ]);
  expect(await inboxOf(ben)).toEqual([]);

  await befriend(ana, ben);
  await ana.call('POST', '/shares', offer);
  expect(await status(ana, 'PUT', `${at}/media/0`, PICTURE)).toBe(404);
  expect(await status(ben, 'POST', `${at}/accept`)).toBe(404);
  expect(await remainsOf(server, offer.id)).toEqual([]);
});

test("removing a friend leaves other friends' shares alone", async () => {
  const cleo = await server.signIn();
  await befriend(ana, cleo);
  const [, toCleo] = [await acceptedShare(ben, ana), await acceptedShare(ana, cleo)];
  await answer(ana, 'remove', ben);
  expect(await inboxOf(ana)).toEqual([]);
  expect(await inboxOf(cleo)).toMatchObject([{ id: toCleo.id }]);
});

test('a file that arrives after its share was revoked is not kept', async () => {
  const offer = offerTo(ben, { media: [PHOTO] });
  await ana.call('POST', '/shares', offer);
  const payload = new PassThrough();
  const upload = ana.call('PUT', `/shares/${offer.id}/media/0`, payload);
  payload.write(PICTURE.subarray(0, 10));
  while (!(await server.storage.files()).some((file) => file.startsWith('.incoming')))
    await pause(5);
  await ana.call('POST', `/shares/${offer.id}/revoke`);
  payload.end(PICTURE.subarray(10));
  expect((await upload).status).toBe(404);
  expect(await remainsOf(server, offer.id)).toEqual([]);
});

test('deleting an account removes its friends and its shares both ways', async () => {
  const shares = [await acceptedShare(ana, ben), await acceptedShare(ben, ana)];
  expect(await status(ana, 'DELETE', '/account')).toBe(204);
  expect([await friendsOf(ben), await inboxOf(ben)]).toEqual([[], []]);
  for (const { id } of shares) {
    expect(await remainsOf(server, id)).toEqual([]);
    expect(
      await server.context.db.selectFrom('shares').selectAll().where('id', '=', id).execute(),
    ).toEqual([]);
  }
});

test('a memory is with a friend once, and can be shared anew after it is withdrawn', async () => {
  const first = await acceptedShare(ana, ben);
  const again = offerTo(ben, { body: 'Edited' }, first.memoryId);
  expect((await ana.call('POST', '/shares', again)).body.error).toBe('already-shared');
  await ana.call('POST', `/shares/${first.id}/revoke`);
  expect((await ana.call('POST', '/shares', again)).body.state).toBe('offered');
});

test('the longest text, of any characters, arrives unchanged', async () => {
  const body = '\u0000'.repeat(LIMITS.body);
  const offer = offerTo(ben, { title: "<b>'; --\u202e\ud800", body, transcript: body });
  await ana.call('POST', '/shares', offer);
  await ben.call('POST', `/shares/${offer.id}/accept`);
  expect((await ben.call('GET', `/shares/${offer.id}`)).body).toEqual(offer.memory);
});

test('a capsule, a file that cannot be cleaned and a file past the quota are refused', async () => {
  expect(await status(ana, 'POST', '/shares', offerTo(ben, { kind: 'capsule' }))).toBe(400);

  const offer = offerTo(ben, { media: [PHOTO] });
  await ana.call('POST', '/shares', offer);
  const upload = async (bytes) =>
    (await ana.call('PUT', `/shares/${offer.id}/media/0`, bytes)).body.error;
  expect(await upload(Buffer.from('II*\0 a camera raw file'))).toBe('cannot-clean');
  expect(await upload(Buffer.alloc(2 * 1024 ** 2))).toBe('sharing-full');
  expect(await inboxOf(ben)).toEqual([]);
  expect((await remainsOf(server, offer.id)).filter((left) => String(left).includes('/'))).toEqual(
    [],
  );
});

test('a friend can be sent at most 200 memories that they have not answered', async () => {
  for (let sent = 0; sent < 200; sent++) await ana.call('POST', '/shares', offerTo(ben));
  expect((await ana.call('POST', '/shares', offerTo(ben))).body.error).toBe('too-many-shares');
});
