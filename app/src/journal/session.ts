// Who is signed in. The journal opens from what the device remembers, with or without a server.
import { create } from 'zustand';
import { accountSchema, signedInSchema, type Account, type AccountChange } from '@core/api/account';
import { secrets } from '@/platform/storage/secrets';
import { callServer } from '@/platform/server/client';
import { useConnection } from '@/platform/server/connection';
import { keyValues } from '@/platform/storage/keyValues';
import { findJournal, shelveJournal } from './shelf';
import { closeJournal, openJournal } from './store';

const ACCOUNT_KEY = 'account';
const TOKEN_KEY = 'session-token';

interface Session {
  account: Account | null;
  /** A journal on this device that the same contact kept under another account id. */
  offeredJournalId: string | null;
}

export const useSession = create<Session>(() => ({ account: null, offeredJournalId: null }));

/** Takes the server's latest word on the signed-in account. */
export async function rememberAccount(account: Account): Promise<void> {
  const known = useSession.getState().account;
  const text = JSON.stringify(account);
  if (known?.id !== account.id || JSON.stringify(known) === text) return;
  useSession.setState({ account });
  await keyValues.set(ACCOUNT_KEY, text);
}

/** Opens the given journal as the account's own from now on. */
export async function chooseJournal(account: Account, journalId: string): Promise<void> {
  await shelveJournal(journalId, account);
  await openJournal(journalId);
  useSession.setState({ account, offeredJournalId: null });
}

async function enter(account: Account): Promise<void> {
  const { own, earlier } = await findJournal(account);
  if (!own && !earlier) return chooseJournal(account, account.id);
  if (own) await openJournal(own);
  useSession.setState({ account, offeredJournalId: own ? null : earlier! });
}

export async function resumeSession(): Promise<void> {
  const stored = await keyValues.get(ACCOUNT_KEY);
  // iOS keeps secrets through a reinstall, so a token without an account is never used.
  if (!stored) return;
  const [token] = await Promise.all([
    secrets.get(TOKEN_KEY).catch(() => null),
    enter(accountSchema.parse(JSON.parse(stored))),
  ]);
  useConnection.setState({ token });
}

export function requestCode(contact: string): Promise<void> {
  return callServer('POST', '/auth/request', { body: { contact } });
}

export async function signIn(contact: string, code: string): Promise<void> {
  const { token, account } = await callServer('POST', '/auth/verify', {
    body: { contact, code },
    answer: signedInSchema,
  });
  // One account's journal must never be open beside another account's token.
  if (useSession.getState().account?.id !== account.id) await forgetSession();
  await secrets.set(TOKEN_KEY, token);
  await keyValues.set(ACCOUNT_KEY, JSON.stringify(account));
  useConnection.setState({ token });
  await enter(account);
}

/** Hides the journal and deletes nothing. */
export async function forgetSession(): Promise<void> {
  await keyValues.remove(ACCOUNT_KEY);
  useSession.setState({ account: null, offeredJournalId: null });
  useConnection.setState({ token: null });
  closeJournal();
  await secrets.remove(TOKEN_KEY);
}

export function signOut(): Promise<void> {
  // Signing out works offline too; the server's session then runs out by itself.
  callServer('POST', '/auth/sign-out').catch(() => undefined);
  return forgetSession();
}

export async function refreshAccount(): Promise<void> {
  await rememberAccount(await callServer('GET', '/account', { answer: accountSchema }));
}

export async function changeAccount(change: AccountChange): Promise<void> {
  await rememberAccount(
    await callServer('PATCH', '/account', { body: change, answer: accountSchema }),
  );
}
