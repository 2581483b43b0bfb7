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
