import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { watchOutput } from './server';

export const SAMPLE_CONTACT = 'sample@example.com';

/** What `npm run demo` starts. */
export async function startSample() {
  const env = { PATH: process.env.PATH };
  const child = spawn(process.execPath, ['--import', 'tsx', 'scripts/demo/main.ts'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  return { ...(await watchOutput(child)), stop: () => (child.kill(), exited) };
}
