import type { Unsubscribe } from "@/types/unsubscribe";
import { stopAll } from "@/utils/stop-all";
import { onReconnect } from "./connectivity";
import { onForeground } from "./foreground";

/** Sign-in, Today and the live view. */
const FIRST_SCREEN = /^\/(app\/(today|classes(\/[^/]+)?))?$/;

function reloadIfNothingIsUnderWay(): void {
  const fields = document.querySelectorAll<HTMLInputElement>("input, textarea");
  const isBusy =
    !FIRST_SCREEN.test(location.pathname) ||
    document.querySelector("[aria-modal]") ||
    Array.from(fields).some((field) => field.value);
  if (!isBusy) location.reload();
}

/** Lets the app open offline, and moves to a new build of it when that interrupts nothing. */
export function keepShellOffline(): Unsubscribe {
  const workers = navigator.serviceWorker;
  // Browsers offer no service worker on plain HTTP. The app then works, but not from a cold start offline.
  if (__DEV__ || !workers) return () => {};

  workers.register("/service-worker.js").catch(console.warn);
  // On a first visit, the worker that comes is this page's own.
  let ownWorker = workers.controller;
  function moveToNewBuild() {
    ownWorker ??= workers.controller;
    if (workers.controller !== ownWorker) reloadIfNothingIsUnderWay();
  }
  // A browser looks for one when a page loads, and a home screen app may stay loaded for weeks.
  function lookForNewBuild() {
    moveToNewBuild();
    workers.ready.then((registration) => registration.update()).catch(() => {});
  }

  workers.addEventListener("controllerchange", moveToNewBuild);
  return stopAll(onForeground(lookForNewBuild), onReconnect(lookForNewBuild), () =>
    workers.removeEventListener("controllerchange", moveToNewBuild),
  );
}
