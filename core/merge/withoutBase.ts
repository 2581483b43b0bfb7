// What two versions of a record become when the one that both began from is unknown. Nothing can
// be told to have been removed, so everything is kept.
import { LIMITS } from '../limits';
import { STARTING_LOOK, STARTING_PLACE, type Look } from '../looks';
import type { Avatar, Homes, Memory, RecordOf, RecordType, Residence } from '../records';

const BETWEEN_TEXTS = '\n\n';
const BETWEEN_TITLES = ' / ';

/**
 * `stored` is the server's version, and `arriving` the one just sent. A `stranger` has never seen
 * the server's version. Answers null for two memories that do not fit in one.
 */
export function mergeWithoutBase(
  type: RecordType,
  stored: RecordOf<RecordType>,
  arriving: RecordOf<RecordType>,
  stranger: boolean,
): RecordOf<RecordType> | null {
  if (type === 'memory') return mergeMemories(stored as Memory, arriving as Memory);
  if (type === 'avatar') return mergeAvatars(stored as Avatar, arriving as Avatar, stranger);
  if (type === 'homes') return mergeHomes(stored as Homes, arriving as Homes, stranger);
  const [winner, other] = inOrder(stored, arriving, stranger);
  return { ...other, ...winner };
}

/** Without its wrapped key, a capsule opens only on the phone that sealed it. */
export function keepWrappedKey(stored: Memory, next: Memory): Memory {
  const { capsule } = next;
  if (!capsule || capsule.wrappedKey || capsule.ciphertext !== stored.capsule?.ciphertext) {
    return next;
  }
  return { ...next, capsule: { ...capsule, wrappedKey: stored.capsule.wrappedKey } };
}

function keepBoth(stored: string, arriving: string, between: string): string {
  if (stored.includes(arriving)) return stored;
  return arriving.includes(stored) ? arriving : stored + between + arriving;
}

function mergeMemories(stored: Memory, arriving: Memory): Memory | null {
  if (stored.capsule?.ciphertext !== arriving.capsule?.ciphertext) return null;
  // A sealed letter never changes, and neither does its date.
  if (stored.capsule) {
    const letterRead = stored.letterRead || arriving.letterRead;
    return { ...arriving, ...keepWrappedKey(arriving, stored), ...(letterRead && { letterRead }) };
  }

  const known = new Set(stored.mediaRefs.map(({ id }) => id));
  const merged: Memory = {
    ...stored,
    ...arriving,
    createdOn: stored.createdOn,
    createdAt: stored.createdAt,
    title: keepBoth(stored.title, arriving.title, BETWEEN_TITLES),
    body: keepBoth(stored.body, arriving.body, BETWEEN_TEXTS),
    transcript:
      stored.transcript === null
        ? arriving.transcript
        : keepBoth(stored.transcript, arriving.transcript ?? '', BETWEEN_TEXTS),
    mediaRefs: [...stored.mediaRefs, ...arriving.mediaRefs.filter(({ id }) => !known.has(id))],
    songId: arriving.songId ?? stored.songId,
  };
  const fits =
    merged.title.length <= LIMITS.title &&
    Math.max(merged.body.length, merged.transcript?.length ?? 0) <= LIMITS.body &&
    merged.mediaRefs.length <= LIMITS.mediaPerMemory;
  return fits ? merged : null;
}

/** The later change wins, but what a new phone made while setting up never replaces the real one. */
const inOrder = <T>(stored: T, arriving: T, stranger: boolean): [winner: T, other: T] =>
  stranger ? [stored, arriving] : [arriving, stored];

const isStartingLook = (look: Look): boolean =>
  Object.entries(STARTING_LOOK).every(
    ([part, choice]) => String(look[part as keyof Look]) === String(choice),
  );

function mergeAvatars(stored: Avatar, arriving: Avatar, stranger: boolean): Avatar {
  const [winner, other] = inOrder(stored, arriving, stranger);
  const headlines = { ...other.headlinesByYear, ...winner.headlinesByYear };
  return {
    ...other,
    ...winner,
    ...(other.headlinesByYear && { headlinesByYear: headlines }),
    look: isStartingLook(winner.look) ? other.look : winner.look,
    hatsByYear: { ...other.hatsByYear, ...winner.hatsByYear },
  };
}

const clash = (one: Residence, other: Residence): boolean =>
  one.id === other.id ||
  (one.startYear <= (other.endYear ?? Infinity) && other.startYear <= (one.endYear ?? Infinity));

function mergeHomes(stored: Homes, arriving: Homes, stranger: boolean): Homes {
  const [winner, other] = inOrder(stored, arriving, stranger);
  if (winner.currentPlace === STARTING_PLACE && winner.residences.length === 0) return other;
  const alsoFit = other.residences.filter(
    (home) => !winner.residences.some((kept) => clash(kept, home)),
  );
  return {
    ...other,
    ...winner,
    residences: [...winner.residences, ...alsoFit].slice(0, LIMITS.residences),
  };
}
