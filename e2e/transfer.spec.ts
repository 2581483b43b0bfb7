import { TextReader, Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { PNG } from 'pngjs';
import {
  button,
  byId,
  dialog,
  expect,
  field,
  importEntries,
  importFile,
  openTab,
  signUp,
  test,
  text,
} from './support/app';

const ENTRIES = Array.from({ length: 60 }, (_, at) => ({
  date: `${2019 + Math.floor(at / 12)}-${String((at % 12) + 1).padStart(2, '0')}-15`,
  body: `Entry number ${at + 1}.`,
}));

test('an import reports bad lines, adds nothing twice, and Home scrolls back through all of it', async ({
  page,
  server,
}) => {
  await signUp(page, server);
  await importEntries(page, [...ENTRIES, { date: '2021-02-30', body: 'No such day' }]);
  await expect(dialog(page)).toContainText("Line 61: its date isn't a real day");
  await button(dialog(page), 'OK').click();
  await expect(text(page, 'Imported 60 memories.')).toBeVisible();
  await importEntries(page, ENTRIES);
  await expect(text(page, 'Imported 0 memories. 60 were already here.')).toBeVisible();

  await openTab(page, 'Home');
  await expect(byId(page, 'memory-card').first()).toContainText('Entry number 60.');
  await expect(async () => {
    await byId(page, 'memory-card').last().scrollIntoViewIfNeeded();
    await expect(text(page, 'Entry number 1.')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [50] });
  await button(page, 'Jump to a year').click();
  await button(page, '2021').click();
  await expect(byId(page, 'memory-card').first()).toContainText('Entry number 36.');
});

test('Home shows this day in earlier years', async ({ page, server }) => {
  await page.clock.setSystemTime('2025-03-15T12:00:00Z');
  await signUp(page, server);
  await importEntries(page, ENTRIES);
  await openTab(page, 'Home');
  await expect(page.getByRole('button', { name: /On this day, 2 years ago/ })).toContainText(
    'Entry number 51.',
  );
  await button(page, 'Another year').click();
  await expect(page.getByRole('button', { name: /On this day, 3 years ago/ })).toContainText(
    'Entry number 39.',
  );
});

test('an export opens in another account, and a cut-off one is refused', async ({
  page,
  server,
  anotherPhone,
}) => {
  await signUp(page, server);
  await importEntries(page, ENTRIES);
  const download = page.waitForEvent('download');
  await button(page, 'Export journal').click();
  const zip = Buffer.concat(await (await (await download).createReadStream()).toArray());

  const other = await anotherPhone();
  await signUp(other, server);
  await importFile(other, 'export.zip', zip.subarray(0, zip.length / 2));
  await expect(dialog(other)).toContainText('cut off or damaged');
  await importFile(other, 'export.zip', zip);
  await expect(text(other, 'Imported 60 memories.')).toBeVisible();
  await other.goto('/achievements');
  await expect(byId(other, 'figure-written')).toContainText('60');
});

test("Day One's zip arrives with its photo, which search shows and an export carries on", async ({
  page,
  server,
}) => {
  const entry = {
    uuid: 'AAAA1111BBBB2222',
    creationDate: '2024-04-16T23:00:00Z',
    timeZone: 'Europe/Dublin',
    text: 'A picnic\\.\n![](dayone-moment://P1)',
    photos: [{ identifier: 'P1', md5: 'aa', type: 'png' }],
  };
  const picture = PNG.sync.write(new PNG({ width: 8, height: 8 }));
  const zip = new ZipWriter(new Uint8ArrayWriter());
  await zip.add('Journal.json', new TextReader(JSON.stringify({ metadata: {}, entries: [entry] })));
  await zip.add('photos/aa.png', new Uint8ArrayReader(new Uint8Array(picture)));
  await signUp(page, server);
  await importFile(page, 'Export.zip', Buffer.from(await zip.close()));
  await expect(text(page, /^Imported 1 memory\.$/)).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Export journal').click();
  const exported = Buffer.concat(await (await (await download).createReadStream()).toArray());
  expect(exported.includes(picture)).toBe(true);

  await page.goto('/search');
  await field(page, 'Search memories').fill('picnic,');
  await expect(byId(page, 'memory-card')).toHaveText(/Apr 17, 2024.*A picnic\./);
  await expect(byId(page, 'memory-card').locator('img')).toBeVisible();
});

test('a table whose dates could be read two ways is asked about', async ({ page, server }) => {
  const table = Buffer.from('My diary\n\nDate;Text\n01/02/2024;First\n03/04/2024;Second');
  await signUp(page, server);
  await importFile(page, 'diary.csv', table);
  await expect(dialog(page)).toContainText('Which day is 01/02/2024?');
  await button(dialog(page), 'Feb 1, 2024').click();
  await expect(text(page, 'Imported 2 memories.')).toBeVisible();
  await openTab(page, 'Home');
  await expect(byId(page, 'memory-card').first()).toContainText('Apr 3, 2024');
});
