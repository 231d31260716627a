import type { Particulars, ProblemCode } from "@english-homework/core";

export interface Fault {
  code: ProblemCode;
  values?: Particulars;
}

export interface GridRow {
  line: number;
  /** A cell has a fault if a spreadsheet has changed it, so that what was typed can't be told. */
  cells: (string | Fault)[];
  /** The row as a text file has it. */
  raw?: string | undefined;
  /** Set when the row as a whole can't be trusted. */
  fault?: Fault;
}

export interface Sheet {
  /** A text file has a separator, and a workbook's sheet has a name. */
  separator?: string;
  name?: string;
  rows: GridRow[];
}

/** What a keyword or heading is compared by: `Login ID`, `login_id` and `loginId` are one. */
export function keyword(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
}

/** Finds which of some names a text stands for. Each name lists its other words, with spaces between. */
export function synonyms<Name extends string>(others: Record<Name, string>) {
  const names = Object.keys(others) as Name[];
  const byWord = new Map(
    names.flatMap((name) =>
      [name, ...others[name].trim().split(/\s+/)].map((word) => [keyword(word), name] as const),
    ),
  );
  byWord.delete("");
  return { names, find: (text: string) => byWord.get(keyword(text)) };
}
export type Synonyms<Name extends string = string> = ReturnType<typeof synonyms<Name>>;

export function textsOf({ cells }: GridRow): string[] {
  return cells.map((cell) => (typeof cell === "string" ? cell : ""));
}
