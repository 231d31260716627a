import { alignWords, type Word } from "@english-homework/core";
import { hasHomophone, soundsMissed } from "./likeness";
import { partsOf, type SentencePart } from "./sentence-parts";
import { shareOut } from "./share-out";

export interface ComparedPart extends SentencePart {
  /** The transcript has it, or a word that sounds the same. */
  matched: boolean;
  /** The transcript's words in its place. */
  heard: Word[];
  /** The share of its sounds that are missing there, and from the unmatched words beside it. */
  soundsMissed: number;
}

export interface Comparison {
  parts: ComparedPart[];
  /** For each part, the words added before it, and then those after the last one. */
  added: Word[][];
}

/** Gives each word of a plain transcript its place in the sentence. */
export function compareParts(sentence: string, transcript: string): Comparison {
  const { reference, answer, matches } = alignWords(sentence, transcript, "speaking");
  const places = reference.map(() => ({ heard: new Array<Word>(), nearby: "" }));
  const addedBefore = new Map<number, Word[]>();
  const end = { from: reference.length, answerFrom: answer.length };

  let last = { to: 0, answerTo: 0 };
  for (const match of [...matches, { ...end, to: end.from, answerTo: end.answerFrom }]) {
    const missed = reference.slice(last.to, match.from).map(({ text }) => text);
    const instead = answer.slice(last.answerTo, match.answerFrom);
    const nearby = instead.map(({ text }) => text).join(" ");
    if (missed.length === 0) addedBefore.set(match.from, instead);
    for (const [at, heard] of shareOut(instead, missed).entries()) {
      places[last.to + at] = { heard, nearby };
    }
    places[match.from]?.heard.push(...answer.slice(match.answerFrom, match.answerTo));
    last = match;
  }

  const parts = partsOf(sentence).map((part) => {
    const own = part.wordIndexes.flatMap((index) => places[index] ?? []);
    const nearby = own.map((place) => place.nearby).join(" ");
    const matched =
      part.wordIndexes.every((index) => reference[index]?.matched) ||
      hasHomophone(part.inWords, nearby);
    const heard = own.flatMap((place) => place.heard);
    const missed = matched ? 0 : soundsMissed(part.inWords, nearby);
    return { ...part, matched, heard, soundsMissed: missed };
  });
  const starts = [...parts.map(({ wordIndexes: [first = 0] }) => first), end.from];
  const added = starts.map((index, at) => {
    // "Twenty-five degrees" matches `25°C`, but "Celsius" is no added word.
    const saidBefore = parts[at - 1]?.inWords.toLowerCase().split(" ") ?? [];
    return addedBefore.get(index)?.filter(({ key }) => !saidBefore.slice(1).includes(key)) ?? [];
  });
  return { parts, added };
}
