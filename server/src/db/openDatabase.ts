import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect, type Dialect } from 'kysely';
import pg from 'pg';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import { MIGRATIONS, type Db, type Tables } from './schema';

const CACHED_STATEMENTS = 200;

export async function openDatabase({ DATA_DIR, DATABASE_URL }: Settings): Promise<Db> {
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  const dialect = DATABASE_URL ? postgres(DATABASE_URL) : sqlite(join(DATA_DIR, 'journal.db'));
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db as Kysely<never>, MIGRATIONS);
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
  return new SqliteDialect({ database: { prepare, close: () => database.close() } });
}

function postgres(connectionString: string): Dialect {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types });
  // The pool replaces an idle connection that breaks. Unheard, the event would end the process.
  pool.on('error', () => {});
  return new PostgresDialect({ pool });
}
