import { countOf, OTHER_SCRIPT } from "./cell-text";
import { quoted } from "./cells";
import type { Columns } from "./columns";
import { textsOf, type Fault, type GridRow } from "./grid";
import type { TableFormat } from "./table-format";

const ENDS_SENTENCE = /[.?!]["'”’]?$/;

/** Makes the check of whether a text file's row was split where its writer meant it to be. */
export function shapeChecker(
  { header, names, headings }: Columns,
  format: TableFormat<unknown>,
  separator: string,
) {
  const headed = header ? textsOf(header).findLastIndex((text) => text.trim()) + 1 : 0;
  const width = Math.max(headed, header ? names.findLastIndex(Boolean) + 1 : headings.length);
  const fullWidth = Math.max(headings.length, header?.cells.length ?? 0);
  const isRequired = names.map((name) => format.required.includes(name));
  const lastRequired = isRequired.lastIndexOf(true);
  const inARow = Math.max(isRequired.filter(Boolean).length - 1, separator === "," ? 3 : 1);

  // An open quote runs on to the next one, and takes the rows between into one cell. Outside the
  // required columns such a cell may be a long note, so there a stray quote has to show it.
  const holdsRows = (cell: string, index: number) =>
    cell.includes("\n") &&
    countOf(separator, cell) >= inARow &&
    (isRequired[index] || cell.startsWith('"'));

  /** `Yes, I do.` without quotes makes two cells, and a spare column hides the one too many. */
  function textSplitAtComma(texts: string[], raw: string): string | undefined {
    const filled = texts.filter((text) => text.trim());
    const spacesEveryComma = countOf(", ", raw) >= filled.length - 1 && filled.length > 3;
    const spillsOver = texts.slice(lastRequired + 1).some((text) => text.trim());
    for (const [index, name] of names.entries()) {
      const [text = "", next = "", after = ""] = texts.slice(index, index + 3);
      if (!format.prose.includes(name) || !text.trim() || !next.trim()) continue;
      if (isRequired[index + 1] && !spillsOver) continue;
      if (OTHER_SCRIPT.test(text) !== OTHER_SCRIPT.test(next)) continue;
      if (!spacesEveryComma && raw.includes(`${text}, ${next}`)) return `${text}, ${next}`;
      // With no space, as in 1,000, it shows in a sentence that ends in the next cell.
      const endsLate = !ENDS_SENTENCE.test(text) && ENDS_SENTENCE.test(next);
      const isShifted = endsLate && !OTHER_SCRIPT.test(next) && OTHER_SCRIPT.test(after);
      if (isShifted && isRequired[index + 1] && raw.includes(`${text},${next}`)) {
        return `${text},${next}`;
      }
    }
    return undefined;
  }

  return (row: GridRow): Fault | undefined => {
    const texts = textsOf(row);
    if (texts.some(holdsRows)) return { code: "unclosed_quote" };
    if (texts.length > fullWidth && texts.slice(width).some((cell) => cell.trim())) {
      return { code: "extra_cells", values: { width, separator } };
    }
    const text = separator === "," && textSplitAtComma(texts, row.raw ?? "");
    return text ? { code: "unquoted_comma", values: { text: quoted(text) } } : undefined;
  };
}
