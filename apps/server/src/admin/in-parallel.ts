import { availableParallelism } from "node:os";
import pLimit from "p-limit";

const PROGRESS_EVERY_MS = 2000;

/** Runs slow work on every core. Given a label, it prints how far it is once it has taken a while. */
export async function inParallel<Item, Result>(
  progress: string | ((share: number) => void),
  items: readonly Item[],
  work: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const limit = pLimit(availableParallelism());
  let done = 0;
  const timer = setInterval(
    () => typeof progress === "string" && console.error(`${progress}: ${done} of ${items.length}`),
    PROGRESS_EVERY_MS,
  );
  function count() {
    done++;
    if (typeof progress === "function") progress(done / items.length);
  }
  try {
    return await limit.map(items, (item) => work(item).finally(count));
  } finally {
    clearInterval(timer);
    limit.clearQueue();
  }
}
