import { secretIdOf } from '@core/api/capsules';
import { randomBytes } from 'node:crypto';
import { startTestServer } from './testServer';

const key = randomBytes(32).toString('base64');
const openAt = '2026-04-01';
const FIRST_MIDNIGHT = Date.parse('2026-03-31T10:00:00Z');
let server, owner, wrapped;

beforeEach(async () => {
  server = await startTestServer();
  owner = await server.signIn();
  wrapped = (await owner.call('POST', '/capsules/wrap', { key, openAt })).body;
});
afterEach(() => server.stop());

test('a key is released once its date has begun somewhere on Earth, and no sooner', async () => {
  server.clock.now = FIRST_MIDNIGHT - 1;
  const early = await owner.call('POST', '/capsules/unwrap', wrapped);
  expect(early).toMatchObject({ status: 403, body: { error: 'still-sealed' } });
  expect(early.bytes.toString() + wrapped.wrappedKey).not.toContain(key);

  server.clock.now = FIRST_MIDNIGHT;
  expect((await owner.call('POST', '/capsules/unwrap', wrapped)).body).toEqual({ key, openAt });
});

test('it outlives a restart and the account, as an export does', async () => {
  await owner.call('DELETE', '/account');
  await server.restart();
  server.clock.now = FIRST_MIDNIGHT;
  const heir = await server.signIn();
  expect((await heir.call('POST', '/capsules/unwrap', wrapped)).body).toEqual({ key, openAt });
});

test('an altered key, or one from another server, is refused', async () => {
  server.clock.now = FIRST_MIDNIGHT;
  const parts = wrapped.wrappedKey.split('.');
  parts[3] = [...parts[3]].reverse().join('');
  const other = await startTestServer();
  const foreign = await (await other.signIn()).call('POST', '/capsules/wrap', { key, openAt });
  await other.stop();

  for (const wrappedKey of [parts.join('.'), foreign.body.wrappedKey, '']) {
    const { status, body } = await owner.call('POST', '/capsules/unwrap', { wrappedKey });
    expect([status, body.error]).toEqual([422, 'unknown-key']);
  }
});

test('a wrapped key names the secret that wrapped it', async () => {
  const { secretId } = (await owner.call('GET', '/capsules/secret')).body;
  expect(secretIdOf(wrapped.wrappedKey)).toBe(secretId);
  const unnamed = Buffer.from('{"alg":"dir","enc":"A256GCM"}').toString('base64url');
  for (const other of [null, '', 'a', '-_-_-', 'é.', `${unnamed}..a.b.c`])
    expect(secretIdOf(other)).toBeNull();
});
