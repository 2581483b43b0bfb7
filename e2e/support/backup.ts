import { byId, expect, importEntries, signUp } from './app';

export const status = (page) => byId(page, 'backup-status');
export const backupSwitch = (page) => page.getByRole('switch', { name: 'Backup', exact: true });

/** Leaves the page on Settings, once a sync that began there has caught up. */
export async function backUp(page) {
  await page.goto(new URL('/settings', page.url()).href);
  await expect(status(page)).toHaveText(/^Backed up/);
}

export async function backedUpJournal(page, server, entries) {
  const contact = await signUp(page, server);
  await importEntries(page, entries);
  await backUp(page);
  return contact;
}
