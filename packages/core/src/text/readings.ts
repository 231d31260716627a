import { remembering } from "./remembering";
import { longForms } from "./contractions";
import { soundOf } from "./homophones";
import { reorderedDate } from "./saying/dates";
import { letterByLetter, placeOf, type Phrase, type Place } from "./saying/place";
import { phraseAt, waysToSay } from "./saying/say-text";
import { spellingInSense } from "./spellings";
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

const isInitial = (word: Word) => /^([a-z]|ph)$/.test(word.key);

function closesUp(word?: Word, next?: Word): boolean {
  if (!word || !next || /\d/.test(word.key + next.key)) return false;
  return (
    word.gapAfter === "-" || (/^\. ?$/.test(word.gapAfter) && isInitial(word) && isInitial(next))
  );
}

/** A hyphenated word or spaced initials, written closed: `e-mail`, `J. K.` */
function closedForm({ word, words, index }: Place): Phrase | undefined {
  if (closesUp(words[index - 1], word)) return undefined;
  let end = index + 1;
  while (closesUp(words[end - 1], words[end])) end++;
  const parts = words.slice(index, end).map(({ text }) => text);
  return parts.length > 1 ? { length: parts.length, ways: [parts.join("")] } : undefined;
}

/** No space can be heard in "home work". */
function runTogether({ word, next }: Place): Phrase | undefined {
  return next && !/\d/.test(word.key + next) ? { length: 2, ways: [word.key + next] } : undefined;
}

function phrasesAt(place: Place, comparison: Comparison, isModel: boolean) {
  const { key, text } = place.word;
  const otherForms = [
    OPEN_FORMS.get(key),
    isModel ? spellingInSense(key, place.words) : undefined,
    /^[A-Z]{2,5}$/.test(text) ? letterByLetter(text) : undefined,
  ];
  return [
    { length: 1, ways: [...waysToSay(place), ...otherForms.filter((form) => form !== undefined)] },
    phraseAt(place),
    reorderedDate(place),
    closedForm(place),
    comparison === "speaking" ? runTogether(place) : undefined,
    ...(comparison === "composition" ? longForms(place, isModel) : []),
  ];
}

export function readText(
  words: readonly Word[],
  comparison: Comparison,
  isModel: boolean,
): ReadText {
  const asCompared = comparison === "speaking" ? soundOf : (key: string) => key;
  const keysOf = remembering((way) => way.split(/[ -]+/).map((word) => asCompared(keyOf(word))));
  const readings = words.map((word, index) => {
    const found: Reading[] = [{ length: 1, keys: [asCompared(word.key)] }];
    const place = placeOf(words, index);
    for (const phrase of place ? phrasesAt(place, comparison, isModel) : []) {
      for (const way of phrase?.ways ?? []) {
        found.push({ length: phrase?.length ?? 1, keys: keysOf(way) });
      }
    }
    return found;
  });
  return { words, readings };
}
