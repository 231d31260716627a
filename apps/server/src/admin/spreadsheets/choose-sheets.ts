import { parse } from "node:path";
import type { Remark, TableLayout } from "@english-homework/core";
import { cellValue } from "./cell-text";
import { quoted } from "./cells";
import { columnsOf, type Columns } from "./columns";
import { textsOf, type Sheet } from "./grid";
import type { Problems } from "./problems";
import type { TableFormat, TableOptions } from "./table-format";

const UNNAMED_SHEET = /^(?:sheet|시트|tabelle|feuil|hoja|シート|工作表) ?\d*$/i;
const SHOWN = { rows: 6, columns: 60 };

export interface UnderstoodSheet extends Sheet, Columns {
  fromLine: number;
  /** Values for columns that are missing and cells that are empty. */
  given: Record<string, string>;
  missing: string[];
  /** Whether its name says which part of the whole it is. */
  isPart: boolean;
  notes: Remark[];
}

interface Reading {
  file: string;
  format: TableFormat<unknown>;
  options: TableOptions;
  problems: Problems;
}

function understand(sheet: Sheet, isAlone: boolean, reading: Reading): UnderstoodSheet {
  const { file, format, options, problems } = reading;
  const columns = columnsOf(sheet.rows, format, options, problems);
  const { header, names, headings } = columns;
  const headingsOf = (column: string) =>
    [headings, header ? textsOf(header) : []].flatMap((row) => row[names.indexOf(column)] ?? []);
  const evident = Object.entries(format.evident(headingsOf, names));
  const given = Object.fromEntries(evident.filter(([column]) => !names.includes(column)));
  for (const [column, value] of Object.entries(options.given ?? {})) {
    if (value?.trim()) given[column] = cellValue(value);
  }
  const lacks = (column: string) => !names.includes(column) && given[column] === undefined;

  const notes: Remark[] = [];
  const { parts } = format;
  const name = isAlone && UNNAMED_SHEET.test(sheet.name ?? "") ? undefined : sheet.name;
  const isPart = parts !== undefined && name !== undefined && lacks(parts.sheet);
  if (isPart) given[parts.sheet] = cellValue(name);
  if (isPart && !isAlone && lacks(parts.file)) {
    const title = cellValue(parse(file).name);
    given[parts.file] = title;
    notes.push({ code: "title_from_file", values: { title } });
  }
  const fromLine = options.fromLine ?? (header?.line ?? 0) + 1;
  const missing = format.required.filter(lacks);
  return { ...sheet, ...columns, fromLine, given, missing, isPart, notes };
}

const namesOf = (sheets: Sheet[]) => sheets.map(({ name }) => `"${name}"`).join(", ");

/** The sheet that has the columns, or all that do if each is a part of the whole. */
export function chooseSheets(all: Sheet[], reading: Reading, show: (seen: TableLayout) => void) {
  const { options, problems } = reading;
  const { worksheet } = options;
  const filled = all.filter(({ rows }) => rows.length > 0);
  const wanted = filled.filter(({ name }) => !name || !worksheet || name === worksheet);
  if (filled.length === 0) throw problems.unreadable("empty_file");
  const sheets = wanted.map((sheet) => understand(sheet, filled.length === 1, reading));
  const fewest = Math.min(...sheets.map(({ missing }) => missing.length));
  const likeliest = sheets.filter(({ missing }) => missing.length === fewest);
  const [first] = likeliest;
  if (!first)
    throw problems.unreadable("no_such_sheet", { name: `${worksheet}`, names: namesOf(all) });
  show(layoutOf(first, filled));

  requireColumns(first, reading);
  if (likeliest.length > 1 && !likeliest.every(({ isPart }) => isPart)) {
    throw problems.unreadable("several_sheets", { names: namesOf(likeliest) });
  }
  const notes = [...first.notes];
  const unused = sheets.filter((sheet) => !likeliest.includes(sheet));
  if (first.isPart && unused.length > 0) {
    notes.push({ code: "unused_sheets", values: { names: namesOf(unused) } });
  }
  return { sheets: likeliest, notes };
}

function requireColumns(sheet: UnderstoodSheet, { format, problems }: Reading): void {
  if (sheet.headings.length === 0) {
    const broken = sheet.rows.find(({ fault }) => fault);
    if (broken) throw problems.unreadable("unclosed_quote", {}, broken);
    throw problems.unreadable("no_header", { columns: format.required.join(", ") }, { line: 1 });
  }
  for (const column of sheet.missing) {
    problems.add({ line: sheet.header?.line }, "missing_column", { column });
  }
  problems.refuseIfAny();
}

function layoutOf({ rows, names, header, fromLine }: UnderstoodSheet, all: Sheet[]): TableLayout {
  const top = Math.max(0, header ? rows.indexOf(header) : 0);
  const shown = rows.slice(top, top + SHOWN.rows).map((row) => ({
    line: row.line,
    cells: textsOf(row).slice(0, SHOWN.columns).map(quoted),
  }));
  const width = Math.max(...shown.map(({ cells }) => cells.length));
  return {
    sheets: all.flatMap(({ name }) => name ?? []),
    rows: shown,
    columns: Array.from({ length: width }, (_, index) => names[index] ?? ""),
    fromLine,
  };
}
