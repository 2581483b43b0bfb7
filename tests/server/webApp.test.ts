import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import { startTestServer } from './testServer';

const SCRIPT = `index-${'0f'.repeat(16)}.js`;
const WEB_DIR = mkdtempSync(join(tmpdir(), 'pixel-journal-web-'));
let server;
const get = (url, headers = {}) => server.server.inject({ url, headers });

beforeAll(async () => {
  writeFileSync(join(WEB_DIR, 'index.html'), '<p>Page');
  writeFileSync(join(WEB_DIR, 'sw.js'), 'worker');
  writeFileSync(join(WEB_DIR, SCRIPT), 'script');
  writeFileSync(join(WEB_DIR, `${SCRIPT}.br`), brotliCompressSync('script'));
  server = await startTestServer({ WEB_DIR });
});
afterAll(async () => {
  await server.stop();
  rmSync(WEB_DIR, { recursive: true });
});

test.each(['/', '/life/2024', '/settings', '/inbox', '/capsule'])(
  '%s opens the app',
  async (url) => {
    const { body, headers } = await get(url, {
      accept: 'text/html',
      'accept-encoding': 'gzip, br',
    });
    expect([body, headers['cache-control']]).toEqual(['<p>Page', 'no-cache']);
    expect(headers['content-security-policy']).toContain("script-src 'self';");
  },
);

test('a hashed file is compressed and cached for good, and the worker is always checked', async () => {
  const { rawPayload, headers } = await get(`/${SCRIPT}`, { 'accept-encoding': 'br' });
  expect(String(brotliDecompressSync(rawPayload))).toBe('script');
  expect(headers['cache-control']).toContain('immutable');
  expect(headers['content-type']).toContain('javascript');
  expect((await get('/sw.js')).headers['cache-control']).toBe('no-cache');
});

test('a missing file is an error, never the page', async () => {
  expect((await get('/gone.js')).json().error).toBe('not-found');
  expect((await get('/%E0')).json().error).toBe('bad-request');
});

test('the health check needs no session', async () => {
  expect((await server.server.inject({ method: 'HEAD', url: '/health' })).statusCode).toBe(204);
});
