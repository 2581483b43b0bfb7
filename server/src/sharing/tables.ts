import type { ShareState } from '@core/api/sharing';
import { ownedByAccount, required, type Migrations } from '../db/migrate';

export interface SharingTables {
  /** Two rows for each pair, one as each side sees it. */
  friends: {
    accountId: string;
    friendId: string;
    status: 'pending_in' | 'pending_out' | 'accepted';
  };
  /** An ended share keeps a row without content, so that a repeated request cannot revive it. */
  shares: {
    id: string;
    ownerId: string;
    toUserId: string;
    memoryId: string;
    state: ShareState;
    createdAt: number;
    /** JSON. Null only when the share has ended and its files are gone. */
    contents: string | null;
  };
  /** Apart from `shares`, so that listing them reads no long text. */
  shareSnapshots: { shareId: string; snapshot: string };
  /** `bytes` is null while the file is awaited. */
  shareFiles: { shareId: string; position: number; bytes: number | null };
}

export const sharingMigrations: Migrations = {
  'sharing-1': async (schema) => {
    await schema
      .createTable('friends')
      .addColumn('accountId', 'text', ownedByAccount)
      .addColumn('friendId', 'text', ownedByAccount)
      .addColumn('status', 'text', required)
      .addPrimaryKeyConstraint('friendsKey', ['accountId', 'friendId'])
      .execute();
    await schema.createIndex('friendsByFriend').on('friends').column('friendId').execute();
    await schema
      .createTable('shares')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('ownerId', 'text', ownedByAccount)
      .addColumn('toUserId', 'text', ownedByAccount)
      .addColumn('memoryId', 'text', required)
      .addColumn('state', 'text', required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('contents', 'text')
      .execute();
    await schema.createIndex('sharesByOwner').on('shares').column('ownerId').execute();
    await schema.createIndex('sharesByRecipient').on('shares').column('toUserId').execute();
    await schema
      .createTable('shareSnapshots')
      .addColumn('shareId', 'text', (column) =>
        column.primaryKey().references('shares.id').onDelete('cascade'),
      )
      .addColumn('snapshot', 'text', required)
      .execute();
    await schema
      .createTable('shareFiles')
      .addColumn('shareId', 'text', (column) =>
        column.notNull().references('shares.id').onDelete('cascade'),
      )
      .addColumn('position', 'integer', required)
      .addColumn('bytes', 'bigint')
      .addPrimaryKeyConstraint('shareFilesKey', ['shareId', 'position'])
      .execute();
  },
};
