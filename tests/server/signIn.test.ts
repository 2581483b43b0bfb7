import { normaliseContact } from '@server/auth/contact';
import { DAY, startTestServer } from './testServer';

const contact = 'ada@example.com';
const MINUTE = 60_000;
let server;
beforeEach(async () => (server = await startTestServer()));
afterEach(() => server.stop());

const request = (to = contact, from?) =>
  server.call('POST', '/auth/request', { contact: to }, undefined, from);
const verify = (code, as = contact, from?) =>
  server.call('POST', '/auth/verify', { contact: as, code }, undefined, from);
const sentCode = () => server.printed.at(-1).split(' ').at(-1);
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

test.each([
  [' Ada@Example.COM ', 'ada@example.com'],
  ['ａｄａ@example.com', 'ada@example.com'],
  ["o'brien+diary@example.co.uk", "o'brien+diary@example.co.uk"],
  ['ada@bücher.example', 'ada@xn--bcher-kva.example'],
  ['+1 (555) 010-0123', '+15550100123'],
  ['\u202a+44 7700 900123\u202c', '+447700900123'],
  ['+44 (0)7700 900123', '+447700900123'],
  ['0044 7700–900123', '+447700900123'],
])('%j is the contact %s', (typed, normal) => expect(normaliseContact(typed)).toBe(normal));

test('a number without its country code needs a country to be set', async () => {
  expect((await request('07700 900123')).body.error).toBe('needs-country-code');
  expect(normaliseContact('07700 900123', 'GB')).toBe('+447700900123');
});

test.each(['', 'ada', 'ada@', 'ada@home', '+12', 'a@b.example,c@d.example', '<b>a</b>@b.example'])(
  '%j is no contact',
  async (typed) => {
    expect(await request(typed)).toMatchObject({ status: 400, body: { error: 'bad-contact' } });
    expect(server.printed).toEqual([]);
  },
);

test('a code signs in once, to a new account with a free year', async () => {
  const requested = await request(' ADA@example.com');
  expect([requested.status, requested.bytes.length]).toEqual([204, 0]);
  expect(server.printed).toEqual([
    expect.stringMatching(/^Sign-in code for ada@example.com: \d{6}$/),
  ]);

  const code = server.lastCode();
  const answers = await Promise.all([verify(`${code.slice(0, 3)} ${code.slice(3)}`), verify(code)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
  expect(answers.find(({ status }) => status === 200).body.account).toMatchObject({
    contact,
    plan: 'trial',
    trialEndsAt: '2027-03-14T12:00:00.000Z',
    backupOn: true,
    aiConsent: false,
    friendCode: expect.stringMatching(/^[2-9A-Z]{8}$/),
  });
});

test('a code dies after ten minutes or five tries, and is for one contact', async () => {
  await request();
  expect((await verify(server.lastCode(), 'bea@example.com')).status).toBe(401);
  server.clock.now += 10 * MINUTE;
  expect((await verify(server.lastCode())).body.error).toBe('wrong-code');

  await request();
  await Promise.all(Array.from({ length: 5 }, () => verify(otherThan(server.lastCode()))));
  expect((await verify(server.lastCode())).status).toBe(401);
});

test('a code that is still in the post works after another was asked for', async () => {
  await request();
  const older = sentCode();
  await request();
  const newer = sentCode();
  expect([(await verify(older)).status, (await verify(newer)).status]).toEqual([200, 401]);
});

test('a code works from another network than the one that asked for it', async () => {
  await request(contact, '192.0.2.1');
  expect((await verify(sentCode(), contact, '198.51.100.1')).status).toBe(200);
});

test('a network gets five codes for a contact in ten minutes and twenty in a day, and the wait', async () => {
  const began = server.clock.now;
  const refusedWait = async () => {
    const { status, body, headers } = await request();
    expect([status, body.error]).toEqual([429, 'too-many-requests']);
    return headers['retry-after'] * 1000;
  };
  for (let round = 0; round < 4; round++) {
    for (let count = 0; count < 5; count++) expect((await request()).status).toBe(204);
    server.clock.now += MINUTE;
    const wait = await refusedWait();
    expect(wait).toBe(round < 3 ? 9 * MINUTE : began + DAY - server.clock.now);
    server.clock.now += wait - 1000;
    expect(await refusedWait()).toBe(1000);
    server.clock.now += 1000;
  }
  expect((await request()).status).toBe(204);
});

test.each([
  ['one address', () => '198.51.100.7', 6],
  ['one IPv6 network', (at) => `2001:db8:1:${at}::1`, 6],
  ['many networks', (at) => `198.51.100.${at}`, 12],
])('requests and guesses from %s do not keep the owner out', async (_, addressOf, digits) => {
  for (let at = 0; at < 60; at++) {
    await request(contact, addressOf(at));
    server.clock.now += 3 * MINUTE;
  }
  expect((await request()).status).toBe(204);
  const code = sentCode();
  expect(code).toHaveLength(digits);
  for (let at = 0; at < 20; at++) await verify(otherThan(code), contact, addressOf(at));
  expect((await verify(code)).status).toBe(200);
});

test('a day of guessing from many networks has under one chance in a thousand', async () => {
  for (let at = 0; at < 48; at++) {
    await request(contact, `192.0.2.${at}`);
    for (const from of [`192.0.2.${at}`, `198.51.100.${at}`]) {
      await Promise.all(Array.from({ length: 6 }, () => verify('wrong', contact, from)));
    }
    server.clock.now += 29 * MINUTE;
  }
  const codes = await server.context.db
    .selectFrom('signInCodes')
    .selectAll()
    .orderBy('serial')
    .execute();
  const chance = codes.reduce(
    (sum, { tries, strayTries }, at) =>
      sum + (tries + strayTries) / 10 ** server.printed[at].split(' ').at(-1).length,
    0,
  );
  expect(chance).toBeCloseTo(0.0004, 6);
});

test('signing in again and again meets no limit, but a flood from one address does', async () => {
  const ids = new Set();
  for (let count = 0; count < 30; count++) ids.add((await server.signIn(contact)).account.id);
  expect(ids.size).toBe(1);

  for (let count = 30; count < 300; count++) await request('nobody');
  const refusal = { status: 429, body: { error: 'too-many-requests' } };
  expect(await request()).toMatchObject(refusal);
  // A server that has seen none of them counts them too.
  await server.restart();
  server.clock.now += 15_000;
  expect(await request()).toMatchObject({ ...refusal, headers: { 'retry-after': '45' } });
  server.clock.now += 45_000;
  expect((await request()).status).toBe(204);
});

test('the database holds neither codes nor tokens', async () => {
  const { token } = await server.signIn(contact);
  await request();
  const { db } = server.context;
  const values = [
    ...(await db.selectFrom('signInCodes').selectAll().execute()),
    ...(await db.selectFrom('sessions').selectAll().execute()),
  ].flatMap(Object.values);
  expect(values).toContain(contact);
  expect(values).not.toContain(token);
  expect(values).not.toContain(server.lastCode());
});

test('a session lasts while it is used, and signing out ends that one alone', async () => {
  const [phone, tablet] = [await server.signIn(contact), await server.signIn(contact)];
  expect((await tablet.call('POST', '/auth/sign-out')).status).toBe(204);
  expect((await tablet.call('GET', '/account')).status).toBe(401);
  for (let count = 0; count < 3; count++) {
    server.clock.now += 170 * DAY;
    expect((await phone.call('GET', '/account')).status).toBe(200);
  }
  server.clock.now += 180 * DAY;
  expect((await phone.call('GET', '/account')).body.error).toBe('signed-out');
});
