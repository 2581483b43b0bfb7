import { addDays } from '@core/days';
import { button, byId, expect, importEntries, signUp, test, text, typeMemory } from './support/app';
import { PHONE } from './support/browser';

const today = () => new Date().toLocaleDateString('en-CA', { timeZone: PHONE.timezoneId });

test('a new badge is shown once', async ({ page, server }) => {
  await signUp(page, server);
  await typeMemory(page, 'Toast.');
  await expect(byId(page, 'new-award')).toContainText('First words');
  await button(page, 'See all').click();
  await expect(text(page, /Type a memory · Earned/)).toBeVisible();
  await page.goBack();
  await expect(byId(page, 'streak')).toBeVisible();
  await expect(byId(page, 'new-award')).toHaveCount(0);
});

test('Your week is offered, and keeps a heavy day folded until it is asked for', async ({
  page,
  server,
}) => {
  await signUp(page, server);
  // Whichever seven of these days are shown, they hold one heavy memory.
  const entries = Array.from({ length: 14 }, (_, back) => ({
    date: addDays(today(), -back),
    body: back % 7 === 3 ? 'Gran died today.' : `Coffee number ${back}.`,
  }));
  await importEntries(page, entries);
  await page.goto('/');
  const offer = byId(page, 'week-offer');
  // Home makes one offer a visit, and others may come first.
  await expect(async () => {
    await page.reload();
    await expect(byId(page, /^(week-offer|new-award)$/)).toBeVisible();
    if (await byId(page, 'new-award').isVisible()) await button(page, 'Got it').click();
    await expect(offer).toContainText('7 memories', { timeout: 500 });
  }).toPass();
  await button(page, 'Take the walk').click();
  await button(page, 'Pause').click();
  const card = byId(page, /^slide-/);
  while (await byId(page, 'tone-heavy').isHidden()) {
    const words = await card.textContent();
    await button(page, 'Next').click();
    await expect(card).not.toHaveText(words);
  }
  await expect(card).not.toContainText('Gran');
  await button(page, 'Show the words').click();
  await expect(card).toContainText('Gran died today.');
  await button(page, 'Close').click();
  await expect(byId(page, 'streak')).toBeVisible();
  await expect(offer).toHaveCount(0);
});

test('a missed day is filled from the streak calendar, and counts for rank only', async ({
  page,
  server,
}) => {
  await signUp(page, server);
  await page.goto('/achievements');
  await expect(button(page, 'Capture today')).toBeVisible();
  if (Number(today().slice(8)) < 3) await button(page, 'Earlier month').click();
  await page.getByRole('button', { name: /^Fill in \w+, \w+ 1, / }).click();
  await page.getByRole('textbox').fill('The day that got away.');
  await button(page, 'Save').click();
  await expect(page).not.toHaveURL(/daily/);
  await page.goto('/achievements');
  await expect(byId(page, 'figure-written')).toContainText('1');
  await expect(byId(page, 'figure-current')).toContainText('0');
});
