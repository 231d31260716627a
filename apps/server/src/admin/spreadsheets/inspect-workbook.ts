import { unzipSync } from "fflate";
import { MAX_UNPACKED_BYTES, MAX_WORKBOOK_CELLS, MEGABYTE } from "./limits";

const STYLES = "xl/styles.xml";
const ADDRESSED = /<(?:\w+:)?(c|row)\s(?:[^<>]{0,500}?\s)?r\s*=\s*["']([^<>"']*)([^<>]*)/g;
const ADDRESS = /^([A-Z]{0,3})(\d{1,7})$/;
const ZERO_PADDING = /(?<=formatCode=")0{2,}(?=["_;])/g;

/**
 * What the workbook reader leaves out. It has no limits, and fills in every empty cell up to the
 * farthest one, whatever a damaged address says. And it gives 42 for a number that a format such as `0000` shows as 0042.
 */
export function inspectWorkbook(bytes: Uint8Array): { paddedTo: number } {
  let unpacked = 0;
  const { [STYLES]: styles, ...worksheets } = unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpacked += originalSize;
      if (unpacked <= MAX_UNPACKED_BYTES) return name.endsWith(".xml");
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
  let currentRow = 0;
  for (const [, tag, address = "", rest = ""] of xml.matchAll(ADDRESSED)) {
    const [, letters = "", row] = ADDRESS.exec(address) ?? [];
    if (!row) {
      // Only a sheet's addresses are followed. Other parts have their own kinds.
      if (xml.includes("sheetData")) throw new Error("a cell's address is damaged");
      break;
    }
    if (tag === "row") currentRow = Number(row);
    if (tag === "row" || rest.endsWith("/")) continue;
    const columns = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    if (columns > extent.columns) Object.assign(extent, { letters, columns });
    extent.rows = Math.max(extent.rows, currentRow, Number(row));
  }
  return extent;
}
