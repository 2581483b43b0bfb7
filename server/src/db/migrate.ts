// Columns are `text`, `integer` (flags are 0 or 1) or `bigint` (instants in milliseconds, sizes),
// which SQLite and PostgreSQL read back alike.
import { sql, type ColumnDefinitionBuilder, type Kysely, type SchemaModule } from 'kysely';

/** Each runs once, in the order written. A released one is never changed or renamed. */
export type Migrations = Record<string, (schema: SchemaModule) => Promise<void>>;

export const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull();

/** For a column that holds an account's id: the row is deleted with the account. */
export const ownedByAccount = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().references('accounts.id').onDelete('cascade');

// Kysely's own migrator uses no transaction on SQLite, so a kill could leave half a migration.
export async function migrate(
  db: Kysely<{ migrations: { name: string } }>,
  migrations: Migrations,
  onPostgres: boolean,
): Promise<void> {
  await db.transaction().execute(async (tx) => {
    // Servers that start together take turns.
    if (onPostgres) await sql`select pg_advisory_xact_lock(hashtext(current_schema))`.execute(tx);
    await tx.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', (column) => column.primaryKey())
      .execute();
  });
  await db.transaction().execute(async (tx) => {
    for (const [name, run] of Object.entries(migrations)) {
      const isNew = await tx
        .insertInto('migrations')
        .values({ name })
        .onConflict((conflict) => conflict.doNothing())
        .returning('name')
        .executeTakeFirst();
      if (isNew) await run(tx.schema);
    }
    const unknown = await tx
      .selectFrom('migrations')
      .select('name')
      .where('name', 'not in', Object.keys(migrations))
      .executeTakeFirst();
    if (unknown) throw new Error('This database was written by a newer release of the server.');
  });
}
