// Lets the app open offline after one visit. The build puts `self.BUILD` above this file's text.
const { version, urls } = self.BUILD;
const SLOW_SERVER_MS = 2000;

self.addEventListener('install', (event) => {
  const page = new Request('/', { headers: { Accept: 'text/html' }, cache: 'reload' });
  event.waitUntil(
    caches
      .open(version)
      .then((cache) => cache.addAll([page, ...urls]))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  const dropOld = async () => {
    for (const name of await caches.keys()) if (name !== version) await caches.delete(name);
    await self.clients.claim();
  };
  event.waitUntil(dropOld());
});

/** The server's page comes first, so that an upgrade shows at the next visit. */
async function openPage(request) {
  const fresh = await fetch(request, { signal: AbortSignal.timeout(SLOW_SERVER_MS) }).catch(
    () => null,
  );
  return fresh?.ok ? fresh : ((await caches.match('/', { ignoreVary: true })) ?? fetch(request));
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.mode === 'navigate') event.respondWith(openPage(request));
  else if (urls.includes(new URL(request.url).pathname)) {
    event.respondWith(
      caches
        .match(request, { ignoreVary: true, ignoreSearch: true })
        .then((kept) => kept ?? fetch(request)),
    );
  }
});
