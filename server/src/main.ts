// Starts the server, or runs an operator's command.
import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { ACCOUNT_USAGE, runAccountCommand } from './account/command';
import { createServer } from './createServer';
import { readSettings } from './settings';

/** Beside the bundle, or in the checkout's dist when run from source. */
const builtWebApp = ['../web', '../../dist/web']
  .map((folder) => fileURLToPath(new URL(folder, import.meta.url)))
  .find(existsSync);

async function serve(): Promise<void> {
  const env = { ...process.env, WEB_DIR: process.env.WEB_DIR || builtWebApp };
  const { server, context } = await createServer({ env, now: Date.now, print: console.log });
  const { HOST: host, PORT: port } = context.settings;
  await server.listen({ host, port });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  const boundPort = (server.server.address() as AddressInfo).port;
  console.log(`Listening on http://${host.includes(':') ? `[${host}]` : host}:${boundPort}`);
}

async function main([command, ...args]: string[]): Promise<void> {
  if (command === undefined) return serve();
  if (command !== 'account') {
    throw new Error(`Give no arguments to start the server, or: ${ACCOUNT_USAGE}`);
  }
  console.log(await runAccountCommand(args, readSettings(process.env), Date.now()));
}

main(process.argv.slice(2)).catch((error: NodeJS.ErrnoException) => {
  const advice = error.code === 'EADDRINUSE' ? '. Set PORT to a free port.' : '';
  console.error(`${error.message || error.code}${advice}`);
  process.exit(1);
});
