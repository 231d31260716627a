import { alignWords, splitWords } from "@english-homework/core";
import { tokensOf } from "./tokens";

const WORDS_AHEAD = 3;

interface Position {
  matchedCount: number;
  /** The next few words of the sentence, in lower case. */
  expectedWords: string[];
  /** The ways in which the model might spell them. */
  expectedTokens: number[][];
}

/** Says how far into the sentence some finished words have come, by the app's own alignment. */
type SentenceGuide = (heard: string) => Position;

export function guideFor(sentence: string): SentenceGuide {
  const spellings = splitWords(sentence).map(({ key }) =>
    [key, key.charAt(0).toUpperCase() + key.slice(1)].map(tokensOf),
  );
  const known = new Map<string, Position>();

  function locate(heard: string): Position {
    const { reference, matchedCount } = alignWords(sentence, heard);
    const next = reference.findLastIndex((word) => word.matched) + 1;
    return {
      matchedCount,
      expectedWords: reference.slice(next, next + WORDS_AHEAD).map((word) => word.key),
      expectedTokens: spellings.slice(next, next + WORDS_AHEAD).flat(),
    };
  }

  return (heard) => {
    const position = known.get(heard) ?? locate(heard);
    known.set(heard, position);
    return position;
  };
}
