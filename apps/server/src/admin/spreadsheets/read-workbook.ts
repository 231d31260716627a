import readExcelFile from "read-excel-file/node";
import type { Fault, GridRow, Sheet } from "./grid";
import { inspectWorkbook } from "./inspect-workbook";

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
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

function cellText(value: unknown, paddedTo: number): string | Fault {
  if (value instanceof Date) return { code: "excel_date" };
  const text = String(value ?? "");
  if (typeof value !== "number") return text;
  if (Math.abs(value) >= 1e15) return { code: "excel_digits" };
  if (text.length >= paddedTo) return text;
  return { code: "excel_zeros", values: { number: text, shown: text.padStart(paddedTo, "0") } };
}
