const ENDING = /[.!?…।؟]+["'”’»)]*(?=\s|$)|[。！？]+[」』”）]*|\n+/g;
const LAST_WORD = /[\p{L}.]+$/u;
/** An initial, a capitalised word with no vowel, or a short form that a name or number follows. */
const ABBREVIATION =
  /^(?:(?:\p{L}\.)*(?!I$)\p{Lu}|[A-Z][b-df-hj-np-tv-xz]{1,3}|Mme|Mlle|Sra|Srta|Dra|Ste|Messrs|Mons|Nich|Gilb|Anth|Eliz|Geo|Tho|Thos|Chas|Jas|vs|cf|viz|approx|e\.g|i\.e)$/u;
/** Titles are shortened in many ways, but keep their start and lose their later vowels. */
const SHORTENED_TITLE =
  /^(?:Ad[mv]|Ald|Cap|Col|Com|Gen|Gov|Hon|Ins|Lieu|Maj|Pre|Pro|Re[pv]|Se[cnr]|Sig|Sup)[b-df-hj-np-tv-z]{0,3}$/;
/** "Saml." and "Robt." end as no whole name does. */
const SHORTENED_NAME = /^[A-Z][a-z]{1,3}(?:[mnh]l|[bg]t|[hw]d|nj)$/;
/** A given name follows these titles, so a short word there has more to come. */
const KNIGHT = /\b(?:Sir|Dame) [A-Z][a-z]{1,3}$/;
/** Nearly every sentence does, and no short form. */
const AFTER_PLAIN_WORD = /(?<= (?!(?:vs|cf|viz|approx)\.)[a-z]{1,8})\./y;
const CARRIES_ON = / ["'“‘(]?[\p{Ll}\d,]/uy;
const OPENS_WITH_CAPITAL = /[\s"'“‘(¡¿]{0,5}\p{Lu}/uy;

function isAt(pattern: RegExp, text: string, at: number): boolean {
  pattern.lastIndex = at;
  return pattern.test(text);
}

function endsSentence(text: string, start: number, at: number, ending: string): boolean {
  if (ending[0] === '\n') return true;
  // Someone who opens sentences with a capital has not opened one here.
  if (isAt(CARRIES_ON, text, at + ending.length) && isAt(OPENS_WITH_CAPITAL, text, start))
    return false;
  if (ending !== '.' || isAt(AFTER_PLAIN_WORD, text, at)) return true;
  const before = text.slice(Math.max(start, at - 9), at);
  if (KNIGHT.test(before)) return false;
  const word = LAST_WORD.exec(before)?.[0] ?? '';
  return !(ABBREVIATION.test(word) || SHORTENED_TITLE.test(word) || SHORTENED_NAME.test(word));
}

/** Where each sentence of a text ends. In doubt, a sentence goes on. */
export function sentenceEndsIn(text: string): number[] {
  const ends: number[] = [];
  let start = 0;
  for (let found; (found = ENDING.exec(text));)
    if (endsSentence(text, start, found.index, found[0])) ends.push((start = ENDING.lastIndex));
  ends.push(text.length);
  return ends;
}

/** The sentences of a text, each exactly as it was written. */
export const sentencesOf = (text: string): string[] =>
  sentenceEndsIn(text)
    .map((end, at, ends) => text.slice(ends[at - 1], end).trim())
    .filter(Boolean);
