import { fileOf } from '@core/entries';
import { letterSchema } from '@core/records';
import type { Scope } from '@/journal/scope';
import { decrypt } from '@/platform/cipher';
import { keyForOpening } from './keys';

/** True only for the one call, in any tab, that opened it. The letter stays on this device. */
export async function openCapsule(scope: Scope, id: string): Promise<boolean> {
  const { journal } = scope;
  const capsule = (await journal.memory(id))?.capsule;
  const key = capsule && (await keyForOpening(scope, id, capsule));
  if (!key) return false;
  const letter = letterSchema.parse(JSON.parse(await decrypt(capsule, key)));
  let opened = false;
  await journal.files.edit(fileOf('memory', id), (entries) => {
    const entry = entries.get(id);
    opened = Boolean(entry?.value && !entry.letter);
    return opened ? [{ ...entry!, letter }] : [];
  });
  return opened;
}
