// Receipts as the App Store signs them, under certificates made here.
import { execFileSync } from 'node:child_process';
import { createPrivateKey, randomUUID, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { temporaryFolder } from './storage';

export const SOON = Date.now() + 3_600_000;
const YEAR = 365 * 86_400_000;

/** Answers with a new folder of certificates: a good chain, a forger's, and some without marks. */
export function makeCertificates() {
  const folder = temporaryFolder();
  function certify(name, issuer?, mark?) {
    const words = [
      `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout ${name}.key`,
      `-out ${name}.pem -subj /CN=${name} -days 2`,
      issuer && `-CA ${issuer}.pem -CAkey ${issuer}.key`,
      mark && `-addext 1.2.840.113635.100.${mark}=ASN1:NULL`,
    ];
    execFileSync('openssl', words.filter(Boolean).join(' ').split(' '), {
      cwd: folder,
      stdio: 'ignore',
    });
  }

  const [leafMark, middleMark] = ['6.11.1', '6.2.1'];
  for (const owner of ['apple', 'forger']) {
    certify(`${owner}-root`);
    certify(`${owner}-middle`, `${owner}-root`, middleMark);
    certify(`${owner}-leaf`, `${owner}-middle`, leafMark);
  }
  certify('unmarked-leaf', 'apple-middle');
  certify('unmarked-middle', 'apple-root');
  certify('stray-leaf', 'unmarked-middle', leafMark);
  return folder;
}

export async function appStoreReceipt(
  folder,
  fields = {},
  chain = ['apple-leaf', 'apple-middle', 'apple-root'],
  signer = chain[0],
) {
  const { CompactSign } = await import('jose');
  const read = (name) => readFileSync(join(folder, name));
  const transaction = {
    bundleId: 'app.pixeljournal.diary',
    productId: 'yearly',
    environment: 'Production',
    originalTransactionId: randomUUID(),
    signedDate: SOON,
    expiresDate: SOON + YEAR,
    ...fields,
  };
  const x5c = chain.map((name) => new X509Certificate(read(`${name}.pem`)).raw.toString('base64'));
  const jws = new CompactSign(
    new Uint8Array(Buffer.from(JSON.stringify(transaction))),
  ).setProtectedHeader({ alg: 'ES256', x5c });
  return {
    store: 'apple',
    signedTransaction: await jws.sign(createPrivateKey(read(`${signer}.key`))),
  };
}
