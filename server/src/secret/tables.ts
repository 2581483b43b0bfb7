import { required, type Migrations } from '../db/migrate';

export interface SecretTables {
  /** One row: the id of the secret that this database belongs with. */
  secretInUse: { only: 1; id: string };
}

export const secretMigrations: Migrations = {
  'secret-1': (schema) =>
    schema
      .createTable('secretInUse')
      .addColumn('only', 'integer', (column) => column.primaryKey())
      .addColumn('id', 'text', required)
      .execute(),
};
