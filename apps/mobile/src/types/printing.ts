/** Pages for A4 paper. They make their own margins, so that a browser adds no address or date. */
export interface Printable {
  /** Names the PDF. */
  title: string;
  style: string;
  body: string;
}
