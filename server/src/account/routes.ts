import { accountChangeSchema } from '@core/api/account';
import type { Context } from '../context';
import { eraseTraces } from '../db/eraseTraces';
import type { Api } from '../http/Api';
import { describeAccount } from './accounts';

const asFlag = (value: boolean | undefined): number | undefined =>
  value === undefined ? undefined : Number(value);

export function accountRoutes(api: Api, context: Context): void {
  const { db, now, beforeAccountDeletion } = context;

  api.get('/account', async ({ account }) => describeAccount(account, now()));

  api.patch('/account', { schema: { body: accountChangeSchema } }, async ({ account, body }) => {
    if (Object.keys(body).length === 0) return describeAccount(account, now());
    const changed = await db
      .updateTable('accounts')
      .set({
        // A name is one line, and PostgreSQL cannot store a null character.
        displayName: body.displayName?.replace(/\p{Cc}+/gu, ' ').trim(),
        backupOn: asFlag(body.backupOn),
        aiConsent: asFlag(body.aiConsent),
        backupOnAt: body.backupOn ? Math.max(now(), account.backupOnAt + 1) : undefined,
        aiConsentAt: body.aiConsent ? Math.max(now(), account.aiConsentAt + 1) : undefined,
      })
      .where('id', '=', account.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    return describeAccount(changed, now());
  });

  api.delete('/account', async ({ account }, reply) => {
    for (const cleanUp of beforeAccountDeletion) await cleanUp(account.id);
    await db.deleteFrom('signInCodes').where('contact', '=', account.contact).execute();
    await db.deleteFrom('accounts').where('id', '=', account.id).execute();
    await eraseTraces(context);
    return reply.code(204).send();
  });
}
