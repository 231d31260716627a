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
const SENTENCE_OPENERS =
  wordSet(`i you he she it we they there this that these those the a an my your
  his her our their what where when who why how is are do does did can let please then but and so`);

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

/** A capital after a short form's stop begins a name, unless the word is one that begins sentences. */
export const isSentenceOpener = (word?: Word): boolean =>
  isCapitalised(word) && SENTENCE_OPENERS.has(word?.key.replace(/'.*/, "") ?? "");

export const isDeterminer = (key: string): boolean => DETERMINERS.has(key);

/** Every way of saying one part after another. */
export function inTurn(...parts: (readonly string[])[]): string[] {
  let heads = [""];
  for (const tails of parts) {
    const joined = [];
    for (const head of heads) {
      for (const tail of tails) joined.push(head && tail ? `${head} ${tail}` : head || tail);
    }
    heads = joined;
  }
  return heads;
}

export const letterByLetter = (letters: string): string =>
  [...letters.replaceAll(".", "").toUpperCase()].join(" ");
