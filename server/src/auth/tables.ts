import { ownedByAccount, required, type Migrations } from '../db/migrate';

export interface AuthTables {
  /** Every code sent in the last day. Only a contact's newest can sign in. */
  signInCodes: { contact: string; serial: number; codeHash: string; sentAt: number; tries: number };
  sessions: { tokenHash: string; accountId: string; usedAt: number };
}

export const authMigrations: Migrations = {
  'auth-1': async (schema) => {
    await schema
      .createTable('signInCodes')
      .addColumn('contact', 'text', required)
      .addColumn('serial', 'integer', required)
      .addColumn('codeHash', 'text', required)
      .addColumn('sentAt', 'bigint', required)
      .addColumn('tries', 'integer', required)
      .addPrimaryKeyConstraint('signInCodesKey', ['contact', 'serial'])
      .execute();
    await schema.createIndex('signInCodesByAge').on('signInCodes').column('sentAt').execute();
    await schema
      .createTable('sessions')
      .addColumn('tokenHash', 'text', (column) => column.primaryKey())
      .addColumn('accountId', 'text', ownedByAccount)
      .addColumn('usedAt', 'bigint', required)
      .execute();
    await schema.createIndex('sessionsByAccount').on('sessions').column('accountId').execute();
  },
};
