import { LIMITS } from '@core/limits';
import {
  deleting,
  sampleCapsule,
  sampleMemory,
  samplePhoto,
  sampleReply,
  saving,
} from './sampleRecords';
import { startTestServer } from './testServer';

let server, user;
beforeEach(async () => {
  server = await startTestServer();
  user = await server.signIn();
});
afterEach(() => server.stop());

const put = (...changes) => user.call('PUT', '/backup/memories', { changes });
const send = async (change) => (await put(change)).body.receipts[0];
const stored = async () =>
  (await user.call('GET', '/backup')).body.revisions.map(({ record }) => record.data);
const memory = sampleMemory({ body: 'First.' });
const edited = (body) => ({ ...memory, body });

test('any text comes back as it was sent', async () => {
  const odd = edited("\0 \ud800 <script>'; -- \u202eمرحبا 👩‍👩‍👧 \r\n");
  await send(saving(odd));
  expect(await stored()).toEqual([odd]);
});

test('a repeated change has no further effect, even after later edits', async () => {
  const first = saving(memory);
  expect([await send(first), await send(first)]).toEqual([{ rev: 1 }, { rev: 1 }]);
  await send(saving(edited('Second.'), 1));
  expect(await send(first)).toMatchObject({ rev: 2, record: { data: edited('Second.') } });
});

test('an edit after an unanswered one replaces it, whichever arrives first', async () => {
  const unanswered = saving(memory);
  await send(unanswered);
  await send({ ...saving(edited('Second.')), follows: [unanswered.changeId] });
  expect(await stored()).toEqual([edited('Second.')]);

  const late = saving(edited('Third.'), 2);
  await send({ ...saving(edited('Fourth.'), 2), follows: [late.changeId] });
  await send(late);
  expect(await stored()).toEqual([edited('Fourth.')]);
});

test('two edits keep both texts, in two memories if one cannot hold them', async () => {
  await send(saving(memory));
  await send(saving(edited('From the phone.'), 1));
  const { record } = await send(saving(edited('From the tablet.'), 1));
  expect(record.data.body).toBe('From the phone.\n\nFrom the tablet.');

  const long = saving(edited('x'.repeat(LIMITS.body)), 1);
  await send(long);
  await send(long);
  expect((await stored()).map(({ body }) => body)).toEqual([
    record.data.body,
    long.record.data.body,
  ]);
});

test('a deletion wins over a stale edit, and yields only to a device that saw it', async () => {
  await send(saving(memory));
  await send(saving(edited('Second.'), 1));
  const { rev } = await send(deleting(memory, 1));
  for (const baseRev of [0, 1, 2]) {
    expect((await send(saving(edited('Stale.'), baseRev))).record.data).toBeNull();
  }
  await send(saving(memory, rev));
  expect(await stored()).toEqual([memory]);
});

test('deleting a memory erases the replies that drew on it, also ones that come later', async () => {
  const other = sampleMemory();
  const kept = sampleReply([other.id]);
  await put(saving(memory), saving(other), saving(kept, 0, 'chat'));
  await send(saving(sampleReply([other.id, memory.id]), 0, 'chat'));
  await send(deleting(memory));
  const late = await send(saving(sampleReply([memory.id]), 0, 'chat'));

  expect(late.record.data).toBeNull();
  expect(await stored()).toEqual([other, kept, null, null, null]);
});

test("a capsule's wrapped key survives any change, and its letter is never taken as text", async () => {
  await send(saving(sampleCapsule('wrapped')));
  await send(saving(sampleCapsule(), 1));
  await send(saving(sampleCapsule(), 0));
  expect(await stored()).toEqual([sampleCapsule('wrapped')]);
  expect((await put(saving({ ...sampleCapsule(), body: 'Dear me' }))).status).toBe(400);
});

test('a restore comes in pages, and misses nothing that changes meanwhile', async () => {
  const memories = Array.from({ length: 300 }, () => sampleMemory({ body: 'x'.repeat(8000) }));
  await put(...memories.map((data) => saving(data)));
  const bodies = new Map();
  let [after, pages] = [0, 0];
  for (let remaining = 1; remaining > 0; pages++) {
    const { body } = await user.call('GET', `/backup?after=${after}`);
    for (const { record } of body.revisions) bodies.set(record.id, record.data.body);
    [after, remaining] = [body.revisions.at(-1).rev, body.remaining];
    if (pages === 0) await send(saving({ ...memories[0], body: 'Changed.' }, 1));
  }
  expect([pages, bodies.size, bodies.get(memories[0].id)]).toEqual([3, 300, 'Changed.']);
});

test('uploads made at once all get revisions of their own', async () => {
  const receipts = await Promise.all(
    Array.from({ length: 20 }, () => send(saving(sampleMemory()))),
  );
  expect(new Set(receipts.map(({ rev }) => rev)).size).toBe(20);
});

test.each([
  ['a lapsed plan', () => user.setPlan('lapsed'), 402],
  ['backup off', () => user.call('PATCH', '/account', { backupOn: false }), 409],
])('%s stops uploads, but not restoring or deleting', async (_, pause, status) => {
  await send(saving(memory));
  await pause();
  expect((await put(saving(sampleMemory()))).status).toBe(status);
  expect(await stored()).toEqual([memory]);
  await send(deleting(memory));
  expect(await stored()).toEqual([null]);
});

test('a mark holds over a restart, and is refused once the cloud copy was deleted', async () => {
  const withMark = async (mark) => (await user.call('GET', `/backup?mark=${mark}`)).status;
  const before = (await put(saving(memory))).body.mark;
  await server.restart();
  const { mark } = (await put(saving(sampleMemory()))).body;
  expect([await withMark(before), await withMark(mark)]).toEqual([200, 200]);

  await user.call('DELETE', '/backup');
  expect(await stored()).toEqual([]);
  expect((await put(saving(memory))).body.error).toBe('backup-off');
  await user.call('PATCH', '/account', { backupOn: true });
  await put(saving(memory), saving(sampleMemory()));
  expect([await withMark(before), await withMark(mark)]).toEqual([409, 409]);
});

test('a change with a lineage is stored only on top of its ancestor, and is never merged', async () => {
  const [first, second, rival] = [
    saving(memory),
    saving(edited('Second.')),
    saving(edited('Rival.')),
  ];
  await send({ ...first, lineage: [] });
  const lineage = [first.changeId, second.changeId];
  expect(await send({ ...second, lineage: [first.changeId] })).toEqual({ rev: 2, lineage });
  expect(await send({ ...rival, lineage: [first.changeId] })).toEqual({
    rev: 2,
    lineage,
    record: second.record,
  });
});

test('the cloud copy is not deleted past the mark that a device downloaded up to', async () => {
  const { mark: earlier } = (await put(saving(memory))).body;
  const { mark } = (await put(saving(sampleMemory()))).body;
  expect((await user.call('DELETE', `/backup?mark=${earlier}`)).body.error).toBe('backup-changed');
  expect((await user.call('GET', '/account')).body.backupOn).toBe(true);
  expect(await stored()).toHaveLength(2);
  await user.call('DELETE', `/backup?mark=${mark}`);
  expect(await stored()).toEqual([]);
});

test('a device learns how many files the others have yet to fetch', async () => {
  const lacking = async (device) => {
    // A transfer is noted just after its answer, so one more request goes first.
    await device.call('GET', '/backup');
    return (await device.call('GET', '/backup/other-devices')).body.filesLacking;
  };
  await send(saving(sampleMemory({ mediaRefs: [samplePhoto('one'), samplePhoto('two')] })));
  for (const key of ['one', 'two'])
    await user.call('PUT', `/backup/media/${key}`, Buffer.from(key));
  expect(await lacking(user)).toBe(0);

  const tablet = await server.signIn(user.account.contact);
  expect([await lacking(user), await lacking(tablet)]).toEqual([2, 0]);
  await tablet.call('GET', '/backup/media/one');
  expect(await lacking(user)).toBe(1);
  await tablet.call('POST', '/auth/sign-out');
  expect(await lacking(user)).toBe(0);
});
