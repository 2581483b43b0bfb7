import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';

const MAIN = join(__dirname, '../../dist/server/main.mjs');

/** Waits for a starting server's address. */
export async function watchOutput(child) {
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  await expect.poll(() => output, { timeout: 60_000, intervals: [50] }).toContain('Listening on ');
  const taken = new Map();

  return {
    url: /Listening on (\S+)/.exec(output)[1],
    output: () => output,
    /** The next code that the server prints for a normalised contact. */
    async nextCode(contact) {
      const printed = () => output.split(`Sign-in code for ${contact}: `).slice(1);
      await expect
        .poll(() => printed().length, { intervals: [20] })
        .toBeGreaterThan(taken.get(contact) ?? 0);
      taken.set(contact, printed().length);
      return printed().at(-1).slice(0, 6);
    },
  };
}

/** The built server, on a free loopback port with an empty data folder. */
export async function startServer(settings = {}, program = MAIN) {
  const dataDir = mkdtempSync(join(tmpdir(), 'pixel-journal-'));
  const env = { PATH: process.env.PATH, PORT: '0', DATA_DIR: dataDir, ...settings };
  const child = spawn(process.execPath, [program], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  return {
    ...(await watchOutput(child)),
    dataDir,
    pid: child.pid,
    /** The operator's command, such as `setAccount(contact, '--plan', 'lapsed')`. */
    setAccount: (contact, ...flags) =>
      execFileSync(process.execPath, [MAIN, 'account', contact, ...flags], { env }),
    async stop() {
      child.kill();
      await exited;
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
