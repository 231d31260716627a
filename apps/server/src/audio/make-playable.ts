import { decodeAudio, secondsOf, type Sound } from "./decode-audio";
import type { PlayableAudio } from "./playable-formats";

/** A constant rate, because players estimate an MP3's length from it. */
const MP3_KILOBITS = 48;

export interface MeasuredAudio extends PlayableAudio {
  durationMs: number;
}

/** Checks the whole file, and re-encodes it only where some platform could not play it. */
export async function makePlayable(bytes: Uint8Array, maxSeconds: number): Promise<MeasuredAudio> {
  const audio = await decodeAudio(bytes, maxSeconds);
  const durationMs = Math.round(secondsOf(audio) * 1000);
  if (audio.playableAs) return { bytes, extension: audio.playableAs, durationMs };
  return { bytes: await encodeMp3(audio), extension: "mp3", durationMs };
}

export async function encodeMp3({ samples, sampleRate }: Sound): Promise<Buffer> {
  const { createMp3Encoder } = await import("wasm-media-encoders");
  const encoder = await createMp3Encoder();
  encoder.configure({ channels: 1, sampleRate, bitrate: MP3_KILOBITS });
  // The encoder reuses its output buffer, so the first part is copied before the second is made.
  return Buffer.concat([Buffer.from(encoder.encode([samples])), encoder.finalize()]);
}
