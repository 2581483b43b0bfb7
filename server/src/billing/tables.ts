import type { Migrations } from '../db/migrate';

export type BillingTables = Record<never, never>;

export const billingMigrations: Migrations = {};
