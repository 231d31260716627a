import { wordSet } from "../word-set";
import type { Word } from "../words";

/** A word among its neighbours, which decide how it is said. */
export interface Place {
  word: Word;
  words: readonly Word[];
  index: number;
  /** The keys of the words beside it, or "" where punctuation or the text's edge comes between. */
  previous: string;
  next: string;
}

/** Ways to say a run of words. */
export interface Phrase {
  length: number;
  ways: string[];
}

const JOINING_GAP = /^(\s*|-)$/;
const DETERMINERS = wordSet("a an the this that my your his her our their each every");

export function placeOf(words: readonly Word[], index: number): Place | undefined {
  const word = words[index];
  if (!word) return undefined;
  const keyOver = (gap: string, other?: Word) => (JOINING_GAP.test(gap) && other?.key) || "";
  return {
    word,
    words,
    index,
    previous: keyOver(word.gapBefore, words[index - 1]),
    next: keyOver(word.gapAfter, words[index + 1]),
  };
}

export const isCapitalised = (word?: Word): boolean => /^[A-Z]/.test(word?.text ?? "");

export const isDeterminer = (key: string): boolean => DETERMINERS.has(key);

/** Every way of saying one part after another. */
export function inTurn(...parts: (readonly string[])[]): string[] {
  return parts.reduce<string[]>(
    (heads, tails) => heads.flatMap((head) => tails.map((tail) => `${head} ${tail}`.trim())),
    [""],
  );
}

export const letterByLetter = (letters: string): string =>
  [...letters.replaceAll(".", "").toUpperCase()].join(" ");
