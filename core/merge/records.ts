// What a record becomes when two devices changed it, given the version that both began from.
import { dequal } from 'dequal/lite';
import { findOverlap, fixedHomes } from '../homes';
import { kindOf } from '../memories';
import {
  RECORD_SCHEMAS,
  type Homes,
  type Memory,
  type Person,
  type RecordOf,
  type RecordType,
} from '../records';
import { mergeFields, type Clash } from './fields';

type Value = RecordOf<RecordType>;

export interface Merged<T = Value> {
  /** Null for two memories that do not fit in one. */
  merged: T | null;
  clashes: Clash[];
}

/** The app sets these by itself, so a difference in them is nothing to tell the user. */
const BOOKKEEPING = new Set(['updatedAt', 'kind', 'mediaRefs', 'capsule']);

export function mergeMemories(base: Memory, theirs: Memory, mine: Memory): Merged<Memory> {
  if (theirs.capsule?.ciphertext !== mine.capsule?.ciphertext) return { merged: null, clashes: [] };
  const { merged, clashes } = mergeFields(base, theirs, mine);
  const sameMedia = [theirs, mine].find(({ mediaRefs }) => dequal(mediaRefs, merged.mediaRefs));
  const kind = sameMedia ? merged.kind : kindOf(merged.mediaRefs, merged.kind);
  const updatedAt = theirs.updatedAt > mine.updatedAt ? theirs.updatedAt : mine.updatedAt;
  return {
    merged: RECORD_SCHEMAS.memory.safeParse({ ...merged, kind, updatedAt }).data ?? null,
    clashes: clashes.filter(({ field }) => !BOOKKEEPING.has(field)),
  };
}

/** Homes that were added apart may share years. They get the fix that the form would offer. */
function mergeHomes(base: Homes, theirs: Homes, mine: Homes, thisYear: number): Merged<Homes> {
  const { merged, clashes } = mergeFields(base, theirs, mine);
  if ([theirs, mine].some(({ residences }) => findOverlap(residences, thisYear))) {
    return { merged, clashes };
  }
  let { residences } = merged;
  for (let overlap; (overlap = findOverlap(residences, thisYear));) {
    const { first, second, fix } = overlap;
    const fixed = fixedHomes(overlap, () => `${first.id.slice(0, 70)}-${second.endYear}`);
    residences = residences.flatMap((home) => (home === fix.home ? fixed : home));
    if (fix.action === 'remove' && first.place !== second.place) {
      clashes.push({ kind: 'choice', field: 'residences' });
    }
  }
  return { merged: { ...merged, residences }, clashes };
}

/** A look belongs to a species, so where one side changed that, its look comes along whole. */
function mergePeople(base: Person, theirs: Person, mine: Person): Merged<Person> {
  const speciesOf = ({ kind }: Person): string => (kind === 'dog' || kind === 'cat' ? kind : '');
  if (speciesOf(theirs) === speciesOf(mine)) return mergeFields(base, theirs, mine);
  const [changer, other] = speciesOf(mine) === speciesOf(base) ? [theirs, mine] : [mine, theirs];
  const figure = { kind: changer.kind, look: changer.look };
  const result = mergeFields(base, { ...theirs, ...figure }, { ...mine, ...figure });
  if (other.kind !== base.kind || !dequal(other.look, base.look)) {
    result.clashes.push({ kind: 'choice', field: 'look' });
  }
  return result as Merged<Person>;
}

export function mergeRecords(
  type: RecordType,
  versions: [base: Value, theirs: Value, mine: Value],
  thisYear: number,
): Merged {
  const mine = versions[2];
  if (type === 'memory') return mergeMemories(...(versions as [Memory, Memory, Memory]));
  // Written by a model in one piece, with the sources of that piece.
  if (type === 'summary' || type === 'chat') return { merged: mine, clashes: [] };

  const { merged, clashes } =
    type === 'homes'
      ? mergeHomes(...(versions as [Homes, Homes, Homes]), thisYear)
      : type === 'person'
        ? mergePeople(...(versions as [Person, Person, Person]))
        : mergeFields(...versions);
  const { data, error } = RECORD_SCHEMAS[type].safeParse(merged);
  if (data) return { merged: data, clashes };

  // Together they pass a limit, as two long names do. Those fields alone stay as they are here.
  const fields = error.issues.map(({ path }) => String(path[0]));
  const kept = Object.fromEntries(fields.map((field) => [field, mine[field as keyof Value]]));
  return {
    merged: { ...merged!, ...kept },
    clashes: [
      ...clashes.filter(({ field }) => !fields.includes(field)),
      ...fields.map((field): Clash => ({ kind: 'choice', field })),
    ],
  };
}
