// What the user is told when two phones disagree. tests/sync has the rules themselves.
import {
  button,
  byId,
  dialog,
  expect,
  field,
  openTab,
  setUpWorld,
  signIn,
  test,
  text,
} from './support/app';
import { backedUpJournal, backUp, backupSwitch, status } from './support/backup';

const BODY = 'What happened?';
const ENTRY = { date: '2024-06-01', body: 'We ate by the lake. It rained.' };

async function openMemory(phone) {
  await openTab(phone, 'Home');
  await byId(phone, 'memory-card').last().click();
}

async function rewrite(phone, body) {
  await openMemory(phone);
  await button(phone, 'Edit').click();
  await field(phone, BODY).fill(body);
  await button(phone, 'Save').click();
  await expect(button(phone, 'Edit')).toBeVisible();
}

/** Both have the entry. The second stays out of touch with its backup until `reconnect`. */
async function twoPhones(page, server, anotherPhone) {
  const contact = await backedUpJournal(page, server, [ENTRY]);
  const other = await anotherPhone();
  await signIn(other, server, contact);
  await expect(byId(other, 'streak')).toBeVisible();
  await other.route('**/account', (route) => route.abort());
  return other;
}

async function reconnect(phone) {
  await phone.unrouteAll();
  await backUp(phone);
  await openTab(phone, 'Home');
}

test('a clash over the same words is told, and both are kept', async ({
  page,
  server,
  anotherPhone,
}) => {
  const other = await twoPhones(page, server, anotherPhone);
  await rewrite(other, 'We ate by the lake. It hailed.');
  await rewrite(page, 'We ate by the lake. It snowed.');
  await backUp(page);
  await reconnect(other);

  await expect(text(other, /Jun 1, 2024 was changed on two devices/).first()).toBeVisible();
  await button(other, 'Show').click();
  await expect(text(other, 'We ate by the lake. It snowed. It hailed.').last()).toBeVisible();
  await button(other, 'Back').click();
  await expect(text(other, /changed on two devices/)).toHaveCount(0);
});

test('words added to a memory that was deleted elsewhere are offered as a draft', async ({
  page,
  server,
  anotherPhone,
}) => {
  const other = await twoPhones(page, server, anotherPhone);
  await rewrite(other, `${ENTRY.body}\n\nThen we swam.`);
  await openMemory(page);
  await button(page, 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await expect(text(page, 'Deleted')).toBeVisible();
  await backUp(page);
  await reconnect(other);

  await expect(byId(other, 'memory-card')).toHaveCount(0);
  await button(other, 'Open draft').click();
  await expect(field(other, BODY)).toHaveValue('Then we swam.');
  await button(other, 'Save').click();
  await expect(button(other, 'Edit')).toBeVisible();
  await backUp(other);
  await backUp(page);
  await openTab(page, 'Home');
  await expect(byId(page, 'memory-card').last()).toContainText('Then we swam.');
});

test('a phone that was set up with backup off asks which avatar to keep', async ({
  page,
  server,
  anotherPhone,
}) => {
  const contact = await backedUpJournal(page, server, [ENTRY]);
  await backupSwitch(page).click();
  await button(dialog(page), 'Delete cloud copy').click();
  await expect(status(page)).toHaveText('Off. Your journal is only on this device.');

  const fresh = await anotherPhone();
  await signIn(fresh, server, contact);
  await button(fresh, 'Set up this device').click();
  await button(fresh, 'Shuffle').click();
  await setUpWorld(fresh);
  await openTab(fresh, 'Settings');
  await backupSwitch(fresh).click();
  await expect(status(fresh)).toHaveText(/^Backed up/);

  await backUp(page);
  await expect(text(page, /set up with different avatars/)).toBeVisible();
  await button(page, "This device's").click();
  await expect(text(page, /set up with different avatars/)).toHaveCount(0);
});
