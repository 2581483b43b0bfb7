import { codeRequestSchema, codeAnswerSchema } from '@core/api/account';
import { describeAccount, findOrCreateAccount } from '../account/accounts';
import type { Context } from '../context';
import type { Api } from '../http/Api';
import { Refusal } from '../http/Refusal';
import { issueCode, redeemCode } from './codes';
import { normaliseContact } from './contact';
import { senderFor } from './senders';
import { endSession, startSession } from './sessions';

export function authRoutes(api: Api, context: Context): void {
  const { db, now, settings } = context;
  // Per network, which a whole campus may share. Mail and texts cost money; printing does not.
  const sendsCodes = settings.SMTP_URL ?? settings.SMS_GATEWAY_URL;
  const rateLimit = sendsCodes ? { max: 1000, timeWindow: '1 hour' } : { max: 300 };

  api.post(
    '/auth/request',
    { config: { public: true, rateLimit }, schema: { body: codeRequestSchema } },
    async ({ body, ip }, reply) => {
      const contact = normaliseContact(body.contact, settings.PHONE_COUNTRY);
      const send = senderFor(context, contact);
      await issueCode(context, { contact, ip }, (code) =>
        send(code).catch((cause: unknown) => {
          throw new Refusal(502, 'code-not-sent', "The code couldn't be sent. Try again.", cause);
        }),
      );
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/verify',
    { config: { public: true, rateLimit: { max: 300 } }, schema: { body: codeAnswerSchema } },
    async ({ body, ip }) => {
      const contact = normaliseContact(body.contact, settings.PHONE_COUNTRY);
      const code = body.code.normalize('NFKC').replace(/[\s-]/g, '');
      if (!(await redeemCode(context, { contact, ip }, code))) {
        throw new Refusal(401, 'wrong-code', "Code didn't work");
      }
      const account = await findOrCreateAccount(db, contact, now());
      return {
        token: await startSession(context, account.id),
        account: describeAccount(account, now()),
      };
    },
  );

  api.post('/auth/sign-out', async ({ headers }, reply) => {
    await endSession(context, headers.authorization);
    return reply.code(204).send();
  });
}
