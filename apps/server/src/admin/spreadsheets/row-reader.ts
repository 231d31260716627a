import { cellValue } from "./cell-text";
import { Cells } from "./cells";
import type { UnderstoodSheet } from "./choose-sheets";
import type { Fault, GridRow } from "./grid";
import { shapeChecker } from "./row-shape";
import type { TableFormat } from "./table-format";

const DITTO = /^(?:〃|위와 ?같음)$/;
const DASH = /^[-–—－]$/;

/** Makes the reader of a sheet's rows, which takes them in order. */
export function rowReader<Row>(sheet: UnderstoodSheet, format: TableFormat<Row>) {
  const checkShape = sheet.separator ? shapeChecker(sheet, format, sheet.separator) : undefined;
  const used = [...sheet.names.entries()].filter(([, column]) => column);
  const above: Record<string, string> = {};

  function meantBy(column: string, typed: string): string {
    if (DITTO.test(typed)) return above[column] ?? "";
    return DASH.test(typed) && !format.required.includes(column) ? "" : typed;
  }

  return (row: GridRow): { found: Row[]; faults: Fault[] } => {
    const shapeFault = row.fault ?? checkShape?.(row);
    const faults = shapeFault ? [shapeFault] : [];
    const values = { ...sheet.given };
    for (const [index, column] of used) {
      const cell = row.cells[index] ?? "";
      if (typeof cell === "string") {
        above[column] = meantBy(column, cellValue(cell));
        values[column] = above[column] || (values[column] ?? "");
      } else faults.push({ code: cell.code, values: { ...cell.values, column } });
    }
    if (faults.length > 0) return { found: [], faults };
    const cells = new Cells(values);
    const found = format.read(cells);
    return { found: cells.faults.length > 0 ? [] : found, faults: cells.faults };
  };
}
