import { z } from 'zod';
import { BACKUP_LIMITS, markSchema, uploadSchema } from '@core/api/backup';
import type { Context } from '../context';
import type { Api } from '../http/Api';
import { deleteBackup } from './deleteBackup';
import { newRun } from './history';
import { readPage } from './readPage';
import { saveChanges } from './saveChanges';

const marked = z.object({ mark: markSchema.optional() });
const querystring = marked.extend({ after: z.coerce.number().int().nonnegative().default(0) });

export function backupRoutes(api: Api, context: Context): void {
  const { db } = context;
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

  api.delete('/backup', { schema: { querystring: marked } }, async ({ account, query }, reply) => {
    await deleteBackup(context, account.id, query.mark);
    return reply.code(204).send();
  });
}
