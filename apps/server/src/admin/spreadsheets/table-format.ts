import type { Cells } from "./cells";
import type { Synonyms } from "./grid";

export interface TableFile {
  /** Names the file in messages. Its extension says how to read it. */
  name: string;
  bytes: Buffer;
}

export interface TableOptions {
  encoding?: string | undefined;
  worksheet?: string | undefined;
  /** The columns in order, with commas between. `-` or nothing skips one. */
  columns?: string | undefined;
  /** The same, for use only if there is no header. */
  assumedColumns?: string | undefined;
  /** The first line to import, where the lines above aren't known for a header. */
  fromLine?: number | undefined;
  /** Values for columns that are missing and cells that are empty. */
  given?: Record<string, string | undefined>;
}

/** One kind of file. In a list of columns, an empty name stands for one that isn't used. */
export interface TableFormat<Row> {
  headings: Synonyms;
  required: readonly string[];
  /** The columns whose text may hold a comma. */
  prose: readonly string[];
  /** Settles the columns that depend on each other. */
  arrange?(columns: string[], headings: string[]): string[];
  /** The values of missing columns that the headings leave no doubt about. */
  evident(headingsOf: (column: string) => string[], columns: string[]): Record<string, string>;
  /** Where each sheet is a part of a whole: the columns that the sheet's and the file's name fill. */
  parts?: { sheet: string; file: string };
  /** Whether a row only sums up those above it. */
  isTotal?(cells: string[]): boolean;
  /** What one row gives. It counts only if reading it found no fault. */
  read(cells: Cells): Row[];
}
