import { ALLOTMENT_YEAR } from '../tests/core/story/lives';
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
import { importLife } from './support/life';

test("a chapter's headline opens its recap, whose lines open their memories and whose headline can be replaced", async ({
  page,
  server,
}) => {
  const { people, memories } = ALLOTMENT_YEAR;
  await signUp(page, server);
  await importLife(page, {
    people: people.map(({ name, kind, startDate, endDate }) => [name, kind, startDate, endDate]),
  });
  await importEntries(
    page,
    memories.map(({ date, body }) => ({ date, body })),
  );
  await page.goto('/life/2023');
  const summary = byId(byId(page, 'chapter-2023'), 'chapter-summary');
  await expect(summary).toContainText('2023: Biscuit, and goodbye to Grandpa Joe');
  await expect(summary).toContainText('Jul to Sep · You wrote most about the allotment (8 days).');

  await summary.click();
  await byId(page, 'recap-line').filter({ hasText: 'Jun 3' }).click();
  await expect(page).toHaveURL(/memory\/2023-06-/);
  await page.goBack();

  await button(page, 'Write your own headline').click();
  await field(page, 'Headline').fill('The year of beans');
  await button(dialog(page), 'Save').click();
  await expect(dialog(page)).toHaveCount(0);
  await page.reload();
  await expect(text(page, /^The year of beans$/)).toBeVisible();
  await page.goto('/life/2023');
  await expect(summary).toContainText('2023: The year of beans');
});
