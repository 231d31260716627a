import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";
import { CsvError, parse } from "csv-parse/sync";
import { findHeader, headingsOf, keyword, type GridRow } from "./grid";
import { MAX_ROWS, MAX_ROWS_ABOVE_HEADER } from "./limits";
import { unreadable } from "./problems";

const SEPARATORS = [",", ";", "\t", "|"];
const UNCLOSED_QUOTE =
  'a cell starts with a quotation mark (") that is not closed. ' +
  "Close it, or save the file from a spreadsheet program";

export function readDelimited(
  file: string,
  bytes: Uint8Array,
  columns: readonly string[],
  encoding = "utf-8",
): GridRow[] {
  const text = decode(file, bytes, encoding.replace(/^cp-?949$/i, "euc-kr"));
  // The separator is the one that makes a header, so commas in sentences can't mislead.
  const { separator, header } = SEPARATORS.map((separator) => ({
    separator,
    header: findHeader(split(text, separator, MAX_ROWS_ABOVE_HEADER + 1), columns),
  })).reduce((best, next) =>
    next.header.missing.length < best.header.missing.length ? next : best,
  );
  const headings = header.row ? headingsOf(header.row) : [];
  const required = columns.map((column) => headings.indexOf(keyword(column)));
  return split(text, separator, MAX_ROWS_ABOVE_HEADER + MAX_ROWS + 2).map((row) => ({
    ...row,
    fault: row.fault ?? shapeFault(row, headings, required, separator),
  }));
}

function decode(file: string, bytes: Uint8Array, encoding: string): string {
  if (!normalizeEncoding(encoding)) {
    throw unreadable(
      `"${encoding}" is not an encoding name. Some are euc-kr (Korean), shift_jis (Japanese), ` +
        "gbk and big5 (Chinese) and windows-1252 (Western).",
    );
  }
  const text = legacyHookDecode(bytes, encoding).replace(/\r\n?/g, "\n");
  const damaged = text.indexOf("\uFFFD");
  if (damaged === -1) return text;
  throw unreadable(
    `${file}, line ${countOf("\n", text.slice(0, damaged)) + 1}: this is not ${encoding} text. ` +
      "Name the file's encoding, such as --encoding euc-kr for Korean Excel, or save it as .xlsx.",
  );
}

function split(text: string, separator: string, maxRows: number): GridRow[] {
  const rows: GridRow[] = [];
  let lastLine = 0;
  try {
    parse(text, {
      delimiter: separator,
      record_delimiter: "\n",
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_records_with_empty_values: true,
      to: maxRows,
      on_record(cells, { lines }) {
        rows.push({ line: lines - countOf("\n", cells.join("")), cells: cells.map(unquoted) });
        lastLine = lines;
        return cells;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const skipped = text
      .split("\n")
      .slice(lastLine)
      .findIndex((line) => line.includes('"'));
    rows.push({ line: lastLine + skipped + 1, cells: [], fault: UNCLOSED_QUOTE });
  }
  return rows;
}

/** A space between the closing quote and the separator makes the parser keep the quotes. */
function unquoted(cell: string): string {
  return cell.replace(/^"([^"]*)" +$/, "$1");
}

function shapeFault({ cells }: GridRow, headings: string[], required: number[], separator: string) {
  const width = headings.findLastIndex(Boolean) + 1;
  const texts = cells.filter((cell) => typeof cell === "string");
  // An open quote runs on to the next one, and takes the rows between into one cell. Outside the
  // required columns such a cell may be a long note, so there a stray quote has to show it.
  const holdsRows = (cell: string, index: number) =>
    cell.includes("\n") &&
    countOf(separator, cell) >= required.length - 1 &&
    (required.includes(index) || cell.startsWith('"'));
  if (texts.some(holdsRows)) return UNCLOSED_QUOTE;
  if (texts.length > headings.length && texts.slice(width).some((cell) => cell.trim())) {
    return (
      `the row has more cells than the header's ${width}. ` +
      `Put quotation marks around a cell that contains ${JSON.stringify(separator)}`
    );
  }
  return undefined;
}

function countOf(character: string, text: string): number {
  return text.split(character).length - 1;
}
