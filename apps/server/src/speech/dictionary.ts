import { readFileSync } from "node:fs";
import { speechFiles } from "./speech-files";

let entries: Buffer | undefined;
/** Where the words with each pair of first letters begin, which spares most of a search. */
const sections = new Map<string, number>();

/**
 * The CMU dictionary's American pronunciations of a lower-case word, such as "R IY1 D". The file
 * is searched as it is, since an object of its 135,000 words would take ten times the memory.
 */
export function pronunciationsOf(word: string): string[] {
  entries ??= readFileSync(speechFiles.dictionary);
  const initials = word.slice(0, 2);
  const section = sections.get(initials) ?? entries.indexOf(`\n${initials}`);
  if (section < 0) return [];
  sections.set(initials, section);
  const start = entries.indexOf(`\n${word}\t`, section);
  if (start < 0) return [];
  const line = entries.toString("utf8", start + 1, entries.indexOf("\n", start + 1));
  return line.split("\t").slice(1);
}
