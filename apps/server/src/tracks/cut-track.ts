import { stream } from "@audio/resample-polyphase";
import { MAX_TRACK_SECONDS, sumOf } from "@english-homework/core";
import { decodedParts, joinSamples } from "../audio/decode-audio";
import { finishClip } from "../audio/finish-clip";
import { encodeMp3 } from "../audio/make-playable";
import { SAMPLE_RATE } from "../audio/sample-rate";
import { loadMoonshine } from "../speech/moonshine";
import { loadSpeechDetector } from "../speech/speech-detector";
import { findItems, type Found } from "./find-items";
import { piecesOf, withMargins } from "./pieces";

/** Encoders pad a file, so one of just the limit's length runs a little over. */
const MAX_SECONDS = MAX_TRACK_SECONDS + 1;
/** LAME writes no higher rate, and lowers it further by itself. */
const MAX_MP3_RATE = 48_000;

export interface Cut extends Found {
  text: string;
  mp3: Uint8Array;
}

/** The whole track as the recogniser hears it. Only this copy is ever held. */
async function forRecognition(file: Uint8Array): Promise<Float32Array> {
  // The system gives it memory only as it is filled.
  const samples = new Float32Array((MAX_SECONDS + 1) * SAMPLE_RATE);
  let length = 0;
  let resampler: ReturnType<typeof stream> | undefined;
  for await (const part of decodedParts(file, MAX_SECONDS)) {
    resampler ??= stream({ from: part.sampleRate, to: SAMPLE_RATE });
    const resampled = resampler.write(part.samples);
    samples.set(resampled, length);
    length += resampled.length;
  }
  return samples.subarray(0, length);
}

/** Decodes the track again, so that clips keep its full quality. */
async function cutOut(file: Uint8Array, found: Map<string, Found>): Promise<Cut[]> {
  const waiting = new Map(
    [...found].map(([text, place]) => [{ ...place, text }, [] as Float32Array[]]),
  );
  const cuts: Cut[] = [];
  let position = 0;
  let sampleRate = SAMPLE_RATE;

  async function finish(place: Omit<Cut, "mp3">, parts: Float32Array[]) {
    waiting.delete(place);
    const to = Math.min(sampleRate, MAX_MP3_RATE);
    const samples = stream({ from: sampleRate, to }).write(joinSamples(parts));
    cuts.push({ ...place, mp3: await encodeMp3(finishClip({ samples, sampleRate: to })) });
  }

  for await (const part of decodedParts(file, MAX_SECONDS)) {
    sampleRate = part.sampleRate;
    const indexOf = (seconds: number) => Math.max(0, Math.round(seconds * sampleRate) - position);
    for (const [place, parts] of waiting) {
      const [from, to] = [indexOf(place.start), indexOf(place.end)];
      if (from < part.samples.length) parts.push(part.samples.slice(from, to));
      if (to <= part.samples.length) await finish(place, parts);
    }
    position += part.samples.length;
    if (waiting.size === 0) break;
  }
  for (const [place, parts] of waiting) await finish(place, parts);
  return cuts;
}

/** A clip for each text that a recording says. Fails with `UnusableAudio` for a bad file. */
export async function cutTrack(file: Uint8Array, texts: string[]) {
  const samples = await forRecognition(file);
  const detect = await loadSpeechDetector();
  const pieces = withMargins(piecesOf(await detect(samples)), samples);
  const found = await findItems(await loadMoonshine(), samples, pieces, texts);
  return {
    cuts: await cutOut(file, found),
    seconds: samples.length / SAMPLE_RATE,
    speechSeconds: sumOf(pieces, ({ start, end }) => end - start),
  };
}
