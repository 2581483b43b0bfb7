import { receiptSchema } from '@core/api/billing';
import { describeAccount } from '../account/accounts';
import { datesFor } from '../account/plan';
import type { Context } from '../context';
import type { Api } from '../http/Api';
import { readEnv } from '../settings';
import { checkAppStore } from './appStore';
import { checkGooglePlay } from './googlePlay';
import { recordPurchase, storeNotSet, type Purchase } from './purchase';
import { billingSettingsSchema } from './settings';

export function billingRoutes(api: Api, { db, env, now }: Context): void {
  const settings = readEnv(billingSettingsSchema, env);

  api.get('/billing', async () => ({ localReceipts: settings.BILLING_TEST_MODE }));

  api.post(
    '/billing/receipt',
    { config: { rateLimit: { max: 60, timeWindow: '1 minute' } }, schema: { body: receiptSchema } },
    async ({ account, body }) => {
      const record = (purchase: Purchase): Promise<void> =>
        recordPurchase(db, account.id, purchase);
      if (body.store === 'apple') {
        await record(await checkAppStore(body.signedTransaction, settings));
      } else if (body.store === 'google') {
        await checkGooglePlay(body.purchaseToken, settings, now(), record);
      } else {
        if (!settings.BILLING_TEST_MODE) throw storeNotSet();
        await db
          .updateTable('accounts')
          .set(datesFor(body.plan, account, now()))
          .where('id', '=', account.id)
          .execute();
      }
      const updated = await db
        .selectFrom('accounts')
        .selectAll()
        .where('id', '=', account.id)
        .executeTakeFirstOrThrow();
      return describeAccount(updated, now());
    },
  );
}
