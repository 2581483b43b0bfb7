import fc from 'fast-check';
import { DateTime } from 'luxon';
import Papa from 'papaparse';
import { addDays } from '@core/days';
import { LIMITS } from '@core/limits';
import { compareMemories } from '@core/memories';
import { memorySchema } from '@core/records';
import { JsonLinesReader } from '@core/transfer/jsonLines';
import { fromMarkdown } from '@core/transfer/plainText';
import { readDiary } from '@core/transfer/readDiary';
import { Refusal } from '@core/transfer/rows';
import { readingsOf } from '@core/transfer/writtenDates';

const unasked = () => Promise.reject(new Error('Asked'));

async function findingsIn(content, { pieceBytes = 1 << 20, askOrder = unasked } = {}) {
  const bytes = Buffer.from(content);
  async function* pieces() {
    for (let at = 0; at < bytes.length; at += pieceBytes) yield bytes.subarray(at, at + pieceBytes);
  }
  const around = { now: new Date(2025, 0, 1), findFile() {}, askOrder, async pause() {} };
  const findings = [];
  for await (const some of readDiary({ size: bytes.length, pieces }, around))
    findings.push(...some);
  return findings;
}
const describeFinding = ({ unit, at, fault, arrival }) =>
  fault
    ? `${unit} ${at}: ${fault}`
    : [arrival.value.date, arrival.value.title, arrival.value.body].join('|');
const read = async (...args) => (await findingsIn(...args)).map(describeFinding);

const ENTRIES = [
  { date: '2024-03-09', title: 'A day', body: 'Café, then 🎈' },
  { date: '2024-03-21', title: '', body: 'Two words' },
];
const LINES = ENTRIES.map((entry) => JSON.stringify(entry));
const CSV = 'date,title,text\n2024-03-09,A day,"Café, then 🎈"\n2024-03-21,,Two words\n';

test.each([
  ['JSON Lines', LINES.join('\n')],
  ['a byte-order mark and Windows line ends', `\ufeff${LINES.join('\r\n')}\r\n`],
  ['blank lines and trailing commas', `\n${LINES.join(',\n \n\n')}\n\n`],
  ['an array on one line', `\ufeff${JSON.stringify(ENTRIES)}`],
  ['an array with an entry a line', `[${LINES.join(',\n')}]`],
  ['an indented array', JSON.stringify(ENTRIES, null, 2)],
  ['indented entries in a row', ENTRIES.map((entry) => JSON.stringify(entry, null, 2)).join('\n')],
  [
    'an array inside objects',
    JSON.stringify({ date: '2025-01-01', tags: [{ a: 1 }], data: { days: ENTRIES } }),
  ],
  [
    'other names',
    JSON.stringify(ENTRIES).replaceAll('"date"', '"Created At"').replaceAll('"body"', '"Content"'),
  ],
  ['commas', CSV],
  ['semicolons', 'Date;Title;Entry\r\n09.03.2024;A day;Café, then 🎈\r\n21.03.2024;;Two words'],
  ['tabs', 'DATE\tTITLE\tNOTES\r3/9/24\tA day\tCafé, then 🎈\r3/21/24\t\tTwo words'],
  [
    'a title and empty rows',
    `\ufeffMy diary, 2024\nExported,2025-01-01\n,,\n${CSV.replaceAll('\n', '\n\n')},,\n`,
  ],
  ['spaces after commas', CSV.replace(/,(?! )/g, ', ')],
  ['no quotes around a last cell with a comma', CSV.replaceAll('"', '')],
  [
    'a column of weekdays',
    'Day,Wann,Title,Text\nSat,2024-03-09,A day,"Café, then 🎈"\nThu,2024-03-21,,Two words',
  ],
  ['names that it does not know', CSV.replace('date,title,text', 'Päivä,Title,Merkintä')],
  [
    'the year in its own column',
    'year,date,title,note\n2024,March 9,A day,"Café, then 🎈"\n2024,21-Mar,,Two words',
  ],
])('%s', async (_, content) => {
  for (const pieceBytes of [1, 1 << 20])
    expect(await read(content, { pieceBytes })).toEqual([
      '2024-03-09|A day|Café, then 🎈',
      '2024-03-21||Two words',
    ]);
});

test('a table with no header loses no row', async () => {
  expect(await read('2024-03-09,A long walk\n2024-03-10,Tea at home')).toEqual([
    '2024-03-09||A long walk',
    '2024-03-10||Tea at home',
  ]);
});

test("Daylio's rows keep their notes, or else their mood and activities, in the order of the day", async () => {
  const findings = await findingsIn(`full_date,date,weekday,time,mood,activities,note_title,note
2024-03-09,March 9,Saturday,9:05 pm,rad,"friends | good meal","",""
2024-03-09,March 9,Saturday,08:00,meh,"work","Early","<b>Up</b> at six<br>1 < 2 &amp; tea"
2024-03-08,March 8,Friday,12:30 AM,bad,"","",""`);
  findings.sort((a, b) => compareMemories(a.arrival.value, b.arrival.value));
  expect(findings.map(describeFinding)).toEqual([
    '2024-03-08||bad',
    '2024-03-09|Early|Up at six\n1 < 2 & tea',
    '2024-03-09||rad · friends, good meal',
  ]);
});

test.each([
  'March 9th, 2024',
  'March 9, 2024 at 10:00 AM',
  'Saturday, the 9th of March 2024, 9pm',
  'Sat, 09 Mar 2024 23:59:00 GMT',
  'Sat Mar 09 2024 23:00:00 GMT-0800 (Pacific Standard Time)',
  'Sat Mar 9 23:00:00 PST 2024',
  '9-Mar-24',
  '2024 Mar 9',
  '2024-03-09T23:30:00.000-08:00',
  '2024/3/9 7:05\u202fp.m.',
  '2024年3月9日',
  '٢٠٢٤/٠٣/٠٩',
  '20240309',
  45360,
  new Date(2024, 2, 9, 12).getTime(),
])('%s is March 9', (written) => expect(readingsOf(written, 2025)).toBe('2024-03-09'));

test.each([
  'March 2024',
  'March 9',
  '30 Feb 2024',
  '13/13/2024',
  'soon',
  '2024',
  '9 Foo 2024',
  '1.2.3.4',
  true,
])('%s is no day', (written) => expect(readingsOf(written, 2025)).toBeNull());

test('any day is read back from any of the ways to write it', async () => {
  const formats = [
    'd MMM yyyy',
    'MMMM d, yyyy',
    'cccc d MMMM yyyy',
    'dd.MM.yyyy',
    'M/d/yyyy h:mm a',
    'dd-MM-yyyy',
    'yyyy.MM.dd',
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.nat(40_000)),
      fc.constantFrom(...formats),
      async (ages, format) => {
        // The last row is the one that shows the order.
        const days = [...ages.map((age) => addDays('2024-12-31', -age)), '2024-09-21'];
        const rows = days.map((day) => [
          DateTime.fromISO(day).toFormat(format).replace('Sep ', 'Sept '),
          'x',
        ]);
        expect(await read(Papa.unparse([['date', 'text'], ...rows]))).toEqual(
          days.map((day) => `${day}||x`),
        );
      },
    ),
    { seed: 2, numRuns: 60 },
  );
});

test.each([
  ['nothing settles', '01/02/2024,a\n05/06/2024,b'],
  ['its dates disagree on', '01/02/2024,a\n21/03/2024,b\n03/22/2024,c'],
])('an order that %s is asked for', async (_, rows) => {
  const askOrder = jest.fn(async () => 'dayFirst');
  expect((await read(`date,text\n${rows}`, { askOrder }))[0]).toBe('2024-02-01||a');
  expect(askOrder.mock.calls).toEqual([
    [
      {
        written: '01/02/2024',
        choices: [
          { order: 'dayFirst', day: '2024-02-01' },
          { order: 'monthFirst', day: '2024-01-02' },
        ],
      },
    ],
  ]);
});

test('bad lines are named by number and cause, and the good ones arrive', async () => {
  const bad = [
    '{oops',
    '[1]',
    '{"body":"x"}',
    '{"date":"1402/01/02","body":"x"}',
    '{"date":"2024-02-30","body":"x"}',
    '{"date":"2025-01-02","body":"x"}',
    '{"date":"2024-01-02","body":" "}',
  ];
  const content = Buffer.concat([
    Buffer.from(`${bad.join('\n')}\n\n`),
    Buffer.from('{"date":"2024-01-02","body":"é"}\n', 'latin1'),
    Buffer.from(LINES[1]),
  ]);
  expect(await read(content)).toEqual([
    'line 1: notJson',
    'line 2: notObject',
    'line 3: noDate',
    'line 4: earlyDate',
    'line 5: badDate',
    'line 6: futureDate',
    'line 7: noBody',
    'line 9: notUtf8',
    '2024-03-21||Two words',
  ]);
});

test('a stray quote costs no other row, and a cut-off array keeps what it has', async () => {
  const rows = [
    'date,text,mood',
    '2024-03-09,"Hi" she said,ok',
    '2024-03-10,"Never closed,ok',
    '2024-03-11,"Fine, thanks",ok',
    '2024-03-12,One, two,ok',
  ];
  expect(await read(rows.join('\n'))).toEqual([
    '2024-03-09||"Hi" she said',
    'row 3: openQuote',
    '2024-03-11||Fine, thanks',
    'row 5: extraCells',
  ]);
  expect(await read(JSON.stringify(ENTRIES).slice(0, -9))).toEqual([
    '2024-03-09|A day|Café, then 🎈',
    'entry 2: brokenOff',
  ]);
});

test.each([
  ['empty', ' \n'],
  ['media', Buffer.from('\x89PNG\r\n\x1a\n', 'latin1')],
  ['media', '\0\0\0\x18ftypheic'],
  ['document', '%PDF-1.7\n'],
  ['document', '<?xml version="1.0"?><diary/>'],
  ['notUtf8', Buffer.from(`\ufeff${CSV}`, 'utf16le')],
  ['notUtf8', Buffer.from('date,text\n2024-03-09,Café au lait', 'latin1')],
  ['notText', 'SQLite format 3\0\x10\0'],
  ['noEntries', 'Dear diary,\nnothing happened.\n'],
  ['noEntries', 'name,price\nTea,3'],
  ['noEntries', '[1, 2, 3]'],
  ['noEntries', JSON.stringify({ name: 'app', version: '1.0' }, null, 2)],
  ['brokenJson', '[{"date": "2024-'],
  ['brokenJson', `\`\`\`json\n${JSON.stringify(ENTRIES, null, 2)}\n\`\`\``],
  ['brokenJson', '['.repeat(200_000)],
])('a file is refused as %s', (cause, content) => expect(read(content)).rejects.toThrow(cause));

test('identical entries of one day are all kept, under the ids that they have always had', async () => {
  const findings = await findingsIn(`${'{"date":"2024-03-10","body":"Two"}\n'.repeat(2)}`);
  expect(findings.map(({ arrival }) => arrival.id)).toEqual([
    '2024-03-10-92gzwp-ztntfq-0',
    '2024-03-10-92gzwp-ztntfq-1',
  ]);
});

test('an endless line is refused without being held, and so are too many lines', async () => {
  const reader = new JsonLinesReader();
  const piece = Buffer.alloc(1 << 20, '[');
  for (let pieces = 0; pieces < 300; pieces++) reader.push(piece);
  expect(reader.parts.length).toBeLessThanOrEqual(LIMITS.importLineBytes / piece.length);
  expect(reader.end()).toEqual([{ at: 1, fault: 'lineTooLong' }]);
  await expect(read(`${LINES[0]}\n${'1\n'.repeat(LIMITS.importLines)}`)).rejects.toThrow(
    'tooLarge',
  );
});

test('any words survive a table or an array, however the file is cut into pieces', async () => {
  const words = fc
    .string({ unit: fc.constantFrom(...'a é,;\t"\n|\\{[', '🎈') })
    .map((text) => `x${text}x`);
  const writers = [
    JSON.stringify,
    ...[',', ';', '\t'].map((delimiter) => (entries) => Papa.unparse(entries, { delimiter })),
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.array(words, { minLength: 1 }),
      fc.constantFrom(...writers),
      fc.integer({ min: 1, max: 40 }),
      async (bodies, write, pieceBytes) => {
        const content = write(bodies.map((body) => ({ date: '2024-03-09', body })));
        expect(await read(content, { pieceBytes })).toEqual(
          bodies.map((body) => `2024-03-09||${body}`),
        );
      },
    ),
    { seed: 3, numRuns: 300 },
  );
});

test('any file gives valid memories, named faults or a refusal', async () => {
  const anything = (likely) => fc.oneof(fc.constant(likely), fc.jsonValue({ maxDepth: 2 }));
  const shapes = [
    { date: '2024-03-09', body: 'x', title: '', time: '9:00' },
    {
      creationDate: '2024-03-09T10:00:00Z',
      modifiedDate: '2024-03-10T10:00:00Z',
      timeZone: 'Asia/Tokyo',
      uuid: 'ABCDEF123456',
      text: 'x',
      richText: '{"text":"x"}',
      photos: [{ md5: 'a' }],
      audios: [{}],
      location: {},
    },
  ];
  const files = shapes.map((shape) => {
    const entry = fc.record(
      Object.fromEntries(Object.entries(shape).map(([name, likely]) => [name, anything(likely)])),
      { requiredKeys: [] },
    );
    return fc.array(entry).map((entries) => JSON.stringify([shape, ...entries]));
  });
  const damaged = fc
    .tuple(fc.constantFrom(CSV, LINES.join('\n')), fc.uint8Array())
    .map(([text, bytes]) => Buffer.concat([Buffer.from(text), bytes]));
  await fc.assert(
    fc.asyncProperty(fc.oneof(...files, damaged, fc.uint8Array()), async (content) => {
      const findings = await findingsIn(content).catch(
        (error) => (expect(error).toBeInstanceOf(Refusal), []),
      );
      for (const { fault, arrival } of findings) if (!fault) memorySchema.parse(arrival.value);
    }),
    { seed: 4, numRuns: 400 },
  );
});

test.each([
  ['One\\.\nTwo \\- **bold** and *so* on\n\n\nThree', 'One.\nTwo - bold and so on\n\nThree'],
  [
    'Shop:\n- eggs\n    - brown\n- [X] milk\n\n3. third',
    'Shop:\n• eggs\n  • brown\n☑ milk\n\n3. third',
  ],
  [
    '[a map](https://example.com/é) <https://example.com>',
    'a map (https://example.com/é) https://example.com',
  ],
  ['Said:\n> hi\n\n## Later\n```\na * b\n```', 'Said:\nhi\n\nLater\na * b'],
  ['    <b>2 * 3</b> a_b_c\n[1]: note', '<b>2 * 3</b> a_b_c\n[1]: note'],
])('Markdown %j keeps its words', (source, text) =>
  expect(fromMarkdown(source)).toEqual({ heading: '', text }),
);
