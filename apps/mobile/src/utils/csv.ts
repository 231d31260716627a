import { EXCEL_CSV } from "@english-homework/core";
import { stringify } from "csv-stringify/browser/esm/sync";
import { fileNameOf } from "./file-name";

export function toCsv(lines: unknown[][]): string {
  return stringify(lines, { ...EXCEL_CSV, record_delimiter: "windows", quoted_string: true });
}

export const csvFileName = (...parts: string[]) => fileNameOf(parts.join(" "), "csv");
