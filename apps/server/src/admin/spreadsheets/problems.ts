import { Refusal } from "../admin-error";
import { plural } from "../plural";

/** The file as a whole can't be read. */
export const unreadable = (message: string) => new Refusal("unreadable_file", message);

/** Gathers everything that is wrong with a file, so that one run names every bad row. */
export class Problems {
  private readonly found: { line: number; cause: string }[] = [];

  constructor(private readonly file: string) {}

  add(line: number, cause: string): void {
    this.found.push({ line, cause });
  }

  describe(line: number, cause: string): string {
    return `${this.file}, line ${line}: ${cause}`;
  }

  refuseIfAny(): void {
    if (this.found.length === 0) return;
    const problems = this.found.toSorted((a, b) => a.line - b.line);
    const lines = problems.map(({ line, cause }) => this.describe(line, cause));
    const message = `${lines.join("\n")}\n${plural(lines.length, "problem")}. Nothing was imported.`;
    throw new Refusal("bad_rows", message, { problems });
  }
}
