import type { Api } from '../http/Api';

/** Routes declared in `declare` leave their body unread, whatever its type: stream `request.raw`. */
export function withStreamedBodies(api: Api, declare: (uploads: Api) => void): void {
  api.register(async (uploads: Api) => {
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', (_request, _body, done) => done(null));
    // Otherwise the rest of a refused upload would be read to its end.
    uploads.addHook('onError', async (_request, reply) => {
      reply.header('connection', 'close');
    });
    declare(uploads);
  });
}
