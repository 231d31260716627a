import { toApiError } from "@/services/api/api-error";
import { withLock } from "@/services/locks";
import { backOffMs } from "@/utils/back-off";

const FIRST_RETRY_MS = 1000;
const SLOWEST_RETRY_MS = 30_000;

interface FlusherOptions {
  send: () => Promise<void>;
  /** Browser tabs that give the same name take turns. */
  lockName?: string;
}

interface Flusher {
  /** Settles after a run that began later than this call. Never rejects. */
  flush(): Promise<void>;
  stop(): void;
}

/** Runs `send` one at a time, and again after a growing pause for as long as it throws. */
export function createFlusher({ send, lockName }: FlusherOptions): Flusher {
  let last = Promise.resolve();
  let next: Promise<void> | undefined;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  async function run() {
    next = undefined;
    clearTimeout(retry);
    if (stopped) return;
    try {
      await (lockName ? withLock(lockName, send) : send());
      failures = 0;
    } catch (error) {
      const pause = backOffMs(failures++, FIRST_RETRY_MS, SLOWEST_RETRY_MS);
      if (!stopped) retry = setTimeout(flush, Math.max(pause, toApiError(error).retryAfterMs ?? 0));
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
