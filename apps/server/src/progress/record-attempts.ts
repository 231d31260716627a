import {
  compareText,
  groupBy,
  type AttemptOutcome,
  type AttemptReceipt,
} from "@english-homework/core";
import type { Actor } from "../accounts/profiles";
import { forgetAnswerKey } from "../assignments/answer-keys";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { sharedTransaction } from "../db/transactions";
import { announceProgress } from "./announce";
import { markAttempts, type MarkedAttempt } from "./marking";
import { findAttempt } from "./queries";
import { rejected } from "./rejections";
import { Worksheet } from "./worksheet";

/**
 * Scores a student's attempts again, then in one transaction stores the new ones in order and
 * derives Progress from them. Each attempt is accepted or rejected by itself.
 */
export async function recordAttempts<Sent extends { id: string }>(
  context: Context,
  student: Actor,
  sent: readonly Sent[],
  /** How far the clock that stamped them is behind the server's. */
  clockBehindMs = 0,
): Promise<AttemptReceipt> {
  const batch = await markAttempts(context, student.id, sent, clockBehindMs);
  const outcome = await sharedTransaction(context.db, async (trx) => {
    const sheets = await openWorksheets(
      trx,
      student,
      batch.filter((entry) => "key" in entry),
    );
    const outdatedKeys = [...sheets.values()].flatMap((sheet) => sheet.outdatedKey ?? []);
    if (outdatedKeys.length > 0) return { outdatedKeys };

    const results: AttemptOutcome[] = [];
    for (const entry of batch) {
      results.push(
        "key" in entry ? await store(trx, student, entry, sheets.get(entry.key.id)) : entry,
      );
    }
    const updates = [];
    for (const sheet of sheets.values()) updates.push(...(await sheet.save()));
    return { results, updates };
  });

  if (outcome.outdatedKeys) {
    for (const key of outcome.outdatedKeys) forgetAnswerKey(context, key);
    return recordAttempts(context, student, sent, clockBehindMs);
  }
  announceProgress(context.live, outcome.updates);
  return { results: outcome.results, progress: outcome.updates.map(({ event }) => event) };
}

/** Always in the same order, so that two batches never wait for each other's locks. */
async function openWorksheets(trx: Database, student: Actor, attempts: MarkedAttempt[]) {
  const byAssignment = [...groupBy(attempts, ({ key }) => key.id)];
  const stored = new Set<string>();
  const sheets = new Map<string, Worksheet>();
  for (const [assignmentId, own] of byAssignment.sort(([a], [b]) => compareText(a, b))) {
    const sent = own.map(({ id }) => id);
    // The first attempt has the oldest copy of the key.
    const sheet = await Worksheet.open(trx, student, own[0].key, { sent, stored });
    if (sheet) sheets.set(assignmentId, sheet);
  }
  return sheets;
}

async function store(
  trx: Database,
  student: Actor,
  attempt: MarkedAttempt,
  sheet: Worksheet | undefined,
): Promise<AttemptOutcome> {
  const { id } = attempt;
  const outcome = (await sheet?.record(attempt)) ?? rejected(id, "not_assigned");
  if (outcome.status !== "rejected") return outcome;
  // It may have been stored before the homework ended, and only the reply lost.
  const { rows: earlier } = await findAttempt(trx, { id, studentId: student.id });
  return earlier.length > 0 ? { id, status: "duplicate" } : outcome;
}
