import { splitWords, type Span, type Word } from "../words";
import { abbreviations } from "./abbreviations";
import { countrysDollars, largeSum } from "./money";
import { hyphenatedDate, numerals } from "./numerals";
import { isSentenceOpener, placeOf, type Phrase, type Place } from "./place";
import { units } from "./units";

/** A word, or a run of words that is read as one, and where the text has it. */
export interface SaidPart extends Span {
  written: string;
  /** How it may be said, the voice's way first. An ordinary word has only itself. */
  ways: string[];
  /** The spaces and punctuation that follow it. */
  gapAfter: string;
}

/** How a word is said when that is not as it is spelt. None for an ordinary word. */
export function waysToSay(place: Place): string[] {
  for (const reader of [numerals, units, abbreviations]) {
    const ways = reader(place);
    if (ways.length > 0) return [...new Set(ways)];
  }
  return [];
}

/** A run of words that can't be said one at a time. */
export const phraseAt = (place: Place): Phrase | undefined =>
  largeSum(place) ?? countrysDollars(place) ?? hyphenatedDate(place);

/** Whether a stop after this word may be the word's own, as in `Mr.` and `U.S.` */
export function isShortForm(words: readonly Word[], index: number): boolean {
  const place = placeOf(words, index);
  if (!place || place.word.key === "okay") return false;
  const { text } = place.word;
  if (/^\d/.test(text)) return /[a-z]\.[a-z]$/i.test(text);
  return /^([A-HJ-Z]|Ph)$/.test(text) || (/^[a-z.]+$/i.test(text) && waysToSay(place).length > 0);
}

/** What follows a word for a listener: no stop of a short form, and no mark that was said. */
function pauseAfter(words: readonly Word[], index: number, nextWay = ""): string {
  const [word, next] = [words[index], words[index + 1]];
  const gap = word?.gapAfter.replace(/[~_*]/g, " ").replace("/", ", ") ?? "";
  if (!word || !next) return gap;
  if (/^\d/.test(next.key) && /\d/.test(word.key) && /^ ?-? ?$/.test(gap)) {
    return gap.includes("-") && !/^(to|minus) /.test(nextWay) ? ", " : " ";
  }
  if (nextWay.startsWith("dot ")) return " ";
  const endsSentence = isSentenceOpener(next);
  const pause = isShortForm(words, index) && !endsSentence ? gap.replace(/^\./, "") : gap;
  return /^[,.!?;']*$/.test(pause) ? `${pause} ` : pause;
}

/** How a text is said, part by part. Speakers' labels and `~` are in no part. */
export function sayText(text: string): SaidPart[] {
  const words = splitWords(text);
  const runs = [];
  for (let index = 0, place; (place = placeOf(words, index));) {
    const { length, ways } = phraseAt(place) ?? { length: 1, ways: waysToSay(place) };
    index += length;
    runs.push({ first: place.word, last: index - 1, ways });
  }
  return runs.map(({ first, last, ways }, index, all) => {
    const [start, end] = [first.start, words[last]?.end ?? first.end];
    return {
      start,
      end,
      written: text.slice(start, end),
      ways: ways.length > 0 ? ways : [first.text],
      gapAfter: pauseAfter(words, last, all[index + 1]?.ways[0]),
    };
  });
}

/** The words that the voice says, with the text's own punctuation. */
export function spokenText(text: string): string {
  const opening = splitWords(text)[0]?.gapBefore.replace(/[^"'(]/g, "") ?? "";
  const said = sayText(text).map(({ ways, gapAfter }) => `${ways[0]}${gapAfter}`);
  return `${opening}${said.join("")}`
    .replace(/\s+/g, " ")
    .replace(/ (?=[,.!?])/g, "")
    .trim();
}
