import {
  groupBy,
  type Particulars,
  type ProblemCode,
  type Remark,
  type RemarkCode,
} from "@english-homework/core";
import { Refusal } from "../admin-error";
import { plural } from "../plural";
import { sayRemark, sayWhere } from "./remark-wording";

export type Place = Pick<Remark, "line" | "sheet">;

export function remarkAt({ line, sheet }: Place, code: RemarkCode, values?: Particulars): Remark {
  return { code, values, line, sheet };
}

/** Gathers everything that is wrong with a file, so that one run names every bad row. */
export class Problems {
  private readonly found: Remark[] = [];

  constructor(private readonly file: string) {}

  add(place: Place, code: ProblemCode, values?: Particulars): void {
    this.found.push(remarkAt(place, code, values));
  }

  /** For when the file as a whole can't be read. */
  unreadable(code: ProblemCode, values?: Particulars, place: Place = {}): Refusal {
    const problem = remarkAt(place, code, values);
    return new Refusal("unreadable_file", `${this.describe(problem)}.`, { problems: [problem] });
  }

  refuseIfAny(): void {
    if (this.found.length === 0) return;
    const problems = [...groupBy(this.found, ({ sheet }) => sheet).values()].flatMap((inSheet) =>
      inSheet.sort((a, b) => (a.line ?? 0) - (b.line ?? 0)),
    );
    const lines = problems.map((problem) => this.describe(problem));
    const message = `${lines.join("\n")}\n${plural(lines.length, "problem")}. Nothing was imported.`;
    throw new Refusal("bad_rows", message, { problems });
  }

  private describe(problem: Remark): string {
    return `${sayWhere(this.file, problem)}: ${sayRemark(problem)}`;
  }
}
