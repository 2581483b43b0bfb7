// No test here reloads the page, since that would empty whatever the app still held in memory.
import { readFileSync } from 'node:fs';
import {
  button,
  byId,
  dialog,
  enterCode,
  expect,
  field,
  importEntries,
  openTab,
  setUpWorld,
  signUp,
  test,
  text,
  typeMemory,
} from './support/app';

const SCREENS =
  '/ /daily /life /people /chat /search /inbox /achievements /write /capsule /settings /log';

/** Follows a link inside the running app. */
async function visit(page, path) {
  await page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await expect(page).toHaveURL(new RegExp(path));
}

async function signOut(page) {
  await visit(page, '/settings');
  await button(page, 'Sign out').click();
  await button(dialog(page), 'Sign out').click();
}

/** Covered screens and what is typed in fields too. */
const allOnPage = (page) =>
  page.evaluate(
    () =>
      document.body.innerHTML +
      [...document.querySelectorAll('input, textarea')].map(({ value }) => value).join(),
  );

test('nothing of one account is found by the next, and nothing is deleted', async ({
  page,
  anotherPhone,
  server,
}) => {
  const friend = await anotherPhone();
  const [contact] = await Promise.all([signUp(page, server), signUp(friend, server)]);
  await friend.goto('/people');
  const friendCode = await byId(friend, 'friend-code').textContent();
  await friend.close();

  await importEntries(page, [{ date: '2019-05-01', body: 'Zanzibar, imported.' }]);
  await openTab(page, 'Home');
  await typeMemory(page, 'Zanzibar, typed.');
  await visit(page, '/people');
  await field(page, "Friend's code").fill(friendCode);
  await button(page, 'Add friend').click();
  await field(dialog(page), 'Your name').fill('Zanzibar name');
  await button(dialog(page), 'Save').click();
  await expect(text(page, 'Friend request sent')).toBeVisible();
  await button(page, 'Add someone').click();
  await field(page, 'Name').fill('Zanzibar person');
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/people/);
  await visit(page, '/life/2019');
  await expect(byId(byId(page, 'chapter-2019'), 'chapter-summary')).toContainText('Zanzibar');
  await visit(page, '/chat');
  await button(page, 'Allow AI sharing').click();
  await field(page, 'Message').fill('Zanzibar question?');
  await button(page, 'Send').click();
  await expect(field(page, 'Message')).toHaveValue('');
  await field(page, 'Message').fill('Zanzibar unsent');
  await visit(page, '/search');
  await field(page, 'Search memories').fill('zanzibar');
  await expect(byId(page, 'result-count')).toContainText('2');
  await visit(page, '/write');
  await field(page, 'What happened?').fill('Zanzibar draft');
  await visit(page, '/capsule');
  await field(page, 'Letter').fill('Zanzibar letter');
  await signOut(page);

  const firstAccount = new RegExp(`zanzibar|Imported 1|${contact}|${friendCode}`, 'i');
  await expect(field(page, 'Email or phone')).toBeVisible();
  expect(await allOnPage(page)).not.toMatch(firstAccount);
  const sent = [];
  page.on('request', (request) => sent.push(request.postData() ?? ''));
  await enterCode(page, server, `second-${contact}`.replace('@', '@other.'));
  await setUpWorld(page);
  for (const path of SCREENS.split(' ')) {
    await visit(page, path);
    await expect(page.getByRole('heading').filter({ visible: true }).first()).toBeVisible();
    expect(await allOnPage(page), path).not.toMatch(firstAccount);
  }
  await visit(page, '/search');
  await field(page, 'Search memories').fill('zanz');
  await expect(text(page, 'Nothing found')).toBeVisible();
  await visit(page, '/chat');
  await expect(button(page, 'Allow AI sharing')).toBeVisible();
  expect(sent.join()).not.toMatch(firstAccount);

  await signOut(page);
  await enterCode(page, server, contact);
  await expect(byId(page, 'memory-card').first()).toContainText('Zanzibar, typed.');
  await visit(page, '/capsule');
  await expect(field(page, 'Letter')).toHaveValue('Zanzibar letter');
});

test('signing out in one tab hides the journal in the other', async ({ page, context, server }) => {
  await signUp(page, server);
  await typeMemory(page, 'Zanzibar, typed.');
  const other = await context.newPage();
  await other.goto('/');
  await expect(byId(other, 'memory-card')).toBeVisible();
  await signOut(page);
  await expect(field(other, 'Email or phone')).toBeVisible();
  expect(await allOnPage(other)).not.toContain('Zanzibar');
});

test('a backup that fails is named before signing out, and in a log without its words', async ({
  page,
  server,
}) => {
  await signUp(page, server);
  await page.route('**/backup{,/**,?*}', (route) => route.fulfill({ status: 500, json: {} }));
  const refused = page.waitForResponse(/backup/);
  await typeMemory(page, 'Zanzibar, typed.');
  await refused;
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(dialog(page)).toContainText(/backed up yet/);
  await button(dialog(page), 'Cancel').click();

  await button(page, 'Problem log').click();
  await expect(text(page, /^Failed: /).first()).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Share the log').click();
  const log = readFileSync(await (await download).path(), 'utf8');
  expect(log).toContain('server');
  expect(log).not.toContain('Zanzibar');
});
