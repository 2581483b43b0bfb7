import fc from 'fast-check';
import { chatRequestSchema } from '@core/api/ai';
import { isStillSaid } from '@core/chat/dependence';
import { excerptsFor, sourceHashOf } from '@core/chat/excerpts';
import { intentOf } from '@core/chat/intent';
import { addDays } from '@core/days';
import { recapOf } from '@core/recap/recap';
import { packStory, unpackStory } from '@core/story/packedStory';
import { storyOf } from '@core/story/readYear';
import { sentencesOf } from '@core/story/sentences';
import { textOf } from '@core/story/words';
import { replyFromRecap, suggestedQuestions } from '@/chat/recapReplies';
import { recapWords } from '@/life/summary/recapWords';
import { ALLOTMENT_YEAR, memory, person, SPANISH_YEAR } from './lives';

const sentence = fc.oneof(
  fc.constantFrom(
    ...[ALLOTMENT_YEAR, SPANISH_YEAR].flatMap(({ memories }) =>
      memories.slice(110).map(({ body }) => body),
    ),
  ),
  fc.lorem({ mode: 'sentences', maxCount: 30 }),
  fc.string({ unit: 'grapheme', maxLength: 700, size: '+1' }),
);
const written = fc.array(sentence, { maxLength: 3 }).map((parts) => parts.join(' '));
const planned = fc.array(
  fc.record({
    day: fc.integer({ min: -30, max: 400 }),
    title: fc.constantFrom('', '', 'A title'),
    body: written,
    starred: fc.constantFrom(true, false, false, false),
    fate: fc.constantFrom('told', 'told', 'told', 'sealed', 'leftOut', 'namesLeftOut'),
  }),
  { maxLength: 30, size: 'max' },
);
const people = [
  ...ALLOTMENT_YEAR.people,
  person('Xerxes', 'partner', '2023-02-01', null, { leftOut: true }),
];
const QUESTIONS = [
  'What happened this year?',
  'How was my year?',
  'What made you happy?',
  'What was hard?',
  'Tell me about Mum',
  'the allotment',
];

function journalOf(plans) {
  const memories = plans.map(({ day, fate, body, ...fields }, at) =>
    memory(addDays('2023-01-01', day), fate === 'namesLeftOut' ? `Saw Xerxes. ${body}` : body, {
      ...fields,
      id: `m${at}`,
      leftOut: fate === 'leftOut',
      ...(fate === 'sealed' && { kind: 'capsule', title: '', body: '' }),
    }),
  );
  return { memories, tellable: memories.filter((_, at) => plans[at].fate === 'told') };
}

/** All that a year says or sends. */
function tellingOf(memories) {
  const story = storyOf({ year: 2023, memories, people, elsewhere: memories });
  const recap = recapOf(story, { people, homes: null });
  const suggested = suggestedQuestions(recap);
  const intents = [...suggested, ...QUESTIONS].map((question) => intentOf(question, recap));
  return {
    story,
    recap,
    suggested,
    words: recapWords(recap),
    replies: intents.flatMap((intent) => (intent ? replyFromRecap(intent, recap) : [])),
    excerpts: [excerptsFor(recap), excerptsFor(recap, 'Who died at the allotment?')],
    hash: sourceHashOf(story.memories),
  };
}

const holds = (check) =>
  fc.assert(
    fc.property(planned, (plans) => check(journalOf(plans))),
    { seed: 13, numRuns: 40 },
  );

test('a year with sealed or left-out memories is told just as if they had been deleted', () => {
  holds(({ memories, tellable }) => {
    const telling = tellingOf(memories);
    expect(telling).toEqual(tellingOf(tellable));
    expect(JSON.stringify(telling)).not.toContain('Xerxes');
    for (const { id } of telling.excerpts.flat())
      expect(tellable.map((one) => one.id)).toContain(id);
  });
});

test("every quotation is the user's exact words, and a whole sentence or memory", () => {
  holds(({ memories }) => {
    const { story, replies } = tellingOf(memories);
    for (const { sentence: quoted, memory: from } of [
      ...story.memories,
      ...story.threads.map((one) => ({ ...one.peak, sentence: one.sentence })),
    ])
      expect([textOf(from), ...sentencesOf(textOf(from))]).toContain(quoted);
    for (const reply of replies) {
      const sources = memories.filter(({ id }) => reply.sourceIds.includes(id));
      expect(isStillSaid(reply, sources)).toBe(true);
    }
  });
});

test('a recap has at most five lines, of what Play shows, and each suggested question has an answer', () => {
  holds(({ memories }) => {
    const { story, recap, suggested, replies } = tellingOf(memories);
    expect(recap.lines.length).toBeLessThanOrEqual(5);
    const distinct = new Set(story.picks.map((one) => one.sentence)).size;
    expect(recap.lines.length).toBeGreaterThanOrEqual(Math.min(3, distinct));
    for (const { told } of recap.lines) expect(story.picks).toContain(told);
    for (const { text } of replies.slice(0, suggested.length))
      expect(text).toMatch(/^(On|From|In|I was) /);
  });
});

test('what leaves the device is of that year, and within the limits of a request', () => {
  holds(({ memories }) => {
    for (const excerpts of tellingOf(memories).excerpts)
      expect(
        chatRequestSchema.safeParse({ year: 2023, message: 'x', excerpts }).error,
      ).toBeUndefined();
  });
});

test('a story that was packed and stored opens as it was read', () => {
  const expectSameAgain = (sources) => {
    const story = storyOf(sources);
    const stored = JSON.parse(JSON.stringify(packStory(story)));
    expect(unpackStory(stored, sources.memories)).toEqual(story);
  };
  for (const life of [ALLOTMENT_YEAR, SPANISH_YEAR]) expectSameAgain(life);
  fc.assert(
    fc.property(planned, (plans) =>
      expectSameAgain({ year: 2023, memories: journalOf(plans).memories, people }),
    ),
    { seed: 7, numRuns: 30 },
  );
});
