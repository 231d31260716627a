import { spokenText } from "@english-homework/core";
import { distance } from "fastest-levenshtein";
import type { Piece } from "./pieces";

/** The pieces from `first` to `last`, both included. */
export interface Run {
  first: number;
  last: number;
}

export interface HeardPiece extends Piece {
  /** What the recogniser made of it, alone and with no hint. */
  text: string;
  letters: string;
}

/** The recogniser's memory grows fast with more. */
export const MAX_RUN_SECONDS = 25;
/** Between two pieces' margins. Two speakers' turns may be this far apart. */
const MAX_GAP_SECONDS = 2;
const MAX_PIECES = 16;
const MIN_LIKENESS = 0.35;

/** Numerals become words first, so that "12" is like "twelve". */
export const lettersOf = (text: string) =>
  spokenText(text)
    .toLowerCase()
    .replace(/[^a-z]/g, "");

export const overlaps = (a: Run, b: Run) => a.first <= b.last && b.first <= a.last;

export const lettersIn = (pieces: HeardPiece[], { first, last }: Run) =>
  pieces
    .slice(first, last + 1)
    .map(({ letters }) => letters)
    .join("");

export function couldBeOneItem(pieces: HeardPiece[], { first, last }: Run): boolean {
  const [start, end] = [pieces[first]?.start, pieces[last]?.end];
  if (start === undefined || end === undefined || last < first) return false;
  const isUnbroken = pieces
    .slice(first + 1, last + 1)
    .every((piece, at) => piece.start - (pieces[first + at]?.end ?? 0) <= MAX_GAP_SECONDS);
  return isUnbroken && end - start <= MAX_RUN_SECONDS && last - first < MAX_PIECES;
}

export const likenessOf = (a: string, b: string) =>
  1 - distance(a, b) / Math.max(a.length, b.length, 1);

/** The few separate places of a track that are most like an item, the best first. */
export function shortlist(
  pieces: HeardPiece[],
  letters: string,
  isFree: (run: Run) => boolean,
  count: number,
): Run[] {
  const runs: (Run & { likeness: number })[] = [];
  for (let first = 0; first < pieces.length; first++) {
    for (let last = first; couldBeOneItem(pieces, { first, last }); last++) {
      if (!pieces[first]?.letters || !pieces[last]?.letters) continue;
      const heard = lettersIn(pieces, { first, last });
      if (last > first && heard.length > 2 * letters.length) break;
      const likeness = likenessOf(heard, letters);
      if (likeness >= MIN_LIKENESS && isFree({ first, last })) runs.push({ first, last, likeness });
    }
  }
  const best: Run[] = [];
  for (const run of runs.sort((a, b) => b.likeness - a.likeness)) {
    if (best.length < count && !best.some((other) => overlaps(other, run))) best.push(run);
  }
  return best;
}
