import AxeBuilder from '@axe-core/playwright';
import { button, dialog, expect, field, signIn, signUp, test } from './support/app';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true });
const openPart = (page, name) => page.getByLabel(name, { exact: true }).first().click();
const preview = (page) => page.getByTestId('avatar-preview');
const drawing = (page) =>
  preview(page)
    .screenshot()
    .then((png) => png.toString('base64'));

/** Opens the builder with its preview standing still, and returns that once it is painted. */
async function openStill(page) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/avatar');
  await expect.poll(async () => (await drawing(page)).length).toBeGreaterThan(3000);
  return drawing(page);
}

test('a look and its hats by year are saved', async ({ page, server }) => {
  const thisYear = new Date().getFullYear();
  await signUp(page, server);
  const before = await openStill(page);

  await field(page, 'Year of birth').fill('19');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('four digits');
  await field(page, 'Year of birth').fill('1990');
  await openPart(page, 'Hair');
  await radio(page, 'Braids').click();
  await radio(page, 'Auburn').click();
  await expect.poll(() => drawing(page)).not.toBe(before);
  await openPart(page, 'Extras');
  await checkbox(page, 'Freckles').click();
  await checkbox(page, 'Backpack').press('Space');
  await checkbox(page, 'Scarf').press('Enter');
  await checkbox(page, 'Scarf').click();
  await openPart(page, 'Hat');
  await radio(page, 'Crown').click();
  await button(page, String(thisYear - 2)).click();
  await radio(page, 'Beanie').click();
  await button(page, 'Save').click();
  await expect(preview(page)).toBeHidden();

  await page.goto('/avatar');
  await expect(preview(page)).toHaveAccessibleName(/Braids, Hoodie, Crown$/);
  await expect(field(page, 'Year of birth')).toHaveValue('1990');
  await openPart(page, 'Extras');
  await expect(page.getByRole('checkbox', { checked: true })).toContainText([
    'Freckles',
    'Backpack',
  ]);
  await expect(checkbox(page, 'Scarf')).not.toBeChecked();
  await openPart(page, 'Hat');
  for (const [yearsAgo, hat] of [
    [1, 'Beanie'],
    [2, 'Beanie'],
    [3, 'No hat'],
    [0, 'Crown'],
  ]) {
    await button(page, String(thisYear - yearsAgo)).click();
    await expect(radio(page, hat)).toBeChecked();
  }
});

test('a shuffled look is dropped only after a question', async ({ page, server }) => {
  await signUp(page, server);
  await page.goto('/avatar');
  // A picture would also hold the Shuffle button, which fades after a tap.
  const look = () => preview(page).getAttribute('aria-label');
  const before = await look();
  await expect(async () => {
    await button(page, 'Shuffle').click();
    await expect(preview(page)).not.toHaveAccessibleName(before, { timeout: 2000 });
  }).toPass();
  const shuffled = await look();

  await button(page, 'Back').click();
  await button(dialog(page), 'Cancel').click();
  await expect(dialog(page)).toHaveCount(0);
  await expect(preview(page)).toHaveAccessibleName(shuffled);
  await button(page, 'Back').click();
  await button(dialog(page), 'Discard').click();
  await expect(preview(page)).toBeHidden();
  await page.goto('/avatar');
  await expect(preview(page)).toHaveAccessibleName(before);
});

test('every part can be chosen on a small dark screen', async ({ anotherPhone, server }) => {
  const page = await anotherPhone({ viewport: { width: 320, height: 568 }, colorScheme: 'dark' });
  await signIn(page, server, 'small-screen@example.com');
  const choices = page.getByRole('radio').or(page.getByRole('checkbox'));
  const counts = { Body: 3, Skin: 10, Hair: 26, Clothes: 22, Glasses: 5, Extras: 6, Hat: 16 };
  for (const [part, count] of Object.entries(counts)) {
    await openPart(page, part);
    await expect(choices).toHaveCount(count);
    await choices.last().click();
    await expect(choices.last()).toBeChecked();
    const sides = await choices.evaluateAll((tiles) =>
      tiles.flatMap((tile) => [tile.offsetWidth, tile.offsetHeight]),
    );
    expect(Math.min(...sides)).toBeGreaterThanOrEqual(44);
  }
  await openPart(page, 'Glasses');
  const { violations } = await new AxeBuilder({ page }).include('[role=radiogroup]').analyze();
  expect(violations).toEqual([]);
});
