import AxeBuilder from '@axe-core/playwright';
import {
  button,
  byId,
  dialog,
  expect,
  field,
  importEntries,
  openTab,
  signUp,
  test,
  text,
  typeMemory,
} from './support/app';

const PATHS = [
  '/',
  '/daily',
  '/life',
  '/life/2021',
  '/recap/2021',
  '/people',
  '/chat',
  '/search',
  '/inbox',
  '/achievements',
  '/settings',
  '/avatar',
  '/places',
  '/write',
  '/capsule',
  '/capsules',
  '/person',
  '/past',
  '/plan',
  '/play',
  '/play/2021',
  '/save/2021',
  '/week',
  '/journals',
  '/log',
];
const AWKWARD = `<img src=x onerror="window.ran=1"> '); DROP TABLE records;-- {{count}} $t(common.ok) \u0007 \u202eשלום`;

async function seriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${page.url()} ${id}: ${html.slice(0, 200)}`),
    );
}

/** A button that is enabled while axe looks at it is judged by its disabled colour, so look again. */
const expectToPassAxe = (page) => expect.poll(() => seriousViolations(page)).toEqual([]);

for (const colorScheme of ['light', 'dark']) {
  test(`every screen has the walk and passes axe, ${colorScheme}`, async ({ page, server }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await page.goto('/');
    await expect(byId(page, 'walk-strip')).toBeVisible();
    await expectToPassAxe(page);
    await signUp(page, server);
    await typeMemory(page, 'A memory of today.');
    await byId(page, 'memory-card').click();
    await expect(page).toHaveURL(/memory/);
    const viewer = page.url();
    await importEntries(page, [{ date: '2021-03-15', body: 'A memory of long ago.' }]);
    for (const path of [viewer, ...PATHS]) {
      await page.goto(path);
      await expect(byId(page, 'walk-strip').getByTestId(/^sky-(day|night)$/)).toBeVisible();
      expect(page.url()).toContain(path);
      await page.waitForTimeout(500);
      await expectToPassAxe(page);
    }
  });
}

test("the browser's Back and the app's both work after a reload", async ({ page, server }) => {
  await signUp(page, server);
  await openTab(page, 'Settings');
  await button(page, 'Places').click();
  await expect(page).toHaveURL(/\/places$/);
  await page.reload();
  // The navigator listens to the browser only once the first screen's effects have run.
  await expect(page.getByTestId('place-painted').first()).toBeAttached();
  await page.goBack();
  await expect(button(page, 'Export journal')).toBeVisible();
  await page.goto('/achievements');
  await button(page, 'Back').click();
  await expect(byId(page, 'streak')).toBeVisible();
});

test('top tabs tell a screen reader which is selected', async ({ page, server }) => {
  await signUp(page, server);
  await openTab(page, 'My Life');
  await expect(button(page, 'Chapters')).toHaveAttribute('aria-current', 'true');
  await button(page, 'People').click();
  await expect(button(page, 'People')).toHaveAttribute('aria-current', 'true');
  await expect(button(page, 'Chapters')).toHaveAttribute('aria-current', 'false');
});

test('a memory can be typed, opened and deleted by keyboard alone', async ({ page, server }) => {
  async function press(control) {
    await expect(control).toBeVisible();
    await expect(async () => {
      await page.keyboard.press('Tab');
      await expect(control).toBeFocused({ timeout: 50 });
    }).toPass({ intervals: [0], timeout: 20_000 });
    await page.keyboard.press('Enter');
  }
  await signUp(page, server);
  await press(button(page, 'Type'));
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.type('No mouse needed.');
  await press(button(page, 'Save'));
  await press(page.getByRole('tab', { name: 'My Life' }));
  await press(page.getByRole('button', { name: /^More for/ }));
  await press(button(page, 'List memories'));
  await press(byId(dialog(page), 'memory-card'));
  await press(button(page, 'Delete'));
  await press(button(dialog(page), 'Delete'));
  await expect(page).toHaveURL(/life/);
  await press(page.getByRole('tab', { name: 'Home' }));
  await expect(text(page, 'Your story starts today')).toBeVisible();
});

test('through a whole journey, awkward text stays text and no other host is contacted', async ({
  page,
  context,
  server,
}) => {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  const shownAsText = (within = page) =>
    expect(text(within, '<img src=x onerror=').first()).toBeVisible();
  await signUp(page, server);
  await typeMemory(page, AWKWARD);
  await expect(byId(page, 'memory-card')).toContainText(AWKWARD);

  await openTab(page, 'Settings');
  await button(page, 'Display name').click();
  await field(page, 'Display name').fill(AWKWARD.slice(0, 80));
  await button(dialog(page), 'Save').click();
  await expect(dialog(page)).toHaveCount(0);
  await shownAsText();

  await openTab(page, 'My Life');
  await button(page, 'People').click();
  await button(page, 'Add someone').click();
  await field(page, 'Name').fill(AWKWARD.slice(-50));
  await button(page, 'Save').click();
  await button(page, 'Chapters').click();
  await expect(byId(page, 'chapter-summary')).toContainText(AWKWARD.slice(-50).trim());
  await button(page, 'Chat').click();
  await button(page, 'Allow AI sharing').click();
  await field(page, 'Message').fill(AWKWARD);
  await button(page, 'Send').click();
  await shownAsText(byId(page, 'chat-past'));
  await button(page, 'Play my life').click();
  await expect(page).toHaveURL(/play/);
  expect(await page.evaluate('window.ran')).toBeUndefined();

  for (const path of PATHS) {
    await page.goto(path);
    await expect(byId(page, 'walk-strip')).toBeVisible();
  }
  expect([...origins].filter((origin) => origin !== 'null')).toEqual([server.url]);
});
