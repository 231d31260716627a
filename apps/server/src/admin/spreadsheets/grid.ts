import { MAX_ROWS_ABOVE_HEADER } from "./limits";

/** A cell that a spreadsheet has changed, so that what was typed can't be told. */
export interface Unreadable {
  cause: string;
}

export interface GridRow {
  line: number;
  cells: (string | Unreadable)[];
  /** Set when the row as a whole can't be trusted. */
  fault?: string;
}

/** What a keyword or heading is compared by: `Login ID`, `login_id` and `loginId` are one. */
export function keyword(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
}

export function headingsOf(row: GridRow): string[] {
  return row.cells.map((cell) => (typeof cell === "string" ? keyword(cell) : ""));
}

/** Of the first rows, the one that names most of the columns. */
export function findHeader(rows: GridRow[], columns: readonly string[]) {
  const candidates = rows.slice(0, MAX_ROWS_ABOVE_HEADER + 1).map((row) => {
    const headings = headingsOf(row);
    return { row, missing: columns.filter((column) => !headings.includes(keyword(column))) };
  });
  const none = { row: undefined, missing: [...columns] };
  return [none, ...candidates].reduce((best, next) =>
    next.missing.length < best.missing.length ? next : best,
  );
}
