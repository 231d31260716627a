const FORMULA = /^'*[=+\-@＝＋－＠]/;
/** What Excel would turn into another number or a date: 0042, 3-1, 1e5, or over 11 digits. */
const RETYPED_BY_EXCEL =
  /^(?![1-9]\d{0,10}$)\d[\d\s.,:/%eE+-]*$|^(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}[ -]?\d{1,4}$/i;

function keptAsText(text: string): string {
  if (FORMULA.test(text)) return `'${text}`;
  return RETYPED_BY_EXCEL.test(text) ? `="${text}"` : text;
}

/** Options for csv-stringify with which Excel opens every cell as it is. */
export const EXCEL_CSV = {
  bom: true,
  // Excel splits at semicolons in some countries, which could start a cell with a formula.
  quoted_match: /[;\t]/,
  cast: { string: keptAsText },
};
