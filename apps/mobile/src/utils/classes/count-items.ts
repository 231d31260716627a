import { plural } from "@lingui/core/macro";
export const countWords = (words: number) =>
  plural(words, { 0: "No words", one: "# word", other: "# words" });

export const countSentences = (sentences: number) =>
  plural(sentences, { 0: "No sentences", one: "# sentence", other: "# sentences" });
