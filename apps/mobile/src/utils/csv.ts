import { EXCEL_CSV } from "@english-homework/core";
import { stringify } from "csv-stringify/browser/esm/sync";

export function toCsv(lines: unknown[][]): string {
  return stringify(lines, { ...EXCEL_CSV, record_delimiter: "windows", quoted_string: true });
}

const MOST_NAME_CHARACTERS = 60;

/** Keeps only the characters that every file system and file address takes. */
export function csvFileName(...parts: string[]): string {
  const words = parts.join(" ").match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${[...words.join("-")].slice(0, MOST_NAME_CHARACTERS).join("")}.csv`;
}
