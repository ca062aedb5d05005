/* global BUILD */

// Holds the app's own files, so that it starts with no network. It never sees or stores a reply of the API.

const CACHE = `hr-hub-${BUILD.version}`;
const PAGE = '/app/index.html';
const PAGE_WAIT_MS = 3000;

async function dropOlderCaches() {
    const older = (await caches.keys()).filter((name) => name.startsWith('hr-hub-') && name !== CACHE);
    // A tab that was open before the update may still ask for the last build's files.
    await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
}

/** The server's page if it answers in time, so that an update shows at once. */
async function page(request) {
    const fetching = fetch(request);
    const late = new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS));
    const reply = await Promise.race([fetching.catch(() => null), late]);
    if (reply && reply.status < 500) return reply;
    return (await caches.match(PAGE, { cacheName: CACHE, ignoreVary: true })) ?? fetching;
}

/** An asset's name changes with its content, so a stored one is always right. */
async function asset(request) {
    const stored = await caches.match(request, { ignoreVary: true });
    if (stored) return stored;
    const reply = await fetch(request);
    const copy = reply.clone();
    if (reply.status === 200)
        caches
            .open(CACHE)
            .then((cache) => cache.put(request, copy))
            .catch(() => {});
    return reply;
}

self.addEventListener('install', (event) =>
    event.waitUntil(
        caches
            .open(CACHE)
            .then((cache) => cache.addAll([PAGE, ...BUILD.files]))
            .then(() => self.skipWaiting()),
    ),
);

self.addEventListener('activate', (event) =>
    event.waitUntil(Promise.all([dropOlderCaches(), self.clients.claim()])),
);

self.addEventListener('fetch', (event) => {
    const { request } = event;
    if (request.mode === 'navigate') event.respondWith(page(request));
    else if (request.url.startsWith(`${self.registration.scope}assets/`)) event.respondWith(asset(request));
});

/** Brings the app forward, and tells it what the notification was about. */
async function showSubject(subject) {
    const [open] = await self.clients.matchAll({ type: 'window' });
    if (!open) return self.clients.openWindow('/app/notifications');
    open.postMessage(subject);
    return open.focus();
}

self.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(showSubject(event.notification.data));
});
