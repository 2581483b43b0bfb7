// No store library is linked, so this is the local Billing. A store build replaces this file with
// one that hands the store's receipts to `redeem`.
import { accountSchema, type Account } from '@core/api/account';
import { billingStatusSchema, type Receipt } from '@core/api/billing';
import type { ServerClient } from './server/client';

/** The server decides the plan, so each call answers with its word on the account. */
export interface Billing {
  status(): Promise<{ account: Account; canBuy: boolean }>;
  buy(): Promise<Account>;
  restore(): Promise<Account>;
}

export function billingThrough(server: ServerClient): Billing {
  const readAccount = (): Promise<Account> =>
    server.call('GET', '/account', { answer: accountSchema });
  const redeem = (receipt: Receipt): Promise<Account> =>
    server.call('POST', '/billing/receipt', { body: receipt, answer: accountSchema });
  return {
    async status() {
      const [account, { localReceipts }] = await Promise.all([
        readAccount(),
        server.call('GET', '/billing', { answer: billingStatusSchema }),
      ]);
      return { account, canBuy: localReceipts };
    },
    buy: () => redeem({ store: 'local', plan: 'active' }),
    // The server is the only keeper of local purchases.
    restore: readAccount,
  };
}
