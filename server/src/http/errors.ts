import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { Refusal, TooMany } from './Refusal';

const LONGEST_MESSAGE = 300;
const CODES: Record<number, string> = { 413: 'too-large' };
/** As the file system, SQLite, PostgreSQL and object stores put it. */
const NO_SPACE = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100', 'QuotaExceeded'];

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (NO_SPACE.includes(error.code ?? error.name)) {
    return new Refusal(507, 'server-full', 'The server has run out of space.', error);
  }
  const status = error.statusCode ?? 500;
  if (status >= 500) return new Refusal(500, 'server-error', 'The server had a problem.', error);
  const code = CODES[status] ?? String(STATUS_CODES[status]).toLowerCase().replaceAll(' ', '-');
  return new Refusal(status, code, error.message.slice(0, LONGEST_MESSAGE));
}

/** An error's kind and where it was thrown. Its message is left out: it may quote a user's text. */
function describeFault(fault: unknown): string {
  const { name, code, stack, message } = Object(fault) as Partial<FastifyError>;
  const frames = stack?.replace(message ?? '', '').match(/\n +at .+/g) ?? [];
  return `${name} ${code ?? ''}${frames.join('')}`;
}

/** For a failure that no request is waiting to hear of. */
export const reportFault =
  ({ print }: Pick<Context, 'print'>, doing: string) =>
  (fault: unknown): void =>
    print(`${doing} failed: ${describeFault(fault)}`);

export function errorHandler({ print }: Context) {
  return (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    const refusal = asRefusal(error);
    const { statusCode, code, message } = refusal;
    if (statusCode >= 500 && !request.raw.readableAborted) {
      const route = `${request.method} ${request.routeOptions.url}`;
      print(`${route} failed with ${code}: ${describeFault(refusal.cause ?? refusal)}`);
    }
    if (refusal instanceof TooMany) reply.header('retry-after', refusal.waitSeconds);
    reply.code(statusCode).type('application/json').send({ error: code, message });
  };
}
