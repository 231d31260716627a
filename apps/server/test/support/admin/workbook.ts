import { strToU8, zipSync } from "fflate";

/** A number can carry the format that shows it as `0042`, or as a date. */
type Cell = string | number | boolean | null | { number: number; shown: "padded" | "date" };

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const LINKS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

function cellXml(cell: Cell, address: string): string {
  if (cell === null) return "";
  if (typeof cell === "number") return `<c r="${address}"><v>${cell}</v></c>`;
  if (typeof cell === "boolean") return `<c r="${address}" t="b"><v>${Number(cell)}</v></c>`;
  if (typeof cell === "object") {
    return `<c r="${address}" s="${cell.shown === "date" ? 1 : 2}"><v>${cell.number}</v></c>`;
  }
  const text = cell.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
  return `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

function sheetXml(rows: Cell[][]): string {
  const xml = rows.map((cells, row) => {
    const addressOf = (column: number) => `${String.fromCharCode(65 + column)}${row + 1}`;
    return `<row r="${row + 1}">${cells.map((cell, column) => cellXml(cell, addressOf(column))).join("")}</row>`;
  });
  return `<worksheet ${MAIN}><sheetData>${xml.join("")}</sheetData></worksheet>`;
}

/** The smallest .xlsx file that holds these sheets. */
export function workbook(sheets: Record<string, Cell[][]>): Uint8Array {
  const entries = Object.entries(sheets).map(([name, rows], index) => ({
    name,
    rows,
    id: index + 1,
  }));
  const each = (xml: (sheet: (typeof entries)[number]) => string) => entries.map(xml).join("");
  const padded = JSON.stringify(sheets).includes('"shown":"padded"');
  const parts = {
    "xl/workbook.xml": `<workbook ${MAIN} xmlns:r="${LINKS}"><sheets>${each(
      ({ name, id }) => `<sheet name="${name}" sheetId="${id}" r:id="r${id}"/>`,
    )}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${each(
      ({ id }) =>
        `<Relationship Id="r${id}" Type="${LINKS}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
    )}<Relationship Id="styles" Type="${LINKS}/styles" Target="styles.xml"/></Relationships>`,
    "xl/styles.xml": `<styleSheet ${MAIN}><numFmts><numFmt numFmtId="164" formatCode="${padded ? "0000" : "0"}"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(
      entries.map(({ id, rows }) => [`xl/worksheets/sheet${id}.xml`, sheetXml(rows)]),
    ),
  };
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])),
  );
}
