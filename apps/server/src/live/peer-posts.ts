import { randomUUID } from "node:crypto";
import type { LiveMessage } from "../events/notifier";

/** Messages gather this long and share one NOTIFY, of which PostgreSQL commits one at a time. */
export const GATHER_MS = 10;
const BEAT_MS = 1_000;
/** Counted in our own beats, so that a pause of this process is not taken for a peer's death. */
const DEAD_AFTER_BEATS = 4;

/** What one process sends the others. With no messages, it only says that the sender is alive. */
export interface PeerPost {
  from: string;
  messages: LiveMessage[];
  /** An earlier post may not have got through. */
  afterLoss: boolean;
  isLast: boolean;
}

interface Exchange {
  publish(post: PeerPost): void;
  deliver(message: LiveMessage): void;
  /** Messages meant for this process's sockets may be gone for good. */
  onMissed(): void;
}

/**
 * Swaps messages with the other processes, and notices when some may have been lost. An event is
 * sent after its commit, so a process can die with events that no phone will ever cause again.
 */
export function exchangePosts({ publish, deliver, onMissed }: Exchange) {
  const from = randomUUID();
  const peers = new Map<string, { silentBeats: number; hasLeft: boolean }>();
  let messages: LiveMessage[] = [];
  let afterLoss = false;
  let gathering: NodeJS.Timeout | undefined;
  let closed = false;

  function post(): void {
    clearTimeout(gathering);
    publish({ from, messages, afterLoss, isLast: closed });
    messages = [];
    afterLoss = false;
  }

  const beat = setInterval(() => {
    post();
    for (const [id, peer] of peers) {
      peer.silentBeats += 1;
      if (peer.silentBeats < DEAD_AFTER_BEATS) continue;
      peers.delete(id);
      if (!peer.hasLeft) onMissed();
    }
  }, BEAT_MS);
  post();

  return {
    send(message: LiveMessage): void {
      if (closed) return;
      messages.push(message);
      // With no peer to hurry for, they go with the next beat, or with a newcomer's greeting.
      if (messages.length === 1 && peers.size > 0) gathering = setTimeout(post, GATHER_MS);
    },

    receive(received: PeerPost): void {
      received.messages.forEach(deliver);
      if (received.afterLoss) onMissed();
      const known = peers.get(received.from);
      // Posts can overtake each other, so one may follow the last.
      peers.set(received.from, { silentBeats: 0, hasLeft: known?.hasLeft || received.isLast });
      // A newcomer is greeted at once, since it can only miss a peer that it knows of.
      if (!known && !closed) post();
    },

    /** A post failed on its way out or in. */
    noteLoss(): void {
      afterLoss = true;
      onMissed();
    },

    close(): void {
      closed = true;
      clearInterval(beat);
      post();
    },
  };
}
