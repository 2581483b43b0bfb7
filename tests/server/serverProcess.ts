// The server as an operator runs it: a process of its own, on a free loopback port.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export async function startServerProcess(env) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    env: {
      PATH: process.env.PATH,
      PORT: '0',
      ...env,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();
  async function lastWordAfter(beginning) {
    for (;;) {
      const { value: line } = await lines.next();
      if (line.startsWith(beginning)) return line.split(' ').at(-1);
    }
  }
  const url = await lastWordAfter('Listening on');

  /** Takes and answers what a test server's `call` does. */
  async function send(method, path, body?, token?) {
    const type = Buffer.isBuffer(body) ? 'application/octet-stream' : 'application/json';
    const response = await fetch(url + path, {
      method,
      body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
      headers: { authorization: `Bearer ${token}`, ...(body && { 'content-type': type }) },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, bytes, body: isJson ? JSON.parse(bytes) : undefined };
  }

  async function call(method, path, body?, token?) {
    const answer = await send(method, path, body, token);
    if (answer.status >= 300) throw new Error(`${method} ${path}: ${answer.bytes}`);
    return answer.body;
  }

  return {
    url,
    send,
    call,
    async signIn(contact) {
      await call('POST', '/auth/request', { contact });
      const code = await lastWordAfter(`Sign-in code for ${contact}:`);
      return call('POST', '/auth/verify', { contact, code });
    },
    /** Answers with the signal that ended it, if one did. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[1];
    },
  };
}
