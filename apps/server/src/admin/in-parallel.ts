import { availableParallelism } from "node:os";
import pLimit from "p-limit";

const PROGRESS_EVERY_MS = 2000;

/** Runs slow work on every core, and tells how far it is once it has taken a while. */
export async function inParallel<Item, Result>(
  label: string,
  items: readonly Item[],
  work: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const limit = pLimit(availableParallelism());
  let done = 0;
  const timer = setInterval(
    () => console.error(`${label}: ${done} of ${items.length}`),
    PROGRESS_EVERY_MS,
  );
  try {
    return await limit.map(items, (item) => work(item).finally(() => done++));
  } finally {
    clearInterval(timer);
    limit.clearQueue();
  }
}
