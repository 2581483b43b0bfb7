// A capsule's key stays in this device's secure store. The server wraps a copy that travels with
// the capsule, and unwraps it only once its date has come.
import { capsuleKeySchema, secretIdSchema, wrappedKeySchema } from '@core/api/capsules';
import type { Capsule } from '@core/records';
import type { Scope } from '@/journal/scope';
import { secrets } from '@/platform/storage/secrets';

const nameOf = (memoryId: string): string => `capsule-${memoryId}`;

export const keepKey = (memoryId: string, key: string): Promise<void> =>
  secrets.set(nameOf(memoryId), key);

/** Null where the device that sealed it has not been online since. */
export async function keyForOpening(
  { server }: Scope,
  memoryId: string,
  { wrappedKey }: Capsule,
): Promise<string | null> {
  const own = await secrets.get(nameOf(memoryId));
  if (own || !wrappedKey) return own;
  const { key } = await server.call('POST', '/capsules/unwrap', {
    body: { wrappedKey },
    answer: capsuleKeySchema,
  });
  return key;
}

/** Has the server wrap each key of this device's that it could not unwrap: new, or another secret's. */
export async function wrapWaitingKeys({ journal, contents, server }: Scope): Promise<void> {
  const { capsules } = contents.getState().overview;
  if (capsules.length === 0) return;
  const current = await server.call('GET', '/capsules/secret', { answer: secretIdSchema });
  for (const { id, openAt, secretId } of capsules) {
    const key = secretId === current.secretId ? null : await secrets.get(nameOf(id));
    if (!key) continue;
    const { wrappedKey } = await server.call('POST', '/capsules/wrap', {
      body: { key, openAt },
      answer: wrappedKeySchema,
    });
    await journal.update('memory', id, (memory) =>
      memory?.capsule ? { ...memory, capsule: { ...memory.capsule, wrappedKey } } : memory,
    );
  }
}
