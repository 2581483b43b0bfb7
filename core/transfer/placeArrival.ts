import { checksumOf } from '../checksum';
import type { Entry } from '../entries';
import type { Memory } from '../records';
import type { Arrival } from './archiveLayout';

function isNewerText(arriving: Memory, kept: Memory): boolean {
  const differs = (['title', 'body', 'transcript'] as const).some(
    (part) => arriving[part] !== kept[part],
  );
  return differs && arriving.updatedAt > kept.updatedAt;
}

/**
 * The id under which a record from an export joins the journal, or null if the journal has it.
 * Nothing is overwritten. A deletion is final for its id, so a deleted memory or person returns
 * under one derived from it; so does a memory whose text is newer in the export.
 */
export function placeArrival(
  { type, id, value }: Arrival,
  kept: ReadonlyMap<string, Entry>,
): string | null {
  for (
    let candidate = id;
    ;
    candidate = `${id.slice(0, 7)}-${checksumOf(candidate, 0).toString(36)}${checksumOf(candidate, 1).toString(36)}`
  ) {
    const holder = kept.get(candidate);
    if (!holder) return candidate;
    if (type !== 'memory' && type !== 'person') return null;
    if (
      holder.value &&
      !(type === 'memory' && isNewerText(value as Memory, holder.value as Memory))
    )
      return null;
  }
}
