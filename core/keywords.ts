const PLAIN_WORDS = new Set(
  `about after again all also and any are back because been before being but came can come could day did
  does down each even first for from get going good got had has have her here him his how into its just
  last like little made make many more most much new next not now off once one only other our out over
  really said same saw see she some still such than that the their them then there these they thing
  think this those time today too took two until very was way well went were what when where which while
  who why will with would yesterday you your`.split(/\s+/),
);

/** The words that say what a text is about, in lower case. */
export function keywordsOf(text: string): Set<string> {
  const words = text.toLowerCase().match(/[^\s\d!-/:-@[-`{-~\u2000-\u206f\u3000-\u303f]+/g) ?? [];
  return new Set(
    words.filter((word) => (word.length > 2 || word > '\u2e80') && !PLAIN_WORDS.has(word)),
  );
}
