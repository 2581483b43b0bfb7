import { randomBytes } from 'node:crypto';
import { cpSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createServer } from '@server/createServer';
import { acceptNewSecret } from '@server/secret/keys';
import { temporaryFolder } from './storage';
import { startTestServer } from './testServer';

const OTHER_SECRET = 'another-secret-that-is-long-enough-to-pass';
const start = (env) => createServer({ env, now: Date.now, print: () => {} });

describe('with a secret in use', () => {
  let server, user, file, wrapped;
  const secretId = async () => (await user.call('GET', '/capsules/secret')).body.secretId;
  const unwrapError = async () => (await user.call('POST', '/capsules/unwrap', wrapped)).body.error;

  beforeEach(async () => {
    server = await startTestServer();
    user = await server.signIn();
    file = join(server.storage.env.DATA_DIR, 'secret');
    const key = { key: randomBytes(32).toString('base64'), openAt: '2030-01-01' };
    wrapped = (await user.call('POST', '/capsules/wrap', key)).body;
  });
  afterEach(() => server.stop());

  test('the server starts with no other, and makes none, until the original is back', async () => {
    const [original, before] = [readFileSync(file), await secretId()];
    await server.restart(async () => {
      rmSync(file);
      const { env } = server.storage;
      await expect(start(env)).rejects.toThrow(/is missing.*accept-new-secret/);
      await expect(start({ ...env, SERVER_SECRET: OTHER_SECRET })).rejects.toThrow(
        'not the secret',
      );
      expect(existsSync(file)).toBe(false);
      writeFileSync(file, original);
    });
    expect([await secretId(), await unwrapError()]).toEqual([before, 'still-sealed']);
  });

  test('once the loss is accepted, devices can tell that their keys need wrapping again', async () => {
    const before = await secretId();
    await server.restart(async () => {
      rmSync(file);
      await acceptNewSecret(server.context.settings);
    });
    expect(await secretId()).not.toBe(before);
    expect(await unwrapError()).toBe('unknown-key');
  });
});

test('a database of format 1, which names no secret, is not started with a missing or wrong one', async () => {
  const DATA_DIR = temporaryFolder();
  cpSync(join(__dirname, '../fixtures/format-1/server'), DATA_DIR, { recursive: true });
  await expect(start({ DATA_DIR })).rejects.toThrow('is missing');
  await expect(start({ DATA_DIR, SERVER_SECRET: OTHER_SECRET })).rejects.toThrow('not the secret');
  const SERVER_SECRET = 'a-secret-for-the-fixtures-and-nothing-else';
  await (await start({ DATA_DIR, SERVER_SECRET })).server.close();
  rmSync(DATA_DIR, { recursive: true });
});
