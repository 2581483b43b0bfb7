import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import { logged } from '../log';
import type { StampedText } from './folder';

interface Stores extends DBSchema {
  files: { key: string; value: StampedText };
  /** One listing per folder, so that a launch lists ten years with a single read. */
  listings: { key: string; value: Map<string, string> };
  media: { key: string; value: Blob };
}

let database: Promise<IDBPDatabase<Stores>> | undefined;

export function browserDatabase(): Promise<IDBPDatabase<Stores>> {
  database ??= openDB<Stores>('pixel-journal', 1, {
    upgrade(created) {
      created.createObjectStore('files');
      created.createObjectStore('listings');
      created.createObjectStore('media');
      navigator.storage?.persist().catch(logged('ask for persistent storage'));
    },
    terminated() {
      database = undefined;
    },
  });
  return database;
}
