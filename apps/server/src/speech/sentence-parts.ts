import { sayText, splitWords, type SaidPart } from "@english-homework/core";

/** What is accepted or refused as one: a word, or a run that is read as one, such as `$5 million`. */
export interface SentencePart extends SaidPart {
  /** Its places in `splitWords(sentence)`. */
  wordIndexes: number[];
  /** What the sentence has between it and the next part. */
  writtenGap: string;
  /** As the model would write it: with its numerals, in American spelling. */
  text: string;
  /** The same, with its numerals and signs in words. */
  inWords: string;
}

/** Shorter words in capitals are usually initials. */
const SHOUTED = /^\p{Lu}[\p{Lu}']{3,}$/u;
const capitalise = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export function partsOf(sentence: string): SentencePart[] {
  const words = splitWords(sentence);
  const isAllCapitals = !/\p{Ll}/u.test(sentence);
  return sayText(sentence).map((part, index) => {
    const wordIndexes = words.flatMap(({ start }, at) =>
      start >= part.start && start < part.end ? at : [],
    );
    const placed = {
      ...part,
      wordIndexes,
      writtenGap: words[wordIndexes.at(-1) ?? 0]?.gapAfter ?? "",
    };
    const [said = ""] = part.ways;
    const word = words[wordIndexes[0] ?? 0];
    if (!word || said !== word.text) {
      return { ...placed, text: part.written, inWords: said };
    }
    const isShouted = isAllCapitals || SHOUTED.test(said);
    const hasCapital = isShouted ? index === 0 || /^i\b/.test(word.key) : /^\p{Lu}/u.test(said);
    const isAsWritten = !isShouted && said.toLowerCase() === word.key;
    const text = isAsWritten ? said : hasCapital ? capitalise(word.key) : word.key;
    return { ...placed, text, inWords: text };
  });
}
