import type { AttemptOutcome, AttemptReceipt } from "@english-homework/core";
import { attemptSchema } from "@english-homework/core/schemas";
import type { Actor } from "../accounts/profiles";
import { loadAnswerKey, type AnswerKey } from "../assignments/answer-keys";
import type { Context } from "../context";
import { sharedTransaction } from "../db/transactions";
import { findAttempt } from "./queries";
import { REASONS, rejected, Worksheet } from "./worksheet";

/**
 * Scores a student's attempts again, stores the new ones in order and derives Progress from them,
 * all in one transaction. Each attempt is accepted or rejected by itself.
 */
export async function recordAttempts<Sent extends { id: string }>(
  context: Context,
  student: Actor,
  sent: readonly Sent[],
): Promise<AttemptReceipt> {
  const receivedAt = context.now().toISOString();
  const batch = sent.map((entry) => ({
    id: entry.id,
    attempt: attemptSchema.safeParse(entry).data,
  }));
  const keys = await answerKeysInLockOrder(
    context,
    batch.flatMap(({ attempt }) => attempt?.assignmentId ?? []),
  );

  const { results, updates } = await sharedTransaction(context.db, async (trx) => {
    const sheets = new Map<string, Worksheet>();
    for (const key of keys) {
      const sheet = await Worksheet.open(trx, student, key);
      if (sheet) sheets.set(key.id, sheet);
    }

    const results: AttemptOutcome[] = [];
    for (const { id, attempt } of batch) {
      if (!attempt) {
        results.push(rejected(id, REASONS.malformed));
        continue;
      }
      const outcome =
        (await sheets.get(attempt.assignmentId)?.record(attempt, receivedAt)) ??
        rejected(id, REASONS.notAssigned);
      const storedEarlier =
        outcome.status === "rejected" &&
        (await findAttempt(trx, { id, studentId: student.id })).rows.length > 0;
      results.push(storedEarlier ? { id, status: "duplicate" } : outcome);
    }

    const updates = [];
    for (const sheet of sheets.values()) {
      for (const event of await sheet.save())
        updates.push({ event, toClass: sheet.isInClassFigures });
    }
    return { results, updates };
  });

  for (const { event, toClass } of updates) {
    const audience = { userIds: [student.id], classId: toClass ? event.classId : undefined };
    context.live.send(audience, "progress:updated", event);
  }
  return { results, progress: updates.map(({ event }) => event) };
}

async function answerKeysInLockOrder(context: Context, ids: string[]): Promise<AnswerKey[]> {
  const keys = [];
  for (const id of [...new Set(ids)].sort()) keys.push(await loadAnswerKey(context, id));
  return keys.filter((key) => key !== undefined);
}
