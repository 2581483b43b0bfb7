import { z } from 'zod';
import { BACKUP_LIMITS, markSchema, uploadSchema } from '@core/api/backup';
import { idSchema } from '@core/records';
import type { Context } from '../context';
import type { Api } from '../http/Api';
import { withStreamedBodies } from '../media/uploads';
import { deleteBackup } from './deleteBackup';
import { requireUploadsAllowed } from './guards';
import { newRun } from './history';
import { backupFolder, listAwaitedMedia, receiveMedia } from './media';
import { readPage } from './readPage';
import { saveChanges } from './saveChanges';

const querystring = z.object({
  after: z.coerce.number().int().nonnegative().default(0),
  mark: markSchema.optional(),
});
const params = z.object({ cloudKey: idSchema });

export function backupRoutes(api: Api, context: Context): void {
  const { db, media, now } = context;
  const run = newRun();
  context.beforeAccountDeletion.push((accountId) => deleteBackup(context, accountId));

  api.put(
    '/backup/memories',
    { bodyLimit: BACKUP_LIMITS.requestBytes, schema: { body: uploadSchema } },
    ({ account, body }) => saveChanges(context, run, account.id, body),
  );

  api.get('/backup', { schema: { querystring } }, ({ account, query }) =>
    readPage(db, account.id, query.after, query.mark),
  );

  api.delete('/backup', async ({ account }, reply) => {
    await deleteBackup(context, account.id);
    return reply.code(204).send();
  });

  api.get('/backup/awaited-media', async ({ account }) => ({
    media: await listAwaitedMedia(db, account.id),
  }));

  api.get('/backup/media/:cloudKey', { schema: { params } }, (request, reply) =>
    media.send(reply, backupFolder(request.account.id), request.params.cloudKey),
  );

  withStreamedBodies(api, (uploads) => {
    uploads.put('/backup/media/:cloudKey', { schema: { params } }, async (request, reply) => {
      requireUploadsAllowed(request.account, now());
      await receiveMedia(context, request.account.id, request.params.cloudKey, request.raw);
      return reply.code(204).send();
    });
  });
}
