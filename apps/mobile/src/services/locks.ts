const queues = new Map<string, Promise<unknown>>();

/**
 * Runs tasks of one name one at a time: across all tabs in a browser, and within the app on a
 * phone or a plain-HTTP page, which have no Web Locks. Not re-entrant.
 */
export async function withLock<T>(name: string, task: () => Promise<T>): Promise<T> {
  if (globalThis.navigator?.locks) return navigator.locks.request(name, task);
  const turn = (queues.get(name) ?? Promise.resolve()).then(task);
  queues.set(
    name,
    turn.catch(() => {}),
  );
  return turn;
}
