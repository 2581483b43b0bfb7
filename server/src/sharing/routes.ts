import { z } from 'zod';
import { friendCodeSchema, offerSchema, shareIdSchema } from '@core/api/sharing';
import { LIMITS } from '@core/limits';
import type { Context } from '../context';
import type { Api } from '../http/Api';
import { shareFolder } from '../media/folders';
import { sendFile, withStreamedBodies } from '../media/transfers';
import { forgetAccount } from './ending';
import { acceptFriend, listFriends, partFrom, requestFriend } from './friends';
import { acceptShare, listInbox, readSnapshot, requireAccepted, skipShare } from './receiving';
import { listSent, offerShare, revokeShare } from './sending';
import { receiveFile } from './uploads';

/** The longest body and transcript, with every character escaped. */
const OFFER_BYTES = 2.5 * 1024 ** 2;

const withCode = z.object({ code: friendCodeSchema });
const withId = z.object({ id: shareIdSchema });
const withPosition = withId.extend({
  position: z.coerce.number().int().nonnegative().lt(LIMITS.mediaPerMemory),
});

function friendRoutes(api: Api, context: Context): void {
  const { db } = context;
  const byCode = { schema: { params: withCode } };

  api.get('/friends', async ({ account }) => ({ friends: await listFriends(db, account.id) }));

  api.post(
    '/friends',
    { schema: { body: withCode }, config: { rateLimit: { max: 20, timeWindow: '10 minutes' } } },
    async ({ account, body }) => ({ status: await requestFriend(db, account.id, body.code) }),
  );

  api.post('/friends/:code/accept', byCode, async ({ account, params }, reply) => {
    await acceptFriend(db, account.id, params.code);
    return reply.code(204).send();
  });

  for (const verb of ['decline', 'remove'] as const) {
    api.post(`/friends/:code/${verb}`, byCode, async ({ account, params }, reply) => {
      await partFrom(context, account.id, params.code, verb);
      return reply.code(204).send();
    });
  }
}

function shareRoutes(api: Api, context: Context): void {
  const { db, media } = context;
  const byId = { schema: { params: withId } };
  const byPosition = { schema: { params: withPosition } };

  api.post(
    '/shares',
    {
      bodyLimit: OFFER_BYTES,
      schema: { body: offerSchema },
      config: { rateLimit: { max: 300, timeWindow: '1 minute' } },
    },
    ({ account, body }) => offerShare(context, account.id, body),
  );

  api.get('/shares/inbox', async ({ account }) => ({
    shares: await listInbox(context, account.id),
  }));

  api.get('/shares/sent', async ({ account }) => ({ shares: await listSent(context, account.id) }));

  api.get('/shares/:id', byId, ({ account, params }) => readSnapshot(db, account.id, params.id));

  api.post('/shares/:id/accept', byId, async ({ account, params }, reply) => {
    await acceptShare(db, account.id, params.id);
    return reply.code(204).send();
  });

  api.post('/shares/:id/skip', byId, async ({ account, params }, reply) => {
    await skipShare(context, account.id, params.id);
    return reply.code(204).send();
  });

  api.post('/shares/:id/revoke', byId, async ({ account, params }, reply) => {
    await revokeShare(context, account.id, params.id);
    return reply.code(204).send();
  });

  api.get('/shares/:id/media/:position', byPosition, async ({ account, params }, reply) => {
    const { folder } = shareFolder(await requireAccepted(db, account.id, params.id), params.id);
    return sendFile(reply, await media.read(folder, String(params.position)));
  });

  withStreamedBodies(api, (uploads) => {
    uploads.put('/shares/:id/media/:position', byPosition, async (request, reply) => {
      await receiveFile(context, { ownerId: request.account.id, ...request.params }, request.raw);
      return reply.code(204).send();
    });
  });
}

export function sharingRoutes(api: Api, context: Context): void {
  context.beforeAccountDeletion.push((accountId) => forgetAccount(context, accountId));
  friendRoutes(api, context);
  shareRoutes(api, context);
}
