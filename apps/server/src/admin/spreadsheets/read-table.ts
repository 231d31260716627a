import { extname } from "node:path";
import type { z } from "zod";
import { plural } from "../plural";
import { cellValue } from "./cell-text";
import { findHeader, headingsOf, keyword, type GridRow } from "./grid";
import { MAX_FILE_BYTES, MAX_ROWS, MEGABYTE } from "./limits";
import { Problems, unreadable } from "./problems";
import { readDelimited } from "./read-delimited";
import { readWorkbook } from "./read-workbook";

export interface TableFile {
  /** Names the file in messages. Its extension says how to read it. */
  name: string;
  bytes: Buffer;
}

export interface ImportOptions extends FileOptions {
  dryRun?: boolean;
}

interface FileOptions {
  encoding?: string;
  worksheet?: string;
}

interface TableFormat<Row> {
  required: readonly string[];
  optional: readonly string[];
  /** Takes a cell for each column; those of a missing column are empty. */
  row: z.ZodType<Row>;
}

export interface Table<Row> {
  /** The good rows. What is wrong with the others is in `problems`. */
  rows: Row[];
  problems: Problems;
  notes: string[];
}

export async function readTable<Row>(
  { name: file, bytes }: TableFile,
  format: TableFormat<Row>,
  options: FileOptions,
): Promise<Table<Row & { line: number }>> {
  const grid = await readGrid(file, bytes, format.required, options);
  const header = requireHeader(file, grid, format.required);
  const headings = headingsOf(header);
  const body = grid.filter(
    (row) => row.line > header.line && (row.fault || !isBlankOrHeader(row, headings)),
  );
  if (body.length === 0) throw unreadable(`${file}: there are no rows under the header.`);
  if (body.length > MAX_ROWS) {
    throw unreadable(`${file}: more than ${plural(MAX_ROWS, "row")}. Split the file.`);
  }

  const problems = new Problems(file);
  const places = [...format.required, ...format.optional].map((column) => {
    const index = headings.indexOf(keyword(column));
    if (index !== headings.lastIndexOf(keyword(column))) {
      problems.add(header.line, `there are two ${column} columns`);
    }
    return { column, index };
  });
  problems.refuseIfAny();

  const ignored = header.cells.filter(
    (_, index) => headings[index] && !places.some((place) => place.index === index),
  );
  return {
    rows: body.flatMap((row) => parseRow(row, places, format.row, problems)),
    problems,
    notes: ignored.length ? [`Columns not used: ${ignored.join(", ")}.`] : [],
  };
}

async function readGrid(
  file: string,
  bytes: Buffer,
  columns: readonly string[],
  options: FileOptions,
) {
  const extension = extname(file).toLowerCase();
  if ([".xls", ".ods", ".numbers"].includes(extension)) {
    throw unreadable(`${file}: ${extension} files can't be read. Save it as .xlsx or CSV.`);
  }
  if (bytes.length > MAX_FILE_BYTES) {
    throw unreadable(`${file}: larger than ${MAX_FILE_BYTES / MEGABYTE} MB. Split the file.`);
  }
  return [".xlsx", ".xlsm"].includes(extension)
    ? readWorkbook(file, bytes, columns, options.worksheet)
    : readDelimited(file, bytes, columns, options.encoding);
}

function requireHeader(file: string, grid: GridRow[], columns: readonly string[]): GridRow {
  if (grid.length === 0) throw unreadable(`${file}: the file is empty.`);
  const { row, missing } = findHeader(grid, columns);
  const needed = `The first row should name the columns ${columns.join(", ")}.`;
  const broken = row ? undefined : grid.find(({ cells }) => cells.length === 0);
  if (broken) throw unreadable(`${file}, line ${broken.line}: ${broken.fault}.`);
  if (!row) throw unreadable(`${file}, line 1: there is no header. ${needed}`);
  if (missing.length === 0) return row;
  throw unreadable(
    `${file}, line ${row.line}: the header has no column ${missing.join(" or ")}. ${needed}`,
  );
}

/** Pasting leaves a second header between two lists, or a code fence under one. */
function isBlankOrHeader({ cells }: GridRow, headings: string[]): boolean {
  return (
    cells.every((cell) => typeof cell === "string" && ["", "```"].includes(cellValue(cell))) ||
    headings.every((heading, index) => keyword(String(cells[index] ?? "")) === heading)
  );
}

function parseRow<Row>(
  { line, cells, fault }: GridRow,
  places: { column: string; index: number }[],
  schema: z.ZodType<Row>,
  problems: Problems,
) {
  const causes = fault ? [fault] : [];
  const record: Record<string, string> = {};
  for (const { column, index } of places) {
    const cell = cells[index] ?? "";
    if (typeof cell === "string") record[column] = cellValue(cell);
    else causes.push(`${column} ${cell.cause}`);
  }
  if (causes.length === 0) {
    const { success, data, error } = schema.safeParse(record);
    if (success) return [{ ...data, line }];
    causes.push(...error.issues.map(({ path, message }) => [...path, message].join(" ")));
  }
  for (const cause of causes) problems.add(line, cause);
  return [];
}
