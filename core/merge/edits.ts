// diff3 takes neighbouring edits for a conflict. Here only edits that share a piece are one.
import { diffIndices } from 'node-diff3';

/** Replaces the base's pieces from `start` up to `end`. */
interface Edit {
  start: number;
  end: number;
  pieces: string[];
}

const editsBetween = (base: string[], edited: string[]): Edit[] =>
  diffIndices(base, edited).map(({ buffer1: [start, length], buffer2Content }) => ({
    start,
    end: start + length,
    pieces: buffer2Content,
  }));

const beginsWith = (edit: Edit, start: Edit): boolean =>
  start.pieces.length > 0 && start.pieces.every((piece, at) => edit.pieces[at] === piece);

/** One edit that does the work of two which meet, or null if they are at odds. */
function joinEdits(first: Edit, second: Edit, base: string[]): Edit | null {
  if (first.start === second.start && first.end === second.end) {
    if (beginsWith(first, second)) return first;
    if (beginsWith(second, first)) return second;
  }
  const pieces = [...first.pieces, ...second.pieces];
  const joined = { start: first.start, end: Math.max(first.end, second.end), pieces };
  if (first.start === second.end) {
    // Two additions at one spot follow each other, unless they would run into one word.
    return /\s/.test(first.pieces.at(-1)!.slice(-1) + second.pieces[0]![0]) ? joined : null;
  }
  const shared = base.slice(second.start, Math.min(first.end, second.end)).join('');
  const shareOnlySpace = second.start < second.end && shared.trim() === '';
  return shareOnlySpace || pieces.length === 0 ? joined : null;
}

/** The base with the edits of both sides, or null if they are at odds. */
export function applyBoth(base: string[], theirs: string[], mine: string[]): string | null {
  const edits = [...editsBetween(base, theirs), ...editsBetween(base, mine)].sort(
    (one, other) => one.start - other.start || one.end - other.end,
  );
  const joined: Edit[] = [];
  for (const edit of edits) {
    const last = joined.at(-1);
    const meets = last && (edit.start < last.end || edit.end === last.start);
    const next = meets ? joinEdits(joined.pop()!, edit, base) : edit;
    if (!next) return null;
    joined.push(next);
  }
  let text = '';
  let done = 0;
  for (const { start, end, pieces } of joined) {
    text += base.slice(done, start).join('') + pieces.join('');
    done = end;
  }
  return text + base.slice(done).join('');
}
