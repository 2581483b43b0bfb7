import { mkdirSync, readdirSync, renameSync, rmdirSync } from 'node:fs';
import { access, open, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { isStoredName, nameFromStored, storedName, type Draft, type Shelf } from './Shelf';

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

async function namesIn(path: string): Promise<string[]> {
  const stored = (await readdir(path).catch(nullIfMissing)) ?? [];
  return stored.filter(isStoredName).map(nameFromStored);
}

// Folders are made and removed synchronously, so that none goes from under a file that is moving in.
export class FolderShelf implements Shelf {
  constructor(private readonly root: string) {}

  pathOf(...names: string[]): string {
    return join(this.root, ...names.map(storedName));
  }

  folders(): Promise<string[]> {
    return namesIn(this.root);
  }

  check(): Promise<void> {
    return access(this.root);
  }

  async put(folder: string, key: string, { path }: Draft): Promise<void> {
    mkdirSync(this.pathOf(folder), { recursive: true });
    renameSync(path, this.pathOf(folder, key));
  }

  async read(folder: string, key: string): ReturnType<Shelf['read']> {
    const file = await open(this.pathOf(folder, key)).catch(nullIfMissing);
    return file && { bytes: (await file.stat()).size, stream: file.createReadStream() };
  }

  async list(folder: string): Promise<Map<string, number>> {
    const sizes = new Map<string, number>();
    const measure = async (key: string): Promise<void> => {
      const file = await stat(this.pathOf(folder, key)).catch(nullIfMissing);
      if (file) sizes.set(key, file.size);
    };
    await Promise.all((await namesIn(this.pathOf(folder))).map(measure));
    return sizes;
  }

  async remove(folder: string, keys: string[]): Promise<void> {
    for (const key of keys) await rm(this.pathOf(folder, key), { force: true });
    try {
      if (readdirSync(this.pathOf(folder)).length === 0) rmdirSync(this.pathOf(folder));
    } catch (error) {
      nullIfMissing(error as NodeJS.ErrnoException);
    }
  }

  close(): void {}
}
