import { graphemeSegments } from 'unicode-segmenter/grapheme';

export { countGraphemes } from 'unicode-segmenter/grapheme';

/** The first `limit` characters as a person sees them. */
function firstGraphemes(text: string, limit: number): string {
  if (text.length <= limit) return text;
  let count = 0;
  for (const { index } of graphemeSegments(text)) {
    if (count++ === limit) return text.slice(0, index);
  }
  return text;
}

/** Paragraphs run on, except where the next one runs the other way and so needs a line of its own. */
export function runOn(text: string): string {
  let direction: Direction | null = null;
  return text
    .split('\n')
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .reduce((joined, paragraph) => {
      const before = direction;
      direction = directionOf(paragraph) ?? before;
      const gap = before && before !== direction ? '\n' : ' ';
      return joined ? joined + gap + paragraph : paragraph;
    }, '');
}

/** The start of a text, run on and cut at a word where that loses little. */
export function excerpt(text: string, limit: number): string {
  const line = runOn(firstGraphemes(text.trim(), limit * 2));
  const start = firstGraphemes(line, limit);
  if (start === line) return line;
  const lastSpace = start.lastIndexOf(' ');
  return `${(lastSpace > start.length * 0.6 ? start.slice(0, lastSpace) : start).replace(/[\s,;:.]+$/, '')}…`;
}

export type Direction = 'ltr' | 'rtl';

const LETTER_OR_DIRECTION_MARK = /[\p{L}\u200e\u200f\u061c]/u;
/** The blocks that Unicode sets aside for scripts written from the right. */
const FROM_THE_RIGHT =
  /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufeff\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** A paragraph runs the way of its first letter. Null if it has none. */
export function directionOf(paragraph: string): Direction | null {
  const first = LETTER_OR_DIRECTION_MARK.exec(paragraph);
  return first && (FROM_THE_RIGHT.test(first[0]) ? 'rtl' : 'ltr');
}
