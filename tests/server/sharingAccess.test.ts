// Who may call the friend, share and song routes.
import { acceptedShare, answer, ask, befriend, offerTo, PICTURE } from './sampleShares';
import { DAY, startTestServer } from './testServer';

// prettier-ignore
const ROUTES = [
  // method, path, status for outsiders, whose route it is, their status with a lapsed plan
  ['GET', '/friends', 200, 'owner', 200],
  ['POST', '/friends', 200, 'friend', 200],
  ['POST', '/friends/:code/accept', 404, 'friend', 204],
  ['POST', '/friends/:code/decline', 204, 'friend', 204],
  ['POST', '/friends/:code/remove', 204, 'friend', 204],
  ['POST', '/shares', 404, 'friend', 200],
  ['GET', '/shares/inbox', 200, 'friend', 200],
  ['GET', '/shares/sent', 200, 'owner', 200],
  ['GET', '/shares/:id', 404, 'friend', 200],
  ['GET', '/shares/:id/media/0', 404, 'friend', 200],
  ['PUT', '/shares/:id/media/0', 404, 'owner', 204],
  ['POST', '/shares/:id/accept', 404, 'friend', 204],
  ['POST', '/shares/:id/skip', 404, 'friend', 204],
  ['POST', '/shares/:id/revoke', 404, 'owner', 204],
  ['GET', '/songs', 200, 'owner', 200],
  ['GET', '/songs/sunny-day', 200, 'owner', 200],
  ['GET', '/songs/sunny-day/preview', 200, 'owner', 200],
  ['GET', '/songs/sunny-day/full', 403, 'owner', 403],
];

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

test.each(ROUTES)('%s %s', async (method, route, forOutsiders, whose, whenLapsed) => {
  const expired = await server.signIn();
  server.clock.now += 181 * DAY;
  const users = [];
  while (users.length < 6) users.push(await server.signIn());
  const [owner, friend, otherFriend, stranger, pending, former] = users;
  for (const user of [friend, otherFriend, former]) await befriend(owner, user);
  await ask(pending, owner);
  const [share, formerShare] = [
    await acceptedShare(owner, friend),
    await acceptedShare(owner, former),
  ];
  await answer(owner, 'remove', former);

  const request = ({ id }) => [
    method,
    route.replace(':id', id).replace(':code', owner.account.friendCode),
    {
      'POST /friends': { code: owner.account.friendCode },
      'POST /shares': offerTo(owner),
      'PUT /shares/:id/media/0': PICTURE,
    }[`${method} ${route}`],
  ];

  for (const token of [undefined, expired.token]) {
    const { status, body } = await server.call(...request(share), token);
    expect([status, body.error]).toEqual([401, 'signed-out']);
  }

  const outsiders = [stranger, pending, former].map((user) => [user, share]);
  outsiders.push([former, formerShare]);
  if (route.includes(':id')) {
    outsiders.push([otherFriend, share], [whose === 'owner' ? friend : owner, share]);
  }
  for (const [user, target] of outsiders) {
    const { status, bytes } = await user.call(...request(target));
    expect(status).toBe(forOutsiders);
    expect(String(bytes)).not.toMatch(new RegExp(`Private|${target.id}|@example`));
  }
  expect((await friend.call('GET', `/shares/${share.id}`)).body).toEqual(share.memory);

  const lapsed = { owner, friend }[whose];
  await lapsed.setPlan('lapsed');
  expect((await lapsed.call(...request(share))).status).toBe(whenLapsed);
});
