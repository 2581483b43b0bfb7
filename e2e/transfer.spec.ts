import {
  button,
  byId,
  dialog,
  expect,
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
