import { compareText, groupBy } from "./collections";
import { MEANING_CHOICES, VOCAB_KNEW, type VocabMode } from "./teaching";
import { alignerFor, hasSameWords } from "./text/align";
import { foldLookalikes, normalise } from "./text/normalise";
import { isNumberWord } from "./text/saying/numbers";
import { splitWords } from "./text/words";

/** A word and its meaning. */
interface Entry {
  english: string;
  translation: string;
}

interface AskedWord extends Partial<Entry> {
  english: string;
  alternatives?: readonly string[];
  vocabMode?: VocabMode;
}

const ASIDES = /\([^()]*\)|\[[^[\]]*\]|<[^<>]*>/g;
const PARTS_OF_SPEECH = /\b(n|v|vt|vi|a|ad|adj|adv|prep|conj|pron)\./g;
const BETWEEN_SENSES = /[,;/|·・\n]|\b\d[.)] ?/;
/** `~을 돌보다` and `돌보다` are one meaning. */
const PLACEHOLDERS = /(~|\.\.\.)(을|를|이|가|에게|에|와|과)?/g;

const hasDigits = (text: string) => /\d/.test(foldLookalikes(text));

/** Whether digits were typed for a number that the book has in letters. */
export function isNumberInDigits(expected: string, typed: string): boolean {
  if (!hasDigits(typed) || hasDigits(expected)) return false;
  return splitWords(expected).some(({ key }) => isNumberWord(key));
}

/** A word list may give an optional part, or two forms: `listen (to)`, `fall/autumn`. */
function formsOf(term: string): string[] {
  const bare = term.replace(ASIDES, "").trim();
  const hasForms = bare.includes(" / ") || /^[^\s\d]+$/.test(bare);
  return [term, term.replace(/[()]/g, ""), ...(hasForms ? bare.split("/") : [bare])];
}

function isSpeltRight({ english, alternatives = [] }: AskedWord, answer: string): boolean {
  const alignWith = alignerFor(answer, "dictation");
  return [english, ...alternatives]
    .flatMap(formsOf)
    .some((form) => !isNumberInDigits(form, answer) && hasSameWords(alignWith(form)));
}

/** On a card the student says so. In a test, a word is known when it is answered right. */
export function isWordKnown(word: AskedWord, answer: string): boolean {
  switch (word.vocabMode ?? "cards") {
    case "cards":
      return answer === VOCAB_KNEW;
    case "choose":
      return answer.trim() !== "" && normalise(answer) === normalise(word.translation ?? "");
    case "spell":
      return isSpeltRight(word, answer);
  }
}

/** The senses that a meaning lists, without its notes: `(동) 달리다, 뛰다` has two. */
function sensesOf(meaning: string): string[] {
  const senses = normalise(meaning.replace(/[①-⑨]/g, ","))
    .replace(ASIDES, "")
    .replace(PARTS_OF_SPEECH, ",")
    .replace(PLACEHOLDERS, "")
    .split(BETWEEN_SENSES)
    .map((sense) => sense.replace(/^\s*(to|an?|the) /, "").replace(/[\s\p{P}]/gu, ""));
  return [normalise(meaning), ...senses.filter((sense) => sense !== "")];
}

/**
 * Gives a word's meaning with up to three wrong ones, the first in `candidates` that fit. None shares
 * a sense with another, or with any meaning that the textbook gives the word.
 */
export function meaningChooser(textbook: readonly Entry[]) {
  const entriesOf = groupBy(textbook, ({ english }) => normalise(english));
  return (word: AskedWord & Entry, candidates: Iterable<Entry>): string[] => {
    const terms = [word.english, ...(word.alternatives ?? [])];
    const own = [word, ...terms.flatMap((term) => entriesOf.get(normalise(term)) ?? [])];
    const taken = new Set(own.flatMap(({ translation }) => sensesOf(translation)));
    const choices = [word.translation];
    for (const { translation } of candidates) {
      if (choices.length === MEANING_CHOICES) break;
      const senses = sensesOf(translation);
      if (senses.some((sense) => taken.has(sense))) continue;
      for (const sense of senses) taken.add(sense);
      choices.push(translation);
    }
    return choices.sort(compareText);
  };
}
