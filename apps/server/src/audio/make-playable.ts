import { decodeAudio, secondsOf, type Sound } from "./decode-audio";
import type { PlayableAudio } from "./playable-formats";

/** A constant rate, because players estimate an MP3's length from it. */
const MP3_KILOBITS = 48;

export interface MeasuredAudio extends PlayableAudio {
  durationMs: number;
}

/** Checks the whole file, and re-encodes it only if it is too bulky or some platform can't play it. */
export async function makePlayable(
  bytes: Uint8Array,
  maxSeconds: number,
  maxBytesPerSecond = Infinity,
): Promise<MeasuredAudio> {
  const audio = await decodeAudio(bytes, maxSeconds);
  const durationMs = Math.round(secondsOf(audio) * 1000);
  const isBulky = bytes.length > maxBytesPerSecond * Math.max(1, secondsOf(audio));
  if (audio.playableAs && !isBulky) return { bytes, extension: audio.playableAs, durationMs };
  return { bytes: await encodeMp3(audio), extension: "mp3", durationMs };
}

export async function encodeMp3({ samples, sampleRate }: Sound): Promise<Buffer> {
  const { createMp3Encoder } = await import("wasm-media-encoders");
  const encoder = await createMp3Encoder();
  encoder.configure({ channels: 1, sampleRate, bitrate: MP3_KILOBITS });
  // The encoder reuses its output buffer, so the first part is copied before the second is made.
  return Buffer.concat([Buffer.from(encoder.encode([samples])), encoder.finalize()]);
}
