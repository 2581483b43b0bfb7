import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { idSchema } from '@core/records';
import { hashFromHeader } from '../auth/sessions';
import type { Context } from '../context';
import type { Api } from '../http/Api';
import { reportFault } from '../http/errors';
import { sendFile, withStreamedBodies } from '../media/transfers';
import { requireUploadsAllowed } from './guards';
import { describeOtherDevices, noteHolder } from './holders';
import { listAwaitedMedia, readMedia, receiveMedia, roomLeft } from './media';
import { recountMedia } from './recountMedia';

const RECOUNT_EVERY_MS = 86_400_000;

const params = z.object({ cloudKey: idSchema });

export function backupMediaRoutes(api: Api, context: Context): void {
  const { db, now } = context;
  let recounted = { since: now(), accounts: new Set<string>() };

  async function recountDaily(accountId: string): Promise<void> {
    if (now() - recounted.since > RECOUNT_EVERY_MS)
      recounted = { since: now(), accounts: new Set() };
    if (recounted.accounts.has(accountId)) return;
    await recountMedia(context, accountId);
    recounted.accounts.add(accountId);
  }

  api.get('/backup/awaited-media', async ({ account }) => {
    await recountDaily(account.id).catch(reportFault(context, 'Listing media'));
    return {
      media: await listAwaitedMedia(db, account.id),
      room: await roomLeft(context, db, account.id),
    };
  });

  api.get('/backup/other-devices', ({ account, headers }) =>
    describeOtherDevices(db, account.id, hashFromHeader(headers.authorization)),
  );

  /** Runs once a file has travelled whole. */
  async function onResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    if (reply.statusCode >= 300) return;
    const session = hashFromHeader(request.headers.authorization);
    await noteHolder(db, request.account.id, session, params.parse(request.params).cloudKey);
  }
  const transfer = { schema: { params }, onResponse };

  api.get('/backup/media/:cloudKey', transfer, async (request, reply) =>
    sendFile(reply, await readMedia(context, request.account.id, request.params.cloudKey)),
  );

  withStreamedBodies(api, (uploads) => {
    uploads.put('/backup/media/:cloudKey', transfer, async (request, reply) => {
      requireUploadsAllowed(request.account, now());
      await receiveMedia(context, request.account.id, request.params.cloudKey, request.raw);
      return reply.code(204).send();
    });
  });
}
