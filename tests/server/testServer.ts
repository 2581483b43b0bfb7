// The real server in this process, on a temporary folder and with a clock that the test moves.
// With TEST_DATABASE_URL set, each server gets a PostgreSQL schema of its own.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { runAccountCommand } from '@server/account/command';
import { createServer } from '@server/createServer';

export const DAY = 86_400_000;

async function onPostgres(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for an empty data folder and database, and a way to remove them. */
export async function temporaryStorage() {
  const env = { DATA_DIR: mkdtempSync(join(tmpdir(), 'pixel-journal-')) };
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  if (process.env.TEST_DATABASE_URL) {
    await onPostgres(`create schema ${schema}`);
    const url = new URL(process.env.TEST_DATABASE_URL);
    url.searchParams.set('options', `-c search_path=${schema}`);
    env.DATABASE_URL = url.href;
  }
  const remove = async () => {
    if (env.DATABASE_URL) await onPostgres(`drop schema ${schema} cascade`);
    rmSync(env.DATA_DIR, { recursive: true, force: true });
  };
  return { env, remove };
}

export async function startTestServer(env = {}) {
  const storage = await temporaryStorage();
  const clock = { now: Date.parse('2026-03-14T12:00:00Z') };
  const printed = [];
  const start = () =>
    createServer({
      env: { ...storage.env, ...env },
      now: () => clock.now,
      print: (line) => printed.push(line),
    });

  const self = {
    ...(await start()),
    clock,
    printed,

    /** Answers `{ status, body, bytes, headers }`. A Buffer is sent as bytes, the rest as JSON. */
    async call(method, url, payload?, token?) {
      const headers = {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(Buffer.isBuffer(payload) && { 'content-type': 'application/octet-stream' }),
      };
      const response = await self.server.inject({ method, url, payload, headers });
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

    async stop() {
      await self.server.close();
      await storage.remove();
    },
  };
  return self;
}
