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
  typeMemory,
} from './support/app';
import { importLife } from './support/life';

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
  await page.getByRole('radio', { name: 'Walk' }).click();
  await button(page, 'Change emblem: Walk').click();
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

test('Home names every form that was left unsaved, and leads back to it', async ({
  page,
  server,
}) => {
  await signUp(page, server);
  await importLife(page, { people: [['Sam', 'friend', '2021-01-01']] });
  const allowChat = () => button(page, 'Allow AI sharing').click();
  const forms = [
    ['/chat/2021', 'Message', 'Was it cold?', /question to 2021.*Was it cold/, allowChat],
    ['/recap/2021?editing=1', 'Headline', 'Beans', /headline for 2021.*Beans/],
    ['/person?id=person-0', 'Name', 'Samuel', /changes to someone.*Samuel/],
    ['/person?name=Ada', 'Name', 'Ada L', /Someone new.*Ada L/],
    ['/past', 'Name', 'Biscuit', /Someone new.*Biscuit/],
    ['/places', 'What you call it', 'Chicago', /changes to Places/],
  ];
  const unsaved = byId(page, 'unsaved');
  for (const [at, [path, name, words, row, prepare]] of forms.entries()) {
    await page.goto(path);
    await prepare?.();
    await field(page, name).fill(words);
    await page.goto('/');
    await expect(unsaved).toHaveCount(at + 1);
    await unsaved.filter({ hasText: row }).click();
    await expect(field(page, name)).toHaveValue(words);
  }
  await button(page, 'Save').click();
  await expect(byId(page, 'streak')).toBeVisible();
  await expect(unsaved).toHaveCount(forms.length - 1);
});

test('wherever a long list comes to rest, it draws only the cards nearby', async ({
  page,
  server,
}) => {
  await signUp(page, server);
  const days = Array.from({ length: 90 }, (_, at) => `${YEAR - 1}-03-${10 + (at % 20)}`);
  await importEntries(
    page,
    days.map((date, at) => ({ date, body: `Entry ${at}.` })),
  );
  await page.goto('/');
  await expect(byId(page, 'memory-card').nth(10)).toBeAttached();
  // One card's height in small steps, so the window's edge also rests between two.
  for (let top = 0; top < 110; top += 10) {
    await byId(page, 'recent-memories').evaluate((list, to) => (list.scrollTop = to), top);
    await page.waitForTimeout(600);
    expect(await byId(page, 'memory-card').count()).toBeLessThan(32);
  }
});
