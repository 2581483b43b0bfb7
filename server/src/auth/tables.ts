import { ownedByAccount, required, type Migrations } from '../db/migrate';

export interface AuthTables {
  /** Every code sent in the last day. */
  signInCodes: {
    contact: string;
    serial: number;
    /** Empty until the code has been sent. */
    codeHash: string;
    sentAt: number;
    /** A hash of the network that asked for it. */
    askedFrom: string;
    /** Tries from that network, and from all others together. */
    tries: number;
    strayTries: number;
  };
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
  'auth-2': async (schema) => {
    const codes = schema.alterTable('signInCodes');
    await codes
      .addColumn('askedFrom', 'text', (column) => column.notNull().defaultTo(''))
      .execute();
    await codes
      .addColumn('strayTries', 'integer', (column) => column.notNull().defaultTo(0))
      .execute();
  },
};
