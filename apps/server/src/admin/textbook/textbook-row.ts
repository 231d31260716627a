import {
  MAX_ALTERNATIVES,
  MAX_ITEM_LENGTH,
  MAX_NAME_LENGTH,
  readBlankMarks,
  type ItemKind,
  type TextbookColumn,
} from "@english-homework/core";
import type { ItemText } from "../../textbooks/item-text";
import { OTHER_SCRIPT } from "../spreadsheets/cell-text";
import { quoted, type Cells } from "../spreadsheets/cells";
import { synonyms } from "../spreadsheets/grid";
import { withoutMarkup } from "./markup";
import { readingsOf, withoutLabels, withWordAsBlank } from "./notation";
import { sayAsFault } from "./say-as";

type Row = Cells<TextbookColumn>;

export interface ItemRow extends ItemText {
  textbook: string;
  unit: string;
  type: ItemKind;
  /** Undefined where the file has no such column, and so leaves the item's as it is. */
  sayAs: string | undefined;
  audio: string;
  /** Anki keeps its sounds apart, so a file often comes without those that it names. */
  isAudioOptional: boolean;
}

export const KINDS = synonyms<ItemKind>({
  word: "words vocab vocabulary 단어 어휘 영단어 영어단어 숙어 낱말",
  sentence: "sentences example 문장 예문 영어문장",
});

const HAS_ENGLISH = /[a-z\d]/i;
/** Tags take room, but a cell longer than this is not worth searching for them. */
const MAX_MARKED_UP_LENGTH = 10 * MAX_ITEM_LENGTH;

function plainText(cells: Row, column: TextbookColumn, clozes: "blanks" | "plain") {
  const raw = cells.raw(column);
  const { text, sound } =
    raw.length > MAX_MARKED_UP_LENGTH
      ? { text: raw, sound: undefined }
      : withoutMarkup(raw, clozes);
  return { text: cells.required(column, MAX_ITEM_LENGTH, text), sound };
}

function englishText(cells: Row, column: TextbookColumn, clozes: "blanks" | "plain") {
  const { text, sound } = plainText(cells, column, clozes);
  return { text: withoutLabels(text), sound };
}

function isEnglish(cells: Row, column: TextbookColumn, english: string, translation: string) {
  const [foreign] = OTHER_SCRIPT.exec(english) ?? [];
  const looksSwapped = HAS_ENGLISH.test(translation) && !OTHER_SCRIPT.test(translation);
  if (!HAS_ENGLISH.test(english)) cells.refuse("no_english", { column });
  else if (foreign && looksSwapped) cells.refuse("swapped", { column });
  else if (foreign) cells.refuse("other_script", { column, text: quoted(foreign) });
  else if (/[(（] ?[)）]/.test(english)) cells.refuse("empty_parentheses", { column });
  else return true;
  return false;
}

function checkedAlternatives(cells: Row, english: string, written: string[]): string[] {
  // Brackets come along when a sentence is copied from the cell beside it.
  const texts = written.map((text) =>
    withoutMarkup(text, "plain")
      .text.replace(/[[\]［］]/g, "")
      .trim(),
  );
  const list = [...new Set(texts)].filter((text) => text && text !== english);
  if (list.length > MAX_ALTERNATIVES) {
    cells.refuse("too_many_alternatives", { limit: MAX_ALTERNATIVES });
  } else if (list.some((text) => text.length > MAX_ITEM_LENGTH)) {
    cells.refuse("long_alternative", { limit: MAX_ITEM_LENGTH });
  } else if (!list.every((text) => HAS_ENGLISH.test(text))) cells.refuse("foreign_alternative");
  return list;
}

function readSentence(cells: Row, column: TextbookColumn, written: string, others: string[]) {
  const [model = "", ...readings] = readingsOf(written);
  if (!HAS_ENGLISH.test(model)) return cells.refuse("no_english", { column });
  const sentence = readBlankMarks(model);
  if ("cause" in sentence)
    return cells.refuse(sentence.code, { column, word: sentence.word ?? "" });
  // A speaker's label alone leaves nothing to say or to fill in.
  if (sentence.blankWordIndexes.length === 0) return cells.refuse("no_english", { column });
  const alternatives = checkedAlternatives(cells, sentence.english, [...readings, ...others]);
  return { ...sentence, alternatives };
}

/** For a row that doesn't state its type: what its headings suggest, and what its text then is. */
export interface TypeHint {
  headed: ItemKind | undefined;
  infer(english: string): ItemKind | undefined;
}

function readItem(cells: Row, { headed, infer }: TypeHint) {
  const stated = cells.oneOf("type", KINDS);
  const english = englishText(cells, "english", (stated ?? headed) === "word" ? "plain" : "blanks");
  const translation = plainText(cells, "translation", "plain");
  const others = cells.text("alternatives", MAX_ALTERNATIVES * MAX_ITEM_LENGTH).split(/[|｜]/);
  const sayAs = cells.has("sayAs") ? cells.text("sayAs", MAX_ITEM_LENGTH) : undefined;
  const fault = sayAs && sayAsFault(sayAs);
  if (fault) cells.refuse(fault);
  if (!english.text || !isEnglish(cells, "english", english.text, translation.text)) return;

  if (!stated && cells.raw("type")) return;
  const type = stated ?? infer(english.text);
  if (!type) return cells.refuse("unclear_type", { text: quoted(english.text) });
  const text =
    type === "sentence"
      ? readSentence(cells, "english", english.text, others)
      : {
          english: english.text,
          blankWordIndexes: [],
          signedBlanks: [],
          alternatives: checkedAlternatives(cells, english.text, others),
        };
  const named = cells.raw("audio").replace(/^\[sound:(.+)\]$/, "$1");
  const audio = named || (english.sound ?? translation.sound ?? "");
  const isAudioOptional = audio !== cells.raw("audio");
  return text && { ...text, type, translation: translation.text, sayAs, audio, isAudioOptional };
}

function readExample(cells: Row, word: string) {
  const example = englishText(cells, "example", "blanks");
  const { text: translation } = plainText(cells, "exampleTranslation", "plain");
  if (!example.text || !isEnglish(cells, "example", example.text, translation)) return;
  const text = readSentence(cells, "example", withWordAsBlank(example.text, word), []);
  const sound = { sayAs: undefined, audio: example.sound ?? "", isAudioOptional: true };
  return text && { ...text, ...sound, translation, type: "sentence" as const };
}

/** A word book's row gives a word and its example. A further example may have a row to itself. */
export function readTextbookRow(cells: Row, hint: TypeHint): ItemRow[] {
  const textbook = cells.required("textbook", MAX_NAME_LENGTH);
  const unit = cells.required("unit", MAX_NAME_LENGTH);
  const hasExample = Boolean(cells.raw("example") || cells.raw("exampleTranslation"));
  const hasItem = !hasExample || Boolean(cells.raw("english") || cells.raw("translation"));
  const item = hasItem ? readItem(cells, hint) : undefined;
  const example = hasExample ? readExample(cells, item?.english ?? "") : undefined;
  return [item, example].flatMap((each) => (each ? { ...each, textbook, unit } : []));
}
