import { MAX_NAME_LENGTH } from "@english-homework/core";
import { Refusal } from "./admin-error";
import { cellValue, oneLine } from "./spreadsheets/cell-text";

/** Typed text, cleaned as an imported cell is. */
export function cleanText(typed: string): string {
  // Half an emoji would be stored as another character, and escape the checks for duplicates.
  return oneLine(cellValue(typed.replace(/\p{Surrogate}/gu, "")));
}

export function checkedName(typed: string, field = "A name"): string {
  const name = cleanText(typed);
  if (name && name.length <= MAX_NAME_LENGTH) return name;
  throw new Refusal("bad_name", `${field} needs 1 to ${MAX_NAME_LENGTH} characters.`);
}
