import fc from 'fast-check';
import { LIMITS } from '@core/limits';
import { memorySchema } from '@core/records';
import { diaryReader } from '@core/transfer/diaryLines';
import { JsonLinesReader, TooManyLinesError } from '@core/transfer/jsonLines';

function read(content, pieceBytes = 1 << 20) {
  const bytes = Buffer.from(content);
  const [reader, toMemory] = [new JsonLinesReader(), diaryReader(new Date(2025, 0, 1))];
  const lines = [];
  for (let at = 0; at < bytes.length; at += pieceBytes)
    lines.push(...reader.push(bytes.subarray(at, at + pieceBytes)));
  return [...lines, ...reader.end()].map(({ line, fault, value }) => ({
    line,
    result: fault ?? toMemory(value),
  }));
}
const results = (...args) => read(...args).map(({ result }) => result);
const LINES = [
  '{"date":"2024-03-09","body":"Café 🎈","title":"A day"}',
  '{"date":"2024-03-10","body":"Two"}',
];

test.each([
  ['a byte-order mark', `\ufeff${LINES.join('\n')}`],
  ['Windows line ends', `${LINES.join('\r\n')}\r\n`],
  ['blank lines', `\n${LINES.join('\n \n\n')}\n\n`],
  ['a time and offset after the date', LINES.join('\n').replace('03-09', '03-09T23:30:00-08:00')],
  ['commas after its lines', LINES.join(',\n')],
  [
    'months spelled out',
    LINES.join('\n').replace('2024-03-09', 'March 9, 2024').replace('2024-03-10', '10-Mar-2024'),
  ],
  ['capitalised names', LINES.join('\n').replaceAll('"date"', '"Date"')],
])('a file with %s reads like a clean one', (_, content) => {
  expect(results(content)).toEqual(results(LINES.join('\n')));
  expect(results(content)[0]).toMatchObject({
    date: '2024-03-09',
    title: 'A day',
    body: 'Café 🎈',
  });
});

test('bad lines are named by number and cause, and the good ones arrive', () => {
  const bad = [
    '{oops',
    '[1]',
    '{"body":"x"}',
    '{"date":"01/02/2024","body":"x"}',
    '{"date":"2024-02-30","body":"x"}',
    '{"date":"2025-01-02","body":"x"}',
    '{"date":"2024-01-02","body":" "}',
  ];
  const lines = read(
    Buffer.concat([
      Buffer.from(`${bad.join('\n')}\n\n`),
      Buffer.from('{"date":"2024-01-02","body":"é"}\n', 'latin1'),
      Buffer.from(LINES[1]),
    ]),
  );
  expect(lines.map(({ line, result }) => `${line} ${result.body ?? result}`)).toEqual([
    '1 notJson',
    '2 notObject',
    '3 noDate',
    '4 badDate',
    '5 badDate',
    '6 futureDate',
    '7 noBody',
    '9 notUtf8',
    '10 Two',
  ]);
});

test('identical entries of one day are all kept, under ids that a second reading repeats', () => {
  const ids = () => results([LINES[1], LINES[1]].join('\n')).map(({ id }) => id);
  expect(new Set(ids()).size).toBe(2);
  expect(ids()).toEqual(ids());
});

test('an endless line is refused without being held, and so are too many lines', () => {
  const reader = new JsonLinesReader();
  const piece = Buffer.alloc(1 << 20, '[');
  for (let pieces = 0; pieces < 300; pieces++) reader.push(piece);
  expect(reader.parts.length).toBeLessThanOrEqual(LIMITS.importLineBytes / piece.length);
  expect(reader.end()).toEqual([{ line: 1, fault: 'lineTooLong' }]);
  expect(() => read(`${'\n'.repeat(LIMITS.importLines)}1`)).toThrow(TooManyLinesError);
  expect(results(`${'['.repeat(200_000)}${']'.repeat(200_000)}`)).toEqual(['notObject']);
});

test('any bytes give valid memories or named faults, however they are cut into pieces', () => {
  const entry = fc.record(
    {
      date: fc.oneof(fc.constant('2024-03-09'), fc.jsonValue()),
      body: fc.oneof(fc.string({ unit: 'binary' }), fc.jsonValue()),
      title: fc.jsonValue(),
    },
    { requiredKeys: ['date'] },
  );
  const line = fc.oneof(
    entry.map((value) => Buffer.from(`${JSON.stringify(value)}\n`)),
    fc.uint8Array(),
  );
  fc.assert(
    fc.property(fc.array(line), fc.integer({ min: 1, max: 40 }), (lines, pieceBytes) => {
      const bytes = Buffer.concat(lines);
      expect(read(bytes, pieceBytes)).toEqual(read(bytes));
      for (const result of results(bytes))
        expect(typeof result === 'string' || memorySchema.safeParse(result).success).toBe(true);
    }),
    { seed: 4, numRuns: 500 },
  );
});
