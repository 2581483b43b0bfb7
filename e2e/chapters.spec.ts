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
const slide = (page, card) => byId(page, `slide-${card}`);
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
  await expect(byId(page, 'chapter-summary')).toContainText('Beach');
  await button(page, '2023').click();
  await expect(page).toHaveURL(/\/life\/2023$/);
  await expect(chapter(page, 2023).getByTestId('stage-city')).toBeAttached();
  await expect(byId(page, 'chapter-summary')).toContainText('City');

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
  await expect(byId(page, 'chapter-summary')).toContainText('Marguerite');
  await button(chapter(page, 2019), 'Marguerite').click();
  await expect(chapter(page, 2019).getByText('Marguerite', { exact: true })).toBeVisible();
  await button(page, 'Activities').click();
  await expect(button(dialog(page), /Fetch/)).toBeDisabled();
  await button(dialog(page), /High-fives/).click();
  await expect(dialog(page)).toBeHidden();

  await button(page, '2022').click();
  await expect(chapter(page, 2022).getByTestId('chapter-summary')).toBeVisible();
  await expect(chapter(page, 2022)).not.toContainText('Marguerite');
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
  await page.getByTestId('signpost').first().click();
  await text(dialog(page), 'Written on 2021-07-03').click();
  await expect(page).toHaveURL(/\/memory\/2021-07/);
  await page.goBack();
  await button(dialog(page), 'Close').click();
  await expect(byId(page, 'signpost-caption')).toContainText('Jul 1–7 · 7 memories');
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

test('Play my life walks through the years and ends at today', async ({ page, server }) => {
  await twoHomes(page, server);
  await button(page, 'Play my life').click();
  await expect(slide(page, 'title')).toContainText('2021');
  await expect(byId(page, 'walk-strip').getByTestId(/^sky-(day|night)$/)).toBeVisible();
  await expect(slide(page, 'memory')).toContainText('First swim, both of us cold.');
  await button(page, 'Pause').click();
  await button(page, 'Next').click();
  await expect(slide(page, 'title')).toContainText('2022–');
  await button(page, 'Play').click();
  await expect(slide(page, 'today')).toContainText('1 memory so far');
  await button(page, 'Close').click();
  await expect(chapter(page, 2021)).toBeVisible();
});

test('with reduced motion a chapter is a still, and Play my life a slide show', async ({
  page,
  server,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await twoHomes(page, server);
  await expect(month(page)).toHaveAttribute('aria-valuetext', 'June, 1 memory');
  await button(page, 'Next stop').click();
  await expect(month(page)).toHaveAttribute('aria-valuetext', 'December, 0 memories');

  await button(page, 'Play my life').click();
  await expect(slide(page, 'memory')).toBeVisible();
  await button(page, 'Pause').click();
  for (const card of ['activity', 'summary', 'moving', 'title']) {
    await button(page, 'Next').click();
    await expect(slide(page, card)).toBeVisible();
  }
  expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
});
