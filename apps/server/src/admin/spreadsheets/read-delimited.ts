import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";
import { CsvError, parse } from "csv-parse/sync";
import { countOf } from "./cell-text";
import { findHeader } from "./columns";
import type { GridRow, Sheet, Synonyms } from "./grid";
import { MAX_ROWS, MAX_ROWS_ABOVE_HEADER } from "./limits";
import type { Problems } from "./problems";

/** Where they do equally well, the one that is rarer in sentences comes first. */
const SEPARATORS = ["\t", ";", ",", "|"];
/** Lines by which Excel, Anki or a chat says what follows. */
const PREAMBLE = /^(?:sep=.|```\w*|#(?:separator|html|tags|columns|notetype|deck|guid)[\w ]*:.*)$/;

export function readDelimited(
  bytes: Uint8Array,
  known: Synonyms,
  problems: Problems,
  encoding = "utf-8",
): Sheet {
  const text = decode(bytes, encoding.replace(/^cp-?949$/i, "euc-kr"), problems);
  // The separator is the one that makes a header, so commas in sentences can't mislead.
  // With no header, it is the one that splits most rows.
  const { separator } = SEPARATORS.map((separator) => {
    const rows = split(text, separator, MAX_ROWS_ABOVE_HEADER + 1);
    const splitRows = rows.filter(({ cells }) => cells.length > 1).length;
    return { separator, merit: findHeader(rows, known).count + splitRows / 100 };
  }).reduce((best, next) => (next.merit > best.merit ? next : best));
  return { separator, rows: split(text, separator, MAX_ROWS_ABOVE_HEADER + MAX_ROWS + 2) };
}

function decode(bytes: Uint8Array, encoding: string, problems: Problems): string {
  if (!normalizeEncoding(encoding)) throw problems.unreadable("unknown_encoding", { encoding });
  const text = legacyHookDecode(bytes, encoding).replace(/\r\n?/g, "\n");
  const damaged = text.indexOf("\uFFFD");
  if (damaged === -1) return text;
  const line = countOf("\n", text.slice(0, damaged)) + 1;
  throw problems.unreadable("wrong_encoding", { encoding }, { line });
}

function split(text: string, separator: string, maxRows: number): GridRow[] {
  const rows: GridRow[] = [];
  let lastLine = 0;
  const lines = text.split("\n", 2 * maxRows);
  try {
    parse(text, {
      delimiter: separator,
      record_delimiter: "\n",
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_records_with_empty_values: true,
      to: maxRows,
      on_record(cells, { lines: endLine }) {
        const line = endLine - countOf("\n", cells.join(""));
        const raw = lines[line - 1];
        if (rows.length > 0 || !PREAMBLE.test(raw?.trimEnd() ?? "")) {
          rows.push({ line, raw, cells: cells.map(unquoted) });
        }
        lastLine = endLine;
        return cells;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const skipped = text
      .split("\n")
      .slice(lastLine)
      .findIndex((line) => line.includes('"'));
    rows.push({ line: lastLine + skipped + 1, cells: [], fault: { code: "unclosed_quote" } });
  }
  return rows;
}

/** A space between the closing quote and the separator makes the parser keep the quotes. */
function unquoted(cell: string): string {
  return cell.replace(/^"([^"]*)" +$/, "$1");
}
