import { required, type Migrations } from '../db/migrate';

export interface LimitTables {
  /** Requests in the current window, by a hash of the route and the caller. */
  requestCounts: { key: string; count: number; endsAt: number };
}

export const limitMigrations: Migrations = {
  'limits-1': async (schema) => {
    await schema
      .createTable('requestCounts')
      .addColumn('key', 'text', (column) => column.primaryKey())
      .addColumn('count', 'integer', required)
      .addColumn('endsAt', 'bigint', required)
      .execute();
    await schema.createIndex('requestCountsByEnd').on('requestCounts').column('endsAt').execute();
  },
};
