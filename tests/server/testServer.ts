// The real server in this process, on a temporary folder and with a clock that the test moves.
import { randomUUID } from 'node:crypto';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { runAccountCommand } from '@server/account/command';
import { createServer } from '@server/createServer';
import { temporaryStorage } from './storage';

export const DAY = 86_400_000;

export async function startTestServer(env = {}) {
  const storage = await temporaryStorage();
  const clock = { now: Date.parse('2026-03-14T12:00:00Z') };
  const database = join(storage.env.DATA_DIR, 'journal.db');
  const printed = [];
  const start = () =>
    createServer({
      env: { ...storage.env, ...env },
      now: () => clock.now,
      print: (line) => printed.push(line),
    });

  const self = {
    ...(await start()),
    storage,
    clock,
    printed,

    /** Answers `{ status, body, bytes, headers }`. A Buffer is sent as bytes, the rest as JSON. */
    async call(method, url, payload?, token?, remoteAddress?) {
      const headers = {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(Buffer.isBuffer(payload) && { 'content-type': 'application/octet-stream' }),
      };
      const response = await self.server.inject({ method, url, payload, headers, remoteAddress });
      const isJson = response.body && response.headers['content-type']?.includes('json');
      return {
        status: response.statusCode,
        body: isJson ? response.json() : undefined,
        bytes: response.rawPayload,
        headers: response.headers,
      };
    },

    lastCode: () => printed.findLast((line) => line.startsWith('Sign-in code')).slice(-6),

    /** Answers `{ token, account, call, setPlan }`. */
    async signIn(contact = `${randomUUID()}@example.com`) {
      await self.call('POST', '/auth/request', { contact });
      const { body } = await self.call('POST', '/auth/verify', { contact, code: self.lastCode() });
      return {
        ...body,
        call: (method, url, payload?) => self.call(method, url, payload, body.token),
        setPlan: (plan) => self.operate(contact, '--plan', plan),
      };
    },

    /** The operator's command, as in `operate(contact, '--music', 'on')`. */
    operate: (...args) => runAccountCommand(args, self.context.settings, clock.now),

    async restart(whileStopped = () => {}) {
      await self.server.close();
      await whileStopped();
      Object.assign(self, await start());
    },

    /** For SQLite, whose database is a file. */
    keepCopy: () => self.restart(() => cpSync(database, `${database}.copy`)),
    putCopyBack: () => self.restart(() => cpSync(`${database}.copy`, database)),

    async stop() {
      await self.server.close();
      await storage.remove();
    },
  };
  return self;
}
