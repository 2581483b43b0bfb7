import { button, byId, dialog, expect, field, signUp, test, text } from './support/app';

const radio = (within, name) => within.getByRole('radio', { name, exact: true });
const homes = (page) => byId(page, 'home');
const THIS_YEAR = new Date().getFullYear();

async function addHome(page, name, start, end) {
  await button(page, 'Add an earlier home').click();
  await radio(dialog(page), name).click();
  await field(homes(page).last(), 'Start year').fill(start);
  await field(homes(page).last(), 'End year').fill(end);
}

test('an overlap blocks saving, names both homes and offers the fix', async ({ page, server }) => {
  await signUp(page, server);
  await page.goto('/places');
  await addHome(page, 'Beach', '2019', '2022');
  await addHome(page, 'City', '2022', '2024');
  await button(page, 'Save').click();
  await expect(
    text(page, 'Beach (2019–2022) and City (2022–2024) overlap in 2022'),
  ).toBeInViewport();
  await expect(page).toHaveURL('/places');

  await button(page, 'End Beach in 2021').click();
  await button(page, 'Save').click();
  await expect(byId(page, 'streak')).toBeVisible();
  await page.goto('/places');
  await expect(field(homes(page).first(), 'End year')).toHaveValue('2021');
  await expect(field(homes(page).last(), 'Start year')).toHaveValue('2022');
});

async function choose(page, name) {
  await page.goto('/places');
  await radio(page, name).click();
}

async function answer(page, choice, explanation = 'Did you move?') {
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText(explanation);
  await button(dialog(page), choice).click();
}

test('a new current place asks whether it is a move or a correction', async ({ page, server }) => {
  await signUp(page, server);
  await choose(page, 'Desert');
  await answer(page, 'Cancel');
  await expect(page.getByTestId('strip-lakeCabin')).toBeAttached();
  await choose(page, 'Forest');
  await answer(page, "I'm correcting it");
  await expect(page.getByTestId('strip-forest')).toBeAttached();
  await choose(page, 'City');
  await field(page, 'What you call it').fill('Sydney');
  await radio(page, 'Southern seasons').click();
  await answer(page, 'I moved');
  await expect(page.getByTestId('strip-city')).toBeAttached();

  // At once, so that the draft may outlive its Save.
  await page.goto('/places');
  await expect(homes(page)).toContainText(['City']);
  await expect(field(homes(page), 'Start year')).toHaveValue(String(THIS_YEAR));
  await expect(field(homes(page), 'Name')).toHaveValue('Sydney');
  await expect(radio(homes(page), 'Southern seasons')).toBeChecked();
  await expect(byId(page, 'former-place')).toContainText(['Forest']);
});

test('a home that runs to the present is the current place, from its own year', async ({
  page,
  server,
}) => {
  await signUp(page, server);
  await page.goto('/places');
  await addHome(page, 'City', '2022', '');
  await expect(text(page, /saving makes it your current place/)).toBeVisible();
  await radio(page, 'City').click();
  await answer(page, 'I moved', 'City begins in 2022');
  await expect(page.getByTestId('strip-city')).toBeAttached();
  await expect(byId(page, 'streak')).toBeVisible();
  await page.goto('/places');
  await expect(field(homes(page), 'Start year')).toHaveValue('2022');
  await expect(byId(page, 'former-place')).toContainText('up to 2021');
});
