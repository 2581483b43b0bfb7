// Each server counts requests in memory, which sheds a flood at no cost. A route that sets its own
// `config.rateLimit` is counted in the database too, so that its limit holds across servers.
import { createHmac } from 'node:crypto';
import rateLimit, {
  type FastifyRateLimitStore,
  type FastifyRateLimitStoreCtor,
  type RateLimitPluginOptions,
} from '@fastify/rate-limit';
import type { Context } from '../context';
import type { Api } from '../http/Api';
import { TooMany } from '../http/Refusal';
import { networkOf } from './network';

const REQUESTS_A_MINUTE = 6000;
const MINUTE = 60_000;

interface Count {
  current: number;
  ttl: number;
}

function databaseStore({ db, keys, now }: Context): FastifyRateLimitStoreCtor {
  let clearedAt = 0;

  async function countRequest(caller: string, windowMs: number): Promise<Count> {
    const time = now();
    if (time - clearedAt > MINUTE) {
      clearedAt = time;
      await db.deleteFrom('requestCounts').where('endsAt', '<=', time).execute();
    }
    const key = createHmac('sha256', keys.signInCodes).update(caller).digest('hex');
    const fresh = { count: 1, endsAt: time + windowMs };
    const { count, endsAt } = await db
      .insertInto('requestCounts')
      .values({ key, ...fresh })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet((row) => {
          const ended = row.case().when('requestCounts.endsAt', '<=', time);
          return {
            count: ended
              .then(1)
              .else(row('requestCounts.count', '+', 1))
              .end(),
            endsAt: ended
              .then(row.ref('excluded.endsAt'))
              .else(row.ref('requestCounts.endsAt'))
              .end(),
          };
        }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    return { current: count, ttl: endsAt - time };
  }

  return class Store implements FastifyRateLimitStore {
    incr(caller: string, done: (error: Error | null, count?: Count) => void, ms = MINUTE): void {
      countRequest(caller, ms).then((count) => done(null, count), done);
    }

    child(): FastifyRateLimitStore {
      return this;
    }
  };
}

export async function limitRates(api: Api, context: Context): Promise<void> {
  const options: RateLimitPluginOptions = {
    max: REQUESTS_A_MINUTE,
    timeWindow: MINUTE,
    errorResponseBuilder: (_request, { ttl }) => new TooMany(ttl),
  };
  const callerOf: RateLimitPluginOptions['keyGenerator'] = ({ account, ip, routeOptions }) =>
    routeOptions.config.public ? networkOf(ip) : account.id;
  await api.register(rateLimit, { ...options, keyGenerator: callerOf });
  await api.register(rateLimit, {
    ...options,
    global: false,
    store: databaseStore(context),
    keyGenerator: (request) => `${request.method} ${request.routeOptions.url} ${callerOf(request)}`,
  });
}
