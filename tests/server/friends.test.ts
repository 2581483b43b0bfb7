import { answer, ask, befriend, friendsOf } from './sampleShares';
import { startTestServer } from './testServer';

let server, ana, ben;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  [ana, ben] = [await server.signIn(), await server.signIn()];
  await ana.call('PATCH', '/account', { displayName: 'Ana' });
  await ben.call('PATCH', '/account', { displayName: 'Ben' });
});

const seen = (user, name, status) => ({
  userId: user.account.id,
  code: user.account.friendCode,
  name,
  status,
});

test("a request shows the asker's name, and the other's only once accepted; never a contact", async () => {
  await ask(ana, ben);
  await ask(ana, ben);
  expect(await friendsOf(ana)).toEqual([seen(ben, '', 'pending_out')]);
  expect(await friendsOf(ben)).toEqual([seen(ana, 'Ana', 'pending_in')]);

  expect((await answer(ana, 'accept', ben)).status).toBe(404);
  expect((await answer(ben, 'accept', ana)).status).toBe(204);
  expect((await answer(ben, 'accept', ana)).status).toBe(204);
  expect(await friendsOf(ana)).toEqual([seen(ben, 'Ben', 'accepted')]);
});

test.each([
  ['lower case', (code) => code.toLowerCase()],
  ['spaces and a line end', (code) => ` ${code.slice(0, 4)}\u00a0 ${code.slice(4)}\n`],
  ['a dash', (code) => `${code.slice(0, 4)}–${code.slice(4)}`],
  ['invisible marks', (code) => `\u200e${code}\u202c`],
  [
    'full width',
    (code) => code.replace(/./g, (c) => String.fromCharCode(c.charCodeAt(0) + 0xfee0)),
  ],
])('a code is understood with %s', async (_, type) => {
  const { body } = await ana.call('POST', '/friends', { code: type(ben.account.friendCode) });
  expect(body).toEqual({ status: 'pending_out' });
});

test('wrong codes are named, and guessing stops after twenty tries', async () => {
  const tryCode = async (code) => (await ana.call('POST', '/friends', { code })).body.error;
  expect(await tryCode(ana.account.friendCode)).toBe('own-code');
  expect(await tryCode("' OR 1=1")).toBe('bad-request');
  for (let guess = 0; guess < 18; guess++) expect(await tryCode('00000000')).toBe('unknown-code');
  expect(await tryCode(ben.account.friendCode)).toBe('too-many-requests');
  expect((await ask(ben, ana)).status).toBe(200);
});

test.each(['accept', 'decline', 'remove'])(
  '%s does not tell whether a code exists',
  async (verb) => {
    const real = await answer(ana, verb, ben);
    const madeUp = await ana.call('POST', `/friends/00000000/${verb}`);
    expect([real.status, real.body]).toEqual([madeUp.status, madeUp.body]);
  },
);

test('two people who ask each other at once become friends', async () => {
  await Promise.all([ask(ana, ben), ask(ben, ana)]);
  expect(await friendsOf(ana)).toEqual([seen(ben, 'Ben', 'accepted')]);
  expect(await friendsOf(ben)).toEqual([seen(ana, 'Ana', 'accepted')]);
});

test('declining ends a request on both sides, and never a friendship', async () => {
  await ask(ana, ben);
  await answer(ben, 'decline', ana);
  expect([await friendsOf(ana), await friendsOf(ben)]).toEqual([[], []]);

  await befriend(ana, ben);
  await answer(ben, 'decline', ana);
  expect(await friendsOf(ben)).toHaveLength(1);
});

test.each([
  ['<img src=x onerror=alert(1)>', '<img src=x onerror=alert(1)>'],
  ["'); DROP TABLE friends; --", "'); DROP TABLE friends; --"],
  ['مريم 👩‍👩‍👧', 'مريم 👩‍👩‍👧'],
  ['a\u0000b\u001b\nc', 'a b c'],
])('the name %j stays text', async (displayName, shown) => {
  await ana.call('PATCH', '/account', { displayName });
  await ask(ana, ben);
  expect(await friendsOf(ben)).toEqual([seen(ana, shown, 'pending_in')]);
});
