import {
  button,
  byId,
  dialog,
  expect,
  importEntries,
  signUp,
  test,
  text,
  typeMemory,
} from './support/app';

const YEAR = new Date().getFullYear();

test('after Save the question folds, and the signpost takes a star and an emblem', async ({
  page,
  server,
}) => {
  await signUp(page, server);
  const card = byId(page, 'prompt-card');
  const openHeight = (await card.boundingBox()).height;
  await typeMemory(page, 'Birthday cake with everyone.');
  await expect(byId(page, 'just-saved')).toContainText('Birthday');
  await page.getByRole('checkbox', { name: 'Star' }).click();
  await expect(byId(page, 'memory-card')).toContainText('Starred');
  await button(page, 'Change emblem: Birthday').click();
  await dialog(page).getByRole('radio', { name: 'Wedding' }).click();
  await expect(byId(page, 'just-saved')).toContainText('Wedding');

  await page.reload();
  await expect(text(page, 'Today is captured')).toBeVisible();
  expect((await card.boundingBox()).height).toBeLessThan(openHeight / 2);
  await typeMemory(page, 'Grandpa Joe died this morning.');
  await expect(byId(page, 'just-saved')).toContainText('Kept, with care');
});

test('"On this day" leads to every memory, folds a heavy one, and skips what is left out', async ({
  page,
  server,
}) => {
  await signUp(page, server);
  await importEntries(page, [
    { date: `${YEAR - 1}-06-09`, body: 'A picnic by the river.' },
    { date: `${YEAR - 1}-06-09`, body: 'A picnic supper too.' },
    { date: `${YEAR - 2}-06-09`, body: 'Grandpa Joe died this morning.' },
    { date: `${YEAR - 3}-06-09`, body: 'Better forgotten.' },
  ]);
  await page.clock.setFixedTime(`${YEAR}-06-09T12:00:00Z`);
  await page.goto('/');
  const shown = byId(page, 'on-this-day');
  await button(page, '1 more from that day').click();
  await expect(shown).toHaveText([/a year ago.*A picnic/, /A picnic/]);
  await button(page, 'Another year').click();
  await expect(shown).toHaveText([/2 years ago.*A heavy day/]);
  await expect(shown).not.toContainText('Grandpa');
  await button(page, 'Another year').click();
  await shown.filter({ hasText: 'Better forgotten.' }).click();
  await page
    .getByRole('checkbox', { name: /Leave out/ })
    .filter({ visible: true })
    .click();
  await button(page, 'Back').click();
  await expect(shown.first()).toContainText('a year ago');
});
