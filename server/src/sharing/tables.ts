import type { Migrations } from '../db/migrate';

export type SharingTables = Record<never, never>;

export const sharingMigrations: Migrations = {};
