import {
  button,
  byId,
  dialog,
  enterCode,
  expect,
  openTab,
  setUpWorld,
  test,
  text,
} from './support/app';
import { backedUpJournal, backUp, backupSwitch, status } from './support/backup';
import { everythingStored } from './support/stored';

const ENTRIES = [
  { date: '2023-12-31', body: 'Fireworks from the roof.' },
  { date: '2024-01-01', body: 'Pancakes at noon.' },
];

/** Answers with the bodies of all requests from then on. */
async function deleteAccountAndReturn(page, server, contact, choice) {
  await button(page, 'Delete account').click();
  await button(dialog(page), 'Skip export').click();
  await button(dialog(page), 'Delete account').click();
  const sent = [];
  page.on('request', (request) => sent.push(request.postData()));
  await enterCode(page, server, contact);
  await button(page, choice).click();
  return sent;
}

test('a journal that was left for a new one can be read, exported, merged and erased, with no upload', async ({
  page,
  server,
}) => {
  const contact = await backedUpJournal(page, server, ENTRIES);
  const sent = await deleteAccountAndReturn(page, server, contact, 'Start a new one');
  await setUpWorld(page);
  await backUp(page);
  await button(page, 'Earlier journals').click();
  await expect(text(page, '2023 to 2024 · 2 memories')).toBeVisible();

  await button(page, 'Open').click();
  await expect(text(page, 'Pancakes at noon.')).toBeVisible();
  await button(page, 'December 2023').click();
  await expect(text(page, 'Fireworks from the roof.')).toBeVisible();
  await button(page, 'Back').click();

  const download = page.waitForEvent('download');
  await button(page, 'Export').click();
  expect(
    String(Buffer.concat(await (await (await download).createReadStream()).toArray())),
  ).toContain('memories/2023-12.jsonl');

  await button(page, 'Merge into my journal').click();
  await button(dialog(page), 'Turn off backup and merge').click();
  await expect(text(page, /^Imported 2/).first()).toBeVisible();

  await button(page, 'Erase').click();
  await button(dialog(page), 'Erase').click();
  await expect(text(page, 'No earlier journals')).toBeVisible();
  expect((await everythingStored(page)).match(/Pancakes at noon/g)).toHaveLength(1);

  await page.goto('/');
  await expect(byId(page, 'memory-card').last()).toContainText('Fireworks from the roof.');
  expect(sent.join()).not.toContain('Pancakes');
});

test('a journal with backup off is continued with backup off', async ({ page, server }) => {
  const contact = await backedUpJournal(page, server, ENTRIES);
  await backupSwitch(page).click();
  await button(dialog(page), 'Keep cloud copy').click();
  await expect(status(page)).toHaveText(/^Off/);
  const sent = await deleteAccountAndReturn(page, server, contact, 'Continue that journal');
  await openTab(page, 'Settings');
  await expect(status(page)).toHaveText('Off. Your journal is only on this device.');
  await expect.poll(() => sent.join()).toContain('"backupOn":false');
  expect(sent.join()).not.toContain('Pancakes');
});
