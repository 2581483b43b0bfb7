import { browserDatabase } from './browserDatabase';
import type { Folder, StampedText } from './folder';

const folders = new Map<string, Folder>();

function createFolder(path: string): Folder {
  const otherTabs = new BroadcastChannel(path);

  async function replace(name: string, file: StampedText | null): Promise<void> {
    const database = await browserDatabase();
    const writing = database.transaction(['files', 'listings'], 'readwrite', {
      durability: 'strict',
    });
    const files = writing.objectStore('files');
    const listings = writing.objectStore('listings');
    const relist = async (): Promise<void> => {
      const listing = (await listings.get(path)) ?? new Map<string, string>();
      if (file) listing.set(name, file.stamp);
      else listing.delete(name);
      const listed = listings.put(listing, path);
      // Otherwise it would wait to hear that nothing more is coming.
      writing.commit();
      await listed;
    };
    const key = `${path}/${name}`;
    await Promise.all([writing.done, file ? files.put(file, key) : files.delete(key), relist()]);
    otherTabs.postMessage(name);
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
