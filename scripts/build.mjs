// Builds whichever of the browser app and the server is older than its sources, into dist/.
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { finishWeb } from './finishWeb.mjs';
import { ROOT, run, TO_STDERR } from './run.mjs';

const DIST = join(ROOT, 'dist');

function fingerprint(sources) {
  const hash = createHash('sha256');
  for (const source of sources.map((path) => join(ROOT, path)).filter(existsSync)) {
    const files = statSync(source).isDirectory()
      ? readdirSync(source, { recursive: true }).sort()
      : [''];
    for (const file of files) {
      if (statSync(join(source, file)).isFile())
        hash.update(file).update(readFileSync(join(source, file)));
    }
  }
  return hash.digest('hex');
}

async function buildIfStale(name, sources, make) {
  const marker = join(DIST, `${name}.built`);
  const current = fingerprint([...sources, 'core', 'package-lock.json', 'scripts/build.mjs']);
  if (existsSync(marker) && readFileSync(marker, 'utf8') === current) return;
  rmSync(marker, { force: true });
  rmSync(join(DIST, name), { recursive: true, force: true });
  mkdirSync(DIST, { recursive: true });
  await make(join(DIST, name));
  writeFileSync(marker, current);
}

await buildIfStale('server', ['server'], (folder) =>
  build({
    entryPoints: [join(ROOT, 'server/src/main.ts')],
    outfile: join(folder, 'main.mjs'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    banner: { js: '#!/usr/bin/env node' },
  }),
);

await buildIfStale(
  'web',
  [
    'app/src',
    'app/assets',
    'app/public',
    'app/index.ts',
    'app/app.config.ts',
    'app/babel.config.js',
    'app/metro.config.js',
    'scripts/finishWeb.mjs',
  ],
  (folder) => {
    run('expo', ['export', '--platform', 'web', '--output-dir', folder], {
      cwd: join(ROOT, 'app'),
      stdio: TO_STDERR,
    });
    finishWeb(folder);
  },
);
