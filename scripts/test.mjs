import { join } from 'node:path';
import { ROOT, run } from './run.mjs';

await import('./setup.mjs');
await import('./testTools.mjs');

run('npm', ['run', 'lint']);
run('jest', []);
// The turn of PostgreSQL and the object store, under .ci/run. The run above used SQLite and a folder.
if (process.env.TEST_POSTGRES_URL) {
  run('jest', ['tests/server'], { env: { TEST_ON_SERVICES: '1' } });
}
// The phone bundles catch imports that only a browser accepts. Hermes' compiler is x86-only.
const bytecode = process.arch === 'x64' ? [] : ['--no-bytecode'];
const phones = ['--platform', 'ios', '--platform', 'android', '--output-dir', '../dist/phones'];
run('expo', ['export', ...phones, ...bytecode], { cwd: join(ROOT, 'app') });
run('playwright', ['test', '--project', 'e2e']);
