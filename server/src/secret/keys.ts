import { hkdfSync, randomBytes } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { compactDecrypt } from 'jose';
import { openDatabase } from '../db/openDatabase';
import type { Db } from '../db/schema';
import type { Settings } from '../settings';

const SECRET_BYTES = 32;
const CAPSULES_TRIED = 100;

/** A key of its own for each purpose, all from the one secret that the operator backs up. */
export interface Keys {
  signInCodes: Buffer;
  capsules: Buffer;
  /** Tells secrets apart. Anyone may see it. */
  id: string;
}

function keysFrom(secret: string): Keys {
  const derive = (purpose: string): Buffer =>
    Buffer.from(hkdfSync('sha256', secret, '', purpose, SECRET_BYTES));
  return {
    signInCodes: derive('sign-in codes'),
    capsules: derive('capsule keys'),
    id: derive('secret id').toString('hex', 0, 8),
  };
}

const secretFile = ({ DATA_DIR }: Settings): string => join(DATA_DIR, 'secret');

function readSecret(settings: Settings): string | undefined {
  const file = secretFile(settings);
  if (settings.SERVER_SECRET || !existsSync(file)) return settings.SERVER_SECRET;
  const secret = readFileSync(file, 'utf8').trim();
  if (secret.length < SECRET_BYTES)
    throw new Error(`${file} is damaged. Restore it from a backup, or remove it.`);
  return secret;
}

function createSecret(settings: Settings): string {
  const [file, secret] = [secretFile(settings), randomBytes(SECRET_BYTES).toString('hex')];
  // A link appears whole or not at all, and never replaces a secret that is already there.
  const draft = `${file}.${process.pid}`;
  writeFileSync(draft, secret, { mode: 0o600, flush: true });
  linkSync(draft, file);
  rmSync(draft);
  return secret;
}

const notItsSecret = (settings: Settings, problem: string): Error =>
  new Error(
    `${problem} Put the original back in ${secretFile(settings)} or in SERVER_SECRET. ` +
      'If it is lost for good, run the command "accept-new-secret": a sealed capsule then ' +
      'opens only if a device that holds its key connects again.',
  );

/** For a database that does not yet name its secret. True also if it holds no capsule. */
async function opensStoredCapsules(db: Db, keys: Keys): Promise<boolean> {
  const rows = await db
    .selectFrom('records')
    .select('data')
    .where('data', 'like', '%"wrappedKey":"%')
    .limit(CAPSULES_TRIED)
    .execute();
  const tries = await Promise.allSettled(
    rows.map(async ({ data }) =>
      compactDecrypt(JSON.parse(data!).capsule.wrappedKey, keys.capsules),
    ),
  );
  return tries.length === 0 || tries.some(({ status }) => status === 'fulfilled');
}

/** Makes a secret for a new database only, and refuses any but the database's own. */
export async function loadKeys(db: Db, settings: Settings): Promise<Keys> {
  const inUse = db.selectFrom('secretInUse').select('id');
  const known = await inUse.executeTakeFirst();
  const secret = readSecret(settings);
  if (
    !secret &&
    (known ?? (await db.selectFrom('accounts').select('id').limit(1).executeTakeFirst()))
  ) {
    throw notItsSecret(settings, "This database's secret is missing.");
  }
  const keys = keysFrom(secret ?? createSecret(settings));
  if (!known && (await opensStoredCapsules(db, keys))) {
    await db
      .insertInto('secretInUse')
      .values({ only: 1, id: keys.id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  if ((await inUse.executeTakeFirst())?.id !== keys.id) {
    throw notItsSecret(settings, 'This is not the secret that the database was used with.');
  }
  return keys;
}

/** The operator's command for when the secret is lost. */
export async function acceptNewSecret(settings: Settings): Promise<string> {
  const db = await openDatabase(settings);
  try {
    const { id } = keysFrom(readSecret(settings) ?? createSecret(settings));
    await db
      .insertInto('secretInUse')
      .values({ only: 1, id })
      .onConflict((conflict) => conflict.column('only').doUpdateSet({ id }))
      .execute();
  } finally {
    await db.destroy();
  }
  const place = settings.SERVER_SECRET ? 'SERVER_SECRET' : secretFile(settings);
  return `The database now belongs with the secret in ${place}. Back it up, and start the server.`;
}
