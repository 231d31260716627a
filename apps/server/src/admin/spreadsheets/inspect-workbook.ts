import { unzipSync } from "fflate";
import { MAX_UNPACKED_BYTES, MAX_WORKBOOK_CELLS, MEGABYTE } from "./limits";

const STYLES = "xl/styles.xml";
const WORKSHEET = /^xl\/worksheets\/[^/]+\.xml$/;
const FILLED_CELL = /<(?:\w+:)?c [^<>]*?\br="([A-Z]{1,3})(\d+)"[^<>/]*>/g;
const ZERO_PADDING = /(?<=formatCode=")0{2,}(?=["_;])/g;

/**
 * What the workbook reader leaves out. It has no limits, and fills in every empty cell up to the
 * farthest one. And it gives 42 for a number that a format such as `0000` shows as 0042.
 */
export function inspectWorkbook(bytes: Uint8Array): { paddedTo: number } {
  let unpacked = 0;
  const { [STYLES]: styles, ...worksheets } = unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpacked += originalSize;
      if (unpacked <= MAX_UNPACKED_BYTES) return name === STYLES || WORKSHEET.test(name);
      throw new Error(`it unpacks to more than ${MAX_UNPACKED_BYTES / MEGABYTE} MB`);
    },
  });
  const decoder = new TextDecoder();

  let cells = 0;
  for (const worksheet of Object.values(worksheets)) {
    const { letters, columns, rows } = extentOf(decoder.decode(worksheet));
    cells += columns * rows;
    if (cells <= MAX_WORKBOOK_CELLS) continue;
    throw new Error(
      `its cells reach as far as ${letters}${rows}. Copy the table to a new workbook`,
    );
  }

  const paddings = decoder.decode(styles).match(ZERO_PADDING) ?? [];
  return { paddedTo: paddings.reduce((widest, zeros) => Math.max(widest, zeros.length), 0) };
}

function extentOf(xml: string) {
  const extent = { letters: "", columns: 0, rows: 0 };
  for (const [, letters = "", row] of xml.matchAll(FILLED_CELL)) {
    const columns = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    if (columns > extent.columns) Object.assign(extent, { letters, columns });
    extent.rows = Math.max(extent.rows, Number(row));
  }
  return extent;
}
