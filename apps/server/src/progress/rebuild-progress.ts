import { bestMark, groupBy } from "@english-homework/core";
import { readAnswerKey, type KeyItem } from "../assignments/answer-keys";
import { homeworkInLockOrder } from "../assignments/select-homework";
import type { Database } from "../db/database";
import { notFound } from "../http/errors";
import type { ProgressUpdate } from "./announce";
import { correctedMark, ownMarkOf } from "./corrected-marks";
import { markAgainst } from "./marking";
import { LockedHomework, type StoredAttempt } from "./locked-homework";

interface Rebuild {
  assignmentId: string;
  /** The one item that is marked again. Every other attempt keeps the mark that it has. */
  itemId: string;
  /** Left out, everyone who was given the assignment. */
  studentId?: string | undefined;
  /** The activities in which the item's text changed, so that answers may earn more by it. */
  retextedIn?: readonly StoredAttempt["activityType"][];
}

/**
 * Marks an item's attempts again under the assignment's present corrections, and derives anew each
 * Progress row that this concerns. Lock the unit first. Doing it twice changes nothing.
 */
export async function rebuildProgress(trx: Database, rebuild: Rebuild): Promise<ProgressUpdate[]> {
  const { assignmentId, itemId, studentId, retextedIn = [] } = rebuild;
  const timeZone = await lockAllHomework(trx, [assignmentId]);
  const key = await readAnswerKey(trx, assignmentId);
  const item = key?.items.get(itemId);
  if (!key || !item) throw notFound();

  const attempts = trx
    .selectFrom("attempts")
    .selectAll()
    .where("assignmentId", "=", assignmentId)
    .where((row) => row.and(studentId ? { studentId } : {}));
  const remarked: StoredAttempt[] = [];
  for (const attempt of await attempts.where("itemId", "=", itemId).execute()) {
    const marks = markAgain(attempt, item, retextedIn.includes(attempt.activityType));
    const columns = Object.keys(marks) as (keyof typeof marks)[];
    if (columns.every((column) => marks[column] === attempt[column])) continue;
    await trx.updateTable("attempts").set(marks).where("seq", "=", attempt.seq).execute();
    remarked.push(attempt);
  }
  if (remarked.length === 0) return [];

  const activityTypes = [...new Set(remarked.map(({ activityType }) => activityType))];
  const history = groupBy(
    await attempts.where("activityType", "in", activityTypes).orderBy("seq").execute(),
    (attempt) => attempt.studentId,
  );
  const updates = [];
  for (const [id, own] of groupBy(remarked, (attempt) => attempt.studentId)) {
    const homework = await LockedHomework.lock(trx, { id, timeZone }, key);
    if (!homework) continue;
    for (const activityType of new Set(own.map((attempt) => attempt.activityType))) {
      await homework.replay(activityType, history.get(id) ?? []);
    }
    updates.push(...(await homework.save()));
  }
  return updates;
}

/** Locks these assignments' homework, and gives which of the items have been answered in each. */
export async function lockAnswered(trx: Database, assignmentIds: string[], itemIds: string[]) {
  if (assignmentIds.length === 0) return [];
  await lockAllHomework(trx, assignmentIds);
  return trx
    .selectFrom("attempts")
    .select(["assignmentId", "itemId"])
    .distinct()
    .where("assignmentId", "in", assignmentIds)
    .where("itemId", "in", itemIds)
    .execute();
}

/** Waits for answers under way and holds back new ones. Returns the academy's time zone. */
export async function lockAllHomework(trx: Database, assignmentIds: string[]): Promise<string> {
  // The assignments first, as for every other change to all of their homework.
  const { timeZone } = await trx
    .selectFrom("assignments")
    .innerJoin("classes", "classes.id", "assignments.classId")
    .innerJoin("academies", "academies.id", "classes.academyId")
    .select("academies.timeZone")
    .where("assignments.id", "in", assignmentIds)
    .orderBy("assignments.id")
    .forNoKeyUpdate("assignments")
    .executeTakeFirstOrThrow(notFound);
  await homeworkInLockOrder(trx)
    .where("assignmentId", "in", assignmentIds)
    .forNoKeyUpdate()
    .execute();
  return timeZone;
}

function markAgain(attempt: StoredAttempt, item: KeyItem, isRetexted: boolean) {
  const before = { ...ownMarkOf(attempt), failedTakes: attempt.failedTakes };
  const given = { ...attempt, takes: attempt.takes && JSON.parse(attempt.takes) };
  const byNewText = isRetexted
    ? markAgainst({ ...item, formerTexts: [], accepted: [] }, given)
    : before;
  return {
    ...correctedMark(bestMark<typeof before>(before, byNewText), attempt, item.corrections),
    failedTakes: Math.min(before.failedTakes, byNewText.failedTakes),
  };
}
