import { normaliseContact } from '@server/auth/contact';
import { DAY, startTestServer } from './testServer';

const contact = 'ada@example.com';
const MINUTE = 60_000;
let server;
beforeEach(async () => (server = await startTestServer()));
afterEach(() => server.stop());

const request = (to = contact) => server.call('POST', '/auth/request', { contact: to });
const verify = (code, as = contact) => server.call('POST', '/auth/verify', { contact: as, code });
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

test('a code dies after ten minutes, five tries or a newer code, and is for one contact', async () => {
  await request();
  expect((await verify(server.lastCode(), 'bea@example.com')).status).toBe(401);
  server.clock.now += 10 * MINUTE;
  expect((await verify(server.lastCode())).body.error).toBe('wrong-code');

  await request();
  await Promise.all(Array.from({ length: 5 }, () => verify(otherThan(server.lastCode()))));
  expect((await verify(server.lastCode())).status).toBe(401);

  await request();
  const older = server.lastCode();
  await request();
  expect((await verify(older)).status).toBe(older === server.lastCode() ? 200 : 401);
});

test('a contact gets five codes in ten minutes and twenty in a day', async () => {
  for (let round = 0; round < 4; round++) {
    for (let count = 0; count < 5; count++) expect((await request()).status).toBe(204);
    expect(await request()).toMatchObject({ status: 429, body: { error: 'too-many-requests' } });
    server.clock.now += 11 * MINUTE;
  }
  expect((await request()).status).toBe(429);
  server.clock.now += DAY;
  expect((await request()).status).toBe(204);
});

test('signing in again and again meets no limit, but a flood from one address does', async () => {
  const ids = new Set();
  for (let count = 0; count < 30; count++) ids.add((await server.signIn(contact)).account.id);
  expect(ids.size).toBe(1);

  for (let count = 30; count < 300; count++) await request('nobody');
  expect(await request()).toMatchObject({ status: 429, body: { error: 'too-many-requests' } });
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
