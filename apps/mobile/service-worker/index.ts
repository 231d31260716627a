// Keeps the files of one build, so that the app opens offline. API requests pass it untouched.

declare const self: ServiceWorkerGlobalScope;
/** Filled in by scripts/build-web.ts. */
declare const BUILD: { id: string; files: string[] };

const CACHE = `app-${BUILD.id}`;
const CACHE_OF_0_1_0 = /^shell-/;
const PAGE = "/";
const APP_ADDRESS = /^\/(app(\/.*)?)?$/;
const BUILT_FILE = /^\/(_expo|assets)\//;

/** All or nothing: if a file is missing, the build before stays in charge. */
async function install() {
  const cache = await caches.open(CACHE);
  await cache
    .addAll([new Request(PAGE, { cache: "no-cache" }), ...BUILD.files])
    .catch(async (error: unknown) => {
      await caches.delete(CACHE);
      throw error;
    });
  await self.skipWaiting();
}

/** Unlike later ones, 0.1.0's pages never reload themselves. Their work is all on disk. */
async function reloadOpenPages() {
  for (const page of await self.clients.matchAll({ type: "window" })) {
    if (APP_ADDRESS.test(new URL(page.url).pathname)) page.navigate(page.url).catch(console.warn);
  }
}

/** The build before is kept too, since an open tab may yet ask for one of its lazy chunks. */
async function activate() {
  const earlier = (await caches.keys()).filter((name) => name !== CACHE);
  await Promise.all(earlier.slice(0, -1).map((name) => caches.delete(name)));
  await self.clients.claim();
  if (CACHE_OF_0_1_0.test(earlier.at(-1) ?? "")) await reloadOpenPages();
}

async function fromCache(request: Request, path: string, cacheName?: string) {
  return (await caches.match(path, { cacheName, ignoreVary: true })) ?? fetch(request);
}

self.addEventListener("install", (event) => event.waitUntil(install()));
self.addEventListener("activate", (event) => event.waitUntil(activate()));
self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== "GET" || origin !== self.location.origin) return;
  if (request.mode === "navigate" && APP_ADDRESS.test(pathname)) {
    event.respondWith(fromCache(request, PAGE, CACHE));
  } else if (BUILT_FILE.test(pathname)) {
    event.respondWith(fromCache(request, pathname));
  }
});

export {};
