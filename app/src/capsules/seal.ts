// A letter's way from draft to ciphertext, and back to words on its day.
import { z } from 'zod';
import { localDay, type Day } from '@core/days';
import { buildMemory, memoryIdFor } from '@core/memories';
import { letterSchema, type Letter } from '@core/records';
import type { Journal } from '@/journal/Journal';
import type { Scope } from '@/journal/scope';
import { decrypt, encrypt, generateKey } from '@/platform/cipher';
import { newId } from '@/platform/ids';
import { keepKey, keyForOpening } from './keys';

export const CAPSULE_DRAFT = 'capsule';
export const capsuleDraftSchema = z.object({
  /** The capsule that it is being sealed as. */
  id: z.string().optional(),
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
  const key = await generateKey();
  await keepKey(id, key);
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

/** Each sealing has an id and a key of its own, since another tab may be sealing the same draft. */
export async function sealDraft(
  { journal, drafts }: Scope,
  { title, body, openAt }: Letter & { openAt: Day },
): Promise<void> {
  const now = new Date();
  const id = memoryIdFor(localDay(now), newId());
  await drafts.store(CAPSULE_DRAFT, capsuleDraftSchema, { id, title, body, openAt });
  await sealCapsule(journal, id, { title: title.trim(), body: body.trim() }, openAt, now);
}

/** A kill between sealing a letter and erasing its draft must not leave it readable. */
export async function eraseSealedDraft({ journal, drafts }: Scope): Promise<void> {
  const draft = await drafts.read(CAPSULE_DRAFT, capsuleDraftSchema);
  if (draft?.id && (await journal.entry('memory', draft.id)))
    await drafts.store(CAPSULE_DRAFT, capsuleDraftSchema, null);
}

/** True only for the one call, in any tab, that opened it. The letter stays on this device. */
export async function openCapsule(scope: Scope, id: string): Promise<boolean> {
  const { journal } = scope;
  const capsule = (await journal.memory(id))?.capsule;
  const key = capsule && (await keyForOpening(scope, id, capsule));
  if (!key) return false;
  const letter = letterSchema.parse(JSON.parse(await decrypt(capsule, key)));
  // With the key, this device too can have it wrapped again.
  await keepKey(id, key);
  let opened = false;
  await journal.editEntry('memory', id, (entry) => {
    opened = Boolean(entry?.value && !entry.letter);
    return opened ? { ...entry!, letter } : undefined;
  });
  return opened;
}
