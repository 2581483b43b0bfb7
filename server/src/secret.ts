import { hkdfSync, randomBytes } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from './settings';

const SECRET_BYTES = 32;

/** A key of its own for each purpose, all from the one secret that the operator backs up. */
export type Keys = Record<'signInCodes' | 'capsules', Buffer>;

export function loadKeys({ SERVER_SECRET, DATA_DIR }: Settings): Keys {
  const secret = SERVER_SECRET ?? readOrCreateSecret(join(DATA_DIR, 'secret'));
  const derive = (purpose: string): Buffer =>
    Buffer.from(hkdfSync('sha256', secret, '', purpose, SECRET_BYTES));
  return { signInCodes: derive('sign-in codes'), capsules: derive('capsule keys') };
}

function readOrCreateSecret(file: string): string {
  if (!existsSync(file)) {
    // A link appears whole or not at all, and never replaces a secret that is already there.
    const draft = `${file}.${process.pid}`;
    writeFileSync(draft, randomBytes(SECRET_BYTES).toString('hex'), { mode: 0o600, flush: true });
    linkSync(draft, file);
    rmSync(draft);
  }
  const secret = readFileSync(file, 'utf8').trim();
  if (secret.length < SECRET_BYTES)
    throw new Error(`${file} is damaged. Restore it from a backup.`);
  return secret;
}
