import { request } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';
import { sampleMemory, samplePhoto, saving } from './sampleRecords';
import { startServerProcess } from './serverProcess';
import { temporaryStorage } from './storage';

const WRITERS = 6;
const BATCH = 5;

test('a server killed in the middle of backups keeps all that it acknowledged', async () => {
  const storage = await temporaryStorage();
  let server = await startServerProcess(storage.env);
  try {
    const { token } = await server.signIn('ada@example.com');
    const acknowledged = [];
    let mark;

    for (const killAfter of [50, 200]) {
      const keepWriting = async () => {
        for (;;) {
          const changes = Array.from({ length: BATCH }, () => saving(sampleMemory()));
          ({ mark } = await server.call('PUT', '/backup/memories', { changes }, token));
          acknowledged.push(...changes.map(({ record }) => record.id));
          if (acknowledged.length >= killAfter) await server.stop('SIGKILL');
        }
      };
      await Promise.allSettled(Array.from({ length: WRITERS }, keepWriting));
      expect(acknowledged.length).toBeGreaterThanOrEqual(killAfter);

      server = await startServerProcess(storage.env);
      const { revisions } = await server.call('GET', `/backup?mark=${mark}`, undefined, token);
      const kept = revisions.map(({ record }) => record.id);
      expect(kept).toEqual(expect.arrayContaining(acknowledged));
      expect(kept.length % BATCH).toBe(0);
    }
  } finally {
    await server.stop();
    await storage.remove();
  }
});

test('an upload that a kill cuts short is gone at the next start', async () => {
  const storage = await temporaryStorage();
  let server = await startServerProcess(storage.env);
  try {
    const { token } = await server.signIn('ada@example.com');
    const changes = [saving(sampleMemory({ mediaRefs: [samplePhoto('film')] }))];
    await server.call('PUT', '/backup/memories', { changes }, token);
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'video/mp4' };
    request(`${server.url}/backup/media/film`, { method: 'PUT', headers })
      .on('error', () => {})
      .write('The first frames');
    while ((await storage.files()).length === 0) await pause(5);

    await server.stop('SIGKILL');
    server = await startServerProcess(storage.env);
    expect(await storage.files()).toEqual([]);
  } finally {
    await server.stop();
    await storage.remove();
  }
});
