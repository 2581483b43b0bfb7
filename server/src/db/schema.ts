import type { Kysely } from 'kysely';
import { accountMigrations, type AccountTables } from '../account/tables';
import { authMigrations, type AuthTables } from '../auth/tables';
import { backupMigrations, type BackupTables } from '../backup/tables';
import { billingMigrations, type BillingTables } from '../billing/tables';
import { limitMigrations, type LimitTables } from '../limits/tables';
import { mediaMigrations, type MediaTables } from '../media/tables';
import { secretMigrations, type SecretTables } from '../secret/tables';
import { sharingMigrations, type SharingTables } from '../sharing/tables';
import type { Migrations } from './migrate';

export type Tables = AccountTables &
  AuthTables &
  BackupTables &
  SharingTables &
  BillingTables &
  MediaTables &
  LimitTables &
  SecretTables;
/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export const MIGRATIONS: Migrations = {
  ...accountMigrations,
  ...authMigrations,
  ...backupMigrations,
  ...sharingMigrations,
  ...billingMigrations,
  ...mediaMigrations,
  ...limitMigrations,
  ...secretMigrations,
};
