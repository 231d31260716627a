import type { FileStore } from "../storage/file-store";
import { synthesisedKey, type Utterance } from "../textbooks/utterance";
import type { Voice } from "../voice-choice";
import { PoolBusy } from "../workers/worker-pool";

/** Someone has pressed play, a phone is storing it for later, or nobody has asked yet. */
const URGENCIES = ["wanted", "stored", "unasked"] as const;
export type Urgency = (typeof URGENCIES)[number];

const MAX_WAITING = 500;
const RECHECK_MS = 250;

interface Job {
  utterance: Utterance;
  urgency: Urgency;
  made: Promise<void>;
  settle(outcome: Promise<void>): void;
}

interface QueueOptions {
  files: FileStore;
  voice: Voice;
  speak(utterance: Utterance): Promise<Uint8Array>;
  /** While it is true, clips that nobody has asked for wait. */
  isServerBusy(): boolean;
}

export type ClipQueue = ReturnType<typeof createClipQueue>;

/** Synthesises clips one at a time, the most urgent first. Simultaneous callers share the work. */
export function createClipQueue({ files, voice, speak, isServerBusy }: QueueOptions) {
  const jobs = new Map<string, Job>();
  let isWorking = false;
  let isClosed = false;
  let recheck: NodeJS.Timeout | undefined;

  const rank = (urgency: Urgency) => URGENCIES.indexOf(urgency);
  const isStored = async (key: string) => (await files.size(key)) !== null;

  async function make(key: string, utterance: Utterance): Promise<void> {
    if (isClosed) throw new PoolBusy();
    // Another server may have made it while it waited.
    if (!(await isStored(key))) await files.put(key, await speak(utterance));
  }

  function startNext(): void {
    clearTimeout(recheck);
    const [next] = [...jobs].sort(([, a], [, b]) => rank(a.urgency) - rank(b.urgency));
    if (isWorking || !next) return;
    const [key, job] = next;
    if (job.urgency === "unasked" && isServerBusy() && !isClosed) {
      recheck = setTimeout(startNext, RECHECK_MS);
      return;
    }
    isWorking = true;
    job.settle(
      make(key, job.utterance).finally(() => {
        jobs.delete(key);
        isWorking = false;
        startNext();
      }),
    );
  }

  function enqueue(key: string, utterance: Utterance, urgency: Urgency): Job {
    if (jobs.size >= MAX_WAITING && urgency !== "wanted") throw new PoolBusy();
    let settle: Job["settle"] = () => {};
    const made = new Promise<void>((resolve) => (settle = resolve));
    const job = { utterance, urgency, made, settle };
    jobs.set(key, job);
    return job;
  }

  return {
    /** The key of an utterance's clip, once it is in the file store. */
    async keyOf(utterance: Utterance, urgency: Urgency): Promise<string> {
      const key = synthesisedKey(voice, utterance);
      if (await isStored(key)) return key;
      const job = jobs.get(key) ?? enqueue(key, utterance, urgency);
      if (rank(urgency) < rank(job.urgency)) job.urgency = urgency;
      startNext();
      await job.made;
      return key;
    },

    /** Refuses what is still waiting. */
    close(): void {
      isClosed = true;
      startNext();
    },
  };
}
