import resample from "@audio/resample-polyphase";
import { MAX_AUDIO_MS } from "@english-homework/core";
import { SAMPLE_RATE } from "../audio/sample-rate";
import { serveTasks } from "../workers/serve-tasks";
import { decodeAudio } from "../audio/decode-audio";
import { makePlayable } from "../audio/make-playable";

const MAX_TAKE_SECONDS = MAX_AUDIO_MS / 1000;
/** 320 kbit/s, over twice what a phone records. A file with more is padded. */
const MAX_TAKE_BYTES_PER_SECOND = 40_000;

const tasks = {
  wake: async () => void (await import("mediabunny")),

  prepareRecording: (upload: Uint8Array) =>
    makePlayable(upload, MAX_TAKE_SECONDS, MAX_TAKE_BYTES_PER_SECOND),

  async prepareForRecognition(upload: Uint8Array) {
    const { samples, sampleRate } = await decodeAudio(upload, MAX_TAKE_SECONDS);
    return resample(samples, { from: sampleRate, to: SAMPLE_RATE });
  },
};
export type AudioTasks = typeof tasks;

serveTasks(tasks);
