import fc from 'fast-check';
import { readMemory } from '@core/story/reading';
import { sentencesOf } from '@core/story/sentences';
import { memory, person } from './lives';

const read = (body, fields = {}, people = []) =>
  readMemory(memory('2023-06-01', body, fields), people);

test.each([
  ['The funeral. Mum gave me his good hat.', 'loss', 'heavy'],
  ['Biscuit died.', 'loss', 'heavy'],
  ["Scattered Dad's ashes at the lake.", 'loss', 'heavy'],
  ['Would have been her 70th birthday.', null, 'heavy'],
  ['Sam and I broke up.', 'parting', 'heavy'],
  ['Walked home in the snow with Sam', 'snow', 'plain'],
  ['Cooked pasta. Watched a film.', 'cooking', 'plain'],
  ['First radish from the allotment. We split it.', 'garden', 'plain'],
  ['Graduation! Mum cried.', 'graduation', 'bright'],
  ['Sam proposed!', 'love', 'bright'],
  ['No cake this year.', null, 'plain'],
  ['It was a piece of cake.', null, 'plain'],
  ['The wedding is next May.', null, 'plain'],
  ['My phone died.', null, 'plain'],
  ["I'm not sad, just tired.", null, 'plain'],
  ['Qué fiesta, super happy en el festival de la playa con los amigos', null, 'plain'],
  ['Hyvä päivä 😊🎂', 'birthday', 'bright'],
  ['Oma ist heute gestorben.', null, 'heavy'],
  ['祖父が亡くなった。', null, 'heavy'],
])('%s', (body, motif, tone) => {
  expect(read(body)).toMatchObject({ motif, tone });
});

test('a few words are read with their question, and a whole sentence by itself', () => {
  const forward = { question: 'What are you looking forward to?' };
  expect(read('Our wedding.', forward)).toMatchObject({ motif: null, tone: 'plain' });
  expect(read('We got married!', forward)).toMatchObject({ motif: 'wedding', tone: 'bright' });
  expect(read('Gran and her lovely laugh', { question: 'Who do you miss today?' }).tone).toBe(
    'plain',
  );
});

test('the user has the last word', () => {
  expect(read('The funeral.', { tone: 'bright' })).toMatchObject({ motif: null, tone: 'bright' });
  expect(read('A lovely picnic.', { motif: 'none', tone: 'heavy' })).toMatchObject({
    motif: null,
    tone: 'heavy',
  });
});

test.each([
  ["Will's new bike", ['Will']],
  ['I will go in May.', []],
  ['Rang Mom.', ['Mum']],
  ["Will's mum rang.", ['Will']],
  ['今日は花子と散歩した。', ['花子']],
])('%s names %j', (body, who) => {
  const people = ['Will', 'May', 'Mum', '花子'].map((name) => person(name, 'friend', '2000-01-01'));
  expect(read(body, {}, people).who).toEqual(who);
});

test('a sentence goes on past an initial, a title or a shortened name', () => {
  const sentences = [
    'Met Dr. Lee and J. Smith.',
    'Dined with Captn. Hardy, Mr. Robt. Gray and Sir Tim. Hale.',
    'Rain!',
    '楽しかった。',
    'また行く',
  ];
  expect(sentencesOf(sentences.join(' '))).toEqual(sentences);
});

test('sentences lose nothing but the spaces between them', () => {
  const text = fc.oneof(fc.lorem({ mode: 'sentences' }), fc.string({ unit: 'grapheme' }));
  fc.assert(
    fc.property(text, (written) => {
      expect(sentencesOf(written).join('').replace(/\s/g, '')).toBe(written.replace(/\s/g, ''));
    }),
    { seed: 1 },
  );
});
