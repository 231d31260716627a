import { SAMPLE_RATE } from "../audio/sample-rate";

/** The detector's unit: 32 ms. */
export const FRAME_SAMPLES = 512;
const framesIn = (seconds: number) => Math.round((seconds * SAMPLE_RATE) / FRAME_SAMPLES);

export const SPEECH_PROBABILITY = 0.5;
/** A hum or a beep can pass for speech, but never with this much certainty. */
const CERTAIN_PROBABILITY = 0.8;
/** Anything shorter is a click or a tap. */
const MIN_SPEECH_FRAMES = 3;
/** Kept on both sides of speech, since the detector misses soft beginnings and endings. */
const MARGIN_FRAMES = framesIn(0.5);
/** The model's time and memory grow faster than the audio, and on long audio it skips words. */
const CUT_AT_A_PAUSE_OVER = framesIn(8);
const CUT_ANYWHERE_OVER = framesIn(12);

/** Frames from `start` up to, but not including, `end`. */
interface Stretch {
  start: number;
  end: number;
}

/** Where a take has speech, cut at its longest pauses into stretches short enough to recognise. */
export function stretchesOf(
  probabilities: number[],
  within: Stretch = { start: 0, end: probabilities.length },
): Stretch[] {
  const speech = runsOfSpeech(probabilities, within);
  const [first, last] = [speech[0], speech.at(-1)];
  const highest = Math.max(...probabilities.slice(within.start, within.end));
  if (!first || !last || highest < CERTAIN_PROBABILITY) return [];
  const start = Math.max(within.start, first.start - MARGIN_FRAMES);
  const end = Math.min(within.end, last.end + MARGIN_FRAMES);

  const pause = longestPause(speech);
  if (end - start <= (pause ? CUT_AT_A_PAUSE_OVER : CUT_ANYWHERE_OVER)) return [{ start, end }];
  const cut = pause ? middleOf(pause) : quietestNear(middleOf({ start, end }), probabilities);
  return [
    ...stretchesOf(probabilities, { start, end: cut }),
    ...stretchesOf(probabilities, { start: cut, end }),
  ];
}

const middleOf = ({ start, end }: Stretch) => Math.round((start + end) / 2);

function runsOfSpeech(probabilities: number[], { start, end }: Stretch): Stretch[] {
  const marks = probabilities
    .slice(start, end)
    .map((probability) => (probability >= SPEECH_PROBABILITY ? "s" : " "));
  return [...marks.join("").matchAll(/s+/g)]
    .filter(([run]) => run.length >= MIN_SPEECH_FRAMES)
    .map(({ 0: run, index }) => ({ start: start + index, end: start + index + run.length }));
}

function longestPause(speech: Stretch[]): Stretch | undefined {
  const pauses = speech.flatMap((run, index) => {
    const next = speech[index + 1];
    return next ? { start: run.end, end: next.start } : [];
  });
  return pauses.sort((a, b) => b.end - b.start - (a.end - a.start))[0];
}

function quietestNear(frame: number, probabilities: number[]): number {
  const from = frame - framesIn(2);
  const nearby = probabilities.slice(from, frame + framesIn(2));
  return from + nearby.indexOf(Math.min(...nearby));
}
