// Two synced phones go offline and edit. Then A reconnects, then B.
import './phoneModules';
import { STARTING_LOOK } from '@core/looks';
import { chooseRival, discardRescued, readNotices } from '@/journal/backup/notices';
import {
  sampleAvatar,
  sampleHomes,
  sampleMemory,
  samplePerson,
  samplePhoto,
} from '../server/sampleRecords';
import { startTestServer } from '../server/testServer';
import { newPhone, syncInTurn } from './devices';

const photo = samplePhoto();
const RECORDS = {
  memory: sampleMemory({
    title: 'Pinic',
    body: 'We ate by the lake. It rained.',
    mediaRefs: [photo],
  }),
  person: samplePerson(),
  avatar: sampleAvatar({ hair: 'bun' }),
  homes: sampleHomes(),
};
const { memory, avatar } = RECORDS;
let server, user, a, b;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  user = await server.signIn();
  [a, b] = [await newPhone(user), await newPhone(user)];
  for (const phone of [a, b]) await phone.keepFile(photo, 'picture');
  for (const [type, value] of Object.entries(RECORDS)) await a.journal.put(type, value);
  await syncInTurn(a, b);
});

const earlierHome = { id: 'first', place: 'forest', startYear: 2000, endYear: 2004 };

test.each([
  ['person', { name: 'Samira' }, { startDate: '2015-01-01' }],
  ['avatar', { look: { ...avatar.look, hair: 'bob' } }, { hatsByYear: { 2024: 'cap' } }],
  ['homes', { currentPlace: 'city' }, { residences: [earlierHome] }],
  ['memory', { date: '2026-03-01', body: 'We ate by the lake.' }, { title: 'Picnic' }],
  ['memory', { mediaRefs: [] }, { body: 'We ate by the sea. It rained.' }],
])('both edits of a %s stand, and nobody is bothered: %j and %j', async (type, onA, onB) => {
  await a.edit(RECORDS[type].id, onA, type);
  await b.edit(RECORDS[type].id, onB, type);
  await syncInTurn(a, b, a);
  for (const phone of [a, b]) {
    expect(await phone.values(type)).toEqual([{ ...RECORDS[type], ...onA, ...onB }]);
    expect([await phone.notices(), await phone.waiting()]).toEqual([[], 0]);
    expect(await phone.sync()).toEqual({ elsewhere: 0, refused: 0 });
  }
  expect(await b.fileText(photo)).toBe(onA.mediaRefs ? null : 'picture');
});

test('where both changed the same words, both are kept and the user is told', async () => {
  await a.edit(memory.id, { body: 'We ate by the lake. It snowed.' });
  await b.edit(memory.id, { body: 'We ate by the lake. It hailed.' });
  await syncInTurn(a, b, a);
  expect(await a.bodies()).toEqual(['We ate by the lake. It snowed. It hailed.']);
  await b.relaunch();
  expect(await b.notices()).toEqual([{ kind: 'clash', keptBoth: true }]);
});

test.each([
  ['after', () => [a, b, a]],
  ['before', () => [b, a, b]],
])('words that arrive %s the deletion of their memory are offered back', async (_, order) => {
  const added = samplePhoto();
  await a.journal.remove('memory', memory.id);
  await b.keepFile(added, 'added');
  await b.edit(memory.id, { body: `${memory.body}\n\nThen we swam.`, mediaRefs: [photo, added] });
  await syncInTurn(...order());

  expect([await a.values(), await b.values(), await a.notices()]).toEqual([[], [], []]);
  const [noticed] = await readNotices(b.journal);
  expect(noticed.notice.memory.body).toContain('Then we swam.');
  expect(String((await user.call('GET', '/backup')).bytes)).not.toContain('swam');
  expect(await b.fileText(added)).toBe('added');

  await discardRescued(b.journal, noticed);
  expect([await b.notices(), await b.fileText(added)]).toEqual([[], null]);
});

test('a change of date alone is nothing to offer back', async () => {
  await a.journal.remove('memory', memory.id);
  await b.edit(memory.id, { date: '2026-03-01' });
  await syncInTurn(a, b);
  expect([await b.values(), await b.notices(), await b.fileText(photo)]).toEqual([[], [], null]);
});

test.each([
  ['first', (fresh) => [fresh, a, fresh], () => a],
  ['last', (fresh) => [a, fresh, a], (fresh) => fresh],
])(
  'a phone that was set up with backup off, and connects %s, replaces nothing unasked',
  async (_, order, whoIsAsked) => {
    await user.call('DELETE', '/backup');
    const fresh = await newPhone(user);
    await fresh.journal.put('avatar', sampleAvatar({ hair: 'bob' }));
    await fresh.journal.put('homes', sampleHomes({ currentPlace: 'city' }));
    await user.call('PATCH', '/account', { backupOn: true });
    await syncInTurn(...order(fresh));
    for (const phone of [a, fresh]) {
      expect(await phone.values('avatar')).toEqual([avatar]);
      expect(await phone.values('homes')).toEqual([RECORDS.homes]);
    }

    const asked = whoIsAsked(fresh);
    const [aboutAvatar, aboutHomes] = await readNotices(asked.journal);
    expect([aboutAvatar.notice.kind, aboutHomes.notice.kind]).toEqual(['rival', 'rival']);
    const { here, there } = aboutAvatar.notice;
    await chooseRival(asked.journal, aboutAvatar, asked === fresh ? here : there);
    await syncInTurn(asked, a, fresh);
    for (const phone of [a, fresh]) {
      expect(await phone.values('avatar')).toMatchObject([
        { look: { ...STARTING_LOOK, hair: 'bob' } },
      ]);
    }
  },
);
