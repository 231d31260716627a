import { createWorkerPool } from "../workers/worker-pool";
import type { VoiceTasks } from "./voice-worker";

/** An item that is all numbers takes minutes to say. */
const TIMEOUT_MS = 10 * 60_000;

/** One worker that is given one clip at a time, so that the caller decides the order. */
export const createVoicePool = () =>
  createWorkerPool<VoiceTasks>({
    worker: "voice-worker",
    size: 1,
    capacity: 1,
    timeoutMs: TIMEOUT_MS,
    isThrifty: true,
  });
