import type { Db } from './db/schema';
import type { Shelf } from './media/Shelf';
import type { Keys } from './secret/keys';
import type { Env, Settings } from './settings';

/** What every group of routes is given. */
export interface Context {
  db: Db;
  /** Milliseconds since 1970. */
  now: () => number;
  /** For the settings of one feature: read them with `readEnv`. */
  env: Env;
  settings: Settings;
  keys: Keys;
  media: Shelf;
  /** Writes a line to the operator's terminal. */
  print: (line: string) => void;
  /** Run before an account's rows are deleted, to remove what no foreign key reaches. */
  beforeAccountDeletion: ((accountId: string) => Promise<void>)[];
}
