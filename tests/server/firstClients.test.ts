// A client written from the first release's API page: it sends no lineage, leaves merging to the
// server, and drops every field that it does not know.
import { sampleAvatar, sampleMemory, saving } from './sampleRecords';
import { startTestServer } from './testServer';

const home = { id: 'first', place: 'beach', startYear: 2000, endYear: 2004 };
const homes = { id: 'homes', currentPlace: 'city', residences: [home] };
const dog = {
  id: 'dog',
  kind: 'dog',
  name: 'Sample dog',
  look: { shape: 'spitz', coat: 'grey' },
  startDate: '2020-01-01',
  endDate: null,
  ended: false,
};

/** A type, the record as that client knows it, the fields added since, and an edit of its. */
const CASES = [
  [
    'memory',
    sampleMemory(),
    { question: 'Why?', starred: true, leftOut: true, motif: 'none', tone: 'bright' },
    { date: '2026-03-01' },
  ],
  [
    'avatar',
    sampleAvatar(),
    { birthYear: 1990, headlinesByYear: { 2020: 'Indoors' } },
    { hatsByYear: { 2021: 'cap' } },
  ],
  [
    'homes',
    homes,
    {
      currentName: 'The flat',
      currentHemisphere: 'south',
      residences: [{ ...home, name: 'The hut', hemisphere: 'north' }],
    },
    { currentPlace: 'forest' },
  ],
  [
    'person',
    dog,
    { birthYear: 2019, otherNames: ['Pup'], inMemory: true, leftOut: true },
    { name: 'Renamed' },
  ],
];

let server, user;
beforeAll(async () => (server = await startTestServer()));
beforeEach(async () => (user = await server.signIn()));
afterAll(() => server.stop());

const send = async (change) =>
  (await user.call('PUT', '/backup/memories', { changes: [change] })).body.receipts[0];
const stored = async () => (await user.call('GET', '/backup')).body.revisions[0].record.data;

describe.each(CASES)('an edit of a %s', (type, known, newer, edit) => {
  const edited = { ...known, ...edit };

  test.each([
    ['on the latest revision', 2, {}],
    ['on an earlier revision', 1, {}],
    ['by an upgraded device that fetched it before', 2, { lineage: [] }],
  ])('%s erases no newer field', async (_, baseRev, extra) => {
    const { lineage } = await send({ ...saving(known, 0, type), lineage: [] });
    await send({ ...saving({ ...known, ...newer }, 1, type), lineage });
    await send({ ...saving(edited, baseRev, type), ...extra });
    expect(await stored()).toEqual({ ...known, ...newer, ...edit });
  });

  test('gets the receipt that it always did, and so does its retry', async () => {
    await send(saving({ ...known, ...newer }, 0, type));
    const change = saving(edited, 1, type);
    expect([await send(change), await send(change)]).toEqual([{ rev: 2 }, { rev: 2 }]);
  });
});

test('a field that is sent empty is cleared', async () => {
  const memory = sampleMemory({ starred: true, tone: 'heavy' });
  await send(saving(memory));
  await send(saving({ ...memory, starred: false, tone: null }, 1));
  expect(await stored()).toMatchObject({ starred: false, tone: null });
});
