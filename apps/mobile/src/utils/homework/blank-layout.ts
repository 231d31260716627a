import { blankSegments, type BlankedSentence } from "@english-homework/core";

interface Piece {
  text: string;
  /** Which blank this is, from 0. Missing for plain text. */
  blank?: number;
}

/** The sentence in groups that wrap as one, so that a blank keeps its punctuation beside it. */
export function layOutBlanks(sentence: BlankedSentence): Piece[][] {
  const groups: Piece[][] = [[]];
  let blanks = 0;
  for (const { text, marked } of blankSegments(sentence)) {
    text.split(/\s+/).forEach((part, index) => {
      if (index > 0) groups.push([]);
      if (part) groups.at(-1)?.push({ text: part, blank: marked ? blanks++ : undefined });
    });
  }
  return groups.filter((group) => group.length > 0);
}
