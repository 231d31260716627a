import type { Particulars, ProblemCode } from "@english-homework/core";
import { oneLine } from "./cell-text";
import type { Fault, Synonyms } from "./grid";

/** As much of a cell as a message shows: 40 characters, and a mark if there are more. */
export function quoted(text: string): string {
  const line = oneLine(text);
  const start = /^.{40}(?=.)/u.exec(line);
  return start ? `${start[0]}…` : line;
}

/** One row's cells by column. Reading them gathers what is wrong, and goes on. */
export class Cells<Column extends string = string> {
  readonly faults: Fault[] = [];

  constructor(private readonly values: Partial<Record<Column, string>>) {}

  /** Whether the file has the column at all. */
  has(column: Column): boolean {
    return this.values[column] !== undefined;
  }

  raw(column: Column): string {
    return this.values[column] ?? "";
  }

  refuse(code: ProblemCode, values?: Particulars): undefined {
    this.faults.push({ code, values });
  }

  /** Empty if it is refused. */
  text(column: Column, limit: number, written = this.raw(column)): string {
    const text = oneLine(written);
    if (text.length > limit) this.refuse("too_long", { column, limit });
    else if (/^\?[? ]*\?$/.test(text)) this.refuse("lost_letters", { column });
    else if (/[\uFFFD\p{Cs}]/u.test(text)) this.refuse("damaged_text", { column });
    else if (/^#(?:NAME\?|REF!|VALUE!|N\/A|DIV\/0!)$/.test(text)) {
      this.refuse("spreadsheet_error", { column });
    } else return text;
    return "";
  }

  required(column: Column, limit: number, written = this.raw(column)): string {
    if (!written.trim()) this.refuse("empty_cell", { column });
    return this.text(column, limit, written);
  }

  /** Undefined if it is empty or refused. */
  oneOf<Name extends string>(column: Column, { names, find }: Synonyms<Name>): Name | undefined {
    const text = this.raw(column);
    if (!text) return undefined;
    const values = { column, value: quoted(text), allowed: names.join(" or ") };
    return find(text) ?? this.refuse("unknown_value", values);
  }
}
