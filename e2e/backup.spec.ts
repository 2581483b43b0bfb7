import { cpSync, rmSync } from 'node:fs';
import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { addDays } from '@core/days';
import { sampleMemory, samplePhoto } from '../tests/server/sampleRecords';
import { temporaryFolder } from '../tests/server/storage';
import {
  button,
  byId,
  dialog,
  enterCode,
  expect,
  importEntries,
  openTab,
  signIn,
  signUp,
  test,
  text,
  typeMemory,
} from './support/app';
import { backedUpJournal, backUp, backupSwitch, status } from './support/backup';
import { startServer } from './support/server';
import { everythingStored } from './support/stored';

const ENTRIES = [
  { date: '2024-12-31', body: 'Fireworks from the roof.' },
  { date: '2025-01-01', body: 'Pancakes at noon.' },
];

async function expectEntries(page) {
  for (const { body } of ENTRIES) await expect(text(page, body).first()).toBeVisible();
}

test('a new phone gets the journal back, and a failed restore is not taken for a new account', async ({
  page,
  server,
  anotherPhone,
}) => {
  const older = Array.from({ length: 1100 }, (_, at) => ({
    date: addDays('2020-01-01', at),
    body: `Day ${at}`,
  }));
  const contact = await backedUpJournal(page, server, [...older, ...ENTRIES]);

  const phone = await anotherPhone({ timezoneId: 'America/Los_Angeles' });
  await phone.route('**/backup?*', (route) => route.abort());
  await signIn(phone, server, contact);
  await expect(text(phone, 'Backup not reached yet')).toBeVisible();
  await expect(button(phone, 'Save')).toHaveCount(0);

  await phone.unrouteAll();
  await button(phone, 'Try again').click();
  await expectEntries(phone);
  await openTab(phone, 'Settings');
  await expect(status(phone)).toHaveText(/^Backed up/);
});

test('changes wait while offline or lapsed, and go when they can', async ({ page, server }) => {
  const contact = await signUp(page, server);
  await page.route('**/backup/memories', (route) => route.abort());
  await importEntries(page, ENTRIES);
  await expect(status(page)).toHaveText(/^You're offline\. \d changes are waiting/);
  await page.unrouteAll();
  await expect(status(page)).toHaveText(/^Backed up/, { timeout: 40_000 });

  server.setAccount(contact, '--plan', 'lapsed');
  await page.reload();
  await expect(page.getByTestId('backup-status')).toHaveText(/^Paused/);
});

test('turning backup off asks about the cloud copy, and turning it on fills it again', async ({
  page,
  server,
  anotherPhone,
}) => {
  const contact = await backedUpJournal(page, server, ENTRIES);
  await backupSwitch(page).click();
  await button(dialog(page), 'Keep cloud copy').click();
  await expect(status(page)).toHaveText(/^Off. The cloud copy remains/);
  await button(page, 'Delete cloud copy').click();
  await button(dialog(page), 'Delete').click();
  await expect(status(page)).toHaveText('Off. Your journal is only on this device.');

  const phone = await anotherPhone();
  await signIn(phone, server, contact);
  await expect(text(phone, 'Backup is off for this account')).toBeVisible();

  await backupSwitch(page).click();
  await expect(status(page)).toHaveText(/^Backed up/);
  await button(phone, 'Check again').click();
  await expectEntries(phone);
});

test('backup is turned off offline, and the server hears of it first', async ({ page, server }) => {
  await backedUpJournal(page, server, ENTRIES);
  await page.context().setOffline(true);
  await backupSwitch(page).click();
  await button(dialog(page), 'Keep cloud copy').click();
  await expect(status(page)).toHaveText(/^Off/);
  const told = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.context().setOffline(false);
  expect(await (await told).json()).toMatchObject({ backupOn: false });
});

test('a server that is put back to when backup was on gets no private memory', async ({ page }) => {
  const [DATA_DIR, copy] = [temporaryFolder(), temporaryFolder()];
  let server = await startServer({ DATA_DIR });
  async function whileStopped(from, to) {
    await server.stop();
    rmSync(to, { recursive: true });
    cpSync(from, to, { recursive: true });
    server = await startServer({ DATA_DIR, PORT: new URL(server.url).port });
  }
  try {
    await backedUpJournal(page, server, ENTRIES);
    await whileStopped(DATA_DIR, copy);
    await backupSwitch(page).click();
    await button(dialog(page), 'Delete cloud copy').click();
    await expect(status(page)).toHaveText('Off. Your journal is only on this device.');
    await openTab(page, 'Home');
    await typeMemory(page, 'For my eyes only');

    const sent = [];
    page.on('request', (request) => sent.push(request.postData()));
    await whileStopped(copy, DATA_DIR);
    await page.goto(`${server.url}/settings`);
    await expect(status(page)).toHaveText(/^Off. The cloud copy remains/);
    await expect.poll(() => sent.join()).toContain('"backupOn":false');
    expect(sent.join()).not.toContain('For my eyes only');
  } finally {
    await server.stop();
    for (const folder of [DATA_DIR, copy]) rmSync(folder, { recursive: true });
  }
});

test('with storage full, a memory can still be deleted', async ({ page, server }) => {
  await backedUpJournal(page, server, ENTRIES);
  await page.addInitScript(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('No room', 'QuotaExceededError');
    };
  });
  await page.goto('/');
  await byId(page, 'memory-card').filter({ hasText: ENTRIES[1].body }).last().click();
  await button(page, 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await expect(text(page, 'Deleted')).toBeVisible();
  await page.reload();
  await expect(text(page, ENTRIES[0].body).first()).toBeVisible();
  await expect(text(page, ENTRIES[1].body)).toHaveCount(0);
});

test('deleting the account offers an export, and the journal can be taken up again', async ({
  page,
  server,
}) => {
  const contact = await backedUpJournal(page, server, ENTRIES);
  await button(page, 'Delete account').click();
  await expect(button(dialog(page), 'Export first')).toBeVisible();
  await button(dialog(page), 'Skip export').click();
  await button(dialog(page), 'Delete account').click();

  await enterCode(page, server, contact);
  await button(page, 'Continue that journal').click();
  await openTab(page, 'Home');
  await expectEntries(page);
  await openTab(page, 'Settings');
  await expect(status(page)).toHaveText(/^Backed up/);
});

test('media that is only in the cloud is downloaded before the cloud copy is deleted', async ({
  page,
  server,
  anotherPhone,
}) => {
  const PICTURE = 'the bytes of a picture';
  const zip = new ZipWriter(new Uint8ArrayWriter(), { level: 0 });
  const memory = sampleMemory({ mediaRefs: [samplePhoto('photo')] });
  await zip.add('journal.json', new TextReader('{"app":"pixel-journal-diary","format":1}'));
  await zip.add('memories/2026-03.jsonl', new TextReader(JSON.stringify(memory)));
  await zip.add('media/photo.png', new TextReader(PICTURE));
  const buffer = Buffer.from(await zip.close());

  const contact = await signUp(page, server);
  await openTab(page, 'Settings');
  const [chooser, uploaded] = [
    page.waitForEvent('filechooser'),
    page.waitForResponse('**/backup/media/*'),
  ];
  await button(page, 'Import journal').click();
  await (await chooser).setFiles({ name: 'journal.zip', mimeType: 'application/zip', buffer });
  expect((await uploaded).status()).toBe(204);

  const phone = await anotherPhone();
  await phone.route('**/backup/media/*', () => {});
  await signIn(phone, server, contact);
  await openTab(phone, 'Settings');
  await backupSwitch(page).click();
  await expect(dialog(page)).toContainText("Another of your devices hasn't downloaded 1 photo");
  await button(dialog(page), 'Cancel').click();

  await backupSwitch(phone).click();
  await button(dialog(phone), 'Delete cloud copy').click();
  await button(dialog(phone).filter({ hasText: 'Downloading first' }), 'Cancel').click();
  await phone.route('**/backup/media/*', (route) => route.abort());
  await backUp(phone);

  await backupSwitch(phone).click();
  await button(dialog(phone), 'Delete cloud copy').click();
  await expect(text(phone, /^The cloud copy wasn't deleted/)).toBeVisible();
  await expect(status(phone)).toHaveText(/^Off. The cloud copy remains/);

  await phone.unrouteAll({ behavior: 'ignoreErrors' });
  await button(phone, 'Delete cloud copy').click();
  await button(dialog(phone), 'Delete').click();
  await expect(status(phone)).toHaveText('Off. Your journal is only on this device.');
  expect(await everythingStored(phone)).toContain(PICTURE);
});
