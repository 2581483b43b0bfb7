// Files that only save time. Each is named for the state of the records that it was made from, and
// is made again when they change. None is backed up or exported.
import { useClock } from '@/platform/clock';
import type { Scope } from './scope';
import { startTask, type Task } from './task';

/** An import or a first backup changes the journal again and again, and is waited out. */
const CALM_MS = 500;
/** The backup that follows a change writes its file once more. */
const CALM_BEFORE_BACKUP_MS = 1500;

interface DerivedFile {
  name: string;
  /** Without it, the file is kept if it is there, and not made if it is not. */
  make?: () => Promise<string>;
}

/** Keeps a folder true to the journal, so that a deleted word is soon gone from it too. */
export function keepDerivedFiles(scope: Scope, path: string, list: () => DerivedFile[]): Task {
  const folder = scope.journal.folder(path);
  async function work(shouldYield: () => boolean): Promise<void> {
    const wanted = list();
    const stored = [...(await folder.list()).keys()];
    for (const name of stored)
      if (!wanted.some((file) => file.name === name)) await folder.remove(name);
    const missing = wanted.flatMap(({ name, make }) =>
      make && !stored.includes(name) ? { name, make } : [],
    );
    if (missing.length === 0 || !useClock.getState().foreground) return;
    const calmMs = scope.contents.getState().overview.pending > 0 ? CALM_BEFORE_BACKUP_MS : CALM_MS;
    await new Promise((resolve) => setTimeout(resolve, calmMs));
    for (const { name, make } of missing) {
      const text = shouldYield() ? '' : await make();
      // What changed meanwhile may be in the text, and is not in its name.
      if (shouldYield()) return;
      await folder.write(name, text);
    }
  }
  const task = startTask(scope, { name: `keep the ${path} folder`, work });
  task.wakeOn(scope.contents, ({ index }) => index, CALM_MS);
  task.wake(CALM_MS);
  return task;
}
