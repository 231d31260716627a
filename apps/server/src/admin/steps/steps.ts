import type { LogAction, Particulars } from "@english-homework/core";
import type { Database } from "../../db/database";
import type { Log } from "../admin-log";
import { applyRosterStep, type RosterStep } from "../roster/apply-roster";
import { applyTextbookStep, type TextbookStep } from "../textbook/apply-textbooks";

/** A few milliseconds of an import's writing, as plain data that can be stored until its turn. */
export type Step =
  | { roster: RosterStep }
  | { textbook: TextbookStep }
  | { action: LogAction; counts: Particulars | Particulars[] };

export function applyStep(trx: Database, log: Log, step: Step, now: Date): Promise<void> {
  if ("roster" in step) return applyRosterStep(trx, log, step.roster, now);
  if ("textbook" in step) return applyTextbookStep(trx, step.textbook);
  return log(step.action, step.counts);
}
