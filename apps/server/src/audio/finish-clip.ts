import type { Sound } from "./decode-audio";

const FRAME_SECONDS = 0.01;
/** Speech is brought to this level, 20 dB under full scale, unless its peaks would clip. */
const TARGET_RMS = 0.1;
const MAX_PEAK = 0.89;
/** Frames this far under the loudest, 20 dB, are pauses and don't count towards its level. */
const PAUSE_SHARE = 0.1;
/** 50 dB under the loudest frame. A final "f" or "th" is about 35 under. */
const SILENCE_SHARE = 0.003;
const KEPT_AROUND_SECONDS = 0.05;
const FADE_SECONDS = 0.01;
/** A phone's speaker, and Bluetooth above all, swallows the first moments of a sound. */
const LEAD_SECONDS = 0.2;
const TAIL_SECONDS = 0.2;

const rootMeanSquare = (values: ArrayLike<number> & Iterable<number>) => {
  let sum = 0;
  for (const value of values) sum += value * value;
  return Math.sqrt(sum / (values.length || 1));
};

export const highestOf = (values: Iterable<number>) => {
  let highest = 0;
  for (const value of values) highest = Math.max(highest, Math.abs(value));
  return highest;
};

/** The level of each run of `length` samples. */
export function levelsOf(samples: Float32Array, length: number): number[] {
  return Array.from({ length: Math.ceil(samples.length / length) }, (_, frame) =>
    rootMeanSquare(samples.subarray(frame * length, (frame + 1) * length)),
  );
}

/** The level of a sound's speech, its pauses left out. */
export function speechLevelOf({ samples, sampleRate }: Sound): number {
  const levels = levelsOf(samples, Math.round(FRAME_SECONDS * sampleRate));
  const pause = highestOf(levels) * PAUSE_SHARE;
  return rootMeanSquare(levels.filter((level) => level > pause));
}

export function trimSilence({ samples, sampleRate }: Sound): Sound {
  const length = Math.round(FRAME_SECONDS * sampleRate);
  const levels = levelsOf(samples, length);
  const silence = highestOf(levels) * SILENCE_SHARE;
  const isSound = (level: number) => level > silence;
  const kept = Math.round(KEPT_AROUND_SECONDS * sampleRate);
  const start = Math.max(0, levels.findIndex(isSound) * length - kept);
  const end = (levels.findLastIndex(isSound) + 1) * length + kept;
  return { samples: samples.subarray(start, end), sampleRate };
}

/** Gives every clip the same loudness, and the same short silence at each end. */
export function finishClip(sound: Sound): Sound {
  const { samples, sampleRate } = sound;
  const level = speechLevelOf(sound);
  const gain = level > 0 ? Math.min(TARGET_RMS / level, MAX_PEAK / highestOf(samples)) : 0;
  const [lead, tail] = [
    Math.round(LEAD_SECONDS * sampleRate),
    Math.round(TAIL_SECONDS * sampleRate),
  ];
  const finished = new Float32Array(lead + samples.length + tail);
  samples.forEach((sample, index) => {
    const fade = Math.min(index, samples.length - 1 - index) / (FADE_SECONDS * sampleRate);
    finished[lead + index] = sample * gain * Math.min(1, fade);
  });
  return { samples: finished, sampleRate };
}
