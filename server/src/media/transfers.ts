import type { FastifyReply } from 'fastify';
import { LIMITS } from '@core/limits';
import type { Api } from '../http/Api';
import { Refusal } from '../http/Refusal';
import type { Shelf } from './Shelf';

/** Answers with plain bytes, which no browser will run as a page. */
export function sendFile(
  reply: FastifyReply,
  file: Awaited<ReturnType<Shelf['read']>>,
): FastifyReply {
  if (!file) throw new Refusal(404, 'not-found', 'There is no such file.');
  return reply
    .type('application/octet-stream')
    .header('content-length', file.bytes)
    .send(file.stream);
}

/** Routes declared in `declare` leave their body unread, whatever its type: stream `request.raw`. */
export function withStreamedBodies(api: Api, declare: (uploads: Api) => void): void {
  api.register(async (uploads: Api) => {
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', (_request, _body, done) => done(null));
    // A client reads a refusal only once it has sent the rest, so that is read and thrown away,
    // unless there may be no end to it.
    uploads.addHook('onError', async ({ account, headers, raw }, reply) => {
      if (account && Number(headers['content-length']) <= LIMITS.mediaBytes) raw.resume();
      else reply.header('connection', 'close');
    });
    declare(uploads);
  });
}
