import { required, type Migrations } from '../db/migrate';

export interface MediaTables {
  /** Files that may have to leave the shelf. A row outlives its account, until they are gone. */
  mediaSweeps: {
    id: string;
    ownerId: string;
    folder: string;
    /** JSON: a list of keys, or null for the whole folder. */
    keys: string;
    /** 0 for at once. An upload that is under way has a later time. */
    dueAt: number;
  };
}

export const mediaMigrations: Migrations = {
  'media-1': async (schema) => {
    await schema
      .createTable('mediaSweeps')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('ownerId', 'text', required)
      .addColumn('folder', 'text', required)
      .addColumn('keys', 'text', required)
      .addColumn('dueAt', 'bigint', required)
      .execute();
    await schema.createIndex('mediaSweepsByFolder').on('mediaSweeps').column('folder').execute();
  },
};
