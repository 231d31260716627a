import { readFileSync } from "node:fs";
import { speechFiles } from "./speech-files";

let entries: Buffer | undefined;

/**
 * The CMU dictionary's American pronunciations of a lower-case word, such as "R IY1 D". The file
 * is searched as it is, since an object of its 135,000 words would take ten times the memory.
 */
export function pronunciationsOf(word: string): string[] {
  entries ??= readFileSync(speechFiles.dictionary);
  const start = entries.indexOf(`\n${word}\t`);
  if (start < 0) return [];
  const line = entries.toString("utf8", start + 1, entries.indexOf("\n", start + 1));
  return line.split("\t").slice(1);
}
