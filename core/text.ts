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

/** The start of a text on one line, cut at a word where that loses little. */
export function excerpt(text: string, limit: number): string {
  const line = firstGraphemes(text.trim(), limit * 2).replace(/\s+/g, ' ');
  const start = firstGraphemes(line, limit);
  if (start === line) return line;
  const lastSpace = start.lastIndexOf(' ');
  return `${(lastSpace > start.length * 0.6 ? start.slice(0, lastSpace) : start).replace(/[\s,;:.]+$/, '')}…`;
}
