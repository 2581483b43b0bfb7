// The signed-in account as the server last described it. The device remembers it for use offline.
import { accountSchema, type Account, type AccountChange } from '@core/api/account';
import { keyValues } from '@/platform/storage/keyValues';
import { useScoped, type Scope } from './scope';

export const ACCOUNT_KEY = 'account';

export async function readStoredAccount(): Promise<Account | null> {
  const stored = await keyValues.get(ACCOUNT_KEY);
  return stored ? accountSchema.parse(JSON.parse(stored)) : null;
}

export function useAccount(): Account;
export function useAccount<T>(select: (account: Account) => T): T;
export function useAccount(select = (account: Account): unknown => account): unknown {
  return useScoped(({ account }) => account, select);
}

export async function rememberAccount(scope: Scope, account: Account): Promise<void> {
  const text = JSON.stringify(account);
  if (JSON.stringify(scope.account.getState()) === text) return;
  scope.account.setState(account, true);
  // Storing it after a sign-out in another tab would sign it in again.
  if ((await readStoredAccount())?.id === account.id) await keyValues.set(ACCOUNT_KEY, text);
}

export async function refreshAccount(scope: Scope): Promise<void> {
  const account = await scope.server.call('GET', '/account', { answer: accountSchema });
  await rememberAccount(scope, account);
}

export async function changeAccount(scope: Scope, body: AccountChange): Promise<void> {
  const account = await scope.server.call('PATCH', '/account', { body, answer: accountSchema });
  await rememberAccount(scope, account);
}
