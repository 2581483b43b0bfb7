// The operator copies the database, and later puts the copy back.
import './phoneModules';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { sampleMemory, samplePerson } from '../server/sampleRecords';
import { startTestServer } from '../server/testServer';
import { newPhone, syncInTurn } from './devices';

const memory = sampleMemory({ body: 'We had a pinic. It rained.' });
const person = samplePerson();
let server, user, phone, tablet, putBack;

beforeEach(async () => {
  server = await startTestServer({ DATABASE_URL: '' });
  user = await server.signIn();
  [phone, tablet] = [await newPhone(user), await newPhone(user)];
  await phone.journal.put('memory', memory);
  await phone.journal.put('person', person);
  await syncInTurn(phone, tablet);
  const database = join(server.context.settings.DATA_DIR, 'journal.db');
  await server.restart(() => cpSync(database, `${database}.copy`));
  putBack = () => server.restart(() => cpSync(`${database}.copy`, database));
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
  await putBack();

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
  await putBack();
  await phone.sync('deletions');
  await tablet.sync();
  expect([await phone.values(), await tablet.values()]).toEqual([[], []]);
});

test('the server gets what it lost, even once its revisions are used again', async () => {
  await phone.journal.put('memory', sampleMemory({ body: 'After the copy.' }));
  await phone.sync();
  await putBack();
  for (const body of ['One.', 'Two.']) await tablet.journal.put('memory', sampleMemory({ body }));
  await syncInTurn(tablet, phone, tablet);
  for (const device of [phone, tablet]) {
    expect(await device.bodies()).toEqual(['After the copy.', 'One.', 'Two.', memory.body]);
  }
});

test('edits of different fields on either side of the loss both stand', async () => {
  await phone.edit(person.id, { name: 'Samira' }, 'person');
  await phone.edit(memory.id, { body: 'We had a picnic.' });
  await phone.sync();
  await putBack();
  await tablet.edit(person.id, { startDate: '2015-01-01' }, 'person');
  await tablet.edit(memory.id, { date: '2026-03-01' });
  await syncInTurn(phone, tablet, phone);
  for (const device of [phone, tablet]) {
    expect(await device.values('person')).toMatchObject([
      { name: 'Samira', startDate: '2015-01-01' },
    ]);
    expect(await device.values()).toMatchObject([{ body: 'We had a picnic.', date: '2026-03-01' }]);
  }
});
