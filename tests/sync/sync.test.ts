import './phoneModules';
import { syncRecords } from '@/journal/backup/syncRecords';
import { deleteMemory } from '@/journal/deleteMemory';
import { revised } from '@/journal/Journal';
import { sampleCapsule, sampleMemory, samplePhoto, sampleReply } from '../server/sampleRecords';
import { startTestServer } from '../server/testServer';
import { dropped, newPhone, syncInTurn } from './devices';

const memory = sampleMemory({ body: 'First.' });
let server, user, phone, tablet;

beforeEach(async () => {
  server = await startTestServer();
  user = await server.signIn();
  [phone, tablet] = [await newPhone(user), await newPhone(user)];
  await phone.journal.put('memory', memory);
  await syncInTurn(phone, tablet);
});
afterEach(() => server.stop());

const inCloud = async () => String((await user.call('GET', '/backup')).bytes);

test('a stale phone takes nothing away, and two offline edits keep both texts', async () => {
  for (const body of ['A', 'B', 'C']) await phone.journal.put('memory', sampleMemory({ body }));
  await phone.edit(memory.id, { body: 'From the phone.' });
  await tablet.edit(memory.id, { body: 'From the tablet.' });
  await syncInTurn(phone, tablet, phone);
  for (const device of [phone, tablet]) {
    expect(await device.bodies()).toEqual(['A', 'B', 'C', 'From the phone.\n\nFrom the tablet.']);
  }
});

test('a deletion stays, and takes along the replies that another device made from it', async () => {
  await tablet.journal.put('chat', sampleReply([memory.id]));
  await tablet.edit(memory.id, { body: 'Stale.' });
  await phone.journal.remove('memory', memory.id);
  await syncInTurn(phone, tablet, phone);
  for (const device of [phone, tablet]) {
    expect((await device.entries()).map(({ value }) => value)).toEqual([null, null]);
  }
});

test('an edit after a lost answer and a relaunch does not conflict with itself', async () => {
  phone.network = (deliver) => deliver().then(dropped);
  for (const body of ['Second.', 'Third.']) {
    await phone.edit(memory.id, { body });
    await expect(phone.sync()).rejects.toMatchObject({ kind: 'offline' });
    await phone.relaunch();
  }
  await phone.edit(memory.id, { body: 'Fourth.' });
  phone.network = (deliver) => deliver();
  await syncInTurn(phone, tablet);
  expect(await tablet.bodies()).toEqual(['Fourth.']);
});

test('an edit made while its memory is being sent is sent next', async () => {
  await phone.edit(memory.id, { body: 'Second.' });
  phone.network = async (deliver, method) => {
    if (method === 'PUT') await phone.edit(memory.id, { body: 'Third.' });
    return deliver();
  };
  await phone.sync();
  expect([await phone.bodies(), await phone.waiting()]).toEqual([['Third.'], 1]);
  phone.network = (deliver) => deliver();
  await syncInTurn(phone, tablet);
  expect(await tablet.bodies()).toEqual(['Third.']);
});

test('one new memory is all that travels, in either direction', async () => {
  await phone.journal.put('memory', sampleMemory({ body: 'New.' }));
  const send = jest.spyOn(phone.server, 'send');
  const pageAfter = jest.spyOn(phone.server, 'pageAfter');
  await phone.sync();
  expect(send.mock.calls.flatMap(([changes]) => changes)).toHaveLength(1);
  expect(pageAfter).not.toHaveBeenCalled();
});

test('sending a memory also fetches what another device wrote before it', async () => {
  await tablet.edit(memory.id, { body: 'From the tablet.' });
  await tablet.sync();
  await phone.journal.put('memory', sampleMemory({ body: 'New.' }));
  await phone.sync();
  expect((await phone.bodies()).sort()).toEqual(['From the tablet.', 'New.']);
});

test('a change whose receipt could not be stored is settled by the next sync', async () => {
  await phone.edit(memory.id, { body: 'Second.' });
  phone.network = (deliver, method) => {
    if (method === 'PUT')
      jest.spyOn(phone.journal, 'editMany').mockRejectedValueOnce(new Error('No room'));
    return deliver();
  };
  await expect(phone.sync()).rejects.toThrow('No room');
  phone.network = (deliver) => deliver();
  await tablet.sync();
  await tablet.edit(memory.id, { body: 'Third.' });
  await syncInTurn(tablet, phone);
  expect([await phone.bodies(), await phone.waiting()]).toEqual([['Third.'], 0]);
});

test("an opened capsule's letter is never sent, and outlasts a change from elsewhere", async () => {
  const capsule = sampleCapsule();
  const letter = { title: '', body: 'Dear me' };
  await phone.journal.put('memory', capsule);
  await phone.journal.editEntry('memory', capsule.id, (entry) => ({ ...entry, letter }));
  await syncInTurn(phone, tablet);
  await tablet.journal.put('memory', sampleCapsule('wrapped'));
  await syncInTurn(tablet, phone);

  expect(await inCloud()).not.toContain('Dear me');
  expect(await phone.journal.memory(capsule.id)).toEqual({
    ...sampleCapsule('wrapped'),
    ...letter,
  });
});

test('with a lapsed plan, deletions go and the rest waits for the plan', async () => {
  await user.setPlan('lapsed');
  await phone.journal.put('memory', sampleMemory({ body: 'While lapsed.' }));
  await phone.sync('deletions');
  await phone.journal.remove('memory', memory.id);
  await phone.sync('deletions');
  expect(await inCloud()).not.toMatch(/First|While lapsed/);

  await user.setPlan('active');
  await syncInTurn(phone, tablet);
  expect(await tablet.bodies()).toEqual(['While lapsed.']);
});

test('a month of any size is written twice for its backup, however many requests it takes', async () => {
  const month = Array.from({ length: 2100 }, () => ({ type: 'memory', ...sampleMemory() }));
  await phone.journal.editMany(month, (one) => revised('memory', one.id, one));
  const send = jest.spyOn(phone.server, 'send');
  const write = jest.spyOn(phone.journal.folder('records'), 'write');
  await phone.sync();
  expect([send.mock.calls.length, write.mock.calls.length, await phone.waiting()]).toEqual([
    5, 2, 0,
  ]);
});

test('turning backup off stops an upload that is under way', async () => {
  const month = Array.from({ length: 600 }, () => ({ type: 'memory', ...sampleMemory() }));
  await phone.journal.editMany(month, (one) => revised('memory', one.id, one));
  const send = jest.spyOn(phone.server, 'send');
  await syncRecords(phone.journal, phone.server, () =>
    send.mock.calls.length === 0 ? 'everything' : 'deletions',
  );
  expect(await phone.waiting()).toBe(100);
});

test('deleting one of two versions keeps the photo that they share, whatever their dates', async () => {
  const photo = samplePhoto();
  const versions = [
    sampleMemory({ mediaRefs: [photo] }),
    sampleMemory({ id: '2019-07-other', date: '2019-07-04', mediaRefs: [photo] }),
  ];
  await phone.keepFile(photo, 'picture');
  for (const version of versions) await phone.journal.put('memory', version);
  await deleteMemory(phone.journal, versions[0].id);
  expect(await phone.fileText(photo)).toBe('picture');
  await deleteMemory(phone.journal, versions[1].id);
  expect(await phone.fileText(photo)).toBeNull();
});
