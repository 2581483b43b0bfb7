// The signed-in account as the server last described it. The device remembers it for use offline.
import { dequal } from 'dequal/lite';
import { accountSchema, type Account, type AccountChange } from '@core/api/account';
import { CHOICES, refusalsAfter, refusalsSchema, withRefusals, type Refusals } from '@core/choices';
import { logged } from '@/platform/log';
import { keyValues } from '@/platform/storage/keyValues';
import { useScoped, type Scope } from './scope';
import { StoredValue } from './StoredValue';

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

/** Kept with the journal, so that they also hold under a new account that takes it up. */
const storedRefusals = ({ journal }: Scope): StoredValue<Refusals> =>
  new StoredValue(journal, 'backup', 'refusals', refusalsSchema);

/** Takes the server's word for all but an "off" that it has not heard of, or has forgotten. */
async function takeIn(
  scope: Scope,
  told: Account,
  amend = (known: Refusals): Refusals => known,
): Promise<Refusals> {
  let refusals: Refusals | undefined;
  const learn = (stored: Refusals | null): Refusals =>
    (refusals = refusalsAfter(amend(refusalsAfter(stored ?? {}, scope.account.getState())), told));
  // On a full disk, the account in use is what remembers.
  await storedRefusals(scope).change(learn).catch(logged('store what is turned off'));
  const known = refusals ?? learn(null);

  const account = withRefusals(told, known);
  if (dequal(scope.account.getState(), account)) return known;
  scope.account.setState(account, true);
  // Storing it after a sign-out in another tab would sign it in again.
  if ((await readStoredAccount())?.id === account.id)
    await keyValues.set(ACCOUNT_KEY, JSON.stringify(account));
  return known;
}

export async function rememberAccount(scope: Scope, told: Account): Promise<void> {
  await takeIn(scope, told);
}

/** One at a time, so that an earlier "off" cannot arrive after a later "on". */
const inTurn = (scope: Scope, work: () => Promise<void>): Promise<void> =>
  scope.journal.folder('account').exclusively(work);

async function tellServer(scope: Scope, body: AccountChange): Promise<void> {
  const told = await scope.server.call('PATCH', '/account', { body, answer: accountSchema });
  await takeIn(scope, told, (known) => {
    const refusals = { ...known };
    for (const choice of CHOICES) {
      if (body[choice]) delete refusals[choice];
      else if (body[choice] === false)
        refusals[choice] = { since: known[choice]?.since ?? 0, unsent: false };
    }
    return refusals;
  });
}

/** Also tells the server of each "off" that it lacks. */
export function refreshAccount(scope: Scope): Promise<void> {
  return inTurn(scope, async () => {
    const told = await scope.server.call('GET', '/account', { answer: accountSchema });
    const refusals = await takeIn(scope, told);
    const owed = CHOICES.filter((one) => refusals[one] && (told[one] || refusals[one].unsent));
    if (owed.length > 0)
      await tellServer(scope, Object.fromEntries(owed.map((choice) => [choice, false])));
  });
}

/** Turning something off takes effect at once, with or without the server. */
export async function changeAccount(scope: Scope, body: AccountChange): Promise<void> {
  const off = CHOICES.filter((choice) => body[choice] === false);
  if (off.length < Object.keys(body).length) return inTurn(scope, () => tellServer(scope, body));
  await takeIn(scope, scope.account.getState(), (known) => ({
    ...known,
    ...Object.fromEntries(
      off.map((choice) => [choice, { since: known[choice]?.since ?? 0, unsent: true }]),
    ),
  }));
  // Nothing waits for this. If it fails, the next refresh tells the server.
  inTurn(scope, () => tellServer(scope, body)).catch(logged('tell the server of a choice'));
}
