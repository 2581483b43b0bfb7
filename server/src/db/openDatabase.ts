import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect, type Dialect } from 'kysely';
import pg from 'pg';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import { MIGRATIONS, type Db, type Tables } from './schema';

const CACHED_STATEMENTS = 200;
const CONNECT_MS = 10_000;
/** A server that vanishes in a transaction holds its locks no longer than this. */
const IDLE_TRANSACTION_MS = 120_000;

export async function openDatabase({ DATA_DIR, DATABASE_URL }: Settings): Promise<Db> {
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  const dialect = DATABASE_URL ? postgres(DATABASE_URL) : sqlite(join(DATA_DIR, 'journal.db'));
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db as Kysely<never>, MIGRATIONS, DATABASE_URL !== undefined);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

function sqlite(file: string): Dialect {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // A write is on the disk before it is acknowledged.
  database.pragma('synchronous = FULL');
  // Deleted text is overwritten, not left in free pages.
  database.pragma('secure_delete = ON');
  database.pragma('foreign_keys = ON');

  // Kysely prepares every query anew, which costs more than running most of them.
  const statements = new Map<string, Sqlite.Statement>();
  function prepare(query: string): Sqlite.Statement {
    if (statements.size >= CACHED_STATEMENTS) statements.clear();
    if (!statements.has(query)) statements.set(query, database.prepare(query));
    return statements.get(query)!;
  }
  return new SqliteDialect({
    database: {
      prepare,
      close: () => database.close(),
      // A full disk ends a transaction. Unless Kysely sees that, its rollback fails and hides the cause.
      get inTransaction(): boolean {
        return database.inTransaction;
      },
    },
  });
}

function postgres(connectionString: string): Dialect {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_MS,
  });
  // A connection that breaks fails its query, if it has one, and the pool replaces it. It also emits
  // an event, idle or not, which would end the process if unheard.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
