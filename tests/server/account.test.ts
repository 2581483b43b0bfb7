import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { deleting, sampleMemory, samplePhoto, saving } from './sampleRecords';
import { ON_SERVICES } from './storage';
import { DAY, startTestServer } from './testServer';

const contact = 'ada@example.com';
let server, user;
beforeEach(async () => {
  server = await startTestServer();
  user = await server.signIn(contact);
});
afterEach(() => server.stop());

const account = async () => (await user.call('GET', '/account')).body;

test('the owner changes the name and the switches, and nothing else', async () => {
  const displayName = "<b>Ada</b>'; drop table accounts; -- مرحبا";
  await user.call('PATCH', '/account', { displayName, aiConsent: true });
  await user.call('PATCH', '/account', { plan: 'active', musicSubscriber: true, paidUntil: 9e12 });
  expect(await account()).toEqual({
    ...user.account,
    displayName,
    aiConsent: true,
    turnedOnAt: { backupOn: 0, aiConsent: server.clock.now },
  });

  const changed = await user.call('PATCH', '/account', { displayName: ' Ada\0\nL ' });
  expect(changed.body.displayName).toBe('Ada L');
});

test('the trial lapses after a year', async () => {
  for (const [days, plan] of [
    [150, 'trial'],
    [150, 'trial'],
    [64, 'trial'],
    [1, 'lapsed'],
  ]) {
    server.clock.now += days * DAY;
    expect((await account()).plan).toBe(plan);
  }
});

test('the operator sets the plan and the music flag', async () => {
  for (const plan of ['lapsed', 'active', 'trial', 'active', 'lapsed']) {
    await user.setPlan(plan);
    expect((await account()).plan).toBe(plan);
  }
  expect(await server.operate('ADA@example.com', '--music', 'on')).toBe(
    `${contact}: plan lapsed, music on`,
  );
  expect((await account()).musicSubscriber).toBe(true);
  await expect(server.operate(contact, '--plan', 'gold')).rejects.toThrow('Usage');
  await expect(server.operate('bea@example.com')).rejects.toThrow('no account');
});

test('deleting the account leaves no row and no file', async () => {
  const photo = samplePhoto();
  const changes = [saving(sampleMemory({ mediaRefs: [photo] }))];
  await user.call('PUT', '/backup/memories', { changes });
  await user.call('PUT', `/backup/media/${photo.id}`, Buffer.from('picture'));
  await server.call('POST', '/auth/request', { contact });
  const { db, settings } = server.context;
  expect(await server.storage.files()).toHaveLength(1);

  expect((await user.call('DELETE', '/account')).status).toBe(204);

  const tables = ['accounts', 'sessions', 'signInCodes', 'records', 'recordLinks', 'backupMedia'];
  for (const table of [...tables, 'backupRuns', 'mediaSweeps']) {
    expect(await db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
  expect(readdirSync(join(settings.DATA_DIR, 'media'), { recursive: true })).toEqual(['.incoming']);
  expect(await server.storage.files()).toEqual([]);
  expect((await server.signIn(contact)).account.id).not.toBe(user.account.id);
});

test("deleted words are in none of the data folder's files", async () => {
  const { DATA_DIR } = server.context.settings;
  const onDisk = (words) =>
    readdirSync(DATA_DIR, { withFileTypes: true }).some(
      (entry) => entry.isFile() && readFileSync(join(DATA_DIR, entry.name)).includes(words),
    );
  const memory = sampleMemory({ body: 'A regretted sentence' });
  await user.call('PUT', '/backup/memories', { changes: [saving(memory)] });
  expect(onDisk(memory.body)).toBe(!ON_SERVICES);

  await user.call('PUT', '/backup/memories', { changes: [deleting(memory)] });
  expect(onDisk(memory.body)).toBe(false);
  await user.call('DELETE', '/account');
  expect(onDisk(contact)).toBe(false);
});
