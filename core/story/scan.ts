// Text to the numbers of its folded words. A journal says the same few thousand again and again,
// so each is found by two hashes of its letters, with no new string cut out, folded and hashed.
import { fold } from '../search';
import { CLAUSE_BREAKS, numberOf } from './WordTable';

const LETTER = 'a-z0-9\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u0963\\u0966-\\u1fff\\uac00-\\ud7af';
const HAN = '\\u3400-\\u9fff';
const WORD = new RegExp(
  [
    `[${LETTER}]+(?:'[${LETTER}]+)?`,
    '[,;:()?\\u2013\\u2014]',
    `[${HAN}]+|[\\u3041-\\u309f]+|[\\u30a1-\\u30fa\\u30fc]+`,
    '[\\u2600-\\u27bf\\u2b50]|[\\ud83c-\\ud83e][\\udc00-\\udfff]',
  ].join('|'),
  'g',
);
const LONG_HAN_RUN = new RegExp(`[${HAN}]{3,}`, 'g');

/** Without spaces to go by, pairs of characters stand in for words. */
const inPairs = (run: string): string =>
  Array.from({ length: run.length - 1 }, (_, at) => run.slice(at, at + 2)).join(' ');

const numbersOfPiece = (piece: string): number[] =>
  (fold(piece).replace(LONG_HAN_RUN, inPairs).match(WORD) ?? []).map(numberOf);

/** An engine keeps no more bits without making an object. */
const HASH_BITS = 2 ** 30 - 1;
const SLOTS = 1 << 16;
/** For each slot: the two hashes, and the word's number if the piece is one word. */
const slots = new Int32Array(3 * (SLOTS + 1));
/** The words of a piece that is not. */
const compounds = new Map<number, number[]>();

function fillSlot(slot: number, first: number, second: number, piece: string): void {
  slots[slot] = first;
  slots[slot + 1] = second;
  if (/^[A-Za-z]+$/.test(piece)) {
    slots[slot + 2] = numberOf(piece.toLowerCase());
  } else {
    const numbers = numbersOfPiece(piece);
    slots[slot + 2] = numbers.length === 1 ? numbers[0]! : 0;
    if (numbers.length !== 1) compounds.set(slot, numbers);
  }
}

const [CAPITAL_A, CAPITAL_Z, SMALL_A, SMALL_Z] = [65, 90, 97, 122];
const GAP = -1;
/** For each character that ends a piece: a gap, or the number of the mark that it is. */
const endings = new Int8Array(0x2020).fill(GAP, 0, 33);
for (const gap of '.!-"“”') endings[gap.charCodeAt(0)] = GAP;
for (const mark of CLAUSE_BREAKS) endings[mark.charCodeAt(0)] = numberOf(mark);

/** Words are gathered here first, since an array that grows is copied again and again. */
const gathered = new Array<number>(1024).fill(0);

/** Adds a piece's words after the first `count`, and returns the new count. */
function gather(
  count: number,
  first: number,
  second: number,
  text: string,
  from: number,
  to: number,
): number {
  let slot = 3 * ((first ^ (first >>> 15)) & (SLOTS - 1));
  // A piece may lie in the next slot instead, so that two common ones need not take turns.
  if (slots[slot + 1] !== second && slots[slot + 1] !== 0) slot += 3;
  if (slots[slot] !== first || slots[slot + 1] !== second)
    fillSlot(slot, first, second, text.slice(from, to));
  const number = slots[slot + 2]!;
  if (number > 0) gathered[count++] = number;
  else count = gatherAll(count, compounds.get(slot)!);
  return count;
}

function gatherAll(count: number, numbers: number[]): number {
  for (let at = 0; at < numbers.length; at++) gathered[count++] = numbers[at]!;
  return count;
}

export function numbersBetween(text: string, from: number, to: number): number[] {
  let count = 0;
  let start = from;
  let first = 0;
  let second = 1;
  for (let at = from; at <= to; at++) {
    let code = at < to ? text.charCodeAt(at) : 0;
    if (code < SMALL_A || code > SMALL_Z) {
      const ending = code < endings.length ? endings[code]! : 0;
      if (ending !== 0) {
        if (at > start) count = gather(count, first, second, text, start, at);
        if (ending > 0) gathered[count++] = ending;
        start = at + 1;
        first = 0;
        second = 1;
        continue;
      }
      if (code >= CAPITAL_A && code <= CAPITAL_Z) code += SMALL_A - CAPITAL_A;
    }
    first = Math.imul(first ^ code, 0x01000193) & HASH_BITS;
    second = (Math.imul(second, 0x2c1b3c6d) + code) & HASH_BITS;
  }
  return gathered.slice(0, count);
}
