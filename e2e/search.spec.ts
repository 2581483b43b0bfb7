import { addDays } from '@core/days';
import {
  button,
  byId,
  dialog,
  expect,
  field,
  importEntries,
  signUp,
  test,
  text,
} from './support/app';

test('search finds words as they are typed, by year, offline and after an edit', async ({
  page,
  context,
  server,
}) => {
  await signUp(page, server);
  await importEntries(page, [
    { date: '2023-12-25', body: 'Café à Noël'.normalize('NFC') },
    { date: '2024-12-25', body: 'Café à Noël'.normalize('NFD') },
    {
      date: '2024-06-02',
      title: 'The Lord’s day',
      body: `${'Rain. '.repeat(200)}A <b>cafeteria</b>.`,
    },
  ]);
  await page.goto('/search');
  const [query, count] = [field(page, 'Search memories'), byId(page, 'result-count')];
  await query.pressSequentially('cafe');
  await expect(count).toHaveText('3 memories');
  await context.setOffline(true);
  await expect(byId(page, 'highlight')).toHaveText(['Café'.normalize('NFD'), 'cafe', 'Café']);
  await expect(text(page, /A <b>cafeteria<\/b>/)).toBeVisible();
  await query.pressSequentially(" lord's");
  await expect(count).toHaveText('1 memory');
  await query.fill('NOEL');
  await expect(count).toHaveText('2 memories');
  await button(page, '2023').click();
  await expect(byId(page, 'memory-card')).toHaveText([/Dec 25, 2023/]);

  await byId(page, 'memory-card').click();
  await button(page, 'Edit').click();
  await field(page, 'What happened?').fill('Tea at Easter');
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
  await button(page, 'Back').click();
  await expect(count).toHaveText('0 memories');
  await button(page, 'All years').click();
  await expect(count).toHaveText('1 memory');

  await query.fill('e');
  await button(page, '2023').click();
  await expect(count).toHaveText('1 memory');
  await byId(page, 'memory-card').click();
  await button(page, 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await expect(count).toHaveText('2 memories');
});

test('results scroll on to the oldest, whichever keyboard typed the word', async ({
  page,
  server,
}) => {
  await signUp(page, server);
  const days = Array.from({ length: 45 }, (_, at) => addDays('2024-01-01', at));
  await importEntries(
    page,
    days.map((date) => ({ date, body: 'کتاب خریدیم!' })),
  );
  await page.goto('/search');
  await field(page, 'Search memories').fill('كتاب،');
  await expect(byId(page, 'result-count')).toHaveText('45 memories');
  await expect(text(page, 'کتاب خریدیم!').first()).toHaveCSS('direction', 'rtl');
  await expect(async () => {
    await byId(page, 'memory-card').last().scrollIntoViewIfNeeded();
    await expect(text(page, 'Jan 1, 2024')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [50] });
});
