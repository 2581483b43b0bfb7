import { sql } from 'kysely';
import type { Context } from '../context';

/** SQLite's write-ahead log keeps deleted text until it is emptied. Call it outside a transaction. */
export async function eraseTraces({ db, settings }: Context): Promise<void> {
  if (!settings.DATABASE_URL) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
