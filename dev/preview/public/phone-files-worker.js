// Serves the preview's files from Cache Storage, so that their URIs load in <img> as file URIs do on a phone.
self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  if (!new URL(event.request.url).pathname.startsWith('/phone-files/')) return;
  event.respondWith(
    self.caches.match(event.request.url).then((response) => response ?? new Response(null, { status: 404 })),
  );
});
