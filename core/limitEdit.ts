import { splitGraphemes } from 'unicode-segmenter/grapheme';

export interface LimitedEdit {
  text: string;
  /** Where the caret belongs if the edit was cut short, in UTF-16 units. */
  caret: number | null;
}

/** Keeps as much of what was typed or pasted as fits, and all that was there around it. */
export function limitEdit(before: string, after: string, limit: number): LimitedEdit {
  const next = after.length > limit ? [...splitGraphemes(after)] : [];
  if (next.length <= limit) return { text: after, caret: null };
  const old = [...splitGraphemes(before)].slice(-limit);
  let head = 0;
  while (head < old.length && old[head] === next[head]) head++;
  let tail = 0;
  while (head + tail < old.length && old.at(-1 - tail) === next.at(-1 - tail)) tail++;
  const start = next.slice(0, limit - tail).join('');
  return { text: start + next.slice(next.length - tail).join(''), caret: start.length };
}
