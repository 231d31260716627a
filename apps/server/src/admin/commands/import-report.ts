import type { ImportReport, Remark, RemarkCode } from "@english-homework/core";
import { plural } from "../plural";
import { sayRemark, sayWhere } from "../spreadsheets/remark-wording";

/** The summary counts a file's additions. These are worth a line each, even outside a dry run. */
const NOTEWORTHY: RemarkCode[] = [
  "person_returns",
  "renamed",
  "disabled",
  "enabled",
  "rejoins",
  "moves",
  "leaves",
  "lead_replaced",
];

/** Prints an import's changes and notes, and returns the line that sums it up. */
export function conclusion(file: string, amounts: string[], report: ImportReport, dryRun = false) {
  const held = report.changes.filter((change) => change.held);
  const made = report.changes.filter((change) => !change.held);
  const placed = (note: Remark) => (note.line ? `${sayWhere(file, note)}: ` : "") + sayRemark(note);

  if (dryRun && made.length > 0) console.log(made.map(sayRemark).join("\n"));
  for (const change of dryRun ? [] : made) {
    if (NOTEWORTHY.includes(change.code)) console.error(`Note: ${sayRemark(change)}`);
  }
  for (const note of report.notes) console.error(`Note: ${placed(note)}`);
  for (const change of held) console.error(`Held back: ${placed(change)}`);
  if (held.length > 0) {
    const moves = held.some(({ code }) => code === "moves");
    const other = moves ? ", or with --keep-classes to leave students in their classes too" : "";
    console.error(`To make those changes, run it again with --confirm${other}.`);
  }

  const waiting = held.length > 0 ? `; ${plural(held.length, "change")} held back` : "";
  const summary = amounts.join(", ") + waiting;
  return dryRun ? `Dry run, nothing written. It would give ${summary}.` : `Imported: ${summary}.`;
}
