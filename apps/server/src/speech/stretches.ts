import { SAMPLE_RATE } from "./sample-rate";

/** The detector's unit: 32 ms. */
export const FRAME_SAMPLES = 512;
const framesIn = (seconds: number) => Math.round((seconds * SAMPLE_RATE) / FRAME_SAMPLES);

const SPEECH_PROBABILITY = 0.5;
const MIN_SPEECH_FRAMES = 3;
/** On longer audio with pauses in it, Moonshine stops early or repeats itself. */
export const T = { max: 8, min: 1.5, margin: 0.5, trim: false };

/** Frames from `start` up to, but not including, `end`. */
export interface Stretch {
  start: number;
  end: number;
}

/** Cuts a take at its longest pauses into stretches short enough to recognise. None for no speech. */
export function stretchesOf(probabilities: number[]): Stretch[] {
  const speech = runsOfSpeech(probabilities);
  const whole = { start: 0, end: probabilities.length };
  return divide(whole, speech);
}

function runsOfSpeech(probabilities: number[]): Stretch[] {
  const marks = probabilities.map((value) => (value >= SPEECH_PROBABILITY ? "s" : " ")).join("");
  return [...marks.matchAll(/s+/g)]
    .filter(([run]) => run.length >= MIN_SPEECH_FRAMES)
    .map(({ 0: run, index }) => ({ start: index, end: index + run.length }));
}

function divide(within: Stretch, speech: Stretch[]): Stretch[] {
  const first = speech[0];
  const last = speech.at(-1);
  if (!first || !last) return [];
  if (!T.trim && within.end - within.start <= framesIn(T.max)) return [within];

  const start = Math.max(within.start, first.start - framesIn(T.margin));
  const end = Math.min(within.end, last.end + framesIn(T.margin));
  if (end - start <= framesIn(T.max)) return [{ start, end }];
  const [pause] = speech
    .slice(1)
    .map((run, index) => ({ start: speech[index]?.end ?? start, end: run.start, next: index + 1 }))
    .sort((a, b) => b.end - b.start - (a.end - a.start));
  if (!pause) return [{ start, end }];

  const cut = Math.round((pause.start + pause.end) / 2);
  return [
    ...divide({ start, end: cut }, speech.slice(0, pause.next)),
    ...divide({ start: cut, end }, speech.slice(pause.next)),
  ];
}
