/** A full stop after one of these, or after an initial, does not end the sentence. */
const ABBREVIATION = /(?:^|[\s(])(?:\p{Lu}|Mr|Mrs|Ms|Dr|St|Mt|Prof|vs|e\.g|i\.e)\.$/u;
const ENDING = /[.!?…]+["'”’)]*(?=\s|$)|[。！？]+|\n+/g;

/** The sentences of a text, each exactly as it was written. */
export function sentencesOf(text: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const { index, 0: ending } of text.matchAll(ENDING)) {
    const end = index + ending.length;
    if (ending === '.' && ABBREVIATION.test(text.slice(Math.max(0, end - 7), end))) continue;
    sentences.push(text.slice(start, end));
    start = end;
  }
  return [...sentences, text.slice(start)].map((sentence) => sentence.trim()).filter(Boolean);
}
