import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Runs one of the project's tools, and ends this process if it fails. */
export function run(command, args, { cwd = ROOT, env, stdio = 'inherit' } = {}) {
  const PATH = [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter);
  const { status, error } = spawnSync(command, args, {
    cwd,
    stdio,
    shell: process.platform === 'win32',
    env: { ...process.env, PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  if (error) console.error(`Could not run ${command}: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

/** For set-up steps, whose chatter must not mix with what `npm pack` prints. */
export const TO_STDERR = ['ignore', 2, 2];
