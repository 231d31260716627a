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
import { LockedHomework } from "./locked-homework";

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
    const locked = await lockEachHomework(
      trx,
      student,
      batch.filter((entry) => "key" in entry),
    );
    const outdatedKeys = [...locked.values()].flatMap((homework) => homework.outdatedKey ?? []);
    if (outdatedKeys.length > 0) return { outdatedKeys };

    const results: AttemptOutcome[] = [];
    for (const entry of batch) {
      results.push(
        "key" in entry ? await store(trx, student, entry, locked.get(entry.key.id)) : entry,
      );
    }
    const updates = [];
    for (const homework of locked.values()) updates.push(...(await homework.save()));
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
async function lockEachHomework(trx: Database, student: Actor, attempts: MarkedAttempt[]) {
  const byAssignment = [...groupBy(attempts, ({ key }) => key.id)];
  const stored = new Set<string>();
  const locked = new Map<string, LockedHomework>();
  for (const [assignmentId, own] of byAssignment.sort(([a], [b]) => compareText(a, b))) {
    const sent = own.map(({ id }) => id);
    // The first attempt has the oldest copy of the key.
    const homework = await LockedHomework.lock(trx, student, own[0].key, { sent, stored });
    if (homework) locked.set(assignmentId, homework);
  }
  return locked;
}

async function store(
  trx: Database,
  student: Actor,
  attempt: MarkedAttempt,
  homework: LockedHomework | undefined,
): Promise<AttemptOutcome> {
  const { id } = attempt;
  const outcome = (await homework?.record(attempt)) ?? rejected(id, "not_assigned");
  if (outcome.status !== "rejected") return outcome;
  // It may have been stored before the homework ended, and only the reply lost.
  const { rows: earlier } = await findAttempt(trx, { id, studentId: student.id });
  return earlier.length > 0 ? { id, status: "duplicate" } : outcome;
}
