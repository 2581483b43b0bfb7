import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Context } from '../context';
import { withinTime } from '../withinTime';
import { Refusal } from './Refusal';

const ANSWER_MS = 3000;

export function serveHealth(server: FastifyInstance, { db, media }: Context): void {
  const reach = (what: string, probe: Promise<unknown>): Promise<unknown> =>
    withinTime(ANSWER_MS, probe).catch((cause: unknown) => {
      throw new Refusal(503, 'unavailable', `The ${what} is out of reach.`, cause);
    });
  // Anyone can ask, so callers share the probe that is under way.
  let probing: Promise<unknown> | undefined;

  server.get('/health', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
    probing ??= Promise.all([
      reach('database', sql`select 1`.execute(db)),
      reach('media store', media.check()),
    ]).finally(() => (probing = undefined));
    await probing;
    return reply.code(204).send();
  });
}
