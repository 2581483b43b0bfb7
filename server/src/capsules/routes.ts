// The server keeps no capsule keys. It seals each with its date, and the result travels with the capsule.
import { compactDecrypt, CompactEncrypt } from 'jose';
import { capsuleKeySchema, wrappedKeySchema } from '@core/api/capsules';
import type { Context } from '../context';
import type { Api } from '../http/Api';
import { Refusal } from '../http/Refusal';

/** A day begins first in the Line Islands. */
const EARLIEST_ZONE = '+14:00';

export function capsuleRoutes(api: Api, { keys, now }: Context): void {
  api.get('/capsules/secret', async () => ({ secretId: keys.id }));

  api.post('/capsules/wrap', { schema: { body: capsuleKeySchema } }, async ({ body }) => ({
    wrappedKey: await new CompactEncrypt(Buffer.from(JSON.stringify(body)))
      .setProtectedHeader({ alg: 'dir', enc: 'A256GCM', kid: keys.id })
      .encrypt(keys.capsules),
  }));

  api.post('/capsules/unwrap', { schema: { body: wrappedKeySchema } }, async ({ body }) => {
    const { plaintext } = await compactDecrypt(body.wrappedKey, keys.capsules, {
      keyManagementAlgorithms: ['dir'],
    }).catch(() => {
      throw new Refusal(422, 'unknown-key', 'This capsule was not sealed with this server.');
    });
    const sealed = capsuleKeySchema.parse(JSON.parse(Buffer.from(plaintext).toString()));
    if (now() < Date.parse(`${sealed.openAt}T00:00:00${EARLIEST_ZONE}`)) {
      throw new Refusal(403, 'still-sealed', `Sealed until ${sealed.openAt}`);
    }
    return sealed;
  });
}
