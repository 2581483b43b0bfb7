import { sampleMemory, saving } from './sampleRecords';
import { startServerProcess } from './serverProcess';
import { temporaryStorage } from './testServer';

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
