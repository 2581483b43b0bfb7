import type { CreateTableBuilder } from 'kysely';
import { ownedByAccount, required, type Migrations } from '../db/migrate';

export interface RecordRow {
  accountId: string;
  /** `type/id`. */
  key: string;
  rev: number;
  /** JSON, or null for a deletion marker. */
  data: string | null;
  size: number;
  /** The change that sent this data. Null if the server merged or erased it. */
  madeBy: string | null;
  /** Its lineage, separated by spaces. */
  includes: string;
}

export interface BackupTables {
  records: RecordRow;
  /** What a live record depends on: `media/<cloudKey>`, or the key of a memory that it drew on. */
  recordLinks: { accountId: string; key: string; target: string };
  backupMedia: {
    accountId: string;
    /** `media/<cloudKey>`. */
    target: string;
    state: 'awaited' | 'stored' | 'unused';
    bytes: number;
  };
  /** The sessions that have sent or fetched each file. */
  mediaHolders: { accountId: string; target: string; tokenHash: string };
  /** The revisions given out by each run of the server. */
  backupRuns: { accountId: string; run: string; firstRev: number; lastRev: number };
}

export const backupMigrations: Migrations = {
  'backup-1': async (schema) => {
    const table = (name: keyof BackupTables): CreateTableBuilder<string, string> =>
      schema.createTable(name).addColumn('accountId', 'text', ownedByAccount);
    const index = (name: keyof BackupTables, column: string): Promise<void> =>
      schema.createIndex(`${name}_${column}`).on(name).columns(['accountId', column]).execute();

    await table('records')
      .addColumn('key', 'text', required)
      .addColumn('rev', 'bigint', required)
      .addColumn('size', 'integer', required)
      .addColumn('madeBy', 'text')
      .addColumn('includes', 'text', required)
      .addColumn('data', 'text')
      .addPrimaryKeyConstraint('recordsKey', ['accountId', 'key'])
      .execute();
    await index('records', 'rev');

    await table('recordLinks')
      .addColumn('key', 'text', required)
      .addColumn('target', 'text', required)
      .addPrimaryKeyConstraint('recordLinksKey', ['accountId', 'key', 'target'])
      .execute();
    await schema
      .createIndex('recordLinks_target')
      .on('recordLinks')
      .columns(['accountId', 'target', 'key'])
      .execute();

    await table('backupMedia')
      .addColumn('target', 'text', required)
      .addColumn('state', 'text', required)
      .addColumn('bytes', 'bigint', required)
      .addPrimaryKeyConstraint('backupMediaKey', ['accountId', 'target'])
      .execute();
    await index('backupMedia', 'state');

    await table('backupRuns')
      .addColumn('run', 'text', required)
      .addColumn('firstRev', 'bigint', required)
      .addColumn('lastRev', 'bigint', required)
      .addPrimaryKeyConstraint('backupRunsKey', ['accountId', 'run'])
      .execute();
  },

  'backup-holders': async (schema) => {
    await schema
      .createTable('mediaHolders')
      .addColumn('accountId', 'text', required)
      .addColumn('target', 'text', required)
      .addColumn('tokenHash', 'text', (column) =>
        column.notNull().references('sessions.tokenHash').onDelete('cascade'),
      )
      .addPrimaryKeyConstraint('mediaHoldersKey', ['accountId', 'target', 'tokenHash'])
      .addForeignKeyConstraint(
        'mediaHoldersFile',
        ['accountId', 'target'],
        'backupMedia',
        ['accountId', 'target'],
        (key) => key.onDelete('cascade'),
      )
      .execute();
    await schema
      .createIndex('mediaHolders_session')
      .on('mediaHolders')
      .column('tokenHash')
      .execute();
  },
};
