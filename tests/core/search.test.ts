import fc from 'fast-check';
import { buildMemory } from '@core/memories';
import { excerptAround, fold, highlight, searcherOf, termsOf } from '@core/search';
import { readSearchLines, searchLineOf } from '@core/searchLines';
import { excerpt } from '@core/text';

const seeded = { seed: 5, numRuns: 300 };
const item = (fields) => ({
  ...fields,
  ...readSearchLines(
    searchLineOf(
      buildMemory(
        { id: '2024-03-a', kind: 'text', date: '2024-03-09', createdOn: '2024-03-09', ...fields },
        new Date(0),
      ),
    ),
  )[0],
});
const finds = (body, query) => searcherOf([item({ body })])(termsOf(query)).length === 1;
const marked = (text, query) =>
  highlight(text, termsOf(query))
    .filter((span) => span.marked)
    .map((span) => span.text);

const letters = [
  'a',
  'B',
  'é',
  'e\u0301',
  'Ñ',
  'ß',
  'İ',
  'ı',
  'Σ',
  'ς',
  'ﬁ',
  '’',
  "'",
  '東',
  'が',
  'か',
  '한',
  'कि',
  'Ж',
  '😀',
  '👩‍👩‍👧',
  '❤️',
  '.',
  '*',
  '\\',
  '(',
];
const word = fc
  .array(fc.constantFrom(...letters), { minLength: 1, maxLength: 6 })
  .map((parts) => parts.join(''));
const words = fc.array(word, { minLength: 1, maxLength: 80, size: 'max' });

test.each([
  ['Café à Noël'.normalize('NFC'), 'cafe'],
  ['Café à Noël'.normalize('NFD'), 'cafe'],
  ['Café à Noël'.normalize('NFC'), 'NOEL'],
  ['Café à Noël'.normalize('NFD'), 'NOEL'],
  ['a plain cafe', 'Café'],
  ['the Lord’s day', "lord's"],
  ["the Lord's day", 'lord’s'],
  ['it´s late', "it's"],
  ['Out on the lake today', 'lake,'],
  ['Pancakes for tea', '(pancakes?) …'],
  ['Sunny :)', ':)'],
  ['ذهبتُ إلى السوق', 'الى'],
  ['ذهبت الي السوق', 'إلى'],
  ['کتاب خریدیم', 'كتاب خريديم'],
  ['مدرسة جمـــيلة', 'مدرسه جمیله؟'],
  ['می\u200cروم', 'میروم'],
  ['میروم', 'می\u200cروم'],
  ['می روم', 'می\u200cروم'],
  ['سال ۱۴۰۲', '1402'],
  ['שְׁלוֹמִי', 'שלום'],
  ['װאַסער', 'וואסער'],
  ['ٱلۡحَمۡدُ', 'الحمد'],
  ['ﻻ خانۀ', 'لا خانه'],
  ['she said “never again”', '"never again"'],
  ['Straße nach Łódź', 'strasse lodz'],
  ['ΟΔΥΣΣΕΎΣ', 'οδυσσευς'],
  ['İstanbul', 'istanbul'],
  ['今日は東京に行った', '東京'],
  ['ｶﾒﾗ', 'カメラ'],
  ['كَتَبَ', 'كتب'],
  ['my periwigs', 'wig'],
  ['rain, then sun', '  sun\train '],
  ['a.*(b', '.*('],
])('“%s” is found by %s', (body, query) => expect(finds(body, query)).toBe(true));

test.each([
  ['rain, then sun', 'rain snow'],
  ['anything', '.*'],
  ['かぎ', 'かき'],
  ['काल', 'कल'],
])('“%s” is not found by %s', (body, query) => expect(finds(body, query)).toBe(false));

test('the words may be spread over question, title, body and transcript, but none spans two', () => {
  const search = searcherOf([
    item({ question: 'Where?', title: 'Lake', body: 'swim', transcript: 'cold' }),
  ]);
  expect(search(termsOf('cold lake swim where'))).toHaveLength(1);
  expect(search(termsOf('lakeswim'))).toHaveLength(0);
});

test('folding ignores case and composition, and folding twice changes nothing', () => {
  fc.assert(
    fc.property(word, (text) => {
      const forms = [
        text.toUpperCase(),
        text.toLowerCase(),
        text.normalize('NFD'),
        text.normalize('NFC'),
        fold(text),
      ];
      for (const form of forms) expect(fold(form)).toBe(fold(text));
    }),
    seeded,
  );
});

test('earlier queries never change what a query finds', () => {
  const small = fc.string({ unit: fc.constantFrom('a', 'b', 'c', ' '), maxLength: 6 });
  fc.assert(
    fc.property(
      fc.array(small, { minLength: 8 }),
      fc.array(small, { minLength: 8 }),
      (bodies, queries) => {
        const search = searcherOf(bodies.map((body) => item({ body })));
        for (const query of queries) {
          const expected = bodies.filter((body) =>
            query.split(' ').every((part) => body.includes(part)),
          );
          expect(search(termsOf(query)).map(({ body }) => body)).toEqual(expected);
        }
      },
    ),
    seeded,
  );
});

test("a memory's line finds what its whole text would", () => {
  fc.assert(
    fc.property(words, fc.constantFrom(' ', '\n', '\t', '\u00a0'), word, (parts, gap, query) => {
      const text = parts.join(gap);
      expect(finds(text, query)).toBe(termsOf(query).every((term) => fold(text).includes(term)));
    }),
    seeded,
  );
});

test('highlights keep the text as it was written', () => {
  expect(marked('Cafe\u0301 à NOËL, café', 'noel cafe')).toEqual(['Cafe\u0301', 'NOËL', 'café']);
  expect(marked('Straße', 'as')).toEqual(['aß']);
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), word, (text, query) => {
      expect(
        highlight(text, termsOf(query))
          .map((span) => span.text)
          .join(''),
      ).toBe(text);
    }),
    seeded,
  );
});

test('an excerpt is a short piece of the text with the match marked in it', () => {
  fc.assert(
    fc.property(words, fc.nat(), fc.constantFrom(' ', ''), (parts, at, gap) => {
      const [text, query] = [parts.join(gap), parts[at % parts.length]];
      const shown = excerptAround(text, termsOf(query));
      expect(text).toContain(shown.replace(/^…|…$/g, ''));
      expect(shown.length).toBeLessThanOrEqual(132);
      expect(shown).not.toMatch(/\p{Surrogate}/u);
      expect(marked(shown, query).some((span) => fold(span).includes(termsOf(query)[0]))).toBe(
        true,
      );
    }),
    seeded,
  );
});

test('in an excerpt, only a paragraph that runs the other way keeps its own line', () => {
  const text = 'Lovely day!\n\nTea.\n:)\nامروز خوب بود!\n  خیلی!';
  for (const shown of [excerptAround(text, ['tea']), excerpt(text, 100)])
    expect(shown).toBe('Lovely day! Tea. :)\nامروز خوب بود! خیلی!');
});

test('an excerpt reaches a match at the end of the longest text', () => {
  const shown = excerptAround(`${'e\u0301te\u0301 '.repeat(33_000)}Parmazan.`, ['parmazan']);
  expect(shown).toMatch(/^…(e\u0301te\u0301 )+Parmazan\.$/);
});
