import { buildMemory } from '@core/memories';
import { askPast } from '@/chat/askPast';
import { eraseOutdatedReplies } from '@/chat/eraseOutdatedReplies';
import { readMessages, readTurns } from '@/chat/messages';
import { whatGoesWith } from '@/chat/whatGoesWith';
import { deleteMemory } from '@/journal/deleteMemory';
import { waitFor } from '@testing-library/react-native';
import { openTestScope, scope } from './scope';

const [SWIM, MILK] = ['2021-03-swim', '2021-04-milk'];
const REPLY = 'The lake was freezing!';
let journals = 0;

const edit = (id, fields) =>
  scope.journal.update('memory', id, (memory) => ({
    ...memory,
    updatedAt: '2099-01-01T00:00:00.000Z',
    ...fields,
  }));
const shown = async () =>
  (await readTurns(scope.journal, 2021))
    .filter(({ standing }) => standing === 'shown')
    .map(({ message }) => message.text);
const stored = async () => (await readMessages(scope.journal, 2021)).map(({ text }) => text);

beforeEach(async () => {
  await openTestScope(`chat-${journals++}`);
  scope.account.setState({ aiConsent: true });
  for (const [id, date, body] of [
    [SWIM, '2021-03-15', 'Swam in the lake. It was cold.'],
    [MILK, '2021-04-01', 'Bought milk.'],
  ])
    await scope.journal.put(
      'memory',
      buildMemory({ id, kind: 'text', date, createdOn: date, body }, new Date(0)),
    );
  jest.spyOn(scope.server, 'call').mockImplementation(async () => ({ text: REPLY, used: [0] }));
  eraseOutdatedReplies(scope);
  await askPast(scope, 2021, 'The lake?');
});
afterEach(() => scope.end());

test('a reply goes with the memory that it drew on, as the dialog says, and with no other', async () => {
  expect(await whatGoesWith(scope.journal, MILK)).toBeNull();
  await deleteMemory(scope.journal, MILK);
  expect(await shown()).toEqual(['The lake?', REPLY]);
  expect(await whatGoesWith(scope.journal, SWIM)).toContain('1 chat reply');
  await deleteMemory(scope.journal, SWIM);
  expect(await stored()).toEqual(['The lake?']);
});

test('a reply outlasts an addition to its memory, and is erased when a sentence is edited out', async () => {
  await edit(SWIM, { body: 'Up early. Swam in the lake.\nIt was cold.', starred: true });
  expect(await shown()).toEqual(['The lake?', REPLY]);
  await edit(SWIM, { body: 'Swam in the lake.' });
  expect(await shown()).toEqual(['The lake?']);
  await waitFor(async () => expect(await stored()).toEqual(['The lake?']), { timeout: 10_000 });
});

test('leaving a memory out hides its reply and keeps it from the server, until that is undone', async () => {
  await edit(SWIM, { leftOut: true });
  expect(await shown()).toEqual(['The lake?']);
  await askPast(scope, 2021, 'And the swim?');
  expect(
    JSON.stringify(jest.mocked(scope.server.call).mock.lastCall[2].body.excerpts),
  ).not.toContain('lake');
  await edit(SWIM, { leftOut: false });
  expect((await shown()).slice(0, 2)).toEqual(['The lake?', REPLY]);
});

test("a reply that arrives before another phone's edit waits for it, and is not erased", async () => {
  await edit(SWIM, { body: 'An older version.', updatedAt: '2000-01-01T00:00:00.000Z' });
  expect((await readTurns(scope.journal, 2021))[1].standing).toBe('hidden');
});

test('a reply that lists no sentences is judged by its quotations', async () => {
  const [, reply] = await readMessages(scope.journal, 2021);
  const text = 'On March 15 I wrote: “It was cold.”';
  await scope.journal.put('chat', { ...reply, text, sourceSentences: undefined });
  await edit(SWIM, { body: 'It was cold.' });
  expect(await shown()).toEqual(['The lake?', text]);
  await edit(SWIM, { body: 'Swam in the lake.' });
  expect(await shown()).toEqual(['The lake?']);
});
