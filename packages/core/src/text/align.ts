import { splitWords, type Word } from "./words";

interface AlignedWord extends Word {
  matched: boolean;
}

export interface Alignment {
  reference: AlignedWord[];
  answer: AlignedWord[];
  matchedCount: number;
}

/** How many reference words and answer words one match uses up. */
type Match = readonly [referenceWords: number, answerWords: number];

const NO_MATCHES: readonly Match[] = [];

function lengthsSpelling(numeral: Word, words: Word[], from: number): number[] {
  return numeral.spellings
    .filter((spelling) => spelling.every((key, offset) => words[from + offset]?.key === key))
    .map((spelling) => spelling.length);
}

/** Rules out nearly every pair of words without allocating, which is most of the work. */
function mayMatch(a: Word, b: Word): boolean {
  if (a.key === b.key) return true;
  for (const spelling of a.spellings) if (spelling[0] === b.key) return true;
  for (const spelling of b.spellings) if (spelling[0] === a.key) return true;
  return false;
}

function matchesAt(reference: Word[], answer: Word[], i: number, j: number): readonly Match[] {
  const expected = reference[i];
  const given = answer[j];
  if (!expected || !given || !mayMatch(expected, given)) return NO_MATCHES;
  return [
    ...lengthsSpelling(expected, answer, j).map((length): Match => [1, length]),
    ...lengthsSpelling(given, reference, i).map((length): Match => [length, 1]),
    ...(expected.key === given.key ? [[1, 1] as const] : []),
  ];
}

function unmatched(text: string): AlignedWord[] {
  return splitWords(text).map((word) => Object.assign(word, { matched: false }));
}

/** The longest common subsequence of words, in which a numeral matches the words that say it. */
export function alignWords(referenceText: string, answerText: string): Alignment {
  const reference = unmatched(referenceText);
  const answer = unmatched(answerText);
  const width = answer.length + 1;
  const table = new Uint16Array((reference.length + 1) * width);
  const bestFrom = (i: number, j: number) => table[i * width + j] ?? 0;
  const bestWith = ([used, given]: Match, i: number, j: number) =>
    used + bestFrom(i + used, j + given);

  for (let i = reference.length - 1; i >= 0; i--) {
    for (let j = answer.length - 1; j >= 0; j--) {
      let best = Math.max(bestFrom(i + 1, j), bestFrom(i, j + 1));
      for (const match of matchesAt(reference, answer, i, j)) {
        best = Math.max(best, bestWith(match, i, j));
      }
      table[i * width + j] = best;
    }
  }

  for (let i = 0, j = 0; bestFrom(i, j) > 0;) {
    const match = matchesAt(reference, answer, i, j).findLast(
      (candidate) => bestWith(candidate, i, j) === bestFrom(i, j),
    );
    if (match) {
      const words = [...reference.slice(i, (i += match[0])), ...answer.slice(j, (j += match[1]))];
      for (const word of words) word.matched = true;
    } else if (bestFrom(i + 1, j) === bestFrom(i, j)) i++;
    else j++;
  }
  return { reference, answer, matchedCount: bestFrom(0, 0) };
}
