import type { Migrations } from '../db/migrate';

export type BackupTables = Record<never, never>;

export const backupMigrations: Migrations = {};
