import { button, byId, dialog, expect, field, signUp, test, text } from './support/app';

test('a pet is added with its look, is named in its chapter, and can be removed', async ({
  page,
  server,
}) => {
  await signUp(page, server);
  await page.goto('/people');
  await button(page, 'Add someone').click();
  await page.getByRole('radio', { name: 'Dog' }).click();
  await field(page, 'In my life since').fill('2021-06');
  await page.getByRole('switch', { name: 'No longer in my life' }).click();
  await field(page, 'Until').fill('2020');
  await button(page, 'Change look').click();
  await page.getByRole('radio', { name: 'Dachshund' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a name.',
    "The end can't come before the start.",
  ]);
  await field(page, 'Name').fill('Biscuit');
  await field(page, 'Until').fill('2023');
  await button(page, 'Save').click();
  await expect(text(page, 'Dog · 2021 to 2023')).toBeVisible();

  await page.goto('/life/2021');
  await expect(byId(byId(page, 'chapter-2021'), 'chapter-summary')).toContainText(
    'Biscuit came into your life in June.',
  );

  await button(page, 'People').click();
  await page.getByRole('button', { name: /Biscuit/ }).click();
  await button(page, 'Change look').click();
  await expect(page.getByRole('radio', { name: 'Dachshund' })).toBeChecked();
  await button(page, 'Done').click();
  await button(page, 'Remove from every chapter').click();
  await button(dialog(page), 'Remove').click();
  await expect(text(page, 'Who walks with you?')).toBeVisible();
});
