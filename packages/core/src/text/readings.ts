import { longForms } from "./contractions";
import { soundOf } from "./homophones";
import { reorderedDate } from "./saying/dates";
import { letterByLetter, placeOf, type Phrase, type Place } from "./saying/place";
import { phraseAt, waysToSay } from "./saying/say-text";
import { broaderSpelling } from "./spellings";
import { keyOf, type Word } from "./words";

/** Which differences count depends on the activity. */
export type Comparison = "dictation" | "composition" | "speaking";

/** One way to read a run of a text's words. */
export interface Reading {
  length: number;
  keys: string[];
}

/** A text's words, each with the readings that start at it. The first is the word itself. */
export interface ReadText {
  words: readonly Word[];
  readings: Reading[][];
}

const OPEN_FORMS = new Map(
  Object.entries({
    cannot: "can not",
    percent: "per cent",
    alright: "all right",
    email: "e mail",
    emails: "e mails",
    goodbye: "good bye",
  }),
);
const LONGEST_COMPOUND = 6;

/** A hyphenated word or spaced initials, written closed: `e-mail`, `J. K.` */
function closedForm({ words, index }: Place, isSpoken: boolean): Phrase[] {
  const isInitial = (word: Word) => /^([a-z]|ph)$/.test(word.key);
  const closed: Phrase[] = [];
  let letters = "";
  for (let length = 1; length <= LONGEST_COMPOUND; length++) {
    const [word, next] = [words[index + length - 1], words[index + length]];
    if (!word || /\d/.test(word.key)) break;
    letters += word.text;
    if (length > 1) closed.push({ length, ways: [letters] });
    const joinsNext =
      word.gapAfter === "-" ||
      (/^\. ?$/.test(word.gapAfter) && isInitial(word) && next && isInitial(next)) ||
      // No space can be heard in "home work".
      (isSpoken && length === 1 && word.gapAfter === " ");
    if (!joinsNext) break;
  }
  return closed;
}

function phrasesAt(place: Place, comparison: Comparison, isModel: boolean) {
  const { key, text } = place.word;
  const otherForms = [
    OPEN_FORMS.get(key),
    isModel ? broaderSpelling(key) : undefined,
    /^[A-Z]{2,5}$/.test(text) ? letterByLetter(text) : undefined,
  ];
  return [
    { length: 1, ways: [...waysToSay(place), ...otherForms.filter((form) => form !== undefined)] },
    phraseAt(place),
    reorderedDate(place),
    ...closedForm(place, comparison === "speaking"),
    ...(comparison === "composition" ? longForms(place, isModel) : []),
  ];
}

export function readText(
  words: readonly Word[],
  comparison: Comparison,
  isModel: boolean,
): ReadText {
  const asCompared = comparison === "speaking" ? soundOf : (key: string) => key;
  const known = new Map<string, string>();
  const comparedKeyOf = (word: string) => {
    const key = known.get(word) ?? asCompared(keyOf(word));
    known.set(word, key);
    return key;
  };
  const readings = words.map((word, index) => {
    const found: Reading[] = [{ length: 1, keys: [asCompared(word.key)] }];
    const place = placeOf(words, index);
    for (const phrase of place ? phrasesAt(place, comparison, isModel) : []) {
      for (const way of phrase?.ways ?? []) {
        found.push({ length: phrase?.length ?? 1, keys: way.split(/[ -]+/).map(comparedKeyOf) });
      }
    }
    return found;
  });
  return { words, readings };
}
