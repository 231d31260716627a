import { alignWords } from "@english-homework/core";
import type { SentencePart } from "../speech/sentence-parts";
import { lettersOf } from "./shortlist";

/** A place where a transcript departs from an item. Either side may be empty. */
export interface Difference {
  wanted: string;
  heard: string;
  /** The item's parts there, from `from` up to but not including `to`. */
  from: number;
  to: number;
}

const textOf = (words: { text: string }[]) => words.map(({ text }) => text).join(" ");

export function differencesOf(text: string, parts: SentencePart[], heard: string): Difference[] {
  const { reference, answer, matches } = alignWords(text, heard, "speaking");
  const partsBefore = (word: number) =>
    parts.filter(({ wordIndexes: [first = 0] }) => first < word).length;
  const end = { from: reference.length, answerFrom: answer.length };
  return [...matches, end].flatMap((match, at) => {
    const { to: from = 0, answerTo = 0 } = matches[at - 1] ?? {};
    const difference = {
      wanted: textOf(reference.slice(from, match.from)),
      heard: textOf(answer.slice(answerTo, match.answerFrom)),
      from: partsBefore(from),
      to: partsBefore(match.from),
    };
    return difference.wanted || difference.heard ? difference : [];
  });
}

/** The differences that reach an item's first and last words. */
export const atEdges = (differences: Difference[], parts: SentencePart[]) => ({
  first: differences.find(({ from }) => from === 0),
  last: differences.find(({ to }) => to === parts.length),
});

/** Whether more was heard than a mishearing would explain, such as a number or a neighbour. */
export const hasMore = ({ wanted, heard }: Difference, spareLetters: number) =>
  !wanted || lettersOf(heard).length > lettersOf(wanted).length + spareLetters;
