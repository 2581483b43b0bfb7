import { excerptsFor, sourceHashOf } from '@core/chat/excerpts';
import { intentOf } from '@core/chat/intent';
import { addDays } from '@core/days';
import { replyFromRecap, suggestedQuestions } from '@/chat/recapReplies';
import { ALLOTMENT_YEAR, IMPORTED_YEAR, memory, recapFor } from './lives';

const daily = (count, bodyAt) =>
  Array.from({ length: count }, (_, day) => memory(addDays('2023-01-01', day), bodyAt(day)));
const answer = (recap, question) => replyFromRecap(intentOf(question, recap), recap).text;

describe('with no model', () => {
  const recap = recapFor(ALLOTMENT_YEAR);

  test.each([
    [
      'What happened this year?',
      /Adopted Biscuit.*allotment on 8 days.*Joe died.*with Priya and Mum/s,
    ],
    ['How was my year?', /^Of 133 memories, \d+ read as bright and 3 read as heavy.*Joe died/s],
    ['What made you happy?', /^On .*Adopted Biscuit(?!.*died)/s],
    ['What was the hardest part?', /Joe died/],
    ['Who did you spend time with?', /^I was most often with Priya and Mum(?!.*died)/s],
    ['Tell me about Mom', /Mum gave me his good hat/],
    ['What happened in June?', /^(On June [^\n]+\n*){3}$/],
    ['the allotment', /^From July to September I wrote about the allotment/],
    ['Where did I go?', /^I didn't write about that/],
  ])('%s', (question, expected) => {
    expect(answer(recap, question)).toMatch(expected);
  });

  test.each(['Did I swim?', 'What did Mum cook?', 'Why?', '¿Qué tal?'])(
    '"%s" is left to the search by words',
    (question) => {
      expect(intentOf(question, recap)).toBeNull();
    },
  );

  test('an event is found by any name for it', () => {
    expect(answer(recapFor(IMPORTED_YEAR), 'Tell me about the baby')).toContain(
      'Our daughter was born',
    );
  });

  test('a thread is answered from its own weeks, and not from a stray use of its word', () => {
    const memories = daily(200, (day) => {
      if (day === 10) return 'They sent out the fire-ships.';
      return day >= 150 && day < 160 ? `The fire spread, street ${day}.` : 'To the office.';
    });
    expect(answer(recapFor({ memories }), 'the fire')).toMatch(/^From May to June(?!.*ships)/s);
  });

  test('a short answer is found by its question, and quoted with it', () => {
    const memories = [
      memory('2023-03-01', 'The pigeon.', { question: 'What made you laugh today?' }),
    ];
    expect(answer(recapFor({ memories }), 'What made you happy?')).toBe(
      'On March 1, asked “What made you laugh today?”, I wrote: “The pigeon.”',
    );
  });

  test('only what the year can answer is suggested', () => {
    expect(suggestedQuestions(recap)).toContain('Tell me about the allotment');
    expect(
      suggestedQuestions(recapFor({ memories: [memory('2023-03-01', 'Bought milk.')] })),
    ).toEqual(['What happened this year?']);
    expect(suggestedQuestions(recapFor({ memories: [] }))).toEqual([]);
  });
});

describe('what a model is given', () => {
  test('a summary gets the weighty memories first', () => {
    const texts = excerptsFor(recapFor(IMPORTED_YEAR)).map(({ text }) => text);
    expect(texts).toHaveLength(40);
    expect(texts.slice(0, 3).join()).toMatch(/passed away.*was born.*new job/);
  });

  test('a year of a million characters still yields the one passage that answers', () => {
    const routine =
      'Up early and to the office, where I sat all morning and then went home to dinner. '.repeat(
        34,
      );
    const memories = daily(365, (day) =>
      day === 246 ? `${routine}In the evening we buried the cheese in the garden.` : routine,
    );
    const [best] = excerptsFor(
      recapFor({ memories }),
      'Where did I bury the cheese after dinner at home?',
    );
    expect(best).toMatchObject({
      date: '2023-09-04',
      text: expect.stringContaining('buried the cheese'),
    });
  });

  test('an answer is found in a script without spaces', () => {
    const memories = daily(200, (day) =>
      day === 77 ? '京都で紅葉を見た。' : '今日も仕事だった。',
    );
    expect(excerptsFor(recapFor({ memories }), '京都はどうだった？')[0].text).toBe(
      '京都で紅葉を見た。',
    );
  });
});

test("the source hash follows the year's words alone, and is the one that earlier summaries carry", () => {
  const hashOf = (memories) => sourceHashOf(recapFor({ memories }).memories);
  const year = [memory('2023-01-01', 'One.'), memory('2023-02-01', 'Two.')];
  const changes = [{ body: 'Too.' }, { transcript: 'Said.' }, { leftOut: true }];
  expect(
    new Set([year, ...changes.map((change) => [year[0], { ...year[1], ...change }])].map(hashOf))
      .size,
  ).toBe(4);
  expect(hashOf([...year, memory('2024-01-01', 'Later.')])).toBe('2-1c4fu3u');
});
