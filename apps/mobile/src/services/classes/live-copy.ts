import type { ProgressEvent } from "@english-homework/core";
import { throttle } from "throttle-debounce";

/** The first event shows at once. Those on its heels are shown together, this often. */
export const BATCH_MS = 50;

interface LiveCopyOptions<Data> {
  cached?: Data;
  load: () => Promise<Data>;
  after: (data: Data, event: ProgressEvent) => Data;
  show: (data: Data) => void;
  onFetched?: () => void;
}

/**
 * Fetched data that events keep current. A reply may be older than the events heard while it was on
 * its way, so those are laid over it again; whatever came earlier, the reply already holds.
 */
export function createLiveCopy<Data>({
  cached,
  load,
  after,
  show,
  onFetched,
}: LiveCopyOptions<Data>) {
  let data = cached;
  let heardSinceAsking: ProgressEvent[] | undefined;
  const showSoon = throttle(BATCH_MS, () => data && show(data));

  return {
    current: () => data,

    hear(event: ProgressEvent): void {
      heardSinceAsking?.push(event);
      const before = data;
      data &&= after(data, event);
      if (data !== before) showSoon();
    },

    /** Of overlapping fetches only the last counts: the others neither show nor fail. */
    async refetch(): Promise<void> {
      const heard: ProgressEvent[] = [];
      heardSinceAsking = heard;
      try {
        const reply = await load();
        if (heardSinceAsking !== heard) return;
        data = heard.reduce(after, reply);
        show(data);
        onFetched?.();
      } catch (error) {
        if (heardSinceAsking === heard) throw error;
      } finally {
        if (heardSinceAsking === heard) heardSinceAsking = undefined;
      }
    },

    stop(): void {
      heardSinceAsking = undefined;
      showSoon.cancel();
    },
  };
}
