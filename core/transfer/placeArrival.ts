// What becomes of an imported record where the journal may have it already. docs/importing.md has
// the rules as a table. An edit made here is never overwritten, and no newer change is dropped.
import { dequal } from 'dequal/lite';
import { checksumOf } from '../checksum';
import type { Entry } from '../entries';
import { LIMITS } from '../limits';
import { kindOf } from '../memories';
import { keepAbsentFields } from '../merge/absentFields';
import { additionsTo, addsTo } from '../merge/additions';
import { keepWrappedKey } from '../merge/withoutBase';
import { RECORD_SCHEMAS, type MediaRef, type Memory } from '../records';
import { derivedId, refsOf, type Arrival } from './archiveLayout';

type Value = Arrival['value'];
type Imported = NonNullable<Entry['imported']>;

export interface Placement {
  /** `beside` is a memory's second version. Whether to take a `disputed` record is the user's choice. */
  outcome: 'added' | 'updated' | 'beside' | 'known' | 'disputed';
  /** What the journal is to hold, under this value's id. Null for what stays deleted. */
  value: Value | null;
  imported?: Imported;
  /** The arrival's media, in its order, under the ids that they have here. */
  mediaRefs: MediaRef[];
}

/** What the user can set on a memory without changing what it tells. */
const MARKS = ['starred', 'leftOut', 'motif', 'tone'] as const;
/** Set by the app, or by the day of an import. */
const UNCOUNTED = new Set(['createdOn', 'updatedAt', 'cloudKey', 'wrappedKey']);

const isMemory = (value: Value): value is Memory => 'mediaRefs' in value;

/** The same whatever the order of the fields. */
function sumOf(value: unknown, seed = 0): number {
  if (typeof value !== 'object' || value === null) return checksumOf(String(value), seed);
  return Object.entries(value)
    .filter(([key, part]) => part !== undefined && !UNCOUNTED.has(key))
    .reduce((sum, [key, part]) => (sum + sumOf(part, checksumOf(key, seed))) >>> 0, 0);
}

function withMarksOf(memory: Memory, marked: Memory): Memory {
  return { ...memory, ...Object.fromEntries(MARKS.map((mark) => [mark, marked[mark]])) };
}

/** A copy has media of its own, so that deleting one version takes nothing from the other. */
function copyUnder(id: string, value: Value): Value {
  if (id === value.id) return value;
  if (!isMemory(value)) return { ...value, id } as Value;
  const mediaRefs = value.mediaRefs.map((ref) => ({
    ...ref,
    id: derivedId(id, `${id}/${ref.id}`),
    cloudKey: null,
  }));
  return { ...value, id, mediaRefs };
}

function withMedia(memory: Memory, refs: MediaRef[]): Memory {
  if (refs.length === memory.mediaRefs.length) return memory;
  const mediaRefs = refs.slice(0, LIMITS.mediaPerMemory);
  return { ...memory, mediaRefs, kind: kindOf(mediaRefs, memory.kind) };
}

/** `kept`, with what an equally new version has and it lacks: files, a transcript or a key. */
function filledIn(kept: Memory, arriving: Memory): Memory {
  const transcript = kept.transcript ?? arriving.transcript;
  const filled = keepWrappedKey(arriving, { ...arriving, ...kept, transcript });
  return withMedia(filled, [...kept.mediaRefs, ...additionsTo(kept, arriving).mediaRefs]);
}

/** A photo that the import has no file for was not removed at its source. */
function withMediaKept(arriving: Memory, kept: Memory, mediaIds: string[]): Memory {
  const refs = [...arriving.mediaRefs, ...kept.mediaRefs];
  return withMedia(
    arriving,
    mediaIds.flatMap((id) => refs.find((ref) => ref.id === id) ?? []),
  );
}

const tellsAllOf = (one: Memory, other: Memory): boolean =>
  one.date === other.date && (!other.songId || one.songId === other.songId) && !addsTo(one, other);

/** What a memory becomes, or undefined where both versions have to be kept. */
function nextMemory(
  kept: Memory,
  arriving: Memory,
  now: Imported,
  last?: Imported,
): Memory | undefined {
  if (kept.capsule || arriving.capsule)
    return kept.capsule?.ciphertext === arriving.capsule?.ciphertext
      ? filledIn(kept, arriving)
      : undefined;
  const taken = {
    ...keepAbsentFields(RECORD_SCHEMAS.memory, kept, arriving),
    createdOn: kept.createdOn,
  };
  if (last) {
    if (now.sum === last.sum || now.version < last.version) return kept;
    if (now.version === last.version) return filledIn(kept, arriving);
    if (sumOf(kept) === last.sum) return { ...arriving, createdOn: kept.createdOn };
    if (sumOf(withMarksOf(kept, arriving)) === last.sum) return withMarksOf(taken, kept);
    return tellsAllOf(kept, arriving) ? filledIn(kept, arriving) : undefined;
  }
  // No import brought this version, so only the clock can tell which of the two is the later.
  if (arriving.updatedAt < kept.updatedAt) return kept;
  if (arriving.updatedAt === kept.updatedAt) {
    const lacksMedia = kept.mediaRefs.length < arriving.mediaRefs.length;
    return filledIn(kept, lacksMedia ? arriving : { ...arriving, mediaRefs: [] });
  }
  const losesNothing =
    kept.title === arriving.title && kept.body === arriving.body && !addsTo(arriving, kept);
  return kept.updatedAt === kept.createdAt || losesNothing ? taken : undefined;
}

/** The same for an avatar, homes or a person, where undefined means that the user has to choose. */
function nextProfile(kept: Value, taken: Value, now: Imported, last?: Imported): Value | undefined {
  if (dequal(kept, taken)) return kept;
  if (!last) return undefined;
  if (now.sum === last.sum || now.version < last.version) return kept;
  return sumOf(kept) === last.sum ? taken : undefined;
}

export function placeArrival(arrival: Arrival, stored: ReadonlyMap<string, Entry>): Placement {
  const { type, origin, mediaIds, exportedAt = '' } = arrival;
  let outcome: 'added' | 'beside' = 'added';
  for (let id = arrival.id; ; id = derivedId(arrival.id, id)) {
    const holder = stored.get(id);
    const kept = holder?.value;
    let value = copyUnder(id, arrival.value);
    const mediaRefs = refsOf(value);
    if (kept && mediaIds && id === arrival.id)
      value = withMediaKept(value as Memory, kept as Memory, mediaIds);
    if (origin === 'diary' || type === 'chat' || type === 'summary')
      return holder
        ? { outcome: 'known', value: holder.value, mediaRefs }
        : { outcome, value, mediaRefs };

    const imported = {
      sum: sumOf(value),
      version: `${isMemory(value) ? value.updatedAt : ''} ${exportedAt}`,
    };
    if (!kept) {
      if (!holder || type === 'avatar' || type === 'homes')
        return { outcome, value, imported, mediaRefs };
      // A deletion is final for its id. An export is a way to undo one, and Day One's is not.
      if (origin === 'dayOne') return { outcome: 'known', value: null, mediaRefs };
      continue;
    }

    const last = origin === 'ownExport' ? undefined : holder.imported;
    const taken = keepAbsentFields<Value>(RECORD_SCHEMAS[type], kept, value);
    const next = isMemory(kept)
      ? nextMemory(kept, value as Memory, imported, last)
      : nextProfile(kept, taken, imported, last);
    if (!next && !isMemory(kept)) return { outcome: 'disputed', value: taken, imported, mediaRefs };
    if (next) {
      const isChanged =
        next !== kept &&
        (sumOf(next) !== sumOf(kept) || !dequal(Object(next).capsule, Object(kept).capsule));
      const isInStep = origin !== 'ownExport' && sumOf(next) === imported.sum;
      return {
        outcome: isChanged ? 'updated' : 'known',
        value: isChanged ? next : kept,
        imported:
          (isChanged || isInStep) && imported.version >= (last?.version ?? '')
            ? imported
            : holder.imported,
        mediaRefs,
      };
    }
    outcome = 'beside';
  }
}
