// Two servers with data folders of their own, on one PostgreSQL, one store and one secret.
import '../sync/phoneModules';
import { randomBytes } from 'node:crypto';
import { rmSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import { seededRandom } from '@core/random';
import { dropped } from '../sync/devices';
import { playThreeDevices } from '../sync/threeDevices';
import { relayTo } from './relay';
import { deleting, sampleMemory, samplePhoto, saving } from './sampleRecords';
import { startServerProcess } from './serverProcess';
import { ON_SERVICES, onPostgres, temporaryFolder, temporaryStorage } from './storage';

const QUOTA = 1024 ** 2;
const picture = randomBytes(QUOTA * 0.6);

(ON_SERVICES ? describe : describe.skip)('two servers', () => {
  let storage, database, store, folders, servers;

  const start = (DATA_DIR) =>
    startServerProcess({
      ...storage.env,
      DATA_DIR,
      DATABASE_URL: database.url,
      MEDIA_S3_URL: store.url,
      MEDIA_QUOTA_GB: String(QUOTA / 1024 ** 3),
      SERVER_SECRET: 'a-secret-that-both-of-the-servers-share',
    });

  beforeAll(async () => {
    storage = await temporaryStorage();
    database = await relayTo(storage.env.DATABASE_URL);
    store = await relayTo(storage.env.MEDIA_S3_URL);
    folders = [storage.env.DATA_DIR, temporaryFolder()];
    // Both start at once on the empty database.
    servers = await Promise.all(folders.map(start));
  });
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    for (const relay of [database, store]) relay.stop();
    rmSync(folders[1], { recursive: true });
    await storage.remove();
  });

  /** The user's `call` on each of the servers. */
  async function signIn(contact) {
    const { token } = await servers[0].signIn(contact);
    return servers.map((server) => (method, path, body?) => server.send(method, path, body, token));
  }
  const statuses = async (answers) => (await Promise.all(answers)).map(({ status }) => status);
  const health = () => statuses(servers.map((server) => server.send('GET', '/health')));

  test('share files, the quota and capsule keys', async () => {
    const calls = await signIn('ada@example.com');
    const [one, other] = calls;
    const memory = sampleMemory({ mediaRefs: [samplePhoto('0'), samplePhoto('1')] });
    await one('PUT', '/backup/memories', { changes: [saving(memory)] });
    const uploads = await statuses(
      calls.map((call, at) => call('PUT', `/backup/media/${at}`, picture)),
    );
    expect(uploads.toSorted()).toEqual([204, 413]);
    const kept = uploads.indexOf(204);
    expect((await calls[1 - kept]('GET', `/backup/media/${kept}`)).bytes.equals(picture)).toBe(
      true,
    );
    await other('PUT', '/backup/memories', { changes: [deleting(memory, 1)] });
    expect(await storage.files()).toEqual([]);

    const sealed = { key: randomBytes(32).toString('base64'), openAt: '2020-01-01' };
    const wrapped = (await one('POST', '/capsules/wrap', sealed)).body;
    expect((await other('POST', '/capsules/unwrap', wrapped)).body).toEqual(sealed);
  });

  test('give out each revision once, and count limits together', async () => {
    const calls = await signIn('bea@example.com');
    const atOnce = (count, ...request) =>
      Array.from({ length: count }, (_, at) => calls[at % 2](...request));
    const saves = await Promise.all(
      Array.from({ length: 20 }, (_, at) =>
        calls[at % 2]('PUT', '/backup/memories', { changes: [saving(sampleMemory())] }),
      ),
    );
    expect(new Set(saves.map(({ body }) => body.receipts[0].rev)).size).toBe(20);

    const passed = async (answers) => (await statuses(answers)).filter((status) => status !== 429);
    expect(
      await passed(atOnce(8, 'POST', '/auth/request', { contact: 'cy@example.com' })),
    ).toHaveLength(5);
    expect(await passed(atOnce(30, 'POST', '/friends', { code: 'AAAAAAAA' }))).toHaveLength(20);
  });

  test('fail /health while the store is away, and back up text meanwhile', async () => {
    const [call] = await signIn('dee@example.com');
    const changes = [saving(sampleMemory({ mediaRefs: [samplePhoto('photo')] }))];
    store.cut();
    expect(await health()).toEqual([503, 503]);
    expect((await call('PUT', '/backup/memories', { changes })).status).toBe(200);
    expect((await call('PUT', '/backup/media/photo', picture)).status).toBe(500);
    store.mend();
    expect(await health()).toEqual([204, 204]);
    expect((await call('PUT', '/backup/media/photo', picture)).status).toBe(204);

    store.cut();
    expect((await call('GET', '/backup/media/photo')).status).toBe(500);
    store.mend();
  });

  test.each([1, 2, 3])(
    'keep three devices whole, while one is killed and the store goes away (seed %i)',
    async (seed) => {
      const { token } = await servers[0].signIn(`three${seed}@example.com`);
      const [random, victim] = [seededRandom(seed), seed % 2];
      let killWhenAsked = false;
      let killed;
      function call(method, path, body) {
        const at = Math.floor(random() * 2);
        if (killWhenAsked && at === victim && path === '/backup/memories') {
          killWhenAsked = false;
          killed = pause(seed * 3).then(() => servers[victim].stop('SIGKILL'));
        }
        return servers[at].send(method, path, body, token).catch(dropped);
      }
      async function meanwhile(step) {
        if (step === 60) killWhenAsked = true;
        if (step === 100) store.cut();
        if (step === 160) {
          expect(await killed).toBe('SIGKILL');
          servers[victim] = await start(folders[victim]);
        }
        if (step === 220) store.mend();
      }
      await playThreeDevices(seed, { call }, { steps: 300, meanwhile });
    },
    180_000,
  );

  test('outlive the loss of the database in the middle of a query', async () => {
    const calls = await signIn('eve@example.com');
    const save = (call) => call('PUT', '/backup/memories', { changes: [saving(sampleMemory())] });
    await onPostgres(`set search_path = ${storage.name};
      create function stall() returns trigger language plpgsql
        as 'begin perform pg_sleep(50); return new; end';
      create trigger stall before insert on records for each row execute function stall()`);
    const ours = `from pg_stat_activity where application_name = '${storage.name}'`;
    const saves = statuses(calls.map(save));
    while ((await onPostgres(`select ${ours} and wait_event = 'PgSleep'`)).rowCount === 0)
      await pause(10);

    database.cut();
    expect(await saves).toEqual([500, 500]);
    expect(await health()).toEqual([503, 503]);

    await onPostgres(
      `select pg_terminate_backend(pid) ${ours}; drop function ${storage.name}.stall cascade`,
    );
    database.mend();
    expect(await health()).toEqual([204, 204]);
    expect(await statuses(calls.map(save))).toEqual([200, 200]);
  });
});
