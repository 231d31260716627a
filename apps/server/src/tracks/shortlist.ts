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
const PHRASE_GAP_SECONDS = 0.15;
const MAX_PIECES = 16;
const MIN_LIKENESS = 0.35;

/** How the model writes the number that is said before an item. */
export const ITEM_NUMBER = /^(number )?(\d+|one|two|three|four|five|six|seven|eight|nine|ten)\W*$/i;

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

export const gapsIn = (pieces: HeardPiece[], { first, last }: Run) =>
  pieces
    .slice(first + 1, last + 1)
    .map((piece, at) => piece.start - (pieces[first + at]?.end ?? 0));

export function couldBeOneItem(pieces: HeardPiece[], { first, last }: Run): boolean {
  const [start, end] = [pieces[first]?.start, pieces[last]?.end];
  if (start === undefined || end === undefined || last < first) return false;
  const isUnbroken = gapsIn(pieces, { first, last }).every((gap) => gap <= MAX_GAP_SECONDS);
  return isUnbroken && end - start <= MAX_RUN_SECONDS && last - first < MAX_PIECES;
}

interface HeardRun extends Run {
  letters: string;
}

/** Every run that could be an item of so many letters. */
export function runsOfLength(pieces: HeardPiece[], length: number): HeardRun[] {
  const runs: HeardRun[] = [];
  for (let first = 0; first < pieces.length; first++) {
    for (let last = first; couldBeOneItem(pieces, { first, last }); last++) {
      const letters = lettersIn(pieces, { first, last });
      if (last > first && letters.length > 2 * length) break;
      if (pieces[first]?.letters && pieces[last]?.letters) runs.push({ first, last, letters });
    }
  }
  return runs;
}

/** Whether a run has only short pauses in it. */
export const isPhrase = (pieces: HeardPiece[], run: Run) =>
  couldBeOneItem(pieces, run) && gapsIn(pieces, run).every((gap) => gap <= PHRASE_GAP_SECONDS);

/** The free pieces, joined into phrases where they can be. */
export function phrasesOf(pieces: HeardPiece[], isFree: (run: Run) => boolean): Run[] {
  const isOpen = (run: Run) => isPhrase(pieces, run) && isFree(run);
  const phrases: Run[] = [];
  for (let first = 0, last = 0; first < pieces.length; first = ++last) {
    while (isOpen({ first, last: last + 1 })) last++;
    if (isOpen({ first, last })) phrases.push({ first, last });
  }
  return phrases;
}

/** The few separate runs that are most like an item, the best first. */
export function mostAlike(runs: HeardRun[], letters: string, count: number): Run[] {
  const alike = runs
    .map((run) => {
      const longest = Math.max(run.letters.length, letters.length);
      return { run, likeness: 1 - distance(run.letters, letters) / longest };
    })
    .filter(({ likeness }) => likeness >= MIN_LIKENESS)
    .sort((a, b) => b.likeness - a.likeness);
  const best: Run[] = [];
  for (const { run } of alike) {
    if (best.length < count && !best.some((other) => overlaps(other, run))) best.push(run);
  }
  return best;
}
