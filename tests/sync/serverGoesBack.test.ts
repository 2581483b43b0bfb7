// The operator copies the database, and later puts the copy back.
import './phoneModules';
import { sampleMemory, samplePerson } from '../server/sampleRecords';
import { startTestServer } from '../server/testServer';
import { newPhone, syncInTurn } from './devices';

const memory = sampleMemory({ body: 'We had a pinic. It rained.' });
const person = samplePerson();
let server, user, phone, tablet;

beforeEach(async () => {
  server = await startTestServer({ DATABASE_URL: '' });
  user = await server.signIn();
  [phone, tablet] = [await newPhone(user), await newPhone(user)];
  await phone.journal.put('memory', memory);
  await phone.journal.put('person', person);
  await syncInTurn(phone, tablet);
  await server.keepCopy();
});
afterEach(() => server.stop());

test.each([
  ['had seen them', true],
  ['had not', false],
])("a device's newer versions stand, where the other %s", async (_, hadSeen) => {
  await phone.edit(memory.id, { body: 'We had a pinic.' });
  await phone.sync();
  await phone.edit(memory.id, { body: 'We had a picnic.' });
  await phone.edit(person.id, { name: 'Samira' }, 'person');
  await syncInTurn(phone, ...(hadSeen ? [tablet] : []));
  await server.putCopyBack();

  const fresh = await newPhone(user);
  await syncInTurn(tablet, fresh, phone, tablet, fresh);
  for (const device of [phone, tablet, fresh]) {
    expect(await device.bodies()).toEqual(['We had a picnic.']);
    expect(await device.values('person')).toMatchObject([{ name: 'Samira' }]);
    expect(await device.notices()).toEqual([]);
  }
});

test('a deletion stays, also while backup is off', async () => {
  await phone.journal.remove('memory', memory.id);
  await phone.sync();
  await server.putCopyBack();
  await phone.sync('deletions');
  await tablet.sync();
  expect([await phone.values(), await tablet.values()]).toEqual([[], []]);
});

test('the server gets what it lost, even once its revisions are used again', async () => {
  await phone.journal.put('memory', sampleMemory({ body: 'After the copy.' }));
  await phone.sync();
  await server.putCopyBack();
  for (const body of ['One.', 'Two.']) await tablet.journal.put('memory', sampleMemory({ body }));
  await syncInTurn(tablet, phone, tablet);
  for (const device of [phone, tablet]) {
    expect(await device.bodies()).toEqual(['After the copy.', 'One.', 'Two.', memory.body]);
  }
});

test.each([
  ['first', () => [phone, tablet, phone]],
  ['last', () => [tablet, phone, tablet]],
])(
  'edits on either side of the loss both stand, where the earlier one returns %s',
  async (_, order) => {
    await phone.edit(memory.id, { body: 'We had a pinic.', starred: true });
    await phone.sync();
    await phone.edit(person.id, { name: 'Samira' }, 'person');
    await phone.edit(memory.id, { body: 'We had a picnic.' });
    await phone.sync();
    await server.putCopyBack();
    await tablet.edit(person.id, { startDate: '2015-01-01' }, 'person');
    await tablet.edit(memory.id, { date: '2026-03-01' });
    await syncInTurn(...order());
    for (const device of [phone, tablet]) {
      expect(await device.notices()).toEqual([]);
      expect(JSON.stringify(await device.entries())).not.toContain('It rained');
      expect(await device.values('person')).toMatchObject([
        { name: 'Samira', startDate: '2015-01-01' },
      ]);
      expect(await device.values()).toMatchObject([
        { body: 'We had a picnic.', date: '2026-03-01', starred: true },
      ]);
    }
  },
);

test('where both changed one field and its base is lost, no words are, and the user is told', async () => {
  await phone.edit(memory.id, { body: 'We had a pinic. It snowed.', date: '2026-03-02' });
  await phone.sync();
  await server.putCopyBack();
  await tablet.edit(memory.id, { body: 'We had a pinic. It hailed.', date: '2026-03-01' });
  await syncInTurn(tablet, phone, tablet);
  expect(await tablet.values()).toMatchObject([
    { body: 'We had a pinic. It hailed. It snowed.', date: '2026-03-02' },
  ]);
  expect(await phone.notices()).toMatchObject([{ kind: 'clash' }]);
});
