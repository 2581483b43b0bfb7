import fc from 'fast-check';
import { fold } from '@core/search';
import { backgroundMonths } from '@core/story/background';
import { likelyMotifs } from '@core/story/likelyMotifs';
import { tracesOf } from '@core/story/names';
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

test('the emblems offered are the reader’s, then others in the words, and sober on a heavy day', () => {
  const offered = (body, fields = {}) => likelyMotifs(memory('2023-06-01', body, fields));
  const evening = 'Cooked pasta. Watched a film.';
  expect(offered(evening)).toEqual(['cooking', 'meal', 'film', 'hug', 'walk']);
  expect(offered(evening, { motif: 'film' })).toEqual(offered(evening));
  expect(offered('Biscuit died. We had cake.')).toEqual([
    'loss',
    'illness',
    'parting',
    'quarrel',
    'hug',
  ]);
});

test.each([
  ['Grandpa Joe', 'Rang GRANDAD.'],
  ['Mum', 'Mom’s birthday.'],
  ['Zoë Hill', "Zoe's here."],
  ['王 小明', '今天和王 小明吃饭'],
])('a memory that names %s holds a trace that search can find', (name, body) => {
  const people = [person(name, 'family', '2000-01-01')];
  expect(read(body, {}, people).who).toEqual([people[0].id]);
  const words = fold(body).split(' ');
  const isThere = (trace) => words.some((word) => word.includes(trace));
  expect(tracesOf(people[0].id, people).some(isThere)).toBe(true);
});

test('a new month leaves a long journal’s years judged against the same months', () => {
  const monthAt = (at) => `${2020 + Math.floor(at / 12)}-${`${(at % 12) + 1}`.padStart(2, '0')}`;
  const first = (length) =>
    new Map(Array.from({ length }, (_, at) => [monthAt(at), { count: 30 }]));
  expect(backgroundMonths(first(60), 2021)).toEqual(backgroundMonths(first(49), 2021));
});
