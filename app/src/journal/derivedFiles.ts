// Files that only save time. Each is named for the state of the records that it was made from, and
// is made again when they change. None is backed up or exported.
import { useClock } from '@/platform/clock';
import type { Scope } from './scope';
import { startTask } from './task';

/** An import or a first backup changes the journal again and again, and is waited out. */
const CALM_MS = 500;

interface DerivedFile {
  name: string;
  make: () => Promise<string>;
}

/** Keeps a folder true to the journal, so that a deleted word is soon gone from it too. */
export function keepDerivedFiles(scope: Scope, path: string, list: () => DerivedFile[]): void {
  const folder = scope.journal.folder(path);
  async function work(shouldYield: () => boolean): Promise<void> {
    const wanted = list();
    const stored = [...(await folder.list()).keys()];
    for (const name of stored)
      if (!wanted.some((file) => file.name === name)) await folder.remove(name);
    const missing = wanted.filter(({ name }) => !stored.includes(name));
    if (missing.length === 0 || !useClock.getState().foreground) return;
    await new Promise((resolve) => setTimeout(resolve, CALM_MS));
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
}
