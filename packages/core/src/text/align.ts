import { matchesOf, type Match } from "./matches";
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
/** A word of credit outweighs any number of matches, which only break ties. */
const CREDIT = 1 << 12;
const MATCH = CREDIT + 1;

/** The matches, in order, that earn most. A cell of the table is what the rest of both texts earn. */
function bestMatches(model: ReadText, answer: ReadText, addedWordCost: number) {
  const [rows, columns] = [model.words.length, answer.words.length];
  const width = columns + 1;
  const worth = new Int32Array((rows + 1) * width);
  const nextCell = new Int32Array(worth.length);
  const isMatch = new Uint8Array(worth.length);
  const offer = (cell: number, next: number, gain: number) => {
    const total = (worth[next] ?? 0) + gain;
    if (nextCell[cell] !== 0 && total <= (worth[cell] ?? 0)) return;
    worth[cell] = total;
    nextCell[cell] = next;
    isMatch[cell] = gain > 0 ? 1 : 0;
  };
  const longerMatches = matchesOf(model, answer);
  const answerKeys = answer.readings.map(([itself]) => itself?.keys[0]);

  for (let row = rows; row >= 0; row--) {
    const key = model.readings[row]?.[0]?.keys[0];
    for (const { to, answerFrom, answerTo } of longerMatches[row] ?? []) {
      offer(row * width + answerFrom, to * width + answerTo, (to - row) * MATCH);
    }
    for (let column = columns; column >= 0; column--) {
      const cell = row * width + column;
      if (row < rows) {
        if (key === answerKeys[column]) offer(cell, cell + width + 1, MATCH);
        const most = Math.min(REPLACEMENT_WORDS, columns - column);
        for (let replacing = 0; replacing <= most; replacing++)
          offer(cell, cell + width + replacing, 0);
      }
      if (column < columns) offer(cell, cell + 1, -addedWordCost * CREDIT);
    }
  }

  const matches: Match[] = [];
  for (let cell = 0, next; (next = nextCell[cell]); cell = next) {
    if (!isMatch[cell]) continue;
    const [from, to] = [Math.floor(cell / width), Math.floor(next / width)];
    matches.push({ from, to, answerFrom: cell % width, answerTo: next % width });
  }
  return { matches, credit: Math.max(0, Math.floor((worth[0] ?? 0) / CREDIT)) };
}

export function alignReadTexts(
  model: ReadText,
  given: ReadText,
  comparison: Comparison,
): Alignment {
  // Readers hesitate and repeat themselves, so only typed words can be too many.
  const { matches, credit } = bestMatches(model, given, comparison === "speaking" ? 0 : 1);
  const unmatched = ({ words }: ReadText) => words.map((word) => ({ ...word, matched: false }));
  const [reference, answer] = [unmatched(model), unmatched(given)];
  for (const { from, to, answerFrom, answerTo } of matches) {
    for (const word of [...reference.slice(from, to), ...answer.slice(answerFrom, answerTo)]) {
      word.matched = true;
    }
  }
  const matchedCount = reference.filter((word) => word.matched).length;
  return { reference, answer, matches, matchedCount, credit };
}

/** Pairs the words of an answer with a sentence's, in order, in the way that scores best. */
export function alignWords(
  referenceText: string,
  answerText: string,
  comparison: Comparison = "speaking",
): Alignment {
  const speakers = speakersOf(referenceText);
  const model = readText(splitWords(referenceText, speakers), comparison, true);
  const given = readText(splitWords(answerText, speakers), comparison, false);
  return alignReadTexts(model, given, comparison);
}

/** True when every word of each text has its match in the other. */
export function hasSameWords({ reference, answer }: Alignment): boolean {
  return answer.length > 0 && [...reference, ...answer].every((word) => word.matched);
}
