import { strFromU8, unzipSync } from "fflate";
import readExcelFile from "read-excel-file/node";
import { AdminError } from "../admin-error";
import { findHeader, type GridRow, type Unreadable } from "./grid";
import { MAX_UNPACKED_BYTES, MEGABYTE } from "./limits";

const STYLES = "xl/styles.xml";
const RETYPE = "Format the column as Text and type it again";

export async function readWorkbook(
  file: string,
  bytes: Buffer,
  columns: readonly string[],
  worksheet?: string,
): Promise<GridRow[]> {
  const sheets = await readSheets(bytes).catch((error: Error) => {
    throw new AdminError(`${file}: this can't be read as an .xlsx workbook (${error.message}).`);
  });
  const namesOf = (some: typeof sheets) => some.map(({ name }) => `"${name}"`).join(", ");

  if (worksheet !== undefined) {
    const named = sheets.find(({ name }) => name === worksheet);
    if (named) return named.rows;
    throw new AdminError(`${file}: no worksheet "${worksheet}". It has ${namesOf(sheets)}.`);
  }
  const gaps = sheets.map(({ rows }) => findHeader(rows, columns).missing.length);
  const fewest = Math.min(...gaps);
  const likeliest = sheets.filter((_, index) => gaps[index] === fewest);
  if (fewest === 0 && likeliest.length > 1) {
    throw new AdminError(
      `${file}: the worksheets ${namesOf(likeliest)} all have the columns. ` +
        "Import one at a time with --worksheet <name>.",
    );
  }
  return likeliest[0]?.rows ?? [];
}

async function readSheets(bytes: Buffer) {
  const paddedTo = widestZeroPadding(bytes);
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

/** A format such as `0000` shows the number 42 as 0042, and the reader gives only the number. */
function widestZeroPadding(bytes: Buffer): number {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpacked += originalSize;
      if (unpacked <= MAX_UNPACKED_BYTES) return name === STYLES;
      throw new Error(`it unpacks to more than ${MAX_UNPACKED_BYTES / MEGABYTE} MB`);
    },
  });
  const styles = strFromU8(parts[STYLES] ?? new Uint8Array());
  return Math.max(
    0,
    ...(styles.match(/(?<=formatCode=")0{2,}(?=["_;])/g) ?? []).map((zeros) => zeros.length),
  );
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
