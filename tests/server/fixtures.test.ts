import { createDecipheriv } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startTestServer } from './testServer';

test.each([1, 2])(
  "a server's data folder of format %i opens whole, and its capsule on its date",
  async (format) => {
    const DATA_DIR = mkdtempSync(join(tmpdir(), 'fixture-'));
    cpSync(join(__dirname, `../fixtures/format-${format}/server`), DATA_DIR, { recursive: true });
    const server = await startTestServer({
      DATA_DIR,
      DATABASE_URL: '',
      MEDIA_S3_URL: '',
      SERVER_SECRET: 'a-secret-for-the-fixtures-and-nothing-else',
    });
    server.clock.now = Date.parse('2030-01-01');
    const user = await server.signIn('sample@example.com');

    const records = (await user.call('GET', '/backup')).body.revisions.map(({ record }) => record);
    expect(records.map(({ type }) => type).sort()).toEqual([
      'avatar',
      'chat',
      'chat',
      'homes',
      'memory',
      'memory',
      'memory',
      'person',
    ]);
    const [photo] = records.flatMap(({ data }) => data.mediaRefs ?? []);
    expect((await user.call('GET', `/backup/media/${photo.id}`)).bytes.toString('hex', 0, 2)).toBe(
      'ffd8',
    );

    const { wrappedKey, ciphertext } = records.find(({ data }) => data.capsule).data.capsule;
    const { key } = (await user.call('POST', '/capsules/unwrap', { wrappedKey })).body;
    const sealed = Buffer.from(ciphertext, 'base64');
    const cipher = createDecipheriv(
      'aes-256-gcm',
      Buffer.from(key, 'base64'),
      sealed.subarray(0, 12),
    ).setAuthTag(sealed.subarray(-16));
    expect(JSON.parse(cipher.update(sealed.subarray(12, -16)) + cipher.final()).body).toBe(
      'Sample letter.',
    );
    await server.stop();
    rmSync(DATA_DIR, { recursive: true });
  },
);
