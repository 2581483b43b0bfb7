// Checks a signed App Store transaction without calling Apple.
import { X509Certificate } from 'node:crypto';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { badReceipt, storeNotSet, type Purchase } from './purchase';
import { takesSandbox, type BillingSettings } from './settings';

// The extensions that set Apple's receipt certificates apart from others under its root:
// 1.2.840.113635.100.6.11.1 on the leaf and 1.2.840.113635.100.6.2.1 on the intermediate.
// Node lists no extensions, so each is looked for as the DER of the whole extension.
const LEAF_MARK = Buffer.from('3010060a2a864886f76364060b0104020500', 'hex');
const INTERMEDIATE_MARK = Buffer.from('3010060a2a864886f7636406020104020500', 'hex');

const transactionSchema = z.object({
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  originalTransactionId: z.string(),
  signedDate: z.int(),
  expiresDate: z.int(),
  revocationDate: z.int().optional(),
  appAccountToken: z.string().optional(),
});

const isIssued = (certificate: X509Certificate, by: X509Certificate): boolean =>
  by.ca && certificate.checkIssued(by) && certificate.verify(by.publicKey);

async function readTransaction(
  jws: string,
  root: X509Certificate,
): Promise<z.infer<typeof transactionSchema>> {
  const chain = z.tuple([z.string(), z.string(), z.string()]).parse(decodeProtectedHeader(jws).x5c);
  const [leaf, intermediate] = chain.map(
    (der) => new X509Certificate(Buffer.from(der, 'base64')),
  ) as [X509Certificate, X509Certificate];
  const { payload } = await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  const transaction = transactionSchema.parse(JSON.parse(Buffer.from(payload).toString()));
  const wasValid = ({ validFrom, validTo }: X509Certificate): boolean =>
    Date.parse(validFrom) <= transaction.signedDate &&
    transaction.signedDate <= Date.parse(validTo);
  const trusted =
    isIssued(intermediate, root) &&
    isIssued(leaf, intermediate) &&
    leaf.raw.includes(LEAF_MARK) &&
    intermediate.raw.includes(INTERMEDIATE_MARK) &&
    [leaf, intermediate, root].every(wasValid);
  if (!trusted) throw new Error('Untrusted chain');
  return transaction;
}

export async function checkAppStore(jws: string, settings: BillingSettings): Promise<Purchase> {
  if (!settings.APPLE_ROOT_CERTIFICATE) throw storeNotSet();
  const transaction = await readTransaction(
    jws,
    new X509Certificate(settings.APPLE_ROOT_CERTIFICATE),
  ).catch(() => {
    throw badReceipt('The App Store did not sign this receipt.');
  });
  if (transaction.bundleId !== settings.STORE_APP_ID) throw badReceipt('It is for another app.');
  if (transaction.productId !== settings.PLAN_PRODUCT_ID)
    throw badReceipt('It is for another product.');
  if (transaction.environment !== 'Production' && !takesSandbox(settings))
    throw badReceipt('It is a test purchase.');
  return {
    key: `apple:${transaction.originalTransactionId}`,
    paidUntil: Math.min(transaction.expiresDate, transaction.revocationDate ?? Infinity),
    statedAt: transaction.signedDate,
    boughtFor: transaction.appAccountToken,
  };
}
