import { browserDatabase } from './browserDatabase';
import type { Folder, StampedText } from './folder';

const folders = new Map<string, Folder>();

function createFolder(path: string): Folder {
  const otherTabs = new BroadcastChannel(path);

  /** What the next transaction will write. Null removes a file. */
  let next: { changes: Map<string, StampedText | null>; stored: Promise<void> } | undefined;
  let latest: Promise<unknown> = Promise.resolve();

  async function store(changes: ReadonlyMap<string, StampedText | null>): Promise<void> {
    next = undefined;
    const database = await browserDatabase();
    const writing = database.transaction(['files', 'listings'], 'readwrite', {
      durability: 'strict',
    });
    const files = writing.objectStore('files');
    const listings = writing.objectStore('listings');
    const written = [...changes].map(async ([name, file]) =>
      file ? files.put(file, `${path}/${name}`) : files.delete(`${path}/${name}`),
    );
    const relist = async (): Promise<void> => {
      const [listing = new Map<string, string>()] = await Promise.all([
        listings.get(path),
        ...written,
      ]);
      for (const [name, file] of changes) {
        if (file) listing.set(name, file.stamp);
        else listing.delete(name);
      }
      const listed = listings.put(listing, path);
      // Otherwise it would wait to hear that nothing more is coming.
      writing.commit();
      await listed;
    };
    await Promise.all([writing.done, relist()]);
    otherTabs.postMessage(null);
  }

  /** Each transaction waits for the disk, so the changes that come meanwhile share the next. */
  function replace(name: string, file: StampedText | null): Promise<void> {
    if (!next) {
      const changes = new Map<string, StampedText | null>();
      next = { changes, stored: latest.then(() => store(changes)) };
      latest = Promise.allSettled([next.stored]);
    }
    next.changes.set(name, file);
    return next.stored;
  }

  return {
    list: async () => (await (await browserDatabase()).get('listings', path)) ?? new Map(),
    read: async (name) => (await (await browserDatabase()).get('files', `${path}/${name}`)) ?? null,
    async write(name, text) {
      const stamp = crypto.randomUUID().slice(0, 13);
      await replace(name, { text, stamp });
      return stamp;
    },
    remove: (name) => replace(name, null),
    exclusively: async (work) => navigator.locks.request(path, work),
    watch(listener) {
      otherTabs.addEventListener('message', listener);
      return () => otherTabs.removeEventListener('message', listener);
    },
  };
}

export function openFolder(path: string): Folder {
  const folder = folders.get(path) ?? createFolder(path);
  folders.set(path, folder);
  return folder;
}

export async function eraseFolder(path: string): Promise<void> {
  const stores = ['files', 'listings', 'media'] as const;
  const erasing = (await browserDatabase()).transaction(stores, 'readwrite');
  const inside = IDBKeyRange.bound(`${path}/`, `${path}/\uffff`);
  await Promise.all([
    erasing.done,
    erasing.objectStore('listings').delete(path),
    ...stores.map((store) => erasing.objectStore(store).delete(inside)),
  ]);
}
