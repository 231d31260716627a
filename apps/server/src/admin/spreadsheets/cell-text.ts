import { stripVTControlCharacters } from "node:util";

/** Unseen characters that come along with pasted text. Joiners stay: scripts and emoji need them. */
const UNSEEN = /[^\P{Cc}\s]|[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/gu;

/** A cell as it was typed, without what `writeCsv` or another export added to keep it text. */
export function cellValue(raw: string): string {
  return stripVTControlCharacters(raw)
    .replace(UNSEEN, "")
    .normalize("NFC")
    .trim()
    .replace(/^="([^"]*)"$/, "$1")
    .replace(/^'(?='*[=+\-@＝＋－＠])/, "");
}

export function oneLine(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

/** What names of classes, textbooks and units are compared by. */
export function nameKey(name: string): string {
  return oneLine(name).normalize("NFKC").toLowerCase();
}

export function countOf(part: string, text: string): number {
  return text.split(part).length - 1;
}

/** Runs of letters that English doesn't use, such as Hangul. */
export const OTHER_SCRIPT = /[^\P{L}\p{Script=Latin}\p{Script=Common}]+/u;
