// Serves the files uploaded to the in-memory fake. Metro copies this file and does not compile it.

const UPLOAD_PATH = '/fake-media/';

/** Supports Range, without which audio cannot seek. */
async function serveUpload(request) {
  const stored = await self.caches.match(request.url);
  if (!stored) return new Response(null, { status: 404 });

  const blob = await stored.blob();
  const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.get('Range') ?? '');
  if (!range) return new Response(blob, { headers: { 'Content-Length': blob.size } });

  const firstByte = Number(range[1]);
  const lastByte = Math.min(Number(range[2] || Infinity), blob.size - 1);
  const part = blob.slice(firstByte, lastByte + 1, blob.type);
  return new Response(part, {
    status: 206,
    headers: {
      'Content-Length': part.size,
      'Content-Range': `bytes ${firstByte}-${lastByte}/${blob.size}`,
    },
  });
}

// A page that opens after the activation asks to be claimed with a message.
for (const eventName of ['activate', 'message']) {
  self.addEventListener(eventName, (event) => event.waitUntil(self.clients.claim()));
}

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (pathname.startsWith(UPLOAD_PATH)) event.respondWith(serveUpload(event.request));
});
