// Asks Google Play about a purchase token, as the operator's service account.
import { createHash } from 'node:crypto';
import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import { Refusal } from '../http/Refusal';
import { badReceipt, storeNotSet, type Purchase } from './purchase';
import { takesSandbox, type BillingSettings } from './settings';

const TIMEOUT_MS = 10_000;
/** A cancelled subscription still runs until it expires. */
const ENTITLED = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map(
  (state) => `SUBSCRIPTION_STATE_${state}`,
);

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.string().optional() })),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  testPurchase: z.object({}).optional(),
});

async function call(
  url: string,
  request: RequestInit,
  unknownPurchase: number[] = [],
): Promise<Response> {
  const response = await fetch(url, { ...request, signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(
    () => null,
  );
  if (response?.ok) return response;
  if (response && unknownPurchase.includes(response.status))
    throw badReceipt('Google Play does not know this purchase.');
  throw new Refusal(502, 'store-unreachable', 'Google Play could not be asked.');
}

async function accessToken({
  client_email,
  private_key,
  token_uri,
}: NonNullable<BillingSettings['GOOGLE_SERVICE_ACCOUNT']>): Promise<string> {
  const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(client_email)
    .setAudience(token_uri)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(private_key, 'RS256'));
  const body = new URLSearchParams({
    grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
    assertion,
  });
  const response = await call(token_uri, { method: 'POST', body });
  return z.object({ access_token: z.string() }).parse(await response.json()).access_token;
}

/** `record` runs before the purchase is acknowledged, so that Play refunds one that is refused. */
export async function checkGooglePlay(
  token: string,
  settings: BillingSettings,
  now: number,
  record: (purchase: Purchase) => Promise<void>,
): Promise<void> {
  if (!settings.GOOGLE_SERVICE_ACCOUNT) throw storeNotSet();
  const headers = { Authorization: `Bearer ${await accessToken(settings.GOOGLE_SERVICE_ACCOUNT)}` };
  const purchases = `${settings.GOOGLE_PLAY_URL}/androidpublisher/v3/applications/${settings.STORE_APP_ID}/purchases`;
  const response = await call(
    `${purchases}/subscriptionsv2/tokens/${token}`,
    { headers },
    [400, 404, 410],
  );
  const subscription = subscriptionSchema.parse(await response.json());

  const item = subscription.lineItems.find(
    ({ productId }) => productId === settings.PLAN_PRODUCT_ID,
  );
  if (!item) throw badReceipt('It is for another product.');
  if (subscription.testPurchase && !takesSandbox(settings))
    throw badReceipt('It is a test purchase.');
  const entitled = ENTITLED.includes(subscription.subscriptionState);
  await record({
    key: `google:${createHash('sha256').update(token).digest('hex')}`,
    paidUntil: entitled && item.expiryTime ? Date.parse(item.expiryTime) : 0,
    statedAt: now,
    boughtFor: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
  });
  if (entitled && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
    await call(`${purchases}/subscriptions/${item.productId}/tokens/${token}:acknowledge`, {
      method: 'POST',
      headers,
    });
  }
}
