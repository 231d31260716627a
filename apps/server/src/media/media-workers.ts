import { availableParallelism } from "node:os";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import type { Context } from "../context";
import { SAMPLE_RATE } from "../audio/sample-rate";
import type { SpeechTasks } from "../speech/speech-worker";
import { ApiError, busy } from "../http/errors";
import { createWorkerPool, PoolBusy } from "../workers/worker-pool";
import type { AudioTasks } from "./audio-worker";
import { UnusableAudio } from "../audio/unusable-audio";

const MAX_AUDIO_TASKS = 200;
/** A worker gets through this much audio well inside the app's 15 s timeout. */
const QUEUED_SECONDS_PER_WORKER = 80;
const MIN_TAKE_SECONDS = 3;
const RETRY_AFTER_SECONDS = 2;

type MediaWorkers = ReturnType<typeof createMediaWorkers>;
export type MediaRoutes = FastifyPluginAsyncZod<{ context: Context; workers: MediaWorkers }>;

/** Half the cores by default, which leaves the rest to answers and live updates. */
const defaultSpeechWorkers = () => Math.min(4, Math.ceil(availableParallelism() / 2));

/**
 * All heavy work on audio, off the event loop. Decoding has a pool of its own, so a bad upload is
 * refused, and a clip is spoken, without waiting behind the takes being recognised.
 */
export function createMediaWorkers(speechWorkers = defaultSpeechWorkers()) {
  const audio = createWorkerPool<AudioTasks>({
    worker: ["media", "audio-worker"],
    size: Math.ceil(speechWorkers / 2),
    capacity: MAX_AUDIO_TASKS,
  });
  const speech = createWorkerPool<SpeechTasks>({
    worker: ["speech", "speech-worker"],
    size: speechWorkers,
    capacity: speechWorkers * QUEUED_SECONDS_PER_WORKER,
  });

  async function recognise(upload: Uint8Array, sentence: string): Promise<string> {
    if (speech.isFull()) throw new PoolBusy();
    const samples = await audio.run("prepareForRecognition", [upload]);
    const seconds = Math.max(MIN_TAKE_SECONDS, Math.ceil(samples.length / SAMPLE_RATE));
    return speech.run("recognise", [samples, sentence], seconds);
  }

  return {
    recognise: (upload: Uint8Array, sentence: string) => recognise(upload, sentence).catch(refuse),
    speakAsMp3: (text: string) => audio.run("speakAsMp3", [text]).catch(refuse),
    prepareRecording: (upload: Uint8Array) => audio.run("prepareRecording", [upload]).catch(refuse),
    close: () => Promise.all([audio.close(), speech.close()]),
  };
}

function refuse(error: unknown): never {
  if (error instanceof PoolBusy) throw busy(RETRY_AFTER_SECONDS);
  throw UnusableAudio.is(error) ? new ApiError(422, error.code, error.message) : error;
}
