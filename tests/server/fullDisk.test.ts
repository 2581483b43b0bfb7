import { sql } from 'kysely';
import { sampleMemory, samplePhoto, saving } from './sampleRecords';
import { startTestServer } from './testServer';

let server, user;
const put = (...changes) => user.call('PUT', '/backup/memories', { changes });
const FULL = { status: 507, body: { error: 'server-full' } };

beforeEach(async () => {
  server = await startTestServer({ DATABASE_URL: '' });
  user = await server.signIn();
});
afterEach(() => server.stop());

test('a write that the database has no room for answers 507, and works once there is room', async () => {
  const change = saving(sampleMemory({ body: 'word '.repeat(10_000) }));
  await sql`pragma max_page_count = 1`.execute(server.context.db);
  expect(await put(change)).toMatchObject(FULL);
  expect((await user.call('GET', '/backup')).body.revisions).toEqual([]);

  await sql`pragma max_page_count = 100000`.execute(server.context.db);
  expect((await put(change)).status).toBe(200);
});

test('a failure that ends the transaction is reported as itself, not as a failed rollback', async () => {
  await sql`create trigger no_room before insert on records
    begin select raise(rollback, 'no room'); end`.execute(server.context.db);
  await put(saving(sampleMemory()));
  expect(server.printed.at(-1)).toContain('SQLITE_CONSTRAINT_TRIGGER');
});

test('a file that has no room answers 507, and is still awaited', async () => {
  await put(saving(sampleMemory({ mediaRefs: [samplePhoto('photo')] })));
  jest.spyOn(server.context.media, 'put').mockRejectedValue({ code: 'ENOSPC' });
  expect(await user.call('PUT', '/backup/media/photo', Buffer.from('picture'))).toMatchObject(FULL);
  expect((await user.call('GET', '/backup/awaited-media')).body.media).toHaveLength(1);
  expect(await server.storage.files()).toEqual([]);
});
