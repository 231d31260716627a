import readExcelFile from "read-excel-file/node";
import { findHeader, type GridRow, type Unreadable } from "./grid";
import { inspectWorkbook } from "./inspect-workbook";
import { unreadable } from "./problems";

const RETYPE = "Format the column as Text and type it again";

export async function readWorkbook(
  file: string,
  bytes: Buffer,
  columns: readonly string[],
  worksheet?: string,
): Promise<GridRow[]> {
  const sheets = await readSheets(bytes).catch((error: Error) => {
    throw unreadable(`${file}: this can't be read as an .xlsx workbook (${error.message}).`);
  });
  const namesOf = (some: typeof sheets) => some.map(({ name }) => `"${name}"`).join(", ");

  if (worksheet !== undefined) {
    const named = sheets.find(({ name }) => name === worksheet);
    if (named) return named.rows;
    throw unreadable(`${file}: no worksheet "${worksheet}". It has ${namesOf(sheets)}.`);
  }
  const gaps = sheets.map(({ rows }) => findHeader(rows, columns).missing.length);
  const fewest = Math.min(...gaps);
  const likeliest = sheets.filter((_, index) => gaps[index] === fewest);
  if (fewest === 0 && likeliest.length > 1) {
    throw unreadable(
      `${file}: the worksheets ${namesOf(likeliest)} all have the columns. ` +
        "Import one at a time with --worksheet <name>.",
    );
  }
  return likeliest[0]?.rows ?? [];
}

async function readSheets(bytes: Buffer) {
  const { paddedTo } = inspectWorkbook(bytes);
  const sheets = await readExcelFile(bytes);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((values, index): GridRow[] =>
      values.every((value) => value === null)
        ? []
        : [{ line: index + 1, cells: values.map((value) => cellText(value, paddedTo)) }],
    ),
  }));
}

function cellText(value: unknown, paddedTo: number): string | Unreadable {
  if (value instanceof Date) return { cause: `was turned into a date by Excel. ${RETYPE}` };
  const text = String(value ?? "");
  if (typeof value !== "number") return text;
  if (Math.abs(value) >= 1e15) return { cause: `has more digits than Excel keeps. ${RETYPE}` };
  if (text.length >= paddedTo) return text;
  return {
    cause:
      `is the number ${text}, which this workbook may show as ${text.padStart(paddedTo, "0")}. ` +
      `${RETYPE}, or save the sheet as CSV UTF-8`,
  };
}
