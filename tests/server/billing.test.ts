import { generateKeyPairSync, verify } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startRecordingServer } from '../fakes/recordingServer';
import { appStoreReceipt, makeCertificates, SOON } from './appStoreReceipts';
import { DAY, startTestServer } from './testServer';

const folder = makeCertificates();
const apple = (...details) => appStoreReceipt(folder, ...details);

let server,
  play,
  serial = 0;
const serviceKey = generateKeyPairSync('rsa', { modulusLength: 2048 });
const subscriptions = new Map();

function answerAsGoogle({ url, headers, body }) {
  if (url === '/token') {
    const [header, claims, signature] = new URLSearchParams(body).get('assertion').split('.');
    const signed = verify(
      'sha256',
      Buffer.from(`${header}.${claims}`),
      serviceKey.publicKey,
      Buffer.from(signature, 'base64url'),
    );
    return signed ? { json: { access_token: 'access' } } : { status: 400 };
  }
  if (headers.authorization !== 'Bearer access') return { status: 401 };
  if (url.endsWith(':acknowledge')) return { raw: '' };
  const json = subscriptions.get(
    url.replace(
      '/androidpublisher/v3/applications/app.pixeljournal.diary/purchases/subscriptionsv2/tokens/',
      '',
    ),
  );
  return json ? { json } : { status: 400 };
}

beforeAll(async () => {
  play = await startRecordingServer(answerAsGoogle);
  const private_key = serviceKey.privateKey.export({ type: 'pkcs8', format: 'pem' });
  writeFileSync(
    join(folder, 'service.json'),
    JSON.stringify({
      client_email: 'service@example.com',
      private_key,
      token_uri: `${play.url}/token`,
    }),
  );
  server = await startTestServer({
    APPLE_ROOT_CERTIFICATE: join(folder, 'apple-root.pem'),
    GOOGLE_SERVICE_ACCOUNT: join(folder, 'service.json'),
    GOOGLE_PLAY_URL: play.url,
  });
  server.clock.now = SOON;
});
afterAll(() => (play.stop(), rmSync(folder, { recursive: true }), server.stop()));

async function lapsedUser(on = server) {
  const user = await on.signIn();
  await user.setPlan('lapsed');
  return async (receipt) => {
    const { body } = await user.call('POST', '/billing/receipt', await receipt);
    return body.plan ?? body.error;
  };
}

function google(state, fields = {}) {
  const purchaseToken = `token.${++serial}`;
  const lineItems = [{ productId: 'yearly', expiryTime: new Date(SOON + 30 * DAY).toISOString() }];
  subscriptions.set(purchaseToken, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems,
    ...fields,
  });
  return { store: 'google', purchaseToken };
}

test.each([
  ['a good App Store receipt', () => apple(), 'active'],
  ['an expired one', () => apple({ expiresDate: SOON - 1 }), 'lapsed'],
  [
    'one under another root',
    () => apple({}, ['forger-leaf', 'forger-middle', 'forger-root']),
    'bad-receipt',
  ],
  [
    'one whose leaf has another issuer',
    () => apple({}, ['forger-leaf', 'apple-middle', 'apple-root']),
    'bad-receipt',
  ],
  ['one signed with another key', () => apple({}, undefined, 'forger-leaf'), 'bad-receipt'],
  [
    'one with an unmarked leaf',
    () => apple({}, ['unmarked-leaf', 'apple-middle', 'apple-root']),
    'bad-receipt',
  ],
  [
    'one with an unmarked intermediate',
    () => apple({}, ['stray-leaf', 'unmarked-middle', 'apple-root']),
    'bad-receipt',
  ],
  [
    'one signed after its certificates ran out',
    () => apple({ signedDate: SOON + 3 * DAY }),
    'bad-receipt',
  ],
  ['one for another app', () => apple({ bundleId: 'other' }), 'bad-receipt'],
  ['one for another product', () => apple({ productId: 'other' }), 'bad-receipt'],
  ['one from the sandbox', () => apple({ environment: 'Sandbox' }), 'bad-receipt'],
  [
    'one bought for another account',
    () => apple({ appAccountToken: 'someone-else' }),
    'receipt-taken',
  ],
  ['an active Play subscription', () => google('ACTIVE'), 'active'],
  ['one in its grace period', () => google('IN_GRACE_PERIOD'), 'active'],
  ['one cancelled but not yet expired', () => google('CANCELED'), 'active'],
  ['one on hold', () => google('ON_HOLD'), 'lapsed'],
  ['a Play test purchase', () => google('ACTIVE', { testPurchase: {} }), 'bad-receipt'],
  ['an unknown Play token', () => ({ store: 'google', purchaseToken: 'unknown' }), 'bad-receipt'],
  [
    'a local receipt outside test mode',
    () => ({ store: 'local', plan: 'active' }),
    'store-not-set',
  ],
])('%s', async (_, receipt, outcome) => {
  expect(await (await lapsedUser())(receipt())).toBe(outcome);
});

test('a purchase belongs to one account, and Play is told of it only for that one', async () => {
  const [first, second] = [await lapsedUser(), await lapsedUser()];
  for (const receipt of [await apple(), google('ACTIVE')]) {
    expect([await first(receipt), await second(receipt)]).toEqual(['active', 'receipt-taken']);
  }
  expect(
    play.requests.filter(({ url }) =>
      url.endsWith(`/subscriptions/yearly/tokens/token.${serial}:acknowledge`),
    ),
  ).toHaveLength(1);
});

test('a refund ends the plan, and the earlier receipt does not bring it back', async () => {
  const redeem = await lapsedUser();
  const bought = await apple({ originalTransactionId: 'refunded' });
  const refunded = await apple({
    originalTransactionId: 'refunded',
    signedDate: SOON + 1,
    revocationDate: SOON,
  });
  expect([await redeem(bought), await redeem(refunded), await redeem(bought)]).toEqual([
    'active',
    'lapsed',
    'lapsed',
  ]);
});

test('in test mode the local Billing sets any plan on demand', async () => {
  const testing = await startTestServer({ BILLING_TEST_MODE: 'true' });
  const user = await testing.signIn();
  for (const plan of ['lapsed', 'active', 'trial']) {
    expect((await user.call('POST', '/billing/receipt', { store: 'local', plan })).body.plan).toBe(
      plan,
    );
  }
  await testing.stop();
});

test("the stores' sandboxes can be let in without the local Billing", async () => {
  const reviewed = await startTestServer({
    ...server.context.env,
    DATA_DIR: join(folder, 'reviewed'),
    DATABASE_URL: '',
    BILLING_SANDBOX: 'true',
  });
  reviewed.clock.now = SOON;
  for (const [receipt, result] of [
    [apple({ environment: 'Sandbox' }), 'active'],
    [google('ACTIVE', { testPurchase: {} }), 'active'],
    [{ store: 'local', plan: 'active' }, 'store-not-set'],
  ]) {
    expect(await (await lapsedUser(reviewed))(receipt)).toBe(result);
  }
  await reviewed.stop();
});
