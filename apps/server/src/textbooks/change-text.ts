import {
  hasWords,
  readBlankMarks,
  type BlankedSentence,
  type ItemChange,
  type ItemKind,
} from "@english-homework/core";
import { ApiError } from "../http/errors";
import { followBlanks } from "./follow-blanks";
import type { ItemText } from "./item-text";

const HAS_BRACKET = /[[\]［］]/;

/** An item's text after a change as someone typed it. Refuses one that makes no sound item. */
export function changedText(kind: ItemKind, before: ItemText, change: ItemChange): ItemText {
  const typed = (text: string) => text.replace(/\s+/g, " ").normalize();
  const { english, translation, alternatives } = change;
  return {
    ...before,
    ...(english !== undefined && withEnglish(kind, before, requireEnglish(typed(english)))),
    ...(translation !== undefined && { translation: typed(translation) }),
    ...(alternatives && { alternatives: alternatives.map(typed).map(requireEnglish) }),
  };
}

function requireEnglish(text: string): string {
  if (/[a-z\d]/i.test(text) && hasWords(text)) return text;
  throw new ApiError(422, "not_english", "The English has no English in it");
}

function withEnglish(kind: ItemKind, before: ItemText, typed: string): BlankedSentence {
  if (kind === "word") return { english: typed, blankWordIndexes: [] };
  const marked = readBlankMarks(typed);
  if ("cause" in marked) throw new ApiError(422, "bad_blanks", `The English ${marked.cause}`);
  if (HAS_BRACKET.test(typed)) return marked;
  const followed = followBlanks(before, marked.english);
  if (followed.blankWordIndexes.length === before.blankWordIndexes.length) return followed;
  const message = "A blank's word is gone. Mark the blanks with brackets, as in: I [like] tea.";
  throw new ApiError(422, "blank_count_changed", message);
}
