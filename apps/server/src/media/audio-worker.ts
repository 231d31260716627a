import resample from "@audio/resample-polyphase";
import { MAX_AUDIO_MS } from "@english-homework/core";
import { SAMPLE_RATE } from "../audio/sample-rate";
import { serveTasks } from "../workers/serve-tasks";
import { decodeAudio } from "../audio/decode-audio";
import { encodeMp3, makePlayable } from "../audio/make-playable";
import { synthesise } from "../voice/synthesise";

const MAX_TAKE_SECONDS = MAX_AUDIO_MS / 1000;
const MAX_SYNTHESISED_SECONDS = 600;

const tasks = {
  wake: async () => void (await import("mediabunny")),

  speakAsMp3: async (text: string) =>
    encodeMp3(await decodeAudio(await synthesise(text), MAX_SYNTHESISED_SECONDS)),

  prepareRecording: (upload: Uint8Array) => makePlayable(upload, MAX_TAKE_SECONDS),

  async prepareForRecognition(upload: Uint8Array) {
    const { samples, sampleRate } = await decodeAudio(upload, MAX_TAKE_SECONDS);
    return resample(samples, { from: sampleRate, to: SAMPLE_RATE });
  },
};
export type AudioTasks = typeof tasks;

serveTasks(tasks);
