import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { button, byId, dialog, expect, field, signIn, signUp, test, text } from './support/app';
import { attach, photoFile } from './support/media';
import { storedNames } from './support/stored';

const row = (within, name) => within.getByRole('group', { name, exact: true });

async function giveName(page, name) {
  await field(dialog(page), 'Your name').fill(name);
  await button(dialog(page), 'Save').click();
}

/** Leaves Ana on People and Ben in his inbox, with her request. Returns her contact. */
async function anaAsksBen(ana, ben, server, name = 'Ana') {
  const [contact] = await Promise.all([signUp(ana, server), signUp(ben, server)]);
  await Promise.all([ana.goto('/people'), ben.goto('/people')]);
  const code = (await byId(ben, 'friend-code').textContent()).toLowerCase();
  await field(ana, "Friend's code").fill(` ${code.slice(0, 4)} ${code.slice(4)}`);
  await button(ana, 'Add friend').click();
  await giveName(ana, name);
  await expect(text(ana, 'Friend request sent')).toBeVisible();
  await ben.goto('/');
  await expect(ben.getByRole('status', { name: '1 waiting' })).toBeVisible();
  await button(ben, 'Friends').click();
  return contact;
}

async function becomeFriends(ana, ben, server) {
  const contact = await anaAsksBen(ana, ben, server);
  await button(ben, 'Accept').click();
  await giveName(ben, 'Ben');
  await expect(text(ben, 'Your friends')).toBeVisible();
  return contact;
}

async function startWriting(page, words) {
  await page.goto('/write');
  await field(page, 'What happened?').fill(words);
}

/** Refreshes the inbox until it holds that many cards. */
async function syncUntil(page, testId, count) {
  await expect(async () => {
    await button(page, 'Refresh').click();
    await expect(byId(page, testId)).toHaveCount(count, { timeout: 1000 });
  }).toPass({ timeout: 20_000 });
}

const receivedOn = (page) => storedNames(page, '/received');

test('acceptance 9: a memory with 3 photos and a song is announced, read, and gone once revoked', async ({
  page: ana,
  anotherPhone,
  server,
}) => {
  const ben = await anotherPhone();
  await becomeFriends(ana, ben, server);

  await startWriting(ana, 'Kites on the hill');
  await attach(
    ana,
    ['a.jpg', 'b.jpg', 'c.jpg'].map((name) => photoFile(name)),
  );
  await expect(byId(ana, 'media-photo')).toHaveCount(3);
  await button(ana, 'Add a song').click();
  await field(ana, 'Search songs').fill('sunny');
  await expect(button(ana, 'Attach Low Tide')).toBeHidden();
  await button(ana, 'Preview Sunny Day').click();
  await expect(button(ana, 'Stop Sunny Day')).toBeVisible();
  await button(ana, 'Attach Sunny Day').click();
  await button(ana, 'Save and share').click();
  await button(row(dialog(ana), 'Ben'), 'Send').click();
  await expect(text(ana, 'Sent, not accepted yet')).toBeVisible();

  await syncUntil(ben, 'offered-share', 1);
  await expect(text(ben, 'Comes with a song, 3 photos')).toBeVisible();
  await expect(ben.getByText('Kites')).toHaveCount(0);
  await button(ben, 'Accept').click();
  await expect.poll(() => receivedOn(ben)).toHaveLength(4);
  await expect.poll(() => storedNames(ben, 'sunny-day.preview')).toHaveLength(1);

  await ben.route('**/{shares,friends,songs}{,/**}', (route) => route.abort());
  await ben.reload();
  await byId(ben, 'received-share').click();
  await expect(text(ben, 'Kites on the hill')).toBeVisible();
  await expect(ben.locator('img[src^="blob:"]')).toHaveCount(3);
  await expect(text(ben, '0:00 / 0:10')).toBeVisible();
  await ben.unrouteAll();
  await ben.goto('/');
  await expect(byId(ben, 'streak')).toBeVisible();
  await expect(byId(ben, 'memory-card')).toHaveCount(0);
  await button(ben, 'Friends').click();
  await expect(byId(ben, 'received-share')).toBeVisible();

  await button(ana, 'Withdraw').click();
  await button(ana.getByRole('dialog', { name: 'Withdraw this memory?' }), 'Withdraw').click();
  await syncUntil(ben, 'received-share', 0);
  await expect.poll(() => receivedOn(ben)).toEqual([]);
  expect(
    readdirSync(join(server.dataDir, 'media')).filter((name) => name.startsWith('share-')),
  ).toEqual([]);
});

test('acceptance 10: declining a friend request asks first, and cancelling keeps it', async ({
  page: ana,
  anotherPhone,
  server,
}) => {
  const ben = await anotherPhone();
  const name = '<b>Ana</b> {{name}} $t(x)';
  const contact = await anaAsksBen(ana, ben, server, name);
  await expect(ben.getByText(contact)).toHaveCount(0);

  await button(row(ben, name), 'Decline').click();
  await expect(text(dialog(ben), `${name} won't be notified`)).toBeVisible();
  await button(dialog(ben), 'Cancel').click();
  await ben.reload();

  await button(row(ben, name), 'Decline').click();
  await button(dialog(ben), 'Decline').click();
  await expect(text(ben, 'No friends yet')).toBeVisible();
});

test('a share made offline survives a restart, and deleting the memory on another phone withdraws it', async ({
  page: ana,
  anotherPhone,
  server,
}) => {
  const [ben, anasTablet] = [await anotherPhone(), await anotherPhone()];
  const contact = await becomeFriends(ana, ben, server);
  await startWriting(ana, 'Pancakes at midnight');
  const backedUp = ana.waitForResponse((response) =>
    response.request().postData()?.includes('Pancakes'),
  );
  await button(ana, 'Save and share').click();
  await expect(button(ana, 'Send')).toBeVisible();
  await backedUp;
  await signIn(anasTablet, server, contact);
  await byId(anasTablet, 'memory-card').click();
  // The tablet hears nothing of the share, and its deletion never reaches the backup.
  await anasTablet.route('**/{shares,friends,backup}{,/**}', (route) => route.abort());

  await ana.route('**/{shares,friends}{,/**}', (route) => route.abort());
  await button(ana, 'Send').click();
  await expect(button(ana, 'Withdraw')).toBeVisible();
  await ana.goto('about:blank');
  await ana.unrouteAll();
  await ana.goto(server.url);
  await syncUntil(ben, 'offered-share', 1);
  await button(ben, 'Skip').click();
  await button(dialog(ben), 'Cancel').click();
  await button(ben, 'Accept').click();
  await expect(text(ben, 'Pancakes at midnight')).toBeVisible();

  await button(anasTablet, 'Delete').click();
  await button(dialog(anasTablet), 'Delete').click();
  await expect(text(anasTablet, 'Deleted').first()).toBeVisible();
  await anasTablet.unroute('**/{shares,friends,backup}{,/**}');
  await anasTablet.route('**/backup{,/**}', (route) => route.abort());
  await anasTablet.reload();
  await syncUntil(ben, 'received-share', 0);
});

test('a memory can be shared with a lapsed plan', async ({ page: ana, anotherPhone, server }) => {
  const ben = await anotherPhone();
  server.setAccount(await becomeFriends(ana, ben, server), '--plan', 'lapsed');
  await ana.goto('/');
  await button(ana, 'Back to my journal').click();
  await startWriting(ana, 'Still here');
  await button(ana, 'Save and share').click();
  await button(ana, 'Send').click();
  await syncUntil(ben, 'offered-share', 1);
});

test('the name dialog opens without its last error', async ({ page, context, server }) => {
  await signUp(page, server);
  await page.goto('/settings');
  await button(page, 'Display name').click();
  await field(page, 'Display name').fill('Ana');
  await context.setOffline(true);
  await button(dialog(page), 'Save').click();
  await expect(dialog(page)).toContainText('offline');
  await button(dialog(page), 'Cancel').click();
  await context.setOffline(false);
  await button(page, 'Display name').click();
  await expect(field(page, 'Display name')).toBeVisible();
  await expect(dialog(page)).not.toContainText('offline');
});
