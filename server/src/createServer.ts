import { join } from 'node:path';
import rateLimit from '@fastify/rate-limit';
import fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './account/routes';
import { aiRoutes } from './ai/routes';
import { authRoutes } from './auth/routes';
import { authenticate } from './auth/sessions';
import { backupRoutes } from './backup/routes';
import { billingRoutes } from './billing/routes';
import { capsuleRoutes } from './capsules/routes';
import type { Context } from './context';
import { openDatabase } from './db/openDatabase';
import type { Api } from './http/Api';
import { errorHandler } from './http/errors';
import { refuseSprawl } from './http/refuseSprawl';
import { serveWebApp } from './http/webApp';
import { MediaStore } from './media/MediaStore';
import { loadKeys } from './secret';
import { readSettings } from './settings';
import { sharingRoutes } from './sharing/routes';
import { songRoutes } from './songs/routes';

const ROUTES = [
  authRoutes,
  accountRoutes,
  capsuleRoutes,
  backupRoutes,
  sharingRoutes,
  songRoutes,
  aiRoutes,
  billingRoutes,
];

/** A route that needs other limits sets its own `bodyLimit` or `config.rateLimit`. */
const BODY_BYTES = 16 * 1024;
const REQUESTS_A_MINUTE = 6000;
const SILENT_CONNECTION_MS = 120_000;

export async function createServer(
  surroundings: Pick<Context, 'env' | 'now' | 'print'>,
): Promise<{ server: FastifyInstance; context: Context }> {
  const settings = readSettings(surroundings.env);
  const db = await openDatabase(settings);
  const context: Context = {
    ...surroundings,
    settings,
    db,
    keys: loadKeys(settings),
    media: new MediaStore(join(settings.DATA_DIR, 'media')),
    beforeAccountDeletion: [],
  };
  await context.media.prepare();

  const server = fastify({
    bodyLimit: BODY_BYTES,
    connectionTimeout: SILENT_CONNECTION_MS,
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    forceCloseConnections: true,
    schemaErrorFormatter: ([first], part) =>
      new Error(`${part}${first?.instancePath}: ${first?.message}`),
    frameworkErrors: errorHandler(context),
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(errorHandler(context));
  server.addHook('onClose', () => db.destroy());
  server.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'x-content-type-options': 'nosniff', 'referrer-policy': 'no-referrer' });
  });

  server.get('/health', (_request, reply) =>
    reply.header('cache-control', 'no-store').code(204).send(),
  );
  await serveWebApp(server, settings.WEB_DIR);
  await server.register((api: Api) => serveApi(api, context));
  return { server, context };
}

async function serveApi(api: Api, context: Context): Promise<void> {
  api.decorateRequest('account');
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (request.routeOptions.config.public) return;
    request.account = await authenticate(context, request.headers.authorization);
  });
  api.addHook('preValidation', async ({ body }) => refuseSprawl(body));
  await api.register(rateLimit, {
    max: REQUESTS_A_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: ({ account, ip, routeOptions }) => (routeOptions.config.public ? ip : account.id),
  });
  for (const routes of ROUTES) await api.register(async (group: Api) => routes(group, context));
}
