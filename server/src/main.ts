// Starts the server, or runs an operator's command.
import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { ACCOUNT_USAGE, runAccountCommand } from './account/command';
import { createServer } from './createServer';
import { moveMedia } from './media/moveMedia';
import { acceptNewSecret } from './secret/keys';
import { readSettings, type Settings } from './settings';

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

const COMMANDS = new Map<string, (settings: Settings, args: string[]) => Promise<string>>([
  ['account', (settings, args) => runAccountCommand(args, settings, Date.now())],
  ['move-media', moveMedia],
  ['accept-new-secret', acceptNewSecret],
]);

async function main([name, ...args]: string[]): Promise<void> {
  if (name === undefined) return serve();
  const command = COMMANDS.get(name);
  // A flag such as --help must not run a command that takes none.
  if (!command || (name !== 'account' && args.length > 0)) {
    const usages = [ACCOUNT_USAGE, 'move-media', 'accept-new-secret'];
    throw new Error(`Give no arguments to start the server, or one of:\n  ${usages.join('\n  ')}`);
  }
  console.log(await command(readSettings(process.env), args));
}

main(process.argv.slice(2)).catch((error: NodeJS.ErrnoException) => {
  const advice = error.code === 'EADDRINUSE' ? '. Set PORT to a free port.' : '';
  console.error(`${error.message || error.code}${advice}`);
  process.exit(1);
});
