import fc from 'fast-check';
import { BACKUP_LIMITS, pageSchema } from '@core/api/backup';
import { LIMITS } from '@core/limits';
import { sampleAvatar, sampleCapsule, sampleMemory, samplePhoto, saving } from './sampleRecords';
import { startTestServer } from './testServer';

let server, user;
beforeAll(async () => {
  server = await startTestServer();
  user = await server.signIn();
});
afterAll(() => server.stop());

const sendText = (method, url, payload) =>
  server.server.inject({
    method,
    url,
    payload,
    headers: { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' },
  });

const pathsIn = (value) =>
  typeof value === 'object' && value !== null
    ? [[], ...Object.keys(value).flatMap((key) => pathsIn(value[key]).map((at) => [key, ...at]))]
    : [[]];

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: replaced(value[key], rest, replacement) });
}

const anything = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(undefined, '\0', -1, 2 ** 53 - 1, 1e308, '2026-02-30', '__proto__', '../x'),
);
const changes = [
  saving(sampleMemory({ mediaRefs: [samplePhoto()] })),
  saving(sampleCapsule('wrapped')),
  saving(sampleAvatar({}, { 2026: 'cap' }), 0, 'avatar'),
];

test.each([
  ['POST', '/auth/request', { contact: 'ada@example.com' }],
  ['POST', '/auth/verify', { contact: 'ada@example.com', code: '123456' }],
  ['PATCH', '/account', { displayName: 'Ada', aiConsent: true }],
  ['POST', '/capsules/wrap', { key: 'A'.repeat(44), openAt: '2030-01-01' }],
  ['POST', '/capsules/unwrap', { wrappedKey: 'a.b.c.d.e' }],
  ['PUT', '/backup/memories', { changes }],
])('%s %s with any part replaced is served or clearly refused', async (method, url, body) => {
  let run = 0;
  const property = fc.asyncProperty(
    fc.constantFrom(...pathsIn(body)),
    anything,
    async (at, value) => {
      const fresh = replaced(
        body,
        body.changes ? ['changes', 0, 'changeId'] : ['run'],
        `c${run++}`,
      );
      const answer = await sendText(method, url, JSON.stringify(replaced(fresh, at, value)));
      expect(answer.statusCode).toBeLessThan(500);
      if (answer.statusCode < 400) return;
      expect(answer.json()).toEqual({
        error: expect.stringMatching(/^[a-z]+(-[a-z]+)*$/),
        message: expect.any(String),
      });
    },
  );
  await fc.assert(property, { seed: 20, numRuns: body.changes ? 600 : 100 });
  expect(pageSchema.safeParse((await user.call('GET', '/backup')).body).success).toBe(true);
});

const many = (count, make) => JSON.stringify({ changes: Array.from({ length: count }, make) });

test.each([
  ['cut-off JSON', '{"changes":[', 400],
  ['too many bytes', JSON.stringify('x'.repeat(BACKUP_LIMITS.requestBytes)), 413],
  ['too many values', many(500_000, () => 0), 413],
  ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000), 413],
  ['too many changes', many(501, () => saving(sampleMemory())), 400],
  [
    'too long a text',
    many(1, () => saving(sampleMemory({ body: 'x'.repeat(LIMITS.body + 1) }))),
    400,
  ],
  ['one record twice', many(2, () => changes[0]), 400],
])('an upload with %s is refused in a few words, and stores nothing', async (_, text, status) => {
  const before = (await user.call('GET', '/backup')).body;
  const answer = await sendText('PUT', '/backup/memories', text);
  expect(answer.statusCode).toBe(status);
  expect(answer.body.length).toBeLessThan(200);
  expect((await user.call('GET', '/backup')).body).toEqual(before);
});

test('the longest memory that the app allows fits in one upload', async () => {
  const text = '\u0001'.repeat(LIMITS.body);
  const mediaRefs = Array.from({ length: LIMITS.mediaPerMemory }, () => samplePhoto());
  const longest = saving(sampleMemory({ body: text, transcript: text, mediaRefs }));
  expect((await user.call('PUT', '/backup/memories', { changes: [longest] })).status).toBe(200);
});

test.each(['after=-1', 'after=1e99', 'after=x', 'mark=%00'])('GET /backup?%s', async (query) => {
  expect((await user.call('GET', `/backup?${query}`)).status).toBe(400);
});
