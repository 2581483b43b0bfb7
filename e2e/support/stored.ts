/** Everything that the page has stored, as one text. */
export function everythingStored(page) {
  return page.evaluate(async () => {
    const settled = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const parts = [JSON.stringify({ ...localStorage }), JSON.stringify({ ...sessionStorage })];
    for (const { name } of await indexedDB.databases()) {
      const database = await settled(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        for (const value of await settled(
          database.transaction(store).objectStore(store).getAll(),
        )) {
          parts.push(
            value instanceof Blob
              ? await value.text()
              : JSON.stringify(value instanceof Map ? [...value] : value),
          );
        }
      }
    }
    return parts.join('\n');
  });
}

/** The names of texts and files in the browser's database. */
export const storedNames = (page, namePart) =>
  page.evaluate(async (part) => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const keys = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const store of ['files', 'media'].filter((at) =>
        database.objectStoreNames.contains(at),
      )) {
        keys.push(...(await done(database.transaction(store).objectStore(store).getAllKeys())));
      }
      database.close();
    }
    return keys.filter((key) => key.includes(part));
  }, namePart);
