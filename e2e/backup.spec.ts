import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { addDays } from '@core/days';
import { sampleMemory, samplePhoto } from '../tests/server/sampleRecords';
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
} from './support/app';
import { everythingStored } from './support/stored';

const ENTRIES = [
  { date: '2024-12-31', body: 'Fireworks from the roof.' },
  { date: '2025-01-01', body: 'Pancakes at noon.' },
];
const status = (page) => byId(page, 'backup-status');
const backupSwitch = (page) => page.getByRole('switch', { name: 'Backup', exact: true });

async function backedUpJournal(page, server, entries = ENTRIES) {
  const contact = await signUp(page, server);
  await importEntries(page, entries);
  await page.reload();
  await expect(status(page)).toHaveText(/^Backed up/);
  return contact;
}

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
  const contact = await backedUpJournal(page, server);
  await backupSwitch(page).click();
  await button(dialog(page), 'Keep cloud copy').click();
  await expect(status(page)).toHaveText(/^Off. The cloud copy remains/);
  await button(page, 'Delete cloud copy').click();
  await button(dialog(page), 'Delete').click();
  await expect(status(page)).toHaveText('Off. Your journal is only on this device.');

  const phone = await anotherPhone();
  await signIn(phone, server, contact);
  await expect(button(phone, 'Shuffle')).toBeVisible();

  await backupSwitch(page).click();
  await expect(status(page)).toHaveText(/^Backed up/);
  await phone.reload();
  await expectEntries(phone);
});

test('deleting the account offers an export, and the journal can be taken up again', async ({
  page,
  server,
}) => {
  const contact = await backedUpJournal(page, server);
  await button(page, 'Delete account').click();
  await expect(button(dialog(page), 'Export first')).toBeVisible();
  await button(dialog(page), 'Skip export').click();
  await button(dialog(page), 'Delete account').click();

  await enterCode(page, server, contact);
  await page
    .getByRole('button', { name: /journal/i })
    .first()
    .click();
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
  await phone.route('**/backup/media/*', (route) => route.abort());
  await signIn(phone, server, contact);
  await openTab(phone, 'Settings');
  await backupSwitch(phone).click();
  await button(dialog(phone), 'Delete cloud copy').click();
  await expect(text(phone, /^The cloud copy wasn't deleted/)).toBeVisible();
  await expect(status(phone)).toHaveText(/^Off. The cloud copy remains/);

  await phone.unrouteAll();
  await button(phone, 'Delete cloud copy').click();
  await button(dialog(phone), 'Delete').click();
  await expect(status(phone)).toHaveText('Off. Your journal is only on this device.');
  expect(await everythingStored(phone)).toContain(PICTURE);
});
