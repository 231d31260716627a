import {
  compareText,
  groupBy,
  type AttemptOutcome,
  type AttemptReceipt,
} from "@english-homework/core";
import type { Actor } from "../accounts/profiles";
import { requireSession } from "../accounts/sessions";
import { forgetAnswerKey } from "../assignments/answer-keys";
import type { Context } from "../context";
import { isWrongAssumption } from "../db/assumptions";
import type { Database } from "../db/database";
import { sharedTransaction } from "../db/transactions";
import { announceProgress } from "./announce";
import { markAttempts, type MarkedAttempt } from "./marking";
import { findAttempt } from "./queries";
import type { Reading } from "./read-homework";
import type { RecentHomework } from "./recent-homework";
import { rejected } from "./rejections";
import { LockedHomework } from "./locked-homework";

interface Origin {
  /** How far the clock that stamped the attempts is behind the server's. */
  clockBehindMs?: number;
  /** Nothing is stored or told unless this session is still open. */
  sessionId?: string;
  recent?: RecentHomework;
}

/**
 * Scores a student's attempts again, then in one transaction stores the new ones in order and
 * derives Progress from them. Each attempt is accepted or rejected by itself.
 */
export async function recordAttempts<Sent extends { id: string }>(
  context: Context,
  student: Actor,
  sent: readonly Sent[],
  origin: Origin = {},
): Promise<AttemptReceipt> {
  const { clockBehindMs = 0, sessionId, recent } = origin;
  const sender = sessionId ? { sessionId, time: context.now().toISOString() } : undefined;
  const batch = await markAttempts(context, student.id, sent, clockBehindMs);
  const assumed = recent?.get(student.id);
  // A batch that overtakes this one, or a second try, reads for itself.
  recent?.delete(student.id);
  const outcome = await sharedTransaction(context.db, async (trx) => {
    const locked = await lockEachHomework(
      trx,
      student,
      batch.filter((entry) => "key" in entry),
      { sender, assumed },
    );
    // Reading the homework has usually shown that already, with no round trip of its own.
    if (sender && ![...locked.values()].some((homework) => homework.isSenderSignedIn)) {
      await requireSession({ db: trx, now: context.now }, sessionId);
    }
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
    return { results, updates, locked };
  }).catch((error: unknown) => {
    if (!assumed || !isWrongAssumption(error)) throw error;
  });

  if (!outcome?.results) {
    for (const key of outcome?.outdatedKeys ?? []) forgetAnswerKey(context, key);
    return recordAttempts(context, student, sent, origin);
  }
  announceProgress(context.live, outcome.updates);
  for (const homework of outcome.locked.values()) recent?.set(student.id, homework.afterwards);
  return { results: outcome.results, progress: outcome.updates.map(({ event }) => event) };
}

/** Always in the same order, so that two batches never wait for each other's locks. */
async function lockEachHomework(
  trx: Database,
  student: Actor,
  attempts: MarkedAttempt[],
  reading: Omit<Reading, "sent">,
) {
  const byAssignment = [...groupBy(attempts, ({ key }) => key.id)];
  const stored = new Set<string>();
  const locked = new Map<string, LockedHomework>();
  for (const [assignmentId, own] of byAssignment.sort(([a], [b]) => compareText(a, b))) {
    const sent = own.map(({ id }) => id);
    // The first attempt has the oldest copy of the key.
    const homework = await LockedHomework.lock(trx, student, own[0].key, {
      sent,
      stored,
      ...reading,
    });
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
