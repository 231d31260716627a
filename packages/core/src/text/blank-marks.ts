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

const ABBREVIATIONS = wordSet("cm dr etc jr kg km ml mm mr mrs ms mt pm prof sb sr st sth vs");
const INITIALS = /^[a-z](?:\.[a-z])+$/i;

interface BlankFault {
  code: "unpaired_bracket" | "empty_blank" | "partial_blank";
  cause: string;
  word?: string;
}

function wordsIn(english: string) {
  return [...english.matchAll(/\S+/g)].flatMap((chunk, index) => {
    const span = wordSpanIn(chunk[0], chunk.index);
    return span ? [{ ...span, index, text: english.slice(span.start, span.end) }] : [];
  });
}

/**
 * The longest plain word, passing over names, numbers and common words; the first of equals.
 * An abbreviation comes last, since a blank would cut it from its stop.
 */
function chooseBlank(english: string): number[] {
  // A speaker's label is not said, so nobody could fill it in.
  const said = splitWords(english);
  const words = wordsIn(english).filter(({ start, end }) =>
    said.some((word) => word.start < end && word.end > start),
  );
  function merit({ text, index, end }: (typeof words)[number]) {
    const lower = text.toLowerCase();
    const isInitial = /^[A-Z]$/.test(text) && english[end] === ".";
    if (isInitial || INITIALS.test(text) || ABBREVIATIONS.has(lower)) return 0;
    const isPlain = /^[a-z]+$/.test(index === words[0]?.index ? lower : text);
    return (isPlain ? 2000 : 0) + (COMMON_WORDS.has(lower) ? 0 : 1000) + text.length;
  }
  const [best] = [...words].sort((a, b) => merit(b) - merit(a));
  return best ? [best.index] : [];
}

/** Reads `I [like] tea.`, or says what is wrong with its marks. */
export function readBlankMarks(marked: string): Required<BlankedSentence> | BlankFault {
  const spans: { start: number; end: number }[] = [];
  let english = "";
  for (const [position, piece] of marked.split(MARK).entries()) {
    const isBlank = position % 2 === 1;
    const start = english.length;
    english += isBlank ? piece.trim() : piece;
    if (isBlank) spans.push({ start, end: english.length });
  }

  if (BRACKET.test(english))
    return { code: "unpaired_bracket", cause: "has a bracket without its partner" };
  const words = wordsIn(english);
  const blanks = spans.map((span) => ({
    ...span,
    words: words.filter((word) => word.start < span.end && word.end > span.start),
  }));
  if (english.includes("__") || blanks.some((blank) => blank.words.length === 0)) {
    return {
      code: "empty_blank",
      cause: "has a blank with no word in it. Write it as in: I [like] tea.",
    };
  }
  const cut = blanks.flatMap(({ start, end, words }) =>
    words.filter((word) => word.start < start || word.end > end),
  )[0];
  if (cut)
    return {
      code: "partial_blank",
      word: cut.text,
      cause: `marks part of a word. Mark all of it: [${cut.text}]`,
    };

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
