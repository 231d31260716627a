import { highestOf, levelsOf } from "../audio/finish-clip";
import { SAMPLE_RATE } from "../audio/sample-rate";
import { FRAME_SAMPLES } from "../speech/stretches";

/** From `start` to `end`, in seconds. */
export interface Interval {
  start: number;
  end: number;
}

export interface Piece extends Interval {
  /** The detector's highest probability of speech in it. */
  certainty: number;
}

const FRAME_SECONDS = FRAME_SAMPLES / SAMPLE_RATE;
/** Low, since a short first word gets little more. A piece is used only if its item needs it. */
const MAYBE_SPEECH = 0.35;
/** Anything shorter may be the closed mouth inside a word. */
const MIN_PAUSE = 0.15;
const MIN_SPEECH = 0.09;
/** The detector misses soft beginnings and endings, such as the "s" of "cats". */
const MARGIN = { before: 0.25, after: 0.35 };
const LEVEL_SECONDS = 0.02;
/** Within this factor of a pause's quietest moment, nothing else is sounding. */
const AS_QUIET = 2.5;
const INAUDIBLE = 0.0003;

/** The runs of speech between pauses. An item is one piece, or a few in a row. */
export function piecesOf(probabilities: number[]): Piece[] {
  const pieces: Piece[] = [];
  for (const [frame, probability] of probabilities.entries()) {
    if (probability < MAYBE_SPEECH) continue;
    const [start, end, last] = [frame * FRAME_SECONDS, (frame + 1) * FRAME_SECONDS, pieces.at(-1)];
    if (last && start - last.end < MIN_PAUSE) {
      Object.assign(last, { end, certainty: Math.max(last.certainty, probability) });
    } else {
      pieces.push({ start, end, certainty: probability });
    }
  }
  return pieces.filter(({ start, end }) => end - start >= MIN_SPEECH);
}

export const samplesIn = (samples: Float32Array, { start, end }: Interval, rate = SAMPLE_RATE) =>
  samples.subarray(Math.round(start * rate), Math.round(end * rate));

/** The quiet moments of a stretch, so that a cut keeps out of a chime or another voice. */
function quietIn(samples: Float32Array, stretch: Interval): number[] {
  const levels = levelsOf(samplesIn(samples, stretch), LEVEL_SECONDS * SAMPLE_RATE);
  const quiet = highestOf([INAUDIBLE, Math.min(...levels) * AS_QUIET]);
  return levels.flatMap((level, at) =>
    level <= quiet ? Math.min(stretch.end, stretch.start + (at + 0.5) * LEVEL_SECONDS) : [],
  );
}

/** Widens each piece into the pauses around it, but never past their middles. */
export function withMargins(pieces: Piece[], samples: Float32Array): Piece[] {
  return pieces.map(({ start, end, certainty }, at) => {
    const [before, after] = [pieces[at - 1], pieces[at + 1]];
    const earliest = Math.max(start - MARGIN.before, before ? (before.end + start) / 2 : 0);
    const limit = after ? (end + after.start) / 2 : samples.length / SAMPLE_RATE;
    const latest = Math.min(end + MARGIN.after, limit);
    return {
      certainty,
      start: quietIn(samples, { start: earliest, end: start })[0] ?? start,
      end: quietIn(samples, { start: end, end: latest }).at(-1) ?? end,
    };
  });
}
