import { splitWords, type Word } from "./words";

export interface AlignedWord extends Word {
  matched: boolean;
}

export interface Alignment {
  reference: AlignedWord[];
  answer: AlignedWord[];
  matchedCount: number;
}

/** How many reference words and answer words one match uses up. */
type Match = readonly [referenceWords: number, answerWords: number];

function lengthsSpelling(numeral: Word, words: Word[], from: number): number[] {
  return numeral.spellings
    .filter((spelling) => spelling.every((key, offset) => words[from + offset]?.key === key))
    .map((spelling) => spelling.length);
}

function matchesAt(reference: Word[], answer: Word[], i: number, j: number): Match[] {
  const expected = reference[i];
  const given = answer[j];
  if (!expected || !given) return [];
  return [
    ...lengthsSpelling(expected, answer, j).map((length): Match => [1, length]),
    ...lengthsSpelling(given, reference, i).map((length): Match => [length, 1]),
    ...(expected.key === given.key ? [[1, 1] as const] : []),
  ];
}

function unmatched(text: string): AlignedWord[] {
  return splitWords(text).map((word) => ({ ...word, matched: false }));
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
      const options = matchesAt(reference, answer, i, j).map((match) => bestWith(match, i, j));
      table[i * width + j] = Math.max(bestFrom(i + 1, j), bestFrom(i, j + 1), ...options);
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
