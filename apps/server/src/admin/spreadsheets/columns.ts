import { keyword, textsOf, type GridRow, type Synonyms } from "./grid";
import { MAX_ROWS_ABOVE_HEADER } from "./limits";
import type { Problems } from "./problems";
import type { TableFormat, TableOptions } from "./table-format";

/** One known word proves nothing: a list of words may well hold "name". */
const LEAST_HEADINGS = 2;
const MAX_HEADING_LENGTH = 100;

export interface Columns {
  header: GridRow | undefined;
  /** What each position is taken for. */
  names: string[];
  /** What they were understood from: the header's cells, or the names that were given. */
  headings: string[];
}

/** A column's own name outranks another word for it, which outranks one with a remark added. */
function columnNamed(heading: string, { find }: Synonyms) {
  if (heading.length > MAX_HEADING_LENGTH) return { name: "", rank: 0 };
  const name = find(heading);
  if (name) return { name, rank: keyword(name) === keyword(heading) ? 0 : 1 };
  return { name: find(heading.replace(/[(（].*/s, "")) ?? "", rank: 2 };
}

function countKnown(headings: string[], known: Synonyms): number {
  return new Set(headings.map((text) => columnNamed(text, known).name).filter(Boolean)).size;
}

/** Of the first rows, the one that names most columns. */
export function findHeader(rows: GridRow[], known: Synonyms) {
  return rows.slice(0, MAX_ROWS_ABOVE_HEADER + 1).reduce<{ row?: GridRow; count: number }>(
    (best, row) => {
      const count = countKnown(textsOf(row), known);
      return count > best.count ? { row, count } : best;
    },
    { count: LEAST_HEADINGS - 1 },
  );
}

function understand(headings: string[], format: TableFormat<unknown>): string[] {
  const found = headings.map((heading) => columnNamed(heading, format.headings));
  const plain = found.map(({ name }) => name);
  const names = format.arrange?.(plain, headings) ?? plain;
  const rankAt = (index: number) => found[index]?.rank ?? 0;
  const best = new Map<string, number>();
  names.forEach((name, index) => best.set(name, Math.min(best.get(name) ?? 2, rankAt(index))));
  return names.map((name, index) => (best.get(name) === rankAt(index) ? name : ""));
}

function listed(columns: string, known: Synonyms, problems: Problems): string[] {
  return columns.split(/[,，]/).map((name) => {
    if (!keyword(name)) return "";
    if (columnNamed(name, known).name) return name.trim();
    throw problems.unreadable("unknown_column", { name, columns: known.names.join(", ") });
  });
}

/** The assumed columns, moved past one that numbers the rows, and without those that are empty. */
function fitted(assumed: string[], rows: GridRow[]): string[] {
  const texts = rows.map(textsOf);
  const width = texts.reduce(
    (most, row) => Math.max(most, row.findLastIndex((text) => text.trim()) + 1),
    LEAST_HEADINGS,
  );
  const isNumbered =
    width > LEAST_HEADINGS && texts.every(([first = ""]) => /^\d*[.)]?$/.test(first.trim()));
  return (isNumbered ? ["", ...assumed] : assumed).slice(0, width);
}

/** What a sheet's columns are, by the names given for them or else by its header. */
export function columnsOf(
  rows: GridRow[],
  format: TableFormat<unknown>,
  options: TableOptions,
  problems: Problems,
): Columns {
  const { row: header } = findHeader(rows, format.headings);
  const given = options.columns ?? (header ? undefined : options.assumedColumns);
  if (given === undefined) {
    const headings = header ? textsOf(header) : [];
    return { header, headings, names: understand(headings, format) };
  }
  const named = listed(given, format.headings, problems);
  const headings = options.columns === undefined ? fitted(named, rows) : named;
  // A row such as "Book, 1, word" has known words too, and must not be dropped for them.
  const above = header ? textsOf(header).filter((_, index) => headings[index]) : [];
  const isHeader =
    options.fromLine === undefined
      ? countKnown(above, format.headings) >= Math.max(LEAST_HEADINGS, above.length - 1)
      : header && header.line < options.fromLine;
  return { header: isHeader ? header : undefined, headings, names: understand(headings, format) };
}
