// Who is signed in. The scope follows what the device remembers, in every tab, with or without a server.
import { create } from 'zustand';
import { signedInSchema, type Account } from '@core/api/account';
import { logged } from '@/platform/log';
import { callServer } from '@/platform/server/client';
import { keyValues } from '@/platform/storage/keyValues';
import { watchKey } from '@/platform/storage/otherTabs';
import { secrets } from '@/platform/storage/secrets';
import { ACCOUNT_KEY, readStoredAccount, rememberAccount } from './account';
import { findJournal, setOwner } from './journalOwners';
import { openScope, type Scope } from './scope';

const TOKEN_KEY = 'session-token';

interface Session {
  scope: Scope | null;
  /** A journal on this device that the same contact kept under another account id. */
  offer: { account: Account; journalId: string } | null;
}

export const useSession = create<Session>(() => ({ scope: null, offer: null }));

/** A token is stored with its account's id, so that no tab can pair it with another's journal. */
async function readToken({ id }: Account): Promise<string | null> {
  const stored = await secrets.get(TOKEN_KEY).catch(logged('read the session'));
  // Format 1 stored the token alone.
  const [token = null, owner = id] = stored?.split(' ') ?? [];
  return owner === id ? token : null;
}

async function enter(account: Account): Promise<void> {
  const [token, { own, earlier }] = await Promise.all([readToken(account), findJournal(account)]);
  if (!own && earlier) return useSession.setState({ offer: { account, journalId: earlier } });
  if (!own) await setOwner(account.id, account);
  const scope = await openScope(account, own ?? account.id, token);
  await rememberAccount(scope, account);
  useSession.setState({ scope, offer: null });
}

async function followDevice(): Promise<void> {
  const account = await readStoredAccount();
  const { scope, offer } = useSession.getState();
  if (account && scope?.account.getState().id === account.id) {
    await rememberAccount(scope, account);
    scope.server.token.setState(await readToken(account), true);
    return;
  }
  if (scope || offer?.account.id !== account?.id) useSession.setState({ scope: null, offer: null });
  scope?.end();
  // iOS keeps secrets through a reinstall, so a token without an account is never used.
  if (account) await enter(account);
}

let following = Promise.resolve();

/** Opens, keeps or ends the scope, as the device now says. */
export function resumeSession(): Promise<void> {
  following = following.then(followDevice, followDevice);
  return following;
}

/** Follows sign-ins and sign-outs in other tabs until the returned function is called. */
export const watchSession = (): (() => void) =>
  watchKey(ACCOUNT_KEY, () => void resumeSession().catch(logged('follow another tab')));

/** Opens the given journal as the account's own from now on. */
export async function chooseJournal(account: Account, journalId: string): Promise<void> {
  await setOwner(journalId, account);
  await resumeSession();
}

export function requestCode(contact: string): Promise<void> {
  return callServer('POST', '/auth/request', { body: { contact } });
}

export async function signIn(contact: string, code: string): Promise<void> {
  const { token, account } = await callServer('POST', '/auth/verify', {
    body: { contact, code },
    answer: signedInSchema,
  });
  await secrets.set(TOKEN_KEY, `${token} ${account.id}`);
  await keyValues.set(ACCOUNT_KEY, JSON.stringify(account));
  await resumeSession();
}

/** Hides the journal and deletes nothing. */
export async function forgetSession(): Promise<void> {
  await keyValues.remove(ACCOUNT_KEY);
  await resumeSession();
  await secrets.remove(TOKEN_KEY);
}

export function signOut({ server }: Scope): Promise<void> {
  const token = server.token.getState();
  // It outlives the scope. Offline, the server's session runs out by itself.
  if (token) callServer('POST', '/auth/sign-out', { token }).catch(logged('sign out'));
  return forgetSession();
}
