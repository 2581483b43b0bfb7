// Serves the browser build.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from './Refusal';

/** The build names a file after its content, so such a file never changes. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]*$/;

const CONTENT_POLICY = [
  "default-src 'self' blob: data:",
  "script-src 'self'",
  "worker-src 'self' blob:",
  "style-src 'self' 'unsafe-inline'",
  "object-src 'none'",
  "base-uri 'self'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

export async function serveWebApp(server: FastifyInstance, root?: string): Promise<void> {
  if (root) {
    await server.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, file) {
        const lasting = HASHED_NAME.test(file);
        response.setHeader(
          'cache-control',
          lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
        response.setHeader('vary', 'accept-encoding');
        response.setHeader('content-security-policy', CONTENT_POLICY);
      },
    });
  }

  const hasPage = root !== undefined && existsSync(join(root, 'index.html'));
  server.setNotFoundHandler(({ method, headers }, reply) => {
    const navigates = ['GET', 'HEAD'].includes(method) && headers.accept?.includes('text/html');
    if (hasPage && navigates) return reply.sendFile('index.html');
    throw new Refusal(404, 'not-found', 'There is nothing at this address.');
  });
}
