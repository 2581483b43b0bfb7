// Starts the app with a sample life. A temporary data folder keeps it apart from real data on the
// server, and a port of its own does the same in the browser.
import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { SAMPLE_CONTACT, seedSampleLife } from './seed';

const dataDir = mkdtempSync(join(tmpdir(), 'pixel-journal-sample-'));
// No other setting is passed on, so that the sample can never reach a real database or mailbox.
const env = { PORT: process.env.PORT ?? '0', DATA_DIR: dataDir, NODE_ENV: 'production' } as const;
const server = spawn(process.execPath, ['dist/server/main.mjs'], {
  env,
  stdio: ['ignore', 'pipe', 'inherit'],
});
const lines = createInterface(server.stdout);

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.kill());
server.once('exit', (status) => {
  rmSync(dataDir, { recursive: true, force: true });
  process.exit(status ?? 0);
});

function nextLine(pattern: RegExp): Promise<string> {
  return new Promise((resolve) => {
    lines.on('line', function check(line) {
      const found = pattern.exec(line)?.[1];
      if (!found) return;
      lines.off('line', check);
      resolve(found);
    });
  });
}

async function start(): Promise<void> {
  const url = await nextLine(/^Listening on (\S+)/);
  await seedSampleLife(url, () => nextLine(/^Sign-in code for .*: (\d{6})$/));
  console.log(`Listening on ${url}`);
  console.log(`This is a made-up sample life, and is erased when you stop it.`);
  console.log(`Sign in as ${SAMPLE_CONTACT}. The code appears here.`);
  lines.on('line', (line) => line.startsWith('Sign-in code') && console.log(line));
}

start().catch((error: unknown) => {
  console.error(error);
  server.kill();
});
