import { extname } from "node:path";
import { sumOf, type Remark, type TableLayout } from "@english-homework/core";
import { cellValue } from "./cell-text";
import { quoted } from "./cells";
import { chooseSheets, type UnderstoodSheet } from "./choose-sheets";
import { keyword, textsOf, type GridRow, type Sheet } from "./grid";
import { MAX_FILE_BYTES, MAX_ROWS, MEGABYTE } from "./limits";
import { Problems, remarkAt } from "./problems";
import { readDelimited } from "./read-delimited";
import { readWorkbook } from "./read-workbook";
import { rowReader } from "./row-reader";
import type { TableFile, TableFormat, TableOptions } from "./table-format";

export type { TableFile };

export interface ImportOptions extends TableOptions {
  dryRun?: boolean | undefined;
  /** Told how the file was understood, even if it is then refused. */
  onLayout?: (layout: TableLayout) => void;
  /** Told how much of the slow part is done, from 0 to 1. */
  onProgress?: (share: number) => void;
}

export interface Placed {
  line: number;
  sheet?: string | undefined;
  /** Its place among all that the file gives, since a line may give several. */
  order: number;
}

export interface Table<Row> {
  /** The good rows. What is wrong with the others is in `problems`. */
  rows: Row[];
  problems: Problems;
  notes: Remark[];
}

export const isWorkbook = (name: string) => /\.xls[xm]$/i.test(name);

export async function readTable<Row>(
  file: TableFile,
  format: TableFormat<Row>,
  options: ImportOptions,
): Promise<Table<Row & Placed>> {
  const problems = new Problems(file.name);
  const { sheets, notes } = chooseSheets(
    await readSheets(file, format, options, problems),
    { file: file.name, format, options, problems },
    (layout) => options.onLayout?.(layout),
  );
  const bodies = sheets.map((sheet) => ({
    sheet,
    name: sheets.length > 1 ? sheet.name : undefined,
    body: bodyOf(sheet),
  }));
  const count = sumOf(bodies, ({ body }) => body.length);
  if (count === 0) throw problems.unreadable("no_rows");
  if (count > MAX_ROWS) throw problems.unreadable("too_many_rows", { limit: MAX_ROWS });

  for (const { sheet, name } of bodies) {
    const twice = sheet.names.filter((column, at) => column && sheet.names.indexOf(column) < at);
    for (const column of new Set(twice)) {
      problems.add({ line: sheet.header?.line, sheet: name }, "two_columns", { column });
    }
  }
  problems.refuseIfAny();

  const rows: (Row & Placed)[] = [];
  for (const { sheet, name, body } of bodies) {
    const read = rowReader(sheet, format);
    for (const row of body) {
      const place = { line: row.line, sheet: name };
      if (format.isTotal?.(textsOf(row).map(cellValue))) {
        notes.push(remarkAt(place, "total_row"));
        continue;
      }
      const { found, faults } = read(row);
      for (const { code, values } of faults) problems.add(place, code, values);
      for (const each of found) rows.push({ order: rows.length, ...place, ...each });
    }
  }
  return { rows, problems, notes: [...notes, ...unusedColumns(sheets)] };
}

async function readSheets(
  { name, bytes }: TableFile,
  { headings }: TableFormat<unknown>,
  { encoding }: TableOptions,
  problems: Problems,
): Promise<Sheet[]> {
  const extension = extname(name).toLowerCase();
  if ([".xls", ".ods", ".numbers", ".cell"].includes(extension)) {
    throw problems.unreadable("old_format", { extension });
  }
  if (bytes.length > MAX_FILE_BYTES) {
    throw problems.unreadable("file_too_large", { megabytes: MAX_FILE_BYTES / MEGABYTE });
  }
  if (!isWorkbook(name)) return [readDelimited(bytes, headings, problems, encoding)];
  return readWorkbook(bytes).catch((error: Error) => {
    throw problems.unreadable("bad_workbook", { cause: error.message });
  });
}

/** Pasting leaves a second header between two lists, or a code fence under one. */
function bodyOf({ rows, header, fromLine }: UnderstoodSheet): GridRow[] {
  const headings = header && textsOf(header).map(keyword);
  const isBlank = ({ cells }: GridRow) =>
    cells.every((cell) => typeof cell === "string" && ["", "```"].includes(cellValue(cell)));
  const isHeader = ({ cells }: GridRow) =>
    headings?.every((heading, index) => keyword(String(cells[index] ?? "")) === heading);
  return rows.filter(
    (row) => row.line >= fromLine && (row.fault || !(isBlank(row) || isHeader(row))),
  );
}

function unusedColumns(sheets: UnderstoodSheet[]): Remark[] {
  const unused = sheets.flatMap(({ header, headings, names }) =>
    header ? headings.filter((heading, index) => keyword(heading) && !names[index]) : [],
  );
  const names = [...new Set(unused.map(quoted))].join(", ");
  return names ? [{ code: "unused_columns", values: { names } }] : [];
}
