import fc from 'fast-check';
import { mergeTexts, sentencesAdded } from '@core/merge/texts';

const merge = (base, theirs, mine) => mergeTexts([base, theirs, mine], '\n\n');

test.each([
  ['two paragraphs', 'One.\n\nTwo.', 'Uno.\n\nTwo.', 'One.\n\nDos.', 'Uno.\n\nDos.'],
  ['two added paragraphs', 'One.', 'One.\n\nA.', 'One.\n\nB.', 'One.\n\nA.\n\nB.'],
  ['two added sentences', 'One.', 'One. A.', 'One. B.', 'One. A. B.'],
  ['the same addition, and more', 'One.', 'One. A.', 'One. A. B.', 'One. A. B.'],
  [
    'a removal beside a typo',
    'It raned. We swam.',
    'It raned.',
    'It rained. We swam.',
    'It rained.',
  ],
  [
    'a removal before a typo',
    'It rained. Wee swam.',
    'Wee swam.',
    'It rained. We swam.',
    'We swam.',
  ],
  ['a removal and an addition', 'One. Two.', 'One.', 'One. Two. Three.', 'One. Three.'],
  ['two removals', 'One. Two. Three.', 'One. Three.', 'One. Two.', 'One.'],
  ['neighbouring words', 'a big dgo ran', 'a small dgo ran', 'a big dog ran', 'a small dog ran'],
  ['the same correction', 'teh dog. Ok', 'the dog. Ok', 'the dog. Okay', 'the dog. Okay'],
  [
    'a script without spaces',
    '今天去了公园。',
    '昨天去了公园。',
    '今天去了海边。',
    '昨天去了海边。',
  ],
])('%s merge cleanly', (_, base, theirs, mine, text) => {
  expect(merge(base, theirs, mine)).toEqual({ text, clashed: false });
});

test.each([
  [
    'Hi. We ate fish. Bye.',
    'Hi. We ate rice. Bye.',
    'Hi. We ate soup. Bye.',
    'Hi. We ate rice. We ate soup. Bye.',
  ],
  [
    'Hi. Gone. We ate fish.',
    'Hi. We ate rice.',
    'Hi. Gone. We ate soup.',
    'Hi. We ate rice. We ate soup.',
  ],
  ['Hi. We ate fish.', 'Hi.', 'Hi. We ate soup.', 'Hi. We ate soup.'],
  ['', 'Hello', 'World', 'Hello\n\nWorld'],
])(
  'where both changed the same words of %j, only those sentences are kept twice',
  (base, theirs, mine, text) => {
    expect(merge(base, theirs, mine)).toEqual({ text, clashed: true });
  },
);

test.each([
  ['Ann / Bo', 'Anna / Bo', 'Anne / Bo', 'Anna / Bo / Anne'],
  ['Ann / Bo', 'Anna / Bo', 'Cy', 'Anna / Cy'],
])('a second clash in %j repeats nothing and brings nothing back', (base, theirs, mine, text) => {
  expect(mergeTexts([base, theirs, mine], ' / ')).toEqual({ text, clashed: true });
});

test('whatever is typed, a side that changed nothing gives way exactly', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', 'b', ' ', '.', '\n', '\r', '。', '”', '🌙'),
  });
  const property = fc.property(text, text, (base, edited) => {
    expect(merge(base, base, edited)).toEqual({ text: edited, clashed: false });
    expect(merge(base, edited, base)).toEqual({ text: edited, clashed: false });
    expect(sentencesAdded(edited)).toBe(edited);
  });
  fc.assert(property, { seed: 3, numRuns: 1000 });
});

test('no added word is lost or run into another, and without a clash no removed word returns', () => {
  const gap = fc.constantFrom(' ', ' ', ' ', '. ', '.\n\n');
  const action = fc.constantFrom('keep', 'keep', 'keep', 'keep', 'remove', 'replace', 'add');
  const slots = fc.array(fc.tuple(gap, action, action), { minLength: 1, maxLength: 14 });
  const wordsIn = (text) => text.match(/\w+/g) ?? [];

  const property = fc.property(slots, (all) => {
    const version = (side, letter) =>
      all
        .map((slot, at) => {
          const [old, fresh] = [`o${at}${slot[0]}`, `${letter}${at}${slot[0]}`];
          return { remove: '', replace: fresh, add: old + fresh }[slot[side]] ?? old;
        })
        .join('')
        .trim();
    const [base, theirs, mine] = [version(-1, ''), version(1, 'a'), version(2, 'b')];
    const { text, clashed } = merge(base, theirs, mine);
    const owed = [...new Set([...wordsIn(theirs), ...wordsIn(mine)])].filter(
      (word) => word[0] !== 'o' || (wordsIn(theirs).includes(word) && wordsIn(mine).includes(word)),
    );
    if (clashed) expect(wordsIn(text)).toEqual(expect.arrayContaining(owed));
    else expect(wordsIn(text).sort()).toEqual(owed.sort());
  });
  fc.assert(property, { seed: 5, numRuns: 3000 });
});
