import { join } from 'node:path';
import { ROOT, run } from './run.mjs';

await import('./setup.mjs');
await import('./testTools.mjs');

run('npm', ['run', 'lint']);
run('jest', []);
// PostgreSQL's turn, where there is one. The run above used SQLite.
if (process.env.TEST_POSTGRES_URL) {
  run('jest', ['tests/server'], { env: { TEST_DATABASE_URL: process.env.TEST_POSTGRES_URL } });
}
// The phone bundles catch imports that only a browser accepts. Hermes' compiler is x86-only.
const bytecode = process.arch === 'x64' ? [] : ['--no-bytecode'];
const phones = ['--platform', 'ios', '--platform', 'android', '--output-dir', '../dist/phones'];
run('expo', ['export', ...phones, ...bytecode], { cwd: join(ROOT, 'app') });
run('playwright', ['test', '--project', 'e2e']);
