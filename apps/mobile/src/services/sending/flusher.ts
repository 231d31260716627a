const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

export interface Flusher {
  /** Settles after a run that began later than this call. Never rejects. */
  flush(): Promise<void>;
  stop(): void;
}

/** Runs `send` one at a time, and again after a growing pause for as long as it throws. */
export function createFlusher(send: () => Promise<void>): Flusher {
  let last = Promise.resolve();
  let next: Promise<void> | undefined;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function retryLater() {
    const pause = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
    // The spread keeps a whole class from returning to the server in one instant.
    retry = setTimeout(flush, pause * (0.75 + Math.random() / 2));
  }

  async function run() {
    next = undefined;
    clearTimeout(retry);
    if (stopped) return;
    try {
      await send();
      failures = 0;
    } catch {
      if (!stopped) retryLater();
    }
  }

  function flush(): Promise<void> {
    return (next ??= last = last.then(run));
  }

  return {
    flush,
    stop() {
      stopped = true;
      clearTimeout(retry);
    },
  };
}
