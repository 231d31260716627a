import { matchesAt, matchesOf, type Match, type Matching } from "./matches";
import { readText, type Comparison, type ReadText } from "./readings";
import { speakersOf, splitWords, type Word } from "./words";

interface AlignedWord extends Word {
  matched: boolean;
}

export interface Alignment {
  reference: AlignedWord[];
  answer: AlignedWord[];
  matches: Match[];
  /** How many of the reference's words were matched. */
  matchedCount: number;
  /** The matched words that are left once added words have taken theirs. Never under 0. */
  credit: number;
}

/** A wrong word is often two: "it is" for "it's". */
const REPLACEMENT_WORDS = 2;
const REPLACEMENTS = Array.from({ length: REPLACEMENT_WORDS + 1 }, (_, words) => words);
/** A word of credit outweighs any number of matches, which only break ties. */
const CREDIT = 1 << 12;
const MATCH = CREDIT + 1;
const UNREACHABLE = -(1 << 28);

/** What the rest of both texts can earn from each pair of places: a row for each model word. */
function tableOf(model: ReadText, answer: ReadText, matches: Matching[][], addedWordCost: number) {
  const columns = answer.words.length;
  const width = columns + 1;
  const table = new Int32Array((model.words.length + 1) * width);
  const lastRow = model.words.length * width;
  for (let column = 0; column < columns; column++) {
    table[lastRow + column] = (column - columns) * addedWordCost;
  }
  for (let row = model.words.length - 1; row >= 0; row--) {
    const here = table.subarray(row * width, (row + 1) * width).fill(UNREACHABLE);
    const below = table.subarray((row + 1) * width, (row + 2) * width);
    for (const { to, answerRuns } of matches[row] ?? []) {
      for (const { from: answerFrom, to: answerTo } of answerRuns) {
        const earned = (to - row) * MATCH + (table[to * width + answerTo] ?? 0);
        if (earned > (here[answerFrom] ?? 0)) here[answerFrom] = earned;
      }
    }
    let afterAdded = UNREACHABLE;
    for (let column = columns; column >= 0; column--) {
      let best = Math.max(here[column] ?? 0, afterAdded);
      const last = Math.min(column + REPLACEMENT_WORDS, columns);
      for (let next = column; next <= last; next++) best = Math.max(best, below[next] ?? 0);
      here[column] = best;
      afterAdded = best - addedWordCost;
    }
  }
  return (row: number, column: number) =>
    column > columns ? UNREACHABLE : (table[row * width + column] ?? UNREACHABLE);
}

/** The matches, in order, that earn most. */
function bestMatches(model: ReadText, answer: ReadText, addedWordCost: number) {
  const possible = matchesOf(model, answer);
  const earnedFrom = tableOf(model, answer, possible, addedWordCost);
  const matches: Match[] = [];
  for (let row = 0, column = 0; row < model.words.length;) {
    const best = earnedFrom(row, column);
    const match = matchesAt(possible, row, column).find(
      ({ to, answerTo }) => (to - row) * MATCH + earnedFrom(to, answerTo) === best,
    );
    const replacing = REPLACEMENTS.find((words) => earnedFrom(row + 1, column + words) === best);
    if (match) {
      matches.push(match);
      [row, column] = [match.to, match.answerTo];
    } else if (replacing === undefined) column++;
    else [row, column] = [row + 1, column + replacing];
  }
  return { matches, credit: Math.max(0, Math.floor(earnedFrom(0, 0) / CREDIT)) };
}

export function alignReadTexts(
  model: ReadText,
  given: ReadText,
  comparison: Comparison,
): Alignment {
  // Readers hesitate and repeat themselves, so only typed words can be too many.
  const { matches, credit } = bestMatches(model, given, comparison === "speaking" ? 0 : CREDIT);
  const unmatched = ({ words }: ReadText) =>
    words.map((word) => Object.assign({ matched: false }, word));
  const [reference, answer] = [unmatched(model), unmatched(given)];
  for (const { from, to, answerFrom, answerTo } of matches) {
    for (const word of [...reference.slice(from, to), ...answer.slice(answerFrom, answerTo)]) {
      word.matched = true;
    }
  }
  const matchedCount = reference.filter((word) => word.matched).length;
  return { reference, answer, matches, matchedCount, credit };
}

/** Reads an answer once, for aligning with each of several sentences. */
export function alignerFor(answerText: string, comparison: Comparison) {
  const read = (text: string, speakers: string[], isModel: boolean) =>
    readText(splitWords(text, speakers), comparison, isModel);
  let unlabelled: ReadText | undefined;
  return (referenceText: string): Alignment => {
    const speakers = speakersOf(referenceText);
    const given =
      speakers.length > 0
        ? read(answerText, speakers, false)
        : (unlabelled ??= read(answerText, [], false));
    return alignReadTexts(read(referenceText, speakers, true), given, comparison);
  };
}

/** Pairs the words of an answer with a sentence's, in order, in the way that scores best. */
export function alignWords(
  referenceText: string,
  answerText: string,
  comparison: Comparison = "speaking",
): Alignment {
  return alignerFor(answerText, comparison)(referenceText);
}

/** True when every word of each text has its match in the other. */
export function hasSameWords({ reference, answer }: Alignment): boolean {
  return answer.length > 0 && [...reference, ...answer].every((word) => word.matched);
}
