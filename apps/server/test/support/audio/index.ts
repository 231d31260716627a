// Sounds for tests and benchmarks. The files beside this one hold silence or Flite saying
// FIXTURE_SENTENCE, encoded by FFmpeg or, where named so, recorded by Chromium's MediaRecorder.
// short-packets.webm imitates Safari: `ffmpeg -c:a libopus -frame_duration 2.5 -live 1`.
// ogg.opus is from `opusenc`.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { seededRandom } from "../../../src/demo/sample-answers";
import { SAMPLE_RATE } from "../../../src/audio/sample-rate";

export const FIXTURE_SENTENCE = "We go to school by bus.";

export const fixture = (name: string) => readFileSync(join(import.meta.dirname, name));

export const silence = (seconds: number) => new Float32Array(Math.round(seconds * SAMPLE_RATE));

/** Repeatable noise: white at `smoothing` 0, a low rumble towards 1. */
export function noise(seconds: number, level: number, smoothing = 0): Float32Array {
  const random = seededRandom(1);
  let value = 0;
  return silence(seconds).map(() => {
    value = smoothing * value + Math.sqrt(1 - smoothing ** 2) * (random() * 2 - 1);
    return value * level;
  });
}

export const joined = (parts: Float32Array[]) =>
  Float32Array.from(parts.flatMap((part) => [...part]));

export function wavOf(samples: Float32Array): Buffer {
  const data = Int16Array.from(samples, (sample) => Math.max(-1, Math.min(1, sample)) * 0x7fff);
  const header = Buffer.from("RIFF....WAVEfmt ....................data....");
  header.writeUInt32LE(36 + data.byteLength, 4);
  header.writeUInt32LE(16, 16); // The length of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channels
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per sample
  header.writeUInt16LE(16, 34); // Bits per sample
  header.writeUInt32LE(data.byteLength, 40);
  return Buffer.concat([header, Buffer.from(data.buffer)]);
}
