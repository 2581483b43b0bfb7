import fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './account/routes';
import { aiRoutes } from './ai/routes';
import { authRoutes } from './auth/routes';
import { authenticate } from './auth/sessions';
import { backupMediaRoutes } from './backup/mediaRoutes';
import { backupRoutes } from './backup/routes';
import { billingRoutes } from './billing/routes';
import { capsuleRoutes } from './capsules/routes';
import type { Context } from './context';
import { openDatabase } from './db/openDatabase';
import type { Api } from './http/Api';
import { errorHandler, reportFault } from './http/errors';
import { serveHealth } from './http/health';
import { refuseSprawl } from './http/refuseSprawl';
import { serveWebApp } from './http/webApp';
import { limitRates } from './limits/limitRates';
import { clearDrafts } from './media/drafts';
import { openShelf } from './media/openShelf';
import { keepSweeping } from './media/sweeps';
import { loadKeys } from './secret/keys';
import { readSettings } from './settings';
import { sharingRoutes } from './sharing/routes';
import { songRoutes } from './songs/routes';

const ROUTES = [
  authRoutes,
  accountRoutes,
  capsuleRoutes,
  backupRoutes,
  backupMediaRoutes,
  sharingRoutes,
  songRoutes,
  aiRoutes,
  billingRoutes,
];

/** A route that needs other limits sets its own `bodyLimit` or `config.rateLimit`. */
const BODY_BYTES = 16 * 1024;
const SILENT_CONNECTION_MS = 120_000;

type Surroundings = Pick<Context, 'env' | 'now' | 'print'>;

async function openContext(surroundings: Surroundings): Promise<Context> {
  const settings = readSettings(surroundings.env);
  const db = await openDatabase(settings);
  try {
    const keys = await loadKeys(db, settings);
    const media = await openShelf(settings, reportFault(surroundings, 'Reaching the object store'));
    await clearDrafts(settings);
    return { ...surroundings, settings, db, keys, media, beforeAccountDeletion: [] };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export async function createServer(
  surroundings: Surroundings,
): Promise<{ server: FastifyInstance; context: Context }> {
  const context = await openContext(surroundings);
  const { settings } = context;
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
  const stopSweeping = keepSweeping(context);
  server.addHook('onClose', async () => {
    await stopSweeping();
    context.media.close();
    await context.db.destroy();
  });
  server.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'x-content-type-options': 'nosniff', 'referrer-policy': 'no-referrer' });
  });

  serveHealth(server, context);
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
  await limitRates(api, context);
  for (const routes of ROUTES) await api.register(async (group: Api) => routes(group, context));
}
