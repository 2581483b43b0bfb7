// A phone's writes are not atomic, so each goes to a temporary file that is then renamed to
// `<name>.<stamp>.jsonl`. The highest stamp is the file; anything else is a leftover.
import { Directory, File, Paths } from 'expo-file-system';
import { oneAtATime } from '@core/fewAtOnce';
import { logFailure } from '../log';
import type { Folder } from './folder';

const STAMPED_NAME = /^(.+)\.(\d+)\.jsonl$/;
const folders = new Map<string, Folder>();

function discard(file: File): void {
  try {
    if (file.exists) file.delete();
  } catch (error) {
    // The next launch sweeps it up, and the write that made it obsolete has already succeeded.
    logFailure('remove an outdated file', error);
  }
}

function createFolder(path: string): Folder {
  const directory = new Directory(Paths.document, path);
  const fileAt = (name: string, stamp: string): File =>
    new File(directory, `${name}.${stamp}.jsonl`);
  const stamps = new Map<string, string>();

  function keepNewest(name: string, stamp: string): void {
    const other = stamps.get(name);
    const [older, newer] = Number(other) > Number(stamp) ? [stamp, other!] : [other, stamp];
    stamps.set(name, newer);
    if (older) discard(fileAt(name, older));
  }

  for (const file of directory.exists ? directory.list() : []) {
    const [, name, stamp] = STAMPED_NAME.exec(file.name) ?? [];
    if (name && stamp) keepNewest(name, stamp);
    else if (file instanceof File && file.name.endsWith('.tmp')) discard(file);
  }

  async function write(name: string, text: string): Promise<string> {
    const stamp = String(Math.max(Date.now(), Number(stamps.get(name) ?? 0) + 1));
    const temporary = (): File => new File(directory, `${name}.tmp`);
    try {
      directory.create({ intermediates: true, idempotent: true });
      // Expo is making `write` asynchronous. Renaming first would publish an empty file.
      await Promise.resolve(temporary().write(text));
      await temporary().move(fileAt(name, stamp));
    } catch (error) {
      discard(temporary());
      throw error;
    }
    keepNewest(name, stamp);
    return stamp;
  }

  async function remove(name: string): Promise<void> {
    const stamp = stamps.get(name);
    if (stamp) fileAt(name, stamp).delete();
    stamps.delete(name);
  }

  const inOrder = oneAtATime();
  return {
    list: async () => stamps,
    async read(name) {
      for (let stamp = stamps.get(name); stamp; stamp = stamps.get(name)) {
        try {
          return { text: await fileAt(name, stamp).text(), stamp };
        } catch (error) {
          // A write may have replaced the file while it was being read.
          if (stamps.get(name) === stamp) throw error;
        }
      }
      return null;
    },
    write: (name, text) => inOrder(() => write(name, text)),
    remove: (name) => inOrder(() => remove(name)),
    exclusively: oneAtATime(),
    watch: () => () => undefined,
  };
}

export function openFolder(path: string): Folder {
  const folder = folders.get(path) ?? createFolder(path);
  folders.set(path, folder);
  return folder;
}

/** Removes a folder with all that is in it or below it, media too. */
export async function eraseFolder(path: string): Promise<void> {
  const directory = new Directory(Paths.document, path);
  if (directory.exists) directory.delete();
  for (const other of folders.keys()) if (`${other}/`.startsWith(`${path}/`)) folders.delete(other);
}
