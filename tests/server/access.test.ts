// Who may call the account, capsule and backup routes.
import { randomBytes } from 'node:crypto';
import { deleting, sampleMemory, samplePhoto, saving } from './sampleRecords';
import { DAY, startTestServer } from './testServer';

const memory = sampleMemory({
  body: 'Private words',
  mediaRefs: [samplePhoto('photo'), samplePhoto('awaited')],
});
const bytes = Buffer.from('Private picture');
const capsuleKey = { key: randomBytes(32).toString('base64'), openAt: '2030-01-01' };

// prettier-ignore
const ROUTES = [
  // method, path, body, status for a stranger, status for the owner with a lapsed plan
  ['GET', '/account', undefined, 200, 200],
  ['PATCH', '/account', { backupOn: false }, 200, 200],
  ['DELETE', '/account', undefined, 204, 204],
  ['POST', '/auth/sign-out', undefined, 204, 204],
  ['POST', '/capsules/wrap', capsuleKey, 200, 200],
  ['POST', '/capsules/unwrap', { wrappedKey: 'none' }, 422, 422],
  ['GET', '/backup', undefined, 200, 200],
  ['DELETE', '/backup', undefined, 204, 204],
  ['PUT', '/backup/memories', { changes: [saving({ ...memory, body: 'Other', mediaRefs: [] })] }, 200, 402],
  ['PUT', '/backup/memories', { changes: [deleting(memory)] }, 200, 200],
  ['GET', '/backup/awaited-media', undefined, 200, 200],
  ['GET', '/backup/other-devices', undefined, 200, 200],
  ['GET', '/backup/media/photo', undefined, 404, 200],
  ['PUT', '/backup/media/awaited', bytes, 404, 402],
];

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

test.each(ROUTES)('%s %s', async (method, path, body, forStranger, forLapsed) => {
  const expired = await server.signIn();
  server.clock.now += 181 * DAY;
  const [owner, stranger] = [await server.signIn(), await server.signIn()];
  await owner.call('PUT', '/backup/memories', { changes: [saving(memory)] });
  await owner.call('PUT', '/backup/media/photo', bytes);
  const ownersView = async () => {
    const paths = ['/account', '/backup', '/backup/awaited-media', '/backup/media/photo'];
    return Promise.all(paths.map(async (at) => String((await owner.call('GET', at)).bytes)));
  };
  const before = await ownersView();

  for (const token of [undefined, 'made-up', expired.token]) {
    const answer = await server.call(method, path, body, token);
    expect([answer.status, answer.body.error]).toEqual([401, 'signed-out']);
  }

  const answer = await stranger.call(method, path, body);
  expect(answer.status).toBe(forStranger);
  expect(String(answer.bytes)).not.toMatch(new RegExp(`Private|${memory.id}|${owner.account.id}`));
  expect(await ownersView()).toEqual(before);

  await owner.setPlan('lapsed');
  expect((await owner.call(method, path, body)).status).toBe(forLapsed);
});
