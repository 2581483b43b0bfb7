import { required, type Migrations } from '../db/migrate';

export interface AccountRow {
  id: string;
  contact: string;
  displayName: string;
  friendCode: string;
  createdAt: number;
  trialEndsAt: number;
  paidUntil: number | null;
  musicSubscriber: number;
  backupOn: number;
  aiConsent: number;
  /** When the user last turned each on, or 0. */
  backupOnAt: number;
  aiConsentAt: number;
  /** The last revision given to one of the account's records. */
  lastRev: number;
  /** The total `size` of its records. */
  backupSize: number;
}

export interface AccountTables {
  accounts: AccountRow;
}

export const accountMigrations: Migrations = {
  'account-1': (schema) =>
    schema
      .createTable('accounts')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('contact', 'text', (column) => column.notNull().unique())
      .addColumn('displayName', 'text', required)
      .addColumn('friendCode', 'text', (column) => column.notNull().unique())
      .addColumn('createdAt', 'bigint', required)
      .addColumn('trialEndsAt', 'bigint', required)
      .addColumn('paidUntil', 'bigint')
      .addColumn('musicSubscriber', 'integer', required)
      .addColumn('backupOn', 'integer', required)
      .addColumn('aiConsent', 'integer', required)
      .addColumn('lastRev', 'bigint', required)
      .addColumn('backupSize', 'bigint', required)
      .execute(),

  'account-choices': async (schema) => {
    for (const name of ['backupOnAt', 'aiConsentAt']) {
      await schema
        .alterTable('accounts')
        .addColumn(name, 'bigint', (column) => column.notNull().defaultTo(0))
        .execute();
    }
  },
};
