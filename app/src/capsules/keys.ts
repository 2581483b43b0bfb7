// A capsule's key stays in this device's secure store. The server wraps a copy that travels with
// the capsule, and unwraps it only once its date has come.
import { capsuleKeySchema, wrappedKeySchema } from '@core/api/capsules';
import type { Capsule } from '@core/records';
import type { Scope } from '@/journal/scope';
import { generateKey } from '@/platform/cipher';
import { secrets } from '@/platform/storage/secrets';

const nameOf = (memoryId: string): string => `capsule-${memoryId}`;

/** Sealing the same draft twice must not replace the key of the first attempt. */
export async function keyForSealing(memoryId: string): Promise<string> {
  const key = (await secrets.get(nameOf(memoryId))) ?? (await generateKey());
  await secrets.set(nameOf(memoryId), key);
  return key;
}

/** Null where the device that sealed it has not been online since. */
export async function keyForOpening(
  { server }: Scope,
  memoryId: string,
  { wrappedKey }: Capsule,
): Promise<string | null> {
  const own = await secrets.get(nameOf(memoryId));
  if (own || !wrappedKey) return own;
  return (
    await server.call('POST', '/capsules/unwrap', {
      body: { wrappedKey },
      answer: capsuleKeySchema,
    })
  ).key;
}

/** Has the server wrap every key that exists only on this device. */
export async function wrapWaitingKeys({ journal, server }: Scope): Promise<void> {
  for (const { id, openAt, wrapped } of Object.values(journal.files.index).flatMap(
    (file) => file.capsules,
  )) {
    const key = wrapped ? null : await secrets.get(nameOf(id));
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
