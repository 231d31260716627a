import { blankSegments, withSigns, type BlankedSentence } from "./blanks";
import { wordSet } from "./word-set";
import { splitWords, wordSpanIn } from "./words";

const MARK = /[[［]([^[\]［］]*)[\]］]/g;
const BRACKET = /[[\]［］]/;

/** Long enough to be chosen, but too common to teach anything. */
const COMMON_WORDS = wordSet(
  `about and are been but can could does for from had has have her here his into its not our
  please she should some than that the their them then there these they this those very was were
  what when where which who will with would you your`,
);

function wordsIn(english: string) {
  return [...english.matchAll(/\S+/g)].flatMap((chunk, index) => {
    const span = wordSpanIn(chunk[0], chunk.index);
    return span ? [{ ...span, index, text: english.slice(span.start, span.end) }] : [];
  });
}

/** The longest plain word, passing over names, numbers and common words; the first of equals. */
function chooseBlank(english: string): number[] {
  const merit = ({ text, index }: { text: string; index: number }) =>
    (/^[a-z]+$/.test(index === 0 ? text.toLowerCase() : text) ? 2000 : 0) +
    (COMMON_WORDS.has(text.toLowerCase()) ? 0 : 1000) +
    text.length;
  // A speaker's label is not said, so nobody could fill it in.
  const said = splitWords(english);
  const [best] = wordsIn(english)
    .filter(({ start, end }) => said.some((word) => word.start < end && word.end > start))
    .sort((a, b) => merit(b) - merit(a));
  return best ? [best.index] : [];
}

/** Reads `I [like] tea.`, or says what is wrong with its marks. */
export function readBlankMarks(marked: string): Required<BlankedSentence> | { cause: string } {
  const spans: { start: number; end: number }[] = [];
  let english = "";
  for (const [position, piece] of marked.split(MARK).entries()) {
    const isBlank = position % 2 === 1;
    const start = english.length;
    english += isBlank ? piece.trim() : piece;
    if (isBlank) spans.push({ start, end: english.length });
  }

  if (BRACKET.test(english)) return { cause: "has a bracket without its partner" };
  const words = wordsIn(english);
  const blanks = spans.map((span) => ({
    ...span,
    words: words.filter((word) => word.start < span.end && word.end > span.start),
  }));
  if (english.includes("__") || blanks.some((blank) => blank.words.length === 0)) {
    return { cause: "has a blank with no word in it. Write it as in: I [like] tea." };
  }
  const cut = blanks.flatMap(({ start, end, words }) =>
    words.filter((word) => word.start < start || word.end > end),
  )[0];
  if (cut) return { cause: `marks part of a word. Mark all of it: [${cut.text}]` };

  const indexes = blanks.flatMap((blank) => blank.words.map((word) => word.index));
  const signedBlanks = blanks.flatMap((blank) =>
    blank.words.flatMap((word) => {
      const { start, end } = withSigns(english, word);
      const hasSign = end - start > word.text.length;
      return hasSign && start >= blank.start && end <= blank.end ? word.index : [];
    }),
  );
  return {
    english,
    blankWordIndexes: indexes.length ? indexes : chooseBlank(english),
    signedBlanks,
  };
}

export function writeBlankMarks(sentence: BlankedSentence): string {
  return blankSegments(sentence)
    .map(({ text, marked }) => (marked ? `[${text}]` : text))
    .join("");
}
