import { availableParallelism } from "node:os";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import type { Context } from "../context";
import { ApiError, busy } from "../http/errors";
import { createWorkerPool, PoolBusy } from "../workers/worker-pool";
import type { AudioTasks } from "./audio-worker";
import { createTakeScoring, type SentTake } from "./take-scoring";
import { UnusableAudio } from "../audio/unusable-audio";

const MAX_AUDIO_TASKS = 200;
const RETRY_AFTER_SECONDS = 2;

type MediaWorkers = ReturnType<typeof createMediaWorkers>;
export type MediaRoutes = FastifyPluginAsyncZod<{ context: Context; workers: MediaWorkers }>;

/** A core is left to answers and live updates. */
const defaultSpeechWorkers = () => Math.min(4, Math.max(1, availableParallelism() - 1));

/**
 * All heavy work on audio, off the event loop. Decoding has a pool of its own, so a bad upload is
 * refused without waiting behind the takes being recognised.
 */
export function createMediaWorkers(speechWorkers = defaultSpeechWorkers()) {
  const decoderCount = Math.ceil(speechWorkers / 4);
  const audio = createWorkerPool<AudioTasks>({
    worker: "audio-worker",
    size: decoderCount,
    capacity: MAX_AUDIO_TASKS,
  });
  const scoring = createTakeScoring(speechWorkers, {
    count: decoderCount,
    wake: () => audio.run("wake", []),
    decode: (upload) => audio.run("prepareForRecognition", [upload]),
  });

  return {
    prepareScoring: scoring.prepare,
    isScoring: scoring.isScoring,
    recognise: (take: SentTake) => scoring.recognise(take).catch(refuse),
    prepareRecording: (upload: Uint8Array) => audio.run("prepareRecording", [upload]).catch(refuse),
    close: () => Promise.all([audio.close(), scoring.close()]),
  };
}

function refuse(error: unknown): never {
  if (error instanceof PoolBusy) throw busy(RETRY_AFTER_SECONDS);
  throw UnusableAudio.is(error) ? new ApiError(422, error.code, error.message) : error;
}
