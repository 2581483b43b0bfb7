import { ownedByAccount, required, type Migrations } from '../db/migrate';

export interface BillingTables {
  /** One row for each store subscription, which ties it to one account. */
  purchases: { key: string; accountId: string; paidUntil: number; statedAt: number };
}

export const billingMigrations: Migrations = {
  'billing-1': async (schema) => {
    await schema
      .createTable('purchases')
      .addColumn('key', 'text', (column) => column.primaryKey())
      .addColumn('accountId', 'text', ownedByAccount)
      .addColumn('paidUntil', 'bigint', required)
      .addColumn('statedAt', 'bigint', required)
      .execute();
    await schema.createIndex('purchasesByAccount').on('purchases').column('accountId').execute();
  },
};
