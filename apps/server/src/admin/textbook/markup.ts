import { decodeHTMLStrict } from "entities/decode";
import { cellValue } from "../spreadsheets/cell-text";

// Only these, so that `x < y` and `<name>` stay as they were typed.
const tagsNamed = (names: string) =>
  new RegExp(String.raw`</?(?:${names})(?:\s+[\w-]+=[^<>]*)?\s*/?>`, "gi");
const BREAKS = tagsNamed(
  "br|div|p|o:p|hr|li|ul|ol|t[rdh]|table|thead|tbody|center|blockquote|h[1-6]",
);
const STYLES = tagsNamed(
  "a|b|i|u|s|em|strong|span|font|sub|sup|mark|small|big|img|code|del|ins|strike|audio|source",
);
const COMMENT = /<!--[^<>]*-->/g;
const CLOZE = /\{\{c\d+::([^{}]*?)(?:::[^{}]*)?\}\}/g;
const SOUND = /\[sound:([^[\]]+)\]/g;

/** A cell from Anki or a web page as plain text, with the clip that it names. */
export function withoutMarkup(cell: string, clozes: "blanks" | "plain") {
  if (!/[<&{]|\[sound:/.test(cell)) return { text: cell, sound: undefined };
  const [[, sound] = []] = cell.matchAll(SOUND);
  const text = cell
    .replace(SOUND, " ")
    .replace(COMMENT, "")
    .replace(BREAKS, " ")
    .replace(STYLES, "")
    .replace(CLOZE, clozes === "blanks" ? "[$1]" : "$1");
  return { text: cellValue(decodeHTMLStrict(text)), sound: sound?.trim() };
}
