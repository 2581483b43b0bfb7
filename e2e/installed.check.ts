// Run by `npm run check-install`, which passes the installed commands in INSTALLED.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { byId, expect, openTab, signIn, signUp, test, text, typeMemory } from './support/app';
import { startServer } from './support/server';

const programs = JSON.parse(process.env.INSTALLED ?? '[]');

programs.forEach((program, at) => {
  test(`install ${at + 1} captures a memory, and its data survives a change of install`, async ({
    page,
    anotherPhone,
  }) => {
    // With no DATA_DIR, the data goes to the user's home folder.
    const settings = { HOME: mkdtempSync(join(tmpdir(), 'home-')), DATA_DIR: '' };
    const server = await startServer(settings, program);
    const contact = await signUp(page, server);
    await typeMemory(page, 'Installed and writing.');
    await openTab(page, 'My Life');
    await byId(page, 'signpost').first().click();
    await expect(page).toHaveURL(/memory/);
    await expect(text(page, 'Installed and writing.')).toBeVisible();
    await page.goto(`${server.url}/settings`);
    await expect(byId(page, 'backup-status')).toHaveText(/^Backed up/);
    await server.stop();

    const upgraded = await startServer(settings, programs.at(at - 1));
    const phone = await anotherPhone();
    await signIn(phone, upgraded, contact);
    await expect(byId(phone, 'memory-card')).toContainText('Installed and writing.');
    await upgraded.stop();
    rmSync(settings.HOME, { recursive: true });
  });
});
