import { EXCEL_CSV } from "@english-homework/core";
import { stringify } from "csv-stringify/sync";

/** CSV that Excel opens with every cell as it is, and that the importers read back. */
export function writeCsv<Row extends object>(columns: (keyof Row & string)[], rows: Row[]): string {
  return stringify(rows, { ...EXCEL_CSV, columns, header: true });
}
