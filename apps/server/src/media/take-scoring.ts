import type { Recognition } from "@english-homework/core";
import { SAMPLE_RATE } from "../audio/sample-rate";
import type { SpeechTasks } from "../speech/speech-worker";
import { createFairQueue, type Turn } from "../workers/fair-queue";
import { createWorkerPool } from "../workers/worker-pool";

/** The app waits 15 s, and some of that goes on the upload and on a wrong estimate. */
const ANSWER_WITHIN_MS = 12_000;
// First guesses, which the queues correct as they run.
const DECODING_MS = 40;
const RECOGNITION_MS_PER_SECOND = 50;
/** What any take costs, however short, in seconds of audio. */
const OVERHEAD_SECONDS = 1;

export interface SentTake extends Pick<Turn, "owner" | "signal"> {
  audio: Uint8Array;
  sentence: string;
}

interface Decoders {
  count: number;
  wake(): Promise<void>;
  decode(audio: Uint8Array): Promise<Float32Array>;
}

/** Decodes takes and recognises them. At both stages, students take turns. */
export function createTakeScoring(workerCount: number, decoders: Decoders) {
  const pool = createWorkerPool<SpeechTasks>({
    worker: "speech-worker",
    size: workerCount,
    // The queue gives it one take for each worker, and `prepare` as many again.
    capacity: 2 * workerCount,
  });
  const decoding = createFairQueue(decoders.count, DECODING_MS);
  const recognition = createFairQueue(workerCount, RECOGNITION_MS_PER_SECOND);
  let takesInFlight = 0;
  let preparing: Promise<unknown> | undefined;

  /** Starts every worker that isn't running, since a class tends to begin together. */
  function prepare(): void {
    const wake = () => pool.run("wake", []);
    // One goes first, so that it is ready soon on a busy machine too. A take reports any failure.
    preparing ??= Promise.allSettled([decoders.wake(), wake()])
      .then(() => Promise.allSettled(Array.from({ length: workerCount }, wake)))
      .finally(() => (preparing = undefined));
  }

  return {
    isScoring: () => takesInFlight > 0,

    async recognise({ audio, sentence, ...sender }: SentTake): Promise<Recognition> {
      const turn = { ...sender, deadline: performance.now() + ANSWER_WITHIN_MS };
      // After a quiet spell, the model then loads while the take is being decoded.
      if (takesInFlight++ === 0) prepare();
      try {
        const samples = await decoding({ ...turn, cost: 1 }, () => decoders.decode(audio));
        const cost = OVERHEAD_SECONDS + samples.length / SAMPLE_RATE;
        return await recognition({ ...turn, cost }, () =>
          pool.run("recognise", [samples, sentence]),
        );
      } finally {
        takesInFlight--;
      }
    },

    prepare,
    close: pool.close,
  };
}
