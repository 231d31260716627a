import { createWorkerPool } from "../workers/worker-pool";
import type { VoiceTasks } from "./voice-worker";

/** One worker that is given one clip at a time, so that the caller decides the order. */
export const createVoicePool = () =>
  createWorkerPool<VoiceTasks>({ worker: "voice-worker", size: 1, capacity: 1 });
