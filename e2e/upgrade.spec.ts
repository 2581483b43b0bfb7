// A browser and a server as the first release left them, with drafts open and queues waiting.
import { cpSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { temporaryFolder } from '../tests/server/storage';
import { button, byId, enterCode, expect, test as base, text } from './support/app';
import { backUp } from './support/backup';
import { startServer } from './support/server';

const FIXTURE = join(__dirname, '../tests/fixtures/format-1/unfinished');
const CONTACT = 'sample@example.com';

const test = base.extend({
  oldServer: async ({}, use) => {
    const DATA_DIR = temporaryFolder();
    cpSync(join(FIXTURE, 'server'), DATA_DIR, { recursive: true });
    const server = await startServer({
      DATA_DIR,
      SERVER_SECRET: 'a-secret-for-the-fixtures-and-nothing-else',
    });
    server.setAccount(CONTACT, '--plan', 'active');
    await use(server);
    await server.stop();
    rmSync(DATA_DIR, { recursive: true });
  },
  baseURL: ({ oldServer }, use) => use(oldServer.url),
  page: async ({ page }, use) => {
    await page.clock.setSystemTime('2027-01-06T18:00:00Z');
    await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await page.goto('/blank');
    await page.evaluate(
      storeAsTheReleaseDid,
      JSON.parse(readFileSync(join(FIXTURE, 'browser.json'), 'utf8')),
    );
    await use(page);
  },
});

async function storeAsTheReleaseDid({ localStorage: values, files, media }) {
  Object.assign(localStorage, values);
  const opening = indexedDB.open('pixel-journal', 1);
  opening.onupgradeneeded = () => {
    const create = (name) => opening.result.createObjectStore(name);
    const [fileStore, listingStore, mediaStore] = ['files', 'listings', 'media'].map(create);
    const listings = {};
    for (const [path, file] of Object.entries(files)) {
      const [, folder, name] = /(.+)\/(.+)/.exec(path);
      fileStore.put(file, path);
      listingStore.put((listings[folder] ??= new Map()).set(name, file.stamp), folder);
    }
    for (const [path, { type, base64 }] of Object.entries(media)) {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      mediaStore.put(new Blob([bytes], { type }), path);
    }
  };
  await new Promise((resolve) => (opening.onsuccess = resolve));
  opening.result.close();
}

const typedValues = (page) =>
  page.getByRole('textbox').evaluateAll((fields) => fields.map(({ value }) => value));

test('every draft of the first release comes back', async ({ page }) => {
  for (const [path, words] of [
    ['/daily?mode=type', 'Sample daily draft'],
    ['/daily?mode=speak', 'Sample spoken draft'],
    ['/write', 'Sample writing draft'],
    ['/write?id=2027-01-47a0675d2d3c4f7b9b3a127ac3e438a4', 'Sample edit draft'],
    ['/capsule', 'Sample letter draft'],
    ['/chat/2027', 'Sample chat draft'],
    ['/person', 'Sample person draft'],
    ['/places', '2011'],
  ]) {
    await page.goto(path);
    await expect.poll(() => typedValues(page), { message: path }).toContain(words);
  }
  await page.goto('/');
  await expect(byId(page, 'streak')).toBeVisible();
  await expect(text(page, /damaged/)).toHaveCount(0);
});

test('every queue of the first release goes through', async ({ page, oldServer }) => {
  await page.goto('/');
  await expect(byId(page, 'memory-card')).toHaveCount(5);
  const sent = [];
  page.on('response', (response) => {
    const request = response.request();
    if (response.ok()) sent.push(`${request.method()} ${new URL(request.url()).pathname}`);
  });
  await button(page, 'Sign in again').click();
  await enterCode(page, oldServer, CONTACT);
  await expect(byId(page, 'streak')).toBeVisible();
  await expect.poll(() => sent).toContain('POST /shares/1caf90f1455a428dbe55c49a5471e110/revoke');
  await expect.poll(() => sent).toContain('POST /shares');
  await backUp(page);
  await expect.poll(() => sent).toContain('PUT /backup/media/8945b2a127de40ab8ccca223f6aa2dcf');

  // Its second wording reached the server with no answer, which is no clash with the third.
  await page.goto('/');
  await expect(text(page, /^Sample: third wording\.$/)).toBeVisible();
  await expect(text(page, /second wording|changed on two devices|damaged/)).toHaveCount(0);
});
