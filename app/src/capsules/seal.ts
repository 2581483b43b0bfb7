import { z } from 'zod';
import { localDay, type Day } from '@core/days';
import { buildMemory } from '@core/memories';
import type { Letter } from '@core/records';
import type { Journal } from '@/journal/Journal';
import { decrypt, encrypt } from '@/platform/cipher';
import { keyForSealing } from './keys';

export const CAPSULE_DRAFT = 'capsule';
/** The id is fixed from the first keystroke, so that sealing twice makes one capsule. */
export const capsuleDraftSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  openAt: z.string(),
});

/** Resolves once the stored ciphertext is known to decrypt. Only then may the draft be erased. */
export async function sealCapsule(
  journal: Journal,
  id: string,
  letter: Letter,
  openAt: Day,
  now: Date,
): Promise<void> {
  const text = JSON.stringify(letter);
  const key = await keyForSealing(id);
  const capsule = {
    ...(await encrypt(text, key)),
    openAt,
    sealedAt: now.toISOString(),
    wrappedKey: null,
  };
  // A capsule that is stored counts as sealed even after a kill, so it is checked first.
  if ((await decrypt(capsule, key)) !== text)
    throw new Error('The sealed letter did not read back');
  const today = localDay(now);
  await journal.put(
    'memory',
    buildMemory({ id, kind: 'capsule', date: today, createdOn: today, capsule }, now),
  );
}
