import {
  button,
  byId,
  dialog,
  expect,
  importEntries,
  openTab,
  signUp,
  test,
  text,
  typeMemory,
} from './support/app';
import { importLife } from './support/life';

const chapter = (page, year) => byId(page, `chapter-${year}`);
const month = (page) => page.getByRole('slider', { name: 'Month' }).first();

test('a typed memory is a signpost after a reload, and a tap opens it', async ({
  page,
  server,
}) => {
  await signUp(page, server);
  await typeMemory(page, 'The first snow on the far ridge.');
  await page.reload();
  await openTab(page, 'My Life');
  await expect(byId(page, 'signpost-caption')).toContainText('The first snow');
  await page.getByTestId('signpost').first().click();
  await expect(page).toHaveURL(/\/memory\//);
  await expect(text(page, 'The first snow on the far ridge.').first()).toBeVisible();
  await page.goBack();
  await expect(byId(page, 'signpost')).toHaveCount(1);
});

test('acceptance 5: each year is in the place lived in then', async ({ page, server }) => {
  await signUp(page, server);
  await importLife(page, {
    homes: [
      ['beach', 2019, 2021],
      ['city', 2022],
    ],
  });
  await page.goto('/life/2020');
  await expect(chapter(page, 2020).getByTestId('stage-beach')).toBeAttached();
  await button(page, '2023').click();
  await expect(page).toHaveURL(/\/life\/2023$/);
  await expect(chapter(page, 2023).getByTestId('stage-city')).toBeAttached();

  await byId(page, 'year-pager').hover();
  await page.mouse.wheel(390, 0);
  await expect(page).toHaveURL(/\/life\/2024$/);
  await expect(chapter(page, 2024)).toBeInViewport({ ratio: 0.99 });
});

test('acceptance 6: someone who has gone stays in the years they shared', async ({
  page,
  server,
}) => {
  await signUp(page, server);
  await importLife(page, { people: [['Marguerite', 'friend', '2018-03-01', '2020-09-01']] });
  await page.goto('/life/2019');
  await expect(button(chapter(page, 2019), 'Marguerite')).toBeVisible();
  await button(page, 'Activities').click();
  await expect(button(dialog(page), /Fetch/)).toBeDisabled();
  await button(dialog(page), /High-fives/).click();
  await expect(dialog(page)).toBeHidden();

  await button(page, '2022').click();
  await expect(chapter(page, 2022).getByTestId('chapter-summary')).toBeVisible();
  await expect(chapter(page, 2022).getByTestId('walker')).toHaveCount(1);
});

test('in a full year a signpost opens its list, and Back returns to the same spot', async ({
  page,
  server,
}) => {
  await signUp(page, server);
  const days = Array.from({ length: 365 }, (_, day) =>
    new Date(Date.UTC(2021, 0, day + 1)).toISOString().slice(0, 10),
  );
  await importEntries(
    page,
    days.map((date) => ({ date, body: `Written on ${date}` })),
  );
  await page.goto('/life/2021');
  await expect(byId(page, 'signpost-caption')).toContainText('Jan 1');
  await button(page, 'Pause the walk').click();
  const { width } = await month(page).boundingBox();
  await month(page).click({ position: { x: (width * 5.5) / 12, y: 20 } });
  await expect(month(page)).toHaveAttribute('aria-valuetext', 'June, 30 memories');
  await month(page).press('ArrowRight');
  await expect(month(page)).toHaveAttribute('aria-valuetext', 'July, 31 memories');
  const caption = byId(page, 'signpost-caption');
  await expect(async () => {
    await button(page, 'Next stop').click();
    expect(await caption.innerText({ timeout: 500 })).toContain('memories');
  }).toPass();
  const words = await caption.innerText();
  const [entry] = /Written on [\d-]+/.exec(words);
  await page.getByTestId('signpost').first().click();
  await text(dialog(page), entry).click();
  await expect(page).toHaveURL(/\/memory\/2021-/);
  await page.goBack();
  await button(dialog(page), 'Close').click();
  await expect(caption).toHaveText(words, { useInnerText: true });
});

test('My Life opens on the latest written year, and keeps its year and spot', async ({
  page,
  server,
}) => {
  await signUp(page, server);
  await importEntries(page, [
    { date: '2019-02-03', body: 'Walked home in the snow.' },
    { date: '2019-08-09', body: 'A long day at the beach.' },
    { date: '2021-05-06', body: 'Planted the beans.' },
  ]);
  await openTab(page, 'My Life');
  await expect(chapter(page, 2021).getByTestId('season-spring')).toBeAttached();
  await button(page, '2019').click();
  await expect(chapter(page, 2019).getByTestId('season-winter')).toBeAttached();
  await expect(byId(page, 'signpost-caption')).toContainText('in the snow');
  await button(page, 'Pause the walk').click();
  await button(page, 'Next stop').click();
  await expect(byId(page, 'signpost-caption')).toContainText('A long day at the beach.');
  await expect(chapter(page, 2019).getByTestId('season-summer')).toBeAttached();

  await button(page, 'People').click();
  await expect(byId(page, 'strip-lakeCabin')).toBeVisible();
  await button(page, 'Chapters').click();
  await expect(chapter(page, 2019)).toBeInViewport();
  await expect(byId(page, 'signpost-caption')).toContainText('A long day at the beach.');
  await expect(button(page, 'Walk on')).toBeVisible();
});

test('the stage is the screen’s one walk, and reaches the tab bar', async ({ page, server }) => {
  await signUp(page, server);
  const words = `${'A day with more in it than fits on two lines. '.repeat(5)}The end.`;
  await typeMemory(page, words);
  await openTab(page, 'My Life');
  await expect(byId(page, 'signpost-caption')).toContainText(words);
  await expect(byId(page, 'signpost-caption')).toBeInViewport({ ratio: 1 });
  await expect(byId(page, 'walk-strip')).toHaveCount(1);
  await expect(byId(page, 'walker')).toHaveCount(1);
  const stage = await byId(page, 'walk-strip').boundingBox();
  const tabs = await page.getByRole('navigation').boundingBox();
  expect(stage.y + stage.height).toBeCloseTo(tabs.y, 0);
  expect(stage.height).toBeGreaterThan(0.75 * 844);
});

async function twoHomes(page, server) {
  await signUp(page, server);
  await importLife(page, {
    homes: [
      ['beach', 2021, 2021],
      ['city', 2022],
    ],
  });
  await importEntries(page, [{ date: '2021-06-12', body: 'First swim, both of us cold.' }]);
  await page.goto('/life/2021');
}

test('with reduced motion a chapter is a still', async ({ page, server }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.addInitScript(() => {
    window.moved = [];
    for (const type of ['transitionrun', 'animationstart'])
      addEventListener(type, ({ target }) => window.moved.push(target.outerHTML), true);
  });
  await twoHomes(page, server);
  await expect(month(page)).toHaveAttribute('aria-valuetext', 'June, 1 memory');
  await expect(byId(page, 'signpost-caption')).toContainText('First swim');
  await month(page).press('ArrowRight');
  await expect(month(page)).toHaveAttribute('aria-valuetext', 'July, 0 memories');
  expect(await page.evaluate(() => [...window.moved, ...document.getAnimations()])).toEqual([]);
});
